import type { Instant, LocalDate } from '../calendar.ts';
import { conditioningLoadOf, effortOfCardio } from '../cardio/conditioning.ts';
import type { LiftId } from '../catalogue/ids.ts';
import { durationOf } from '../history/duration.ts';
import {
  targetOf,
  type Adaptation,
  type CardioLog,
  type Session,
  type SessionPlan,
  type SetLog,
  type Target,
} from '../history/session.ts';
import { isRatedSet, isWorkingSet, volumeOf } from '../history/sets.ts';
import { groupBy } from '../lists.ts';
import { mean, sum } from '../numbers.ts';
import { compare, performanceOf, type Performance } from '../progress/performance.ts';
import { decide, type Outcome } from './decide.ts';
import type { Decision } from './judge.ts';
import type { ReportBasis } from './reportBasis.ts';

export type LiftReport = {
  liftId: LiftId;
  performance: Performance;
  /** Null for a lift that was not judged, such as one done off the plan. */
  outcome: Outcome | null;
};

/** `after` is null for a lift of the retest that was not done. */
export type RetestRow = { liftId: LiftId; before: Performance | null; after: Performance | null };

export type DecidedLift = LiftReport & { outcome: Outcome };

export function isDecided(lift: LiftReport): lift is DecidedLift {
  return lift.outcome !== null;
}

export function hasImproved({ before, after }: RetestRow): boolean {
  return before !== null && after !== null && compare(before, after) === 'improving';
}

/** What a completed session came to. */
export type Report = {
  sessionId: string;
  date: LocalDate;
  startedAt: Instant;
  durationS: number;
  plan: SessionPlan | null;
  importId?: string;
  title?: string;
  routineName: string | null;
  readiness: number | null;
  adaptation: Adaptation | null;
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
  { profile, lifts }: ReportBasis,
  session: Session,
  liftId: LiftId,
  workingSets: SetLog[],
): LiftReport {
  const target = targetOf(session, liftId);
  const performance = performanceOf(workingSets, session.date, target);
  const sets = workingSets.filter(isRatedSet);
  if (!target || sets.length === 0) return { liftId, performance, outcome: null };

  const outcome = decide({ session, target, sets, before: lifts[liftId], profile });
  return { liftId, performance, outcome };
}

function sessionDecision(lifts: LiftReport[]): Decision {
  if (lifts.some(({ outcome }) => outcome?.decision === 'back_off')) return 'back_off';
  return lifts.some(({ outcome }) => outcome?.decision === 'add') ? 'add' : 'hold';
}

function retestRows(
  { firstPerformances }: ReportBasis,
  { targets }: Session,
  lifts: LiftReport[],
): RetestRow[] | null {
  if (!firstPerformances) return null;
  const rowOf = ({ liftId }: Target): RetestRow => ({
    liftId,
    before: firstPerformances[liftId] ?? null,
    after: lifts.find(lift => lift.liftId === liftId)?.performance ?? null,
  });

  // A lift and the variant that it was swapped for make one row.
  const retested = targets.filter(target => !target.skipsLadder);
  return [...groupBy(retested, target => target.programLiftId).values()].flatMap(alternatives => {
    const rows = alternatives.map(rowOf);
    return rows.find(({ after }) => after !== null) ?? rows.slice(0, 1);
  });
}

export function reportSession(basis: ReportBasis, session: Session): Report {
  const { sets, cardio, startedAt } = session;
  const workingSets = sets.filter(isWorkingSet);
  const lifts = [...groupBy(workingSets, set => set.liftId)].map(([liftId, liftSets]) =>
    reportLift(basis, session, liftId, liftSets),
  );
  const cardioEfforts = cardio.map(effortOfCardio).filter(effort => effort !== null);

  return {
    sessionId: session.id,
    date: session.date,
    startedAt,
    durationS: durationOf(session),
    plan: session.plan,
    ...(session.importId && { importId: session.importId }),
    ...(session.title && { title: session.title }),
    routineName: session.routine?.name ?? null,
    readiness: session.readiness,
    adaptation: session.adaptation,
    setCount: sets.length,
    reps: sum(sets.map(set => set.reps)),
    volumeKg: volumeOf(sets),
    effort: mean([...sets.filter(isRatedSet).map(set => set.effort), ...cardioEfforts]),
    conditioningLoad: conditioningLoadOf(session),
    decision: sessionDecision(lifts),
    lifts,
    cardio,
    retest: retestRows(basis, session, lifts),
  };
}
