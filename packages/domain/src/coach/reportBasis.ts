import type { ByLift } from '../catalogue/byLift.ts';
import { dayCountOf } from '../catalogue/programDay.ts';
import { getProgram } from '../catalogue/programs.ts';
import type { Session, Target } from '../history/session.ts';
import type { Profile } from '../profile.ts';
import type { Performance } from '../progress/performance.ts';
import { stateOn } from '../routines/ladders.ts';
import { isFromBeforeBreak } from './currentPosition.ts';
import type { LiftBefore } from './decide.ts';
import type { ReplayState } from './state.ts';

/**
 * All that a session's report takes from the history before it. A correction leaves most later
 * sessions with the basis that they had, and so with the same report.
 */
export type ReportBasis = {
  profile: Profile;
  lifts: ByLift<LiftBefore>;
  /** Null unless the session is a retest. */
  firstPerformances: ByLift<Performance> | null;
};

function liftBefore(state: ReplayState, { liftId, ranges }: Target): LiftBefore | undefined {
  const lift = stateOn(state.lifts[liftId], ranges);
  // A break ends every run of sessions in a row.
  if (!lift || isFromBeforeBreak(state, lift)) return undefined;

  const { position, streak, hasToppedOut, wasMaximal, wasShort } = lift;
  return { loadKg: position.loadKg, streak, hasToppedOut, wasMaximal, wasShort };
}

function firstPerformancesFor(
  { enrollment }: ReplayState,
  { plan }: Session,
): ReportBasis['firstPerformances'] {
  if (!plan || plan.dayIndex < dayCountOf(getProgram(plan.programId))) return null;
  return enrollment?.id === plan.enrollmentId ? enrollment.firstPerformances : {};
}

export function reportBasisOf(state: ReplayState, session: Session): ReportBasis {
  const lifts: ByLift<LiftBefore> = {};
  for (const target of session.targets) lifts[target.liftId] ??= liftBefore(state, target);
  return { profile: state.profile, lifts, firstPerformances: firstPerformancesFor(state, session) };
}
