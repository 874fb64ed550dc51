import type { Instant, LocalDate } from '../calendar.ts';
import type { Variation } from '../catalogue/harder.ts';
import type { ExerciseId, LiftId } from '../catalogue/ids.ts';
import type { BodyArea } from '../catalogue/lift.ts';
import type { Ranges } from '../catalogue/ranges.ts';
import type { Routine } from '../routines/routine.ts';
import type { Editable } from './edits.ts';

/** How much of a lift to do. For a timed lift, `reps` is seconds. */
export type Dose = {
  loadKg: number;
  reps: number;
  rounds: number;
  restS: number;
  variation?: Variation;
};

/** One lift of a session, as it was prescribed. */
export type Target = Dose & {
  liftId: LiftId;
  /** The program's own lift. It differs from `liftId` when an easier variant takes its place. */
  programLiftId: LiftId;
  effort: number;
  ranges: Ranges;
  /** In a reduced session, what the target would have been. */
  reducedFrom: { reps: number; rounds: number } | null;
  /** It is never judged, and moves no ladder: a timed test, say, or a lift of a day without a bell. */
  skipsLadder?: true;
  /** The `programLiftId` of the target with which it takes turns, a round at a time. */
  pairedWith?: LiftId;
};

/** What a session has to allow for. */
export type Adaptation = {
  painAreas: BodyArea[];
  /** Whether safe lifts come in for those that load a sore area. The first release had none. */
  takesSubstitutes?: boolean;
  isTired: boolean;
  minutes: number | null;
};

export const SIDES = ['left', 'right'] as const;
export type Side = (typeof SIDES)[number];

export const SET_METHODS = ['camera', 'manual', 'video', 'complex', 'import'] as const;

export type SetLog = Editable & {
  id: string;
  /** The complex that the set was part of, or else the same as `exerciseId`. */
  liftId: LiftId;
  exerciseId: ExerciseId;
  round: number;
  /** The side that was logged. A lift of both sides at once has none, and other apps record none. */
  side: Side | null;
  method: (typeof SET_METHODS)[number];
  /** 0 for a hold or a carry, which therefore adds no volume. */
  reps: number;
  seconds: number | null;
  loadKg: number;
  /** RPE, from 1 to 10. A working set that has none is `unrated`, and null marks a warm-up. */
  effort: number | 'unrated' | null;
  /** For a filmed set. Only a subscriber's has a score for each rep. */
  video: { id: string; formScores: number[] | null } | null;
  loggedAt: Instant;
};

export const MODALITIES = ['run', 'row', 'bike', 'ski', 'swim', 'sled', 'other'] as const;
export type Modality = (typeof MODALITIES)[number];

export type CardioLog = Editable & {
  id: string;
  modality: Modality;
  durationS: number;
  distanceM: number | null;
  effort: number | null;
  /** The seconds in each of the five heart rate zones. */
  zoneS: number[];
  averageHeartRate: number | null;
  /** The round of a lift that this was done in place of. */
  replaces: { liftId: LiftId; round: number } | null;
  loggedAt: Instant;
};

export type SessionPlan = {
  programId: string;
  dayIndex: number;
  /** Null for a one-off day, which moves no queue. */
  enrollmentId: string | null;
};

export type Session = Editable & {
  id: string;
  /** Its place in the history: its start, unless the phone's clock had been set back. */
  at: Instant;
  date: LocalDate;
  startedAt: Instant;
  /** Null while the session is in progress. */
  endedAt: Instant | null;
  /** The score at its start. */
  readiness: number | null;
  plan: SessionPlan | null;
  /** The routine that it follows in place of a plan, as that was then. */
  routine?: Routine;
  adaptation: Adaptation | null;
  targets: Target[];
  /** The import that it came with. Such a session moves no ladder, and cannot be shared. */
  importId?: string;
  /** What the app that it was imported from called it. */
  title?: string;
  sets: SetLog[];
  cardio: CardioLog[];
  /** The user's own words, as `tidyNote` leaves them. One that was removed is empty. */
  note?: string;
  /** Kept so that no other copy of the session can bring those logs back. */
  removedLogIds?: string[];
};

export function isEmptySession({ sets, cardio }: Session): boolean {
  return sets.length === 0 && cardio.length === 0;
}

export function targetOf({ targets }: Session, liftId: LiftId): Target | null {
  return targets.find(target => target.liftId === liftId) ?? null;
}
