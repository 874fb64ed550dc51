import type { CoachText } from '@rung/contract';
import {
  EFFORT_TO_ADD,
  EFFORT_TO_QUALIFY,
  formatCount,
  formatEffort,
  liftOf,
  lowerCaseName,
  mean,
  plural,
  roadUnitOf,
  sum,
  type LocalDate,
  type Report,
} from '@rung/domain';
import { describeTotals } from '../findings/sums.ts';
import { allTime, lastDays, within, type Period } from '../periods.ts';
import type { Training } from '../training.ts';
import {
  compose,
  formatCardio,
  formatLongDate,
  formatPerformance,
  listOf,
  type Remark,
} from '../words.ts';
import { answerProgress } from './aboutProgress.ts';
import { periodIn } from './periodNames.ts';
import type { Answerer } from './question.ts';

const COMPARING_WORDS = /\b(?:to|with|vs|versus|against|than|and|or)\b/;
const DEFAULT_EFFORT_DAYS = 14;

/** The second period of "this month against last month", or of "this month against last". */
function comparedPeriodIn(text: string, today: LocalDate): Period | null {
  const [, secondPart] = text.split(COMPARING_WORDS);
  if (!secondPart) return null;
  const unit = /week|month|year/.exec(text)?.[0];
  return periodIn(
    unit && secondPart.endsWith('last') ? `${secondPart} ${unit}` : secondPart,
    today,
  );
}

function totalsOfAllLifts(
  period: Period,
  text: string,
  { coach, totals, today }: Training,
): CoachText {
  const other = comparedPeriodIn(text, today);
  const periods = other && other.from !== period.from ? [period, other] : [period];
  return compose(
    periods.map(each => describeTotals(within(totals, each), each, coach.profile.unit)),
  );
}

export const answerTotals: Answerer = ({ liftIds, period: asked, text }, training) => {
  const period = asked ?? allTime(training.today);
  const [likeliest] = liftIds;
  if (!likeliest) return totalsOfAllLifts(period, text, training);

  const { coach } = training;
  const sessions = within(training.totals, period);
  const parts = liftIds
    .map(liftId => ({ liftId, total: sum(sessions.map(({ amounts }) => amounts[liftId] ?? 0)) }))
    .filter(({ total }) => total > 0)
    .map(
      ({ liftId, total }) =>
        `${formatCount(total)} ${liftOf(liftId).measure} of the ${lowerCaseName(coach, liftId)}`,
    );
  if (parts.length === 0)
    return compose([`You logged no ${lowerCaseName(coach, likeliest)} ${period.name}.`]);

  const withLift = sessions.filter(({ amounts }) => liftIds.some(liftId => amounts[liftId]));
  return compose([
    {
      text: `You did ${listOf(parts)} ${period.name}, over ${plural(withLift.length, 'session')}.`,
      cites: withLift.slice(-3),
    },
  ]);
};

function describeSession(report: Report, { coach, today }: Training): Remark {
  const { unit } = coach.profile;
  const parts = [
    ...report.lifts.map(
      ({ liftId, performance }) =>
        `the ${lowerCaseName(coach, liftId)} (${formatPerformance(liftId, performance, unit)})`,
    ),
    ...report.cardio.map(log => `cardio (${formatCardio(log, roadUnitOf(coach.profile))})`),
  ];
  const what = parts.length > 0 ? listOf(parts) : 'only warm-up sets';
  const howLong = plural(Math.round(report.durationS / 60), 'minute');
  const howHard =
    report.effort === null ? '' : `, at an average effort of ${formatEffort(report.effort)}`;
  return {
    text: `On ${formatLongDate(report.date, today)} you did ${what}. It took ${howLong}${howHard}.`,
    cites: [report],
  };
}

export const answerLastSession: Answerer = (question, training) => {
  const { liftIds, period } = question;
  if (liftIds.length > 0) {
    return period ? answerTotals(question, training) : answerProgress(question, training);
  }

  const reports = period ? within(training.recent, period) : training.recent;
  const latest = reports.at(-1);
  if (!latest) return compose([`You logged no session ${period?.name ?? 'yet'}.`]);
  return compose([describeSession(latest, training)]);
};

export const answerEffort: Answerer = ({ period: asked }, { recent, today }) => {
  const period = asked ?? lastDays(DEFAULT_EFFORT_DAYS, today);
  const sessions = within(recent, period);
  const average = mean(sessions.flatMap(report => report.effort ?? []));
  return compose(
    [
      average !== null && {
        text: `Your sessions averaged effort ${formatEffort(average)} ${period.name}.`,
        cites: sessions.slice(-1),
      },
    ],
    [
      'Effort, or RPE, says how hard a set was. At 10 you had nothing left, at 9 one rep, at 8 two and at 7 three.',
      `A lift moves up when you finish it at ${EFFORT_TO_ADD} or less, and earns a heavier bell at ${EFFORT_TO_QUALIFY} or less.`,
    ],
  );
};
