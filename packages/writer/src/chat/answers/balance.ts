import { nameInSentence, plural, type LiftReport } from '@rung/domain';
import { liftSessionsIn } from '../../findings/liftSessions.ts';
import { describeSides, mostUnevenIn } from '../../findings/sides.ts';
import { compose, listLifts } from '../../words.ts';
import type { Answerer } from './reply.ts';

const MOST_LIFTS_LISTED = 4;
const SESSIONS_TO_COMPARE_SIDES = 12;

export const answerBalance: Answerer = (query, { coach, recent }) => {
  const asked = query.lifts.flat();
  const isAsked = ({ liftId, performance: { onLeft, onRight } }: LiftReport): boolean =>
    onLeft + onRight > 0 && (asked.length === 0 || asked.includes(liftId));
  const reports = recent
    .map(report => ({ ...report, lifts: report.lifts.filter(isAsked) }))
    .filter(({ lifts }) => lifts.length > 0)
    .slice(-SESSIONS_TO_COMPARE_SIDES);
  const advice =
    'If one side is weaker, start with it, and do no more on the other than you did there. Sudden weakness or numbness on one side is different: stop, and call emergency services.';
  const [first] = reports;
  if (!first) {
    return compose([
      'You have no recent one-sided sets of that kind, so I have no sides to compare.',
      advice,
    ]);
  }

  const uneven = mostUnevenIn(reports);
  const liftIds = [...new Set(liftSessionsIn(reports).map(({ liftId }) => liftId))];
  const finding = uneven
    ? `Your sides are uneven in ${nameInSentence(coach, uneven.liftId)}, with ${describeSides(uneven)}`
    : `Your left and right did about the same reps in ${listLifts(coach, liftIds.slice(0, MOST_LIFTS_LISTED))}`;
  const text = `${finding} over your last ${plural(reports.length, 'session')}.`;
  return compose([{ text, cites: reports.slice(-1) }], [advice]);
};
