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
import { saveEditedSession } from '@/data/local/rows';
import type { SessionProgress } from '@/types/session';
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
  { storage, training }: UserContext,
  session: Session,
  changes: Partial<SessionProgress>,
): void {
  // A second tap on Start must not replace the session that the first one began.
  if (training.getState().open) return;
  const progress: SessionProgress = {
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
  storage.set('activity', progress);
  saveEditedSession(storage, session, [session.id]);
  training.setState({ open: { session, progress } });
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
