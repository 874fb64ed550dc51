import {
  adaptSession,
  easeBackChoice,
  instantAt,
  isAdapted,
  isSubstitute,
  maxBy,
  nextEntryAt,
  originOf,
  planToday,
  prescribe,
  targetOf,
  type LiftId,
  type LocalDate,
  type Routine,
  type Session,
  type Today,
} from '@rung/domain';
import { readDay, saveEditedSession } from '@/data/local/rows';
import type { SessionProgress } from '@/types/session';
import { choose } from '../choices';
import type { UserContext } from '../context';
import { situationOf } from '../today';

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
  { services, storage, training }: UserContext,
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
    block: null,
    timedSets: {},
    timer: null,
    feedback: null,
    ...changes,
  };
  storage.set('activity', progress);
  saveEditedSession(storage, session, services.clock.now());
  training.setState({ open: { session, progress } });
}

/** Starting a plan that eases back in takes that offer. */
export function startPlan(context: UserContext, plan: Today, date: LocalDate): void {
  const { day, targets, adaptation, isWithoutBell, afterBreak } = plan;
  const { coach, today } = context.training.getState();
  if (afterBreak) choose(context, easeBackChoice(today, afterBreak));

  const isOfDay = !isWithoutBell && !targets.every(isSubstitute);
  const session = {
    ...newSession(context, date),
    ...(isOfDay && originOf(coach, day)),
    ...(date < today && { readiness: readDay(context.storage, date).score }),
    adaptation: isAdapted(adaptation) ? adaptation : null,
    targets,
  };
  begin(context, session, {});
}

/** Starts this routine, or else the queued day, or with nothing queued a one-off day. */
export function startPlannedSession(context: UserContext, routine?: Routine): void {
  const state = context.training.getState();
  const plan = planToday(state.coach, { ...situationOf(state), routine });
  startPlan(context, plan, state.today);
}

/** For someone who is back from a break, and would rather go on where they left off. */
export function startWithoutEasingBack(context: UserContext, routine?: Routine): void {
  const state = context.training.getState();
  const plan = planToday(state.coach, { ...situationOf(state), routine });
  const targets = adaptSession(state.coach, prescribe(state.coach, plan.day), plan.adaptation);
  startPlan(context, { ...plan, targets, afterBreak: null }, state.today);
}

export function startFreeSession(context: UserContext, liftId: LiftId, date: LocalDate): void {
  begin(context, newSession(context, date), {
    isWarmedUp: true,
    addedLiftIds: [liftId],
    pickedLiftId: liftId,
  });
}

/** For when the record of how it was going is lost. Its sets are stored apart, and are intact. */
export function recoverOpenSession(context: UserContext): void {
  const { storage, training } = context;
  const { open } = training.getState();
  if (open) return storage.set('activity', open.progress);

  const sessions = storage.keysUnder('session').flatMap(key => storage.get(key)?.row ?? []);
  const session = maxBy(
    sessions.filter(({ endedAt }) => endedAt === null),
    ({ at }) => at,
  );
  if (!session) return;

  const liftIds = new Set(session.sets.map(({ liftId }) => liftId));
  begin(context, session, {
    isBackdated: session.startedAt === instantAt(session.date, BACKDATED_HOUR),
    isWarmedUp: true,
    addedLiftIds: [...liftIds].filter(liftId => !targetOf(session, liftId)),
  });
}
