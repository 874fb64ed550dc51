import {
  capitalize,
  evidenceFor,
  followingTarget,
  hasSchedule,
  nameInSentence,
  spellCount,
  upcomingDays,
  type CoachState,
} from '@rung/domain';
import { isInLighterWeek } from '../../findings/circumstances.ts';
import { isLifting, latestOfEachLift } from '../../findings/liftSessions.ts';
import { hasBackedOff, isToppedOut, type StuckLift } from '../../findings/stuck.ts';
import type { Training } from '../../training.ts';
import { countLifts, formatDose, formatLongDate, nameLifts, type Part } from '../../words.ts';
import { adviseOffer, offersToTake, setUpOf, type OneThing } from '../advice.ts';
import type { ReadDraft } from '../draft.ts';
import { attendanceIn, describeAttendance } from './attendance.ts';
import { chartByDay } from './charts.ts';
import { draftReview } from './page.ts';
import { reviewOfDays, type Reviewed } from './span.ts';
import { explainVolume } from './volumeChange.ts';

function headlineOf({ reports, comeback, earlier, rises, stuck }: Reviewed): string {
  const lifting = reports.filter(isLifting);
  if (lifting.length === 0) return 'A week without lifting';
  if (comeback) return `Back after ${comeback.daysAway} days`;
  if (earlier.length === 0) return 'Your first week';
  if (lifting.filter(isInLighterWeek).length > lifting.length / 2) {
    return 'A lighter week, as planned';
  }

  const rose = `${capitalize(countLifts(rises.length))} rose`;
  const areStuck = stuck.length === 1 ? 'is stuck' : 'are stuck';
  if (stuck.length === 0) return rises.length > 0 ? rose : 'No lift rose, and none is stuck';
  return rises.length > 0
    ? `${rose}, and ${spellCount(stuck.length)} ${areStuck}`
    : `${capitalize(countLifts(stuck.length))} ${areStuck}`;
}

function summaryOf(week: Reviewed, training: Training): Part[] {
  const { comeback, before } = week;
  if (comeback) {
    const date = formatLongDate(comeback.report.date, training.today);
    return [`You came back on ${date}. These are the numbers to build on.`];
  }
  return [
    describeAttendance(week, training),
    ...explainVolume(training.coach, week, 'the week before'),
    !before && 'There is no whole week before this one to compare with yet.',
  ];
}

function afterBackOff(coach: CoachState, lift: StuckLift | undefined): OneThing | null {
  const target = lift && followingTarget(coach, lift);
  if (!target) return null;
  const dose = formatDose(target.liftId, target, coach.profile.unit);
  const next =
    target.liftId === lift.liftId ? dose : `${nameInSentence(coach, target.liftId)} at ${dose}`;
  return {
    title: `rebuild ${nameInSentence(coach, lift.liftId)}`,
    text: `Next is ${next}. Do just that, even if it feels easy, and the climb starts again.`,
  };
}

function afterHold({ reports }: Reviewed, { coach, today }: Training): OneThing | null {
  const held = latestOfEachLift(reports).find(
    ({ outcome }) => outcome.cause === 'high_effort' || outcome.cause === 'missed_reps',
  );
  if (!held || followingTarget(coach, held)?.liftId !== held.liftId) return null;
  return {
    title: `set up with care for ${nameInSentence(coach, held.liftId)}`,
    text: `It held on ${formatLongDate(held.report.date, today)}: ${evidenceFor(held, held.report)}. ${setUpOf(held.liftId)}`,
  };
}

function afterMissedDays(week: Reviewed, training: Training): OneThing | null {
  const { missed } = attendanceIn(week, training);
  if (missed === 0 || week.comeback) return null;
  return {
    title: `get all ${training.coach.profile.weekdays.length} days in next week`,
    text: `This week was ${spellCount(missed)} short. On a busy day, set a time limit in Adapt today: a short session still counts.`,
  };
}

/** They have no offer but a bell to get, which is the month's advice. */
function forToppedOutLifts(coach: CoachState, { stuck }: Reviewed): OneThing | null {
  const liftIds = stuck.filter(isToppedOut).map(({ liftId }) => liftId);
  if (liftIds.length === 0) return null;
  return {
    title: 'put your effort into what can still climb',
    text: `${capitalize(nameLifts(coach, liftIds))} can go no further without a heavier bell, so just keep those reps crisp.`,
  };
}

function forWeekAhead(coach: CoachState): OneThing {
  const days = upcomingDays(coach);
  const retest = days.find(({ isRetest }) => isRetest);
  if (retest) return { title: 'come fresh to your retest', text: retest.phase.purpose };
  const lighter = days.find(({ isLighter }) => isLighter);
  if (lighter) return { title: 'keep the lighter sessions light', text: lighter.phase.purpose };

  const last = days.at(-1);
  return {
    title: 'keep to the plan',
    text: last
      ? `Week ${last.week} is “${last.phase.focus}”. ${last.phase.purpose}`
      : 'Each lift of your routines takes its next step when it is ready.',
  };
}

function oneThingOf(week: Reviewed, training: Training): OneThing {
  const { coach } = training;
  const [offer] = offersToTake(coach);
  if (offer) return adviseOffer(coach, offer);
  if (!hasSchedule(coach)) {
    return {
      title: 'pick your next program',
      text: 'Your training days have nothing planned. Your bells and your place on each ladder carry over.',
    };
  }
  return (
    afterBackOff(coach, week.stuck.find(hasBackedOff)) ??
    afterMissedDays(week, training) ??
    afterHold(week, training) ??
    forToppedOutLifts(coach, week) ??
    forWeekAhead(coach)
  );
}

/** The week is about what to change, so it has the most pressing offer. */
export function writeWeek(training: Training): ReadDraft {
  const week = reviewOfDays(training, 7);
  return draftReview(training, week, {
    headline: headlineOf(week),
    summary: summaryOf(week, training),
    chart: chartByDay(week, training),
    oneThing: oneThingOf(week, training),
  });
}
