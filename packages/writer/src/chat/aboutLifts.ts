import type { CoachText } from '@rung/contract';
import {
  compare,
  EXERCISES,
  explainLift,
  explainNextBell,
  explainSession,
  formatEffort,
  isDecided,
  LIFTS,
  movementsOf,
  trendVerdict,
  type LiftId,
} from '@rung/domain';
import { concernsIn, imbalanceOf, stallOf } from '../findings/concerns.ts';
import {
  bellAhead,
  bellsAhead,
  describeBellAhead,
  describeGain,
  gainsOver,
} from '../findings/gains.ts';
import { oneThingAfterSession } from '../findings/oneThing.ts';
import { describeTotals } from '../findings/sums.ts';
import { lastDays, within } from '../periods.ts';
import { liftsIn, sessionsOfLift, type LiftInSession, type Training } from '../training.ts';
import { compose, formatDate, formatDose, listOf, nameOf, formatPerformance } from '../words.ts';
import type { Answer, Question } from './question.ts';

const VERDICTS = {
  improving: 'is improving',
  steady: 'is steady',
  eased_back: 'has eased back',
  too_early: 'needs three sessions to show a trend',
};

export function neverLogged(liftId: LiftId | undefined): CoachText {
  return compose([
    liftId ? `You have not logged the ${nameOf(liftId)} yet.` : 'You have not logged a lift yet.',
  ]);
}

/** Another program asks for other reps, so its numbers would only confuse. */
function inLatestProgram(outings: LiftInSession[]): LiftInSession[] {
  const enrollmentId = outings.at(-1)?.report.plan?.enrollmentId;
  return outings.filter(({ report }) => report.plan?.enrollmentId === enrollmentId);
}

function progressOf(
  liftId: LiftId,
  { period }: Question,
  { coach, recent, today }: Training,
): CoachText {
  const record = coach.records[liftId];
  const latest = record?.recent.at(-1);
  if (!record || !latest) return neverLogged(liftId);

  const { unit } = coach.profile;
  const position = coach.positions[liftId];
  const outings = period
    ? sessionsOfLift(within(recent, period), liftId)
    : inLatestProgram(sessionsOfLift(recent, liftId));
  const first = outings.length > 1 ? outings[0] : undefined;
  const verdict = trendVerdict(record);
  // The verdict is of the latest sessions, and a longer view may point the other way.
  const isOnlyLately =
    first && verdict !== 'too_early' && compare(first.performance, latest) !== verdict;
  return compose([
    `Your ${nameOf(liftId)} ${VERDICTS[verdict]}${isOnlyLately ? ` over its last ${record.recentFull.length} full sessions` : ''}.`,
    first && {
      text: `On ${formatDate(first.report.date, today)} it was ${formatPerformance(liftId, first.performance, unit)}.`,
      cites: [first.report],
    },
    {
      text: `On ${formatDate(latest.date, today)} you did ${formatPerformance(liftId, latest, unit)} at effort ${formatEffort(latest.effort)}.`,
      cites: sessionsOfLift(recent, liftId)
        .slice(-1)
        .map(({ report }) => report),
    },
    stallOf(recent, liftId),
    position && `Next is ${formatDose(liftId, position, unit)}.`,
  ]);
}

export const progress: Answer = (question, training) => {
  const {
    liftIds: [liftId],
    period,
  } = question;
  if (liftId) return progressOf(liftId, question, training);

  const { unit } = training.coach.profile;
  const reports = period ? within(training.recent, period) : training.recent.slice(-12);
  const gains = gainsOver(reports);
  const lifts = liftsIn(reports).length;
  return compose(
    [
      period && describeTotals(within(training.totals, period), period, unit),
      reports.length > 1 &&
        `${gains.length} of your ${lifts} lifts improved ${period?.name ?? 'over your latest sessions'}.`,
      ...gains.slice(0, 2).map(gain => describeGain(gain, unit)),
    ],
    [oneThingAfterSession(training)],
  );
};

/** Nobody asks about an older decision without saying when it was. */
const DAYS_IN_MIND = 21;

