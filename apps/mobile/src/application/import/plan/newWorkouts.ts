import { addDays, DAY_MS, type Instant, type LocalDate } from '@rung/domain';
import type { DateOrder, LeftOutRow, RowFault, Workout } from '@/types/import';
import type { UserContext } from '../../context';
import { sessionIdFor } from '../ids';
import { createPacer } from '../pacer';
import { parseClockTime, type ClockTime } from '../read/dates';

/** A workout with its id and its place in time. */
export type DatedWorkout = Workout & {
  id: string;
  date: LocalDate;
  startedAt: Instant;
  endedAt: Instant;
  hasTimeOfDay: boolean;
};

type NewWorkouts = { workouts: DatedWorkout[]; alreadyThere: number; leftOut: LeftOutRow[] };

/** Leaves out the seconds and the letter case, which a spreadsheet may not keep. */
function identityOf({ sessionId, title }: Workout, { date, minute }: ClockTime): string {
  return sessionId || `${date} ${minute} ${title.toLowerCase()}`;
}

/** A workout that was left running for over a day has no length worth keeping. */
function lengthMsOf({ end, durationS }: Workout, start: ClockTime, order: DateOrder): number {
  const endedAt = end ? parseClockTime(end, order)?.instant : undefined;
  const lengthMs = endedAt ? endedAt - start.instant : Math.round((durationS ?? 0) * 1000);
  return lengthMs > 0 && lengthMs <= DAY_MS ? lengthMs : 0;
}

/** Rung's own exact time, unless the date beside it has been changed. */
function exactStartOf({ startedAt }: Workout, start: ClockTime): Instant | undefined {
  return startedAt && Math.abs(startedAt - start.instant) < 2 * DAY_MS ? startedAt : undefined;
}

function minuteOf({ startedAt }: { startedAt: Instant }): number {
  return Math.floor(startedAt / 60_000);
}

function dayAndTitleOf({ date, title }: { date: LocalDate; title?: string }): string {
  return `${date} ${title?.toLowerCase()}`;
}

async function dateWorkouts(
  context: UserContext,
  workouts: Workout[],
  order: DateOrder,
): Promise<Omit<NewWorkouts, 'alreadyThere'>> {
  // The file may come from a time zone where it is tomorrow already.
  const latestDate = addDays(context.training.getState().today, 1);
  const dated: DatedWorkout[] = [];
  const leftOut: LeftOutRow[] = [];
  const timesSeen = new Map<string, number>();
  const pause = createPacer();

  for (const [index, workout] of workouts.entries()) {
    await pause(0);
    const start = parseClockTime(workout.start, order);
    if (!start || start.date > latestDate) {
      const fault: RowFault = { kind: start ? 'future' : 'date', text: workout.start };
      for (const { number, name } of workout.rows) leftOut.push({ number, name, fault });
      continue;
    }

    const identity = identityOf(workout, start);
    const occurrence = (timesSeen.get(identity) ?? 0) + 1;
    timesSeen.set(identity, occurrence);

    const knownStart = start.minute === null ? exactStartOf(workout, start) : start.instant;
    // Those with only a date go a millisecond apart, to keep the order of the file.
    const startedAt = knownStart ?? start.instant + index;
    dated.push({
      ...workout,
      id: sessionIdFor(context, `${identity} ${occurrence}`),
      date: start.date,
      startedAt,
      endedAt: startedAt + lengthMsOf(workout, start, order),
      hasTimeOfDay: knownStart !== undefined,
    });
  }
  return { workouts: dated, leftOut };
}

/** The workouts that the history does not have yet, oldest first. */
export async function findNewWorkouts(
  context: UserContext,
  inFile: Workout[],
  order: DateOrder,
): Promise<NewWorkouts> {
  const { workouts, leftOut } = await dateWorkouts(context, inFile, order);
  const { history, open } = context.training.getState();
  const stored = history.summaries();
  const storedIds = new Set(stored.map(({ sessionId }) => sessionId));
  if (open) storedIds.add(open.session.id);

  // One that was renamed since, or has come by way of another app, still starts in the same minute.
  const idsInFile = new Set(workouts.flatMap(({ id, sessionId }) => [id, sessionId]));
  const others = stored.filter(({ sessionId }) => !idsInFile.has(sessionId));
  const takenMinutes = new Set(others.map(minuteOf));
  const takenTitles = new Set(others.filter(({ title }) => title).map(dayAndTitleOf));
  const isThere = (workout: DatedWorkout): boolean =>
    storedIds.has(workout.id) ||
    storedIds.has(workout.sessionId ?? '') ||
    (workout.hasTimeOfDay
      ? takenMinutes.has(minuteOf(workout))
      : takenTitles.has(dayAndTitleOf(workout)));

  const added = workouts.filter(workout => !isThere(workout));
  return {
    workouts: added.sort((a, b) => a.startedAt - b.startedAt),
    alreadyThere: workouts.length - added.length,
    leftOut,
  };
}
