import type {
  Adaptation,
  ByLift,
  Instant,
  LiftId,
  LocalDate,
  Schedule,
  Session,
} from '@rung/domain';

export type Timer = {
  kind: 'rest' | 'hold';
  liftId: LiftId;
  startsAt: Instant;
  endsAt: Instant;
  /** Neither chimes nor notifies, because the hands-free voice is counting it down. */
  isSilent?: boolean;
};

/** The sets of one lift that the clock is running. A pause or a skipped rest moves `startedAt`. */
export type TimedBlock = Schedule & {
  liftId: LiftId;
  startedAt: Instant;
  pausedAt: Instant | null;
};

export type Tracking = 'camera' | 'manual' | 'video' | 'cardio';

export type Feedback = { praise: string; cue: string };

/** How the session in progress is going, beyond what it has logged. */
export type SessionProgress = {
  sessionId: string;
  /** Typed in for an earlier day, so no timer runs. */
  isBackdated: boolean;
  isWarmedUp: boolean;
  pickedLiftId: LiftId | null;
  addedLiftIds: LiftId[];
  skippedLiftIds: LiftId[];
  /** Barbell lifts whose first weight has been asked for. */
  weighedLiftIds: LiftId[];
  block: TimedBlock | null;
  /** Sets that a block has run, and whose reps are not confirmed yet. */
  timedSets: ByLift<number>;
  timer: Timer | null;
  /** What the camera made of the last set, if it counted that one. */
  feedback: Feedback | null;
};

export type OpenSession = { session: Session; progress: SessionProgress };

export type AcceptedAdaptation = { date: LocalDate; adaptation: Adaptation };
