import type { CoachText } from '@rung/contract';
import {
  compare,
  liftOf,
  lowerCaseName,
  positionOf,
  SESSIONS_FOR_VERDICT,
  spellCount,
  trendVerdict,
  type LiftId,
} from '@rung/domain';
import {
  concernsIn,
  imbalanceOf,
  SESSIONS_TO_STALL,
  stallOf,
  UNEVEN_PERCENT,
} from '../findings/concerns.ts';
import { describeBiggestGains, gainsOver } from '../findings/gains.ts';
import { oneThing, oneThingAfterSession } from '../findings/oneThing.ts';
import { describeTotals } from '../findings/sums.ts';
import { within, type Period } from '../periods.ts';
import {
  liftsIn,
  reportsWithLift,
  sessionsOfLift,
  type LiftInSession,
  type Training,
} from '../training.ts';
import {
  atEffort,
  compose,
  formatDose,
  formatLongDate,
  formatPerformance,
  listOf,
} from '../words.ts';
import { neverLogged } from './neverLogged.ts';
import type { Answerer } from './question.ts';

const VERDICTS = {
  improving: 'is improving',
  steady: 'is steady',
  eased_back: 'has eased back',
  too_early: `needs ${spellCount(SESSIONS_FOR_VERDICT)} sessions to show a trend`,
};

/** How far back an overview looks when the question names no period. */
const SESSIONS_IN_OVERVIEW = 12;
const MAX_LIFTS_COMPARED = 4;

/** Another program asks for other reps, so its numbers would only confuse. */
function inLatestProgram(sessions: LiftInSession[]): LiftInSession[] {
  const enrollmentId = sessions.at(-1)?.report.plan?.enrollmentId;
  return sessions.filter(({ report }) => report.plan?.enrollmentId === enrollmentId);
}

function progressOfLift(
  liftId: LiftId,
  period: Period | null,
  { coach, recent, today }: Training,
): CoachText {
  const record = coach.records[liftId];
  const latest = record?.recent.at(-1);
  if (!record || !latest) return neverLogged(coach, liftId);

  const { unit } = coach.profile;
  const position = positionOf(coach, liftId);
  const sessions = period
    ? sessionsOfLift(within(recent, period), liftId)
    : inLatestProgram(sessionsOfLift(recent, liftId));
  const first = sessions.length > 1 ? sessions[0] : undefined;

  // The verdict is of the latest sessions. Say so when the longer view points another way.
  const verdict = trendVerdict(record);
  const differsFromLongView =
    first && verdict !== 'too_early' && compare(first.performance, latest) !== verdict;
  const scope = differsFromLongView
    ? ` over its last ${record.recentFull.length} full sessions`
    : '';

  return compose([
    `Your ${lowerCaseName(coach, liftId)} ${VERDICTS[verdict]}${scope}.`,
    first && {
      text: `On ${formatLongDate(first.report.date, today)} it was ${formatPerformance(liftId, first.performance, unit)}.`,
      cites: [first.report],
    },
    {
      text: `On ${formatLongDate(latest.date, today)} you did ${formatPerformance(liftId, latest, unit)}${atEffort(latest)}.`,
      cites: reportsWithLift(recent, liftId).slice(-1),
    },
    stallOf(coach, recent, liftId),
    position && `Next is ${formatDose(liftId, position, unit)}.`,
  ]);
}

function progressOfAllLifts(period: Period | null, training: Training): CoachText {
  const { coach, recent, totals } = training;
  const { unit } = coach.profile;
  const reports = period ? within(recent, period) : recent.slice(-SESSIONS_IN_OVERVIEW);
  const gains = gainsOver(reports);
  const when = period ? period.name : 'over your latest sessions';
  return compose(
    [
      period && describeTotals(within(totals, period), period, unit),
      reports.length > 1 &&
        `${gains.length} of your ${liftsIn(reports).length} lifts improved ${when}.`,
      ...describeBiggestGains(gains, coach),
    ],
    [oneThingAfterSession(training)],
  );
}

export const answerProgress: Answerer = ({ liftIds: [liftId], period }, training) =>
  liftId ? progressOfLift(liftId, period, training) : progressOfAllLifts(period, training);

export const answerStall: Answerer = ({ liftIds: [liftId], period }, training) => {
  if (liftId) return progressOfLift(liftId, period, training);

  const concerns = concernsIn(training);
  const noStall = `No lift has gone ${spellCount(SESSIONS_TO_STALL)} sessions without moving up.`;
  return compose(concerns.length > 0 ? concerns : [noStall], [oneThingAfterSession(training)]);
};

export const answerBalance: Answerer = ({ liftIds }, { coach, recent }) => {
  const trained = liftsIn(recent);
  const asked = liftIds.length > 0 ? trained.filter(id => liftIds.includes(id)) : trained;
  const oneSided = asked.filter(id => liftOf(id).sides === 2).slice(0, MAX_LIFTS_COMPARED);
  if (oneSided.length === 0) {
    return compose([
      'You have logged nothing of that kind one side at a time, so there are no sides to compare.',
    ]);
  }

  const imbalance = oneSided.map(liftId => imbalanceOf(coach, recent, liftId)).find(Boolean);
  if (imbalance) return compose([imbalance], [oneThing(imbalance.advice)]);

  return compose([
    {
      text: `Your left and right are within ${UNEVEN_PERCENT}% of each other in the ${listOf(oneSided.map(id => lowerCaseName(coach, id)))}.`,
      cites: recent.slice(-1),
    },
  ]);
};
