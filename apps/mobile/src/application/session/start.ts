import {
  adapt,
  instantAt,
  isAdapted,
  nextDay,
  nextEntryAt,
  nextPlan,
  prescribe,
  type LiftId,
  type LocalDate,
  type Session,
} from '@rung/domain';
import { writeSession } from '@/data/local/rows';
import type { Activity } from '@/data/local/schema';
import { todaysAdaptation } from '../adaptation';
import type { UserContext } from '../context';

/** A session typed in for an earlier day has no time of its own. */
const BACKDATED_HOUR = 12;

export function newSession({ services, training }: UserContext, date: LocalDate): Session {
  const { today, coach, readiness } = training.getState();
  const isToday = date === today;
  const startedAt = isToday ? services.clock.now() : instantAt(date, BACKDATED_HOUR);
  return {
    id: services.newId(),
    at: isToday ? nextEntryAt(coach, startedAt) : startedAt,
    date,
    startedAt,
    endedAt: null,
    readiness: isToday ? readiness.score : null,
    plan: null,
    adaptation: null,
    targets: [],
    sets: [],
    cardio: [],
  };
}

function begin(
  { shelf, training }: UserContext,
  session: Session,
  changes: Partial<Activity>,
): void {
  // A second tap on Start must not replace the session that the first one began.
  if (training.getState().open) return;
  const activity: Activity = {
    sessionId: session.id,
    isBackdated: session.date !== training.getState().today,
    isWarmedUp: false,
    pickedLiftId: null,
    addedLiftIds: [],
    skippedLiftIds: [],
    weighedLiftIds: [],
    complexRounds: {},
    timer: null,
    feedback: null,
    ...changes,
  };
  shelf.set('activity', activity);
  writeSession(shelf, session, [session.id]);
  training.setState({ open: { session, activity } });
}

/** Starts the queued day, or with no program a one-off day. */
export function startPlannedSession(context: UserContext): void {
  const state = context.training.getState();
  const { coach, today } = state;
  const adaptation = todaysAdaptation(state);
  const session = {
    ...newSession(context, today),
    plan: nextPlan(coach),
    adaptation: isAdapted(adaptation) ? adaptation : null,
    targets: adapt(prescribe(coach, nextDay(coach)), adaptation),
  };
  begin(context, session, {});
}

export function startFreeSession(context: UserContext, liftId: LiftId, date: LocalDate): void {
  begin(context, newSession(context, date), {
    isWarmedUp: true,
    addedLiftIds: [liftId],
    pickedLiftId: liftId,
  });
}
