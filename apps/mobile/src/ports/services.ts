import type { Api } from './api';
import type { Billing } from './billing';
import type { Clips } from './clips';
import type { Alerts, Cues } from './cues';
import type { ErrorLog } from './errors';
import type { HealthSource } from './health';
import type { HeartRateMonitors } from './heartRate';
import type { Clock, FilePicker, FileSharing, Watch } from './phone';
import type { PoseSource } from './pose';
import type { Reminders } from './reminders';
import type { KeyValueStore, TokenStore } from './storage';

/** Everything outside the app's own code. An entry point chooses what stands behind each. */
export type Services = ErrorLog & {
  api: Api;
  /** Where the terms and the privacy page are. */
  siteUrl: string;
  billing: Billing;
  storage: KeyValueStore;
  tokenStore: TokenStore;
  clock: Clock;
  newId: () => string;
  watchOnline: Watch<boolean>;
  watchLowPower: Watch<boolean>;
  cues: Cues;
  alerts: Alerts;
  reminders: Reminders;
  health: HealthSource;
  monitors: HeartRateMonitors;
  pose: PoseSource;
  clips: Clips;
  pickFile: FilePicker;
  shareFile: FileSharing;
  /** Removes the copies that sharing has left in the app's own folders. */
  removeSharedFiles: () => void;
};
