import type { CoachText } from '@rung/contract';
import { formatAmount, lowerCaseName, maxBy, type LiftId } from '@rung/domain';
import { within } from '../periods.ts';
import { liftsEverTrained, type Training } from '../training.ts';
import { compose, formatLongDate, formatSet } from '../words.ts';
import { neverLogged } from './neverLogged.ts';
import type { Answerer } from './question.ts';

const MAX_BESTS = 4;

function mostInASession(liftId: LiftId, { coach, totals, today }: Training): CoachText {
  const most = maxBy(totals, ({ amounts }) => amounts[liftId] ?? 0);
  const amount = most?.amounts[liftId];
  if (!amount) return neverLogged(coach, liftId);

  return compose([
    {
      text: `Your most in one session is ${formatAmount(liftId, amount)} of the ${lowerCaseName(coach, liftId)}, on ${formatLongDate(most.date, today)}.`,
      cites: [most],
    },
  ]);
}

export const answerBest: Answerer = ({ liftIds, period, text }, training) => {
  const { coach, totals, today } = training;
  const [likeliest] = liftIds;
  const isAboutWholeSession = /\b(session|workout|day)\b/.test(text);
  if (likeliest && isAboutWholeSession) return mostInASession(likeliest, training);

  const asked = likeliest ? liftIds : liftsEverTrained(training);
  const bests = asked.flatMap(liftId => {
    const record = coach.records[liftId];
    return record ? [{ liftId, ...record.best }] : [];
  });
  if (bests.length === 0) return neverLogged(coach, likeliest);

  const ofPeriod = period ? within(bests, period) : bests;
  const shown = ofPeriod.length > 0 ? ofPeriod : bests;
  return compose([
    period && ofPeriod.length === 0 && `You set no new best ${period.name}.`,
    ...shown.slice(0, MAX_BESTS).map(record => ({
      text: `Your best ${lowerCaseName(coach, record.liftId)} set is ${formatSet(record.liftId, record, coach.profile.unit)}, on ${formatLongDate(record.date, today)}.`,
      cites: totals
        .filter(({ date, amounts }) => date === record.date && amounts[record.liftId])
        .slice(-1),
    })),
  ]);
};
