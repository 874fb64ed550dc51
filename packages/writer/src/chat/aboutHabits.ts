import { addDays, mondayOf, plural } from '@rung/domain';
import { daysShortOfPlan, describeConsistency } from '../findings/sums.ts';
import { lastDays } from '../periods.ts';
import { hasSets } from '../training.ts';
import { compose } from '../words.ts';
import { answerTotals } from './aboutSessions.ts';
import type { Answerer } from './question.ts';

const DEFAULT_DAYS = 28;

export const answerConsistency: Answerer = (question, training) => {
  if (question.liftIds.length > 0) return answerTotals(question, training);
  const period = question.period ?? lastDays(DEFAULT_DAYS, training.today);
  return compose([describeConsistency(training, period)]);
};

export const answerMissed: Answerer = ({ period: asked }, training) => {
  const period = asked ?? lastDays(DEFAULT_DAYS, training.today);
  const shortfall = daysShortOfPlan(training, period);
  return compose([
    describeConsistency(training, period),
    shortfall > 0
      ? `That is ${plural(shortfall, 'day')} short. Your program waits for you, so no session is lost.`
      : 'You have missed nothing.',
  ]);
};

/** Counts weeks, because the plan itself has days off. */
export const answerStreak: Answerer = (_question, training) => {
  const lifted = training.totals.filter(hasSets);
  const mondays = new Set(lifted.map(({ date }) => mondayOf(date)));
  const thisMonday = mondayOf(training.today);
  // A week that is still going breaks nothing.
  const latestMonday = mondays.has(thisMonday) ? thisMonday : addDays(thisMonday, -7);
  let weeks = 0;
  while (mondays.has(addDays(latestMonday, -7 * weeks))) weeks += 1;

  return compose([
    weeks === 0
      ? 'A session this week starts a new streak.'
      : `You have lifted ${plural(weeks, 'week')} in a row.`,
    describeConsistency(training, lastDays(DEFAULT_DAYS, training.today)),
  ]);
};
