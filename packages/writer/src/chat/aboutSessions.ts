import { formatCount, formatEffort, LIFTS, mean, plural, sum } from '@rung/domain';
import { describeTotals } from '../findings/sums.ts';
import { allTime, lastDays, within } from '../periods.ts';
import { compose, formatDate, listOf, nameOf, formatCardio, formatPerformance } from '../words.ts';
import { progress } from './aboutLifts.ts';
import { periodIn } from './periodNames.ts';
import type { Answer } from './question.ts';

export const totals: Answer = ({ liftIds, period: asked, text }, training) => {
  const period = asked ?? allTime(training.today);
  const sessions = within(training.totals, period);
  const [likeliest] = liftIds;
  if (!likeliest) {
    // "This month against last month" names a second period.
    const [, rest = ''] = text.split(/\b(?:to|with|vs|versus|against|than|and|or)\b/);
    const [span = ''] = /week|month|year/.exec(text) ?? [];
    const other = periodIn(rest.replace(/last$/, `last ${span}`), training.today);
    const periods = other && other.from !== period.from ? [period, other] : [period];
    return compose(
      periods.map(each =>
        describeTotals(within(training.totals, each), each, training.coach.profile.unit),
      ),
    );
  }

  const parts = liftIds.flatMap(liftId => {
    const total = sum(sessions.map(({ amounts }) => amounts[liftId] ?? 0));
    return total > 0
      ? [`${formatCount(total)} ${LIFTS[liftId].measure} of the ${nameOf(liftId)}`]
      : [];
  });
  if (parts.length === 0) return compose([`You logged no ${nameOf(likeliest)} ${period.name}.`]);
  const withLift = sessions.filter(({ amounts }) => liftIds.some(liftId => amounts[liftId]));
  return compose([
    {
      text: `You did ${listOf(parts)} ${period.name}, over ${plural(withLift.length, 'session')}.`,
      cites: withLift.slice(-3),
    },
  ]);
};

export const last: Answer = (question, training) => {
  const { liftIds, period } = question;
  if (liftIds.length > 0) return (period ? totals : progress)(question, training);
  const { recent, coach, today } = training;
  const report = (period ? within(recent, period) : recent).at(-1);
  if (!report) return compose([`You logged no session ${period?.name ?? 'yet'}.`]);

  const done = [
    ...report.lifts.map(
      ({ liftId, performance }) =>
        `the ${nameOf(liftId)} (${formatPerformance(liftId, performance, coach.profile.unit)})`,
    ),
    ...report.cardio.map(log => `cardio (${formatCardio(log, coach.profile.unit)})`),
  ];
  const howHard =
    report.effort === null ? '' : `, at an average effort of ${formatEffort(report.effort)}`;
  return compose([
    {
      text: `On ${formatDate(report.date, today)} you did ${listOf(done) || 'only warm-up sets'}. It took ${plural(Math.round(report.durationS / 60), 'minute')}${howHard}.`,
      cites: [report],
    },
  ]);
};

export const effort: Answer = ({ period: asked }, { recent, today }) => {
  const period = asked ?? lastDays(14, today);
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
      'A lift moves up when you finish it at 8 or less, and earns a heavier bell at 7 or less.',
    ],
  );
};
