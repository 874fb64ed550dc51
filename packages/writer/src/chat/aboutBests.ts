import type { CoachText } from '@rung/contract';
import { formatAmount, LIFT_IDS, type LiftId } from '@rung/domain';
import { within } from '../periods.ts';
import { liftsIn, type Training } from '../training.ts';
import { compose, formatDate, nameOf, formatSet } from '../words.ts';
import { neverLogged } from './aboutLifts.ts';
import type { Answer } from './question.ts';

const MOST_BESTS = 4;

function mostInASession(liftId: LiftId, { totals, today }: Training): CoachText {
  const [most] = totals
    .map(session => ({ session, amount: session.amounts[liftId] ?? 0 }))
    .sort((a, b) => b.amount - a.amount);
  if (!most?.amount) return neverLogged(liftId);

  return compose([
    {
      text: `Your most in one session is ${formatAmount(liftId, most.amount)} of the ${nameOf(liftId)}, on ${formatDate(most.session.date, today)}.`,
      cites: [most.session],
    },
  ]);
}

export const best: Answer = ({ liftIds, period, text }, training) => {
  const { coach, recent, totals, today } = training;
  const [likeliest] = liftIds;
  if (likeliest && /\b(session|workout|day)\b/.test(text)) {
    return mostInASession(likeliest, training);
  }

  const asked = likeliest ? liftIds : [...new Set([...liftsIn(recent), ...LIFT_IDS])];
  const bests = asked.flatMap(liftId => {
    const record = coach.records[liftId];
    return record ? { liftId, ...record.best } : [];
  });
  if (bests.length === 0) return neverLogged(likeliest);

  const ofPeriod = period ? within(bests, period) : bests;
  const shown = ofPeriod.length > 0 ? ofPeriod : bests;
  return compose([
    period && ofPeriod.length === 0 && `You set no new best ${period.name}.`,
    ...shown.slice(0, MOST_BESTS).map(record => ({
      text: `Your best ${nameOf(record.liftId)} set is ${formatSet(record.liftId, record, coach.profile.unit)}, on ${formatDate(record.date, today)}.`,
      cites: totals
        .filter(({ date, amounts }) => date === record.date && amounts[record.liftId])
        .slice(-1),
    })),
  ]);
};
