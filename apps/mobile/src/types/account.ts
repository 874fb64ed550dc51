import type { Entitlement } from '@rung/contract';
import type {
  ByLift,
  CardioIntervals,
  FormatKind,
  FormatPlan,
  LessonId,
  LocalDate,
  Modality,
  TimeOfDay,
} from '@rung/domain';
import type { Monitor } from '@/ports/heartRate';
import type { Tracking } from './session';

export type Account = { id: string; email: string; isEmailConfirmed: boolean };

/** An account whose history is on this phone, though it is not signed in. */
export type SignedOutAccount = Account & { signedOutBy: 'user' | 'server' };

/** What belongs to this phone, and so is not synced. */
export type Preferences = {
  hasSounds: boolean;
  hasReminders: boolean;
  reminderTime: TimeOfDay;
  readsHealth: boolean;
  monitor: Monitor | null;
  tracking: ByLift<Tracking>;
  /** Whether a voice leads sessions, and what then counts the reps. */
  handsFree: 'off' | 'camera' | 'clock';
  /** How each format was last set up off the plan. */
  formatPlans: Partial<Record<FormatKind, FormatPlan>>;
  cardioIntervals: { modality: Modality; intervals: CardioIntervals } | null;
  /** Lessons that the user went through, or skipped. */
  seenLessonIds: LessonId[];
  /** Until this day, Home does not ask about an unconfirmed email. */
  emailPutOffUntil: LocalDate | null;
};

/** As the API last stated it. */
export type Subscription = { entitlement: Entitlement; freeReadsLeft: number };
