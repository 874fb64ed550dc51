import {
  liftOf,
  LIMITS,
  LONGEST_NOTE,
  movementsOf,
  NO_ZONE_TIME,
  suggestedPlan,
  targetOfPlan,
  tidyNote,
  type CardioLog,
  type CoachState,
  type ExerciseId,
  type Instant,
  type Modality,
  type Session,
  type SetLog,
  type Target,
  type Unit,
} from '@rung/domain';
import type { FileRow, NameMapping } from '@/types/import';
import { numbered } from '../ids';
import { shortened, storableName } from '../text';
import type { DatedWorkout } from './newWorkouts';
import { distanceMOf, isCardio, loadKgOf, measureOfRow } from './rows';

/** A row that is within the limits. */
export type MappedRow = { row: FileRow; mapping: NameMapping };

type LogPlace = { id: string; loggedAt: Instant };

/** Other apps rate in halves, and a half counts as the harder of its two efforts. */
function effortOf({ effort }: FileRow): number | null {
  return effort === null ? null : Math.round(effort);
}

function toSet(
  row: FileRow,
  exerciseId: ExerciseId,
  { id, loggedAt, round }: LogPlace & { round: number },
  unit: Unit,
): SetLog {
  const { complexId, slot } = row;
  const liftId = complexId && movementsOf(complexId).includes(exerciseId) ? complexId : exerciseId;
  return {
    id,
    liftId,
    exerciseId,
    round: slot?.round ?? round,
    side: slot && liftOf(liftId).sides === 2 ? slot.side : null,
    method: 'import',
    reps: row.reps ?? 0,
    seconds: measureOfRow(row) === 'seconds' ? Math.round(row.seconds ?? 0) : null,
    loadKg: loadKgOf(row, unit),
    effort: row.isWarmUp ? null : (effortOf(row) ?? 'unrated'),
    video: null,
    loggedAt,
  };
}

function toCardio(row: FileRow, modality: Modality, place: LogPlace, unit: Unit): CardioLog {
  return {
    ...place,
    modality,
    durationS: Math.round(row.seconds ?? 0),
    distanceM: distanceMOf(row, unit),
    effort: effortOf(row),
    zoneS: NO_ZONE_TIME,
    averageHeartRate: null,
    ...row.heart,
    replaces: null,
  };
}

function toLogs(
  { id: sessionId, startedAt, endedAt }: DatedWorkout,
  rows: MappedRow[],
  unit: Unit,
): Pick<Session, 'sets' | 'cardio'> {
  const sets: SetLog[] = [];
  const cardio: CardioLog[] = [];
  const roundsDone = new Map<ExerciseId, number>();
  // No file says when a set was done, so they are spread over the workout.
  const gapMs = (endedAt - startedAt) / Math.max(1, rows.length - 1);

  rows.forEach(({ row, mapping: { destination } }, index) => {
    const loggedAt = startedAt + Math.round(index * gapMs);
    if (isCardio(destination)) {
      const id = numbered(sessionId, LIMITS.setsInSession.max + cardio.length + 1);
      cardio.push(toCardio(row, destination, { id, loggedAt }, unit));
    } else {
      const id = numbered(sessionId, sets.length + 1);
      const round = (roundsDone.get(destination) ?? 0) + 1;
      if (!row.isWarmUp) roundsDone.set(destination, round);
      sets.push(toSet(row, destination, { id, loggedAt, round }, unit));
    }
  });
  return { sets, cardio };
}

/** The workout's own note, and under it what was noted about each lift that day. */
export function noteOf({ note, liftNotes }: DatedWorkout): string {
  const aboutLifts = [...liftNotes].map(([name, text]) => `${name}: ${text}`);
  return tidyNote([note, ...aboutLifts].join('\n'));
}

/** Without its target, five minutes of snatches would count as one ordinary set, and a best. */
function testsIn(rows: MappedRow[], coach: CoachState, unit: Unit): Target[] {
  const tests = new Map<ExerciseId, Target>();
  for (const { row, mapping } of rows) {
    const { destination } = mapping;
    if (!row.testMinutes || isCardio(destination)) continue;
    const usual = suggestedPlan(coach, 'max_reps', destination);
    const plan = { ...usual, loadKg: loadKgOf(row, unit), minutes: row.testMinutes };
    tests.set(destination, targetOfPlan(plan));
  }
  return [...tests.values()];
}

type ImportDetails = { importId: string; unit: Unit; now: Instant; coach: CoachState };

/** It has no target that is judged, so no ladder moves. */
export function toSession(
  workout: DatedWorkout,
  rows: MappedRow[],
  { importId, unit, now, coach }: ImportDetails,
): Session {
  const { id, date, startedAt, endedAt } = workout;
  const title = storableName(workout.title);
  const note = shortened(noteOf(workout), LONGEST_NOTE);
  return {
    id,
    at: Math.min(startedAt, now),
    date,
    startedAt,
    endedAt,
    readiness: null,
    plan: null,
    adaptation: null,
    targets: testsIn(rows, coach, unit),
    importId,
    ...(title && { title }),
    ...(note && { note }),
    ...toLogs(workout, rows, unit),
  };
}
