import type { Instant, LocalDate } from '../calendar.ts';
import type { LiftId, OwnLiftId } from '../catalogue/ids.ts';
import type { Ranges } from '../catalogue/ranges.ts';
import type { OwnLift } from '../ownLifts/ownLift.ts';
import type { Profile } from '../profile.ts';
import type { Routine } from '../routines/routine.ts';
import type { Dose } from './session.ts';

export const IMPORT_SOURCES = ['strong', 'hevy', 'rung'] as const;
export type ImportSource = (typeof IMPORT_SOURCES)[number];

export type ChoiceDetails =
  | {
      kind: 'change_profile';
      changes: Partial<Profile>;
      /** What `changes.bellsKg` was changed from. With it, only the difference is applied. */
      previousBellsKg?: number[];
    }
  | {
      kind: 'start_program';
      programId: string;
      /** Set when the same family goes on at another number of days, from this week. */
      continuesAtWeek: number | null;
    }
  | { kind: 'skip_day'; enrollmentId: string; dayIndex: number }
  | {
      kind: 'save_routine';
      routine: Routine;
      /** What an edit started from. With it, only the difference is applied. */
      previous?: Routine;
    }
  | { kind: 'delete_routine'; routineId: string }
  | {
      kind: 'schedule_routines';
      /** They take turns on the training days, in place of any program. */
      routineIds: string[];
    }
  | { kind: 'skip_routine'; routineId: string }
  | { kind: 'move_bell'; liftId: LiftId; loadKg: number }
  | {
      kind: 'take_up_lift';
      liftId: LiftId;
      loadKg: number;
      ranges: Ranges;
      /** The easier variant whose sessions earned it. The first release did not record this. */
      earnedWith?: LiftId;
    }
  | {
      kind: 'change_lift';
      liftId: LiftId;
      position: Dose & { ranges: Ranges };
      /** For a swap: the program's lift whose place it takes from now on. */
      inPlaceOf?: LiftId;
      /** Set for a swap that Rung offered, which lasts only until another program starts. */
      endsWithProgram?: boolean;
      /** Set when the change was earned at the top of this lift's ladder. */
      earnedWith?: LiftId;
    }
  | { kind: 'undo_lift_change'; liftId: LiftId }
  | { kind: 'end_swap'; inPlaceOf: LiftId }
  | ({ kind: 'save_own_lift'; liftId: OwnLiftId } & OwnLift)
  | { kind: 'go_without_bell'; /** Null when the user has a bell again. */ until: LocalDate | null }
  | { kind: 'note_lift'; liftId: LiftId; /** Empty to remove it. */ note: string }
  | { kind: 'import_history'; source: ImportSource; sessionCount: number }
  | { kind: 'see_paywall' }
  | { kind: 'ease_back'; date: LocalDate; goLighter: boolean };

/** Something that the user decided. The id of a `start_program` is the id of its enrollment. */
export type Choice = ChoiceDetails & { id: string; at: Instant };

/** A choice never changes, except that one filed in the future is moved back. */
export function mergeChoices(onServer: Choice, onPhone: Choice): Choice {
  return { ...onServer, at: Math.min(onServer.at, onPhone.at) };
}
