import {
  capitalize,
  directionOf,
  formatEffort,
  formatLoad,
  groupBy,
  maxBy,
  nameInSentence,
  plural,
  spellTimes,
  upcomingTargets,
  USUAL_SLEEP_HOURS,
  type CoachState,
  type Direction,
  type Report,
} from '@rung/domain';
import { dayCount } from '../../calendar.ts';
import { liftsByEffort } from '../../findings/effort.ts';
import { judgedSessionsIn } from '../../findings/liftSessions.ts';
import { extraLoadOf } from '../../findings/rises.ts';
import { describeCostOfShortNights } from '../../findings/sleep.ts';
import { hasBackedOff } from '../../findings/stuck.ts';
import type { Training } from '../../training.ts';
import { listOf, type Part } from '../../words.ts';
import { adviseOffer, offersToTake, type OneThing } from '../advice.ts';
import type { ReadDraft } from '../draft.ts';
import { chartBySession } from './charts.ts';
import { draftReview } from './page.ts';
import { reviewOfLastSessions, type Reviewed } from './span.ts';
import { explainVolume } from './volumeChange.ts';

const DECISIONS_COUNTED: [Direction, string][] = [
  ['moved_up', 'moved up'],
  ['hold', 'held'],
  ['back_off', 'backed off'],
];

function headlineOf(coach: CoachState, { rises: [biggest], reports, earlier }: Reviewed): string {
  if (!biggest) {
    const sessions = reports.length === 1 ? 'session' : `${reports.length} sessions`;
    return `Your ${earlier.length === 0 ? 'first' : 'last'} ${sessions}`;
  }
  const { liftId, after } = biggest;
  const name = capitalize(nameInSentence(coach, liftId));
  return extraLoadOf(biggest) > 0
    ? `${name} reached ${formatLoad(liftId, after.performance.loadKg, coach.profile.unit)}`
    : `${name} came furthest`;
}

function describeLength({ reports, from, to }: Reviewed): string {
  if (reports.length === 1) return 'One session is too few for a trend.';
  return `These ${reports.length} sessions took ${plural(dayCount({ from, to }), 'day')}.`;
}

function describeDecisions(reports: Report[]): Part {
  const byDirection = groupBy(judgedSessionsIn(reports), ({ outcome }) => directionOf(outcome));
  const tallies = DECISIONS_COUNTED.flatMap(([direction, verb]) => {
    const count = byDirection.get(direction)?.length;
    return count ? `${verb} ${spellTimes(count)}` : [];
  });
  return tallies.length > 0 && `Your targets ${listOf(tallies)}.`;
}

function withPresentLifts(coach: CoachState, reports: Report[]): Report[] {
  const liftIds = upcomingTargets(coach).map(({ liftId }) => liftId);
  return reports.map(report => ({
    ...report,
    lifts: report.lifts.filter(({ liftId }) => liftIds.includes(liftId)),
  }));
}

function afterRepeatedBackOffs(coach: CoachState, reports: Report[]): OneThing | null {
  const byLift = groupBy(judgedSessionsIn(reports).filter(hasBackedOff), ({ liftId }) => liftId);
  const repeated = [...byLift].filter(([, { length }]) => length > 1);
  const worst = maxBy(repeated, ([, { length }]) => length);
  if (!worst) return null;
  const [liftId, { length }] = worst;
  return {
    title: `go through the guide to ${nameInSentence(coach, liftId)}`,
    text: `It backed off ${spellTimes(length)}. When that keeps happening, technique is the first thing to check.`,
  };
}

function forHardestLift(coach: CoachState, reports: Report[]): OneThing {
  const [hardest] = liftsByEffort(reports);
  if (!hardest) {
    return {
      title: 'do a planned session, and rate its sets',
      text: 'Rung moves a target by the reps that you do and how hard they feel.',
    };
  }
  return {
    title: `polish ${nameInSentence(coach, hardest.liftId)}`,
    text: `None of your present lifts cost more: it averaged effort ${formatEffort(hardest.effort)}. Better technique there saves you the most, so go through its guide.`,
  };
}

/** The first two offers are the week's and the month's. */
function oneThingOf({ reports }: Reviewed, { coach, days }: Training): OneThing {
  const offer = offersToTake(coach)[2];
  if (offer) return adviseOffer(coach, offer);

  const shortNights = describeCostOfShortNights(reports, days);
  if (shortNights) {
    return { title: `sleep ${USUAL_SLEEP_HOURS} hours before you lift`, text: shortNights };
  }
  const ofPresentLifts = withPresentLifts(coach, reports);
  return afterRepeatedBackOffs(coach, ofPresentLifts) ?? forHardestLift(coach, ofPresentLifts);
}

/** The long read is about how far each lift has come, and what keeps getting in the way. */
export function writeLastSessions(training: Training): ReadDraft {
  const { coach } = training;
  const reviewed = reviewOfLastSessions(training);
  const { reports } = reviewed;
  return draftReview(training, reviewed, {
    headline: headlineOf(coach, reviewed),
    summary: [
      describeLength(reviewed),
      describeDecisions(reports),
      ...explainVolume(coach, reviewed, `the ${reports.length} sessions before`),
    ],
    chart: chartBySession(reviewed, training),
    oneThing: oneThingOf(reviewed, training),
  });
}
