import {
  EFFORT_TO_QUALIFY,
  formatEffort,
  nameInSentence,
  openOffers,
  plural,
  spellCount,
  type CoachState,
} from '@rung/domain';
import { dayCount } from '../../calendar.ts';
import { meanEffortOf, NOTABLE_EFFORT } from '../../findings/effort.ts';
import { isLifting, liftSessionsIn } from '../../findings/liftSessions.ts';
import { bellsAhead } from '../../findings/bellsAhead.ts';
import { extraLoadOf } from '../../findings/rises.ts';
import type { Training } from '../../training.ts';
import { countLifts, type Part } from '../../words.ts';
import { adviseOffer, offersToTake, type OneThing } from '../advice.ts';
import type { ReadDraft } from '../draft.ts';
import { attendanceIn, describeAttendance } from './attendance.ts';
import { chartByWeek } from './charts.ts';
import { draftReview } from './page.ts';
import { reviewOfDays, type Reviewed } from './span.ts';
import { explainVolume } from './volumeChange.ts';

const WEEKS = 4;
const LENGTH = `${spellCount(WEEKS)} weeks`;

function headlineOf({ reports, rises, comeback, from, to }: Reviewed): string {
  const days = dayCount({ from, to });
  const heavier = rises.filter(rise => extraLoadOf(rise) > 0);
  if (days < 7 * WEEKS) return days === 1 ? 'Your first day' : `Your first ${days} days`;
  if (!reports.some(isLifting)) return `No lifting for ${LENGTH}`;
  if (comeback) return 'Building up again';
  if (heavier.length > 0) return `More weight in ${countLifts(heavier.length)}`;
  if (rises.length > 0) return `Progress in ${countLifts(rises.length)}`;
  return `No lift rose in ${LENGTH}`;
}

function describeEffortTrend({ reports, before }: Reviewed): Part {
  const now = meanEffortOf(liftSessionsIn(reports));
  const earlier = meanEffortOf(liftSessionsIn(before?.reports ?? []));
  if (now === null || earlier === null || Math.abs(now - earlier) < NOTABLE_EFFORT) return null;
  return `The work felt ${now > earlier ? 'harder' : 'easier'}, at effort ${formatEffort(now)} after ${formatEffort(earlier)}.`;
}

function summaryOf(month: Reviewed, training: Training): Part[] {
  return [
    describeAttendance(month, training),
    ...explainVolume(training.coach, month, `the ${LENGTH} before`),
    describeEffortTrend(month),
    !month.before && `There are not ${LENGTH} before these to compare with yet.`,
  ];
}

function afterMissedDays(month: Reviewed, training: Training): OneThing | null {
  const { missed } = attendanceIn(month, training);
  if (missed < WEEKS || month.comeback) return null;
  return {
    title: 'plan the days that you can keep',
    text: `You were ${missed} days short of your plan. Change your days in Profile to those on which you do find the time.`,
  };
}

function towardNextBell(coach: CoachState): OneThing {
  const [bell] = bellsAhead(coach);
  if (!bell) {
    return {
      title: `keep to ${plural(coach.profile.weekdays.length, 'day')} a week`,
      text: 'Turning up is what moves a ladder.',
    };
  }
  const toBuy = bell.isOwned ? '' : ' It is not among your bells yet, so start looking.';
  return {
    title: `aim for ${bell.load} in ${nameInSentence(coach, bell.liftId)}`,
    text: `It is your nearest step up in weight: ${plural(bell.sessionsLeft, 'good session')} away, if the top of its ladder feels like effort ${EFFORT_TO_QUALIFY} or less.${toBuy}`,
  };
}

/** The first offer is the week's. */
function oneThingOf(month: Reviewed, training: Training): OneThing {
  const { coach } = training;
  const offer = offersToTake(coach)[1] ?? openOffers(coach).find(({ kind }) => kind === 'add_bell');
  if (offer) return adviseOffer(coach, offer);
  return afterMissedDays(month, training) ?? towardNextBell(coach);
}

/** The month is about the trend. It is the last four weeks, so that it never starts out nearly empty. */
export function writeMonth(training: Training): ReadDraft {
  const month = reviewOfDays(training, 7 * WEEKS);
  return draftReview(training, month, {
    headline: headlineOf(month),
    summary: summaryOf(month, training),
    chart: chartByWeek(month, training),
    oneThing: oneThingOf(month, training),
  });
}
