import type { Instant } from '@rung/domain';

export type Cues = {
  /** A light tap that says "logged". */
  confirm: () => Promise<void>;
  buzz: () => Promise<void>;
  /** Plays over the user's music, and never stops it. */
  chime: () => Promise<void>;
  /** Speaks over the user's music, and over anything that it was still saying. */
  say: (words: string) => Promise<void>;
};

export type Alert = { at: Instant; title: string; hasSound: boolean };

/** Notifications for when the phone is locked. */
export type Alerts = {
  /** These take the place of all the earlier ones. Give the soonest first, since not all may fit. */
  schedule: (alerts: Alert[]) => Promise<void>;
  cancel: () => Promise<void>;
  /** From Android 14, an alert comes when it suits the phone, until the user allows exact alarms. */
  mayBeLate: () => Promise<boolean>;
  /** Opens that setting, and settles when the user is back. */
  requestExactTiming: () => Promise<void>;
};
