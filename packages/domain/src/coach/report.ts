import type { Instant, LocalDate } from '../calendar.ts';
import { conditioningLoadOf, effortOfCardio } from '../cardio/conditioning.ts';
import type { LiftId } from '../catalogue/ids.ts';
import { dayCountOf } from '../catalogue/programDay.ts';
import { getProgram } from '../catalogue/programs.ts';
import { durationOf } from '../history/duration.ts';
import { targetOf, type CardioLog, type Session, type SessionPlan } from '../history/session.ts';
import { isWorkingSet, volumeOf, type WorkingSet } from '../history/sets.ts';
import { groupBy } from '../lists.ts';
import { mean, sum } from '../numbers.ts';
import { compare, performanceOf, type Performance } from '../progress/performance.ts';
import { decide, type Outcome } from './decide.ts';
import type { Decision } from './judge.ts';
import type { ReplayState } from './state.ts';

export type LiftReport = {
  liftId: LiftId;
  performance: Performance;
  /** Null for a lift done off the plan. */
  outcome: Outcome | null;
};

export type RetestRow = { liftId: LiftId; before: Performance | null; after: Performance };

export function hasImproved({ before, after }: RetestRow): boolean {
  return before !== null && compare(before, after) === 'improving';
}

/** What a completed session came to. */
export type Report = {
  sessionId: string;
  date: LocalDate;
  startedAt: Instant;
  durationS: number;
  plan: SessionPlan | null;
  readiness: number | null;
  setCount: number;
  reps: number;
  volumeKg: number;
  /** The mean over everything that was rated. */
  effort: number | null;
  conditioningLoad: number;
  decision: Decision;
  lifts: LiftReport[];
  cardio: CardioLog[];
  retest: RetestRow[] | null;
};

function reportLift(
  coach: ReplayState,
  session: Session,
  liftId: LiftId,
  sets: WorkingSet[],
): LiftReport {
  const target = targetOf(session, liftId);
  const performance = performanceOf(sets, session.date, target?.restS ?? null);
  if (!target) return { liftId, performance, outcome: null };

  const previous = coach.lastAttempts[liftId];
  const attempt = {
    target,
    sets,
    cardio: session.cardio,
    workingLoadKg: performance.loadKg,
    effort: performance.effort,
    previousEffort: previous?.effort ?? null,
    previousFullRounds: previous?.fullRounds ?? null,
    readiness: session.readiness,
  };
  return { liftId, performance, outcome: decide(attempt, coach.positions[liftId], coach.profile) };
}

function sessionDecision(lifts: LiftReport[]): Decision {
  if (lifts.some(({ outcome }) => outcome?.decision === 'back_off')) return 'back_off';
  return lifts.some(({ outcome }) => outcome?.decision === 'add') ? 'add' : 'hold';
}

function retestRows(
  { enrollment }: ReplayState,
  plan: SessionPlan | null,
  lifts: LiftReport[],
): RetestRow[] | null {
  if (!plan || plan.dayIndex < dayCountOf(getProgram(plan.programId))) return null;
  const firsts = enrollment?.id === plan.enrollmentId ? enrollment.firstPerformances : {};
  return lifts
    .filter(({ outcome }) => outcome !== null)
    .map(({ liftId, performance }) => ({
      liftId,
      before: firsts[liftId] ?? null,
      after: performance,
    }));
}

export function reportSession(coach: ReplayState, session: Session): Report {
  const { sets, cardio, startedAt } = session;
  const workingSets = sets.filter(isWorkingSet);
  const lifts = [...groupBy(workingSets, set => set.liftId)].map(([liftId, liftSets]) =>
    reportLift(coach, session, liftId, liftSets),
  );
  const cardioEfforts = cardio.map(effortOfCardio).filter(effort => effort !== null);

  return {
    sessionId: session.id,
    date: session.date,
    startedAt,
    durationS: durationOf(session),
    plan: session.plan,
    readiness: session.readiness,
    setCount: sets.length,
    reps: sum(sets.map(set => set.reps)),
    volumeKg: volumeOf(sets),
    effort: mean([...workingSets.map(set => set.effort), ...cardioEfforts]),
    conditioningLoad: conditioningLoadOf(session),
    decision: sessionDecision(lifts),
    lifts,
    cardio,
    retest: retestRows(coach, session.plan, lifts),
  };
}