export const why: Answer = ({ liftIds: [liftId], text }, { recent, coach, today }) => {
  const decided = recent.flatMap(report =>
    report.lifts.filter(isDecided).map(lift => ({ lift, report })),
  );
  const ofLift = decided.filter(({ lift }) => !liftId || lift.liftId === liftId);
  const isDown = /\b(back|down|less|fewer|lower\w*|light\w*|drop\w*|reduc\w+|easier)\b/.test(text);
  const isStill = /\b(hold\w*|held|same|didnt|not|no|isnt)\b/.test(text);
  const wanted = (isDown && 'back_off') || (isStill && 'hold');
  const lately = lastDays(DAYS_IN_MIND, today);
  const match = ofLift.findLast(
    ({ lift, report }) => lift.outcome.decision === wanted && report.date >= lately.from,
  );
  const found = match ?? ofLift.at(-1);
  if (!found) return neverLogged(liftId);

  const { lift, report } = found;
  const reason =
    match || liftId
      ? `${LIFTS[lift.liftId].name}: ${explainLift(lift, report, coach.profile)}`
      : explainSession(report, coach.profile);
  return compose([
    wanted &&
      !match &&
      `Your recent sessions have no ${wanted === 'hold' ? 'hold' : 'back-off'}${liftId ? ' for that lift' : ''}.`,
    {
      text: `The decision was made on ${formatDate(report.date, today)}. ${reason}`,
      cites: [report],
    },
  ]);
};

export const bell: Answer = ({ liftIds: [liftId] }, training) => {
  const { coach, recent } = training;
  if (liftId && LIFTS[liftId].loadClass === 'bodyweight') {
    return compose([
      `The ${nameOf(liftId)} uses no bell, so it grows by reps, rounds and less rest.`,
    ]);
  }
  const [nearest, ...others] = liftId
    ? [bellAhead(training, liftId)].flatMap(found => found ?? [])
    : bellsAhead(training);
  if (!nearest) return neverLogged(liftId);

  return compose([
    {
      text: describeBellAhead(nearest),
      cites: sessionsOfLift(recent, nearest.liftId)
        .slice(-1)
        .map(({ report }) => report),
    },
    nearest.sessionsLeft === 0
      ? 'Summary offers it after each session of that lift, once that bell is in your profile.'
      : `It stands at ${formatDose(nearest.liftId, nearest.position, coach.profile.unit)}. ${explainNextBell(nearest.liftId, nearest.position, coach.profile)}`,
    ...others.slice(0, 1).map(describeBellAhead),
  ]);
};

const BREATHING =
  'Breathe in and brace before the hard part of a rep, and breathe out as you pass it. In a hold or a carry, keep taking short breaths.';

export const technique: Answer = ({ liftIds: [liftId], text }) => {
  if (/\bbreath/.test(text)) return compose([BREATHING]);
  if (!liftId) {
    return compose(['Name a lift and I will give you its set-up, cues and common fault.']);
  }
  const lift = LIFTS[liftId];
  if (lift.pattern !== 'complex') {
    return compose(
      [`${lift.name}: ${lift.setUp}`, ...lift.cues],
      [`The common fault: ${lift.fault}`],
    );
  }
  const movements = movementsOf(liftId);
  return compose(
    [`${lift.name} is the ${listOf(movements.map(nameOf))}, without putting the bell down.`],
    movements.map(id => EXERCISES[id].cues[0]),
  );
};

export const stall: Answer = (question, training) => {
  if (question.liftIds.length > 0) return progress(question, training);
  const concerns = concernsIn(training);
  return compose(
    concerns.length > 0 ? concerns : ['No lift has gone three sessions without moving up.'],
    [oneThingAfterSession(training)],
  );
};

export const balance: Answer = ({ liftIds }, { recent }) => {
  const oneSided = liftsIn(recent)
    .filter(id => LIFTS[id].sides === 2 && (liftIds.length === 0 || liftIds.includes(id)))
    .slice(0, 4);
  if (oneSided.length === 0) {
    return compose([
      'You have logged nothing of that kind one side at a time, so there are no sides to compare.',
    ]);
  }
  const [uneven] = oneSided.flatMap(liftId => imbalanceOf(recent, liftId) ?? []);
  if (uneven) return compose([uneven], [`One thing to do: ${uneven.advice}`]);
  return compose([
    {
      text: `Your left and right are within 10% of each other in the ${listOf(oneSided.map(nameOf))}.`,
      cites: recent.slice(-1),
    },
  ]);
};
