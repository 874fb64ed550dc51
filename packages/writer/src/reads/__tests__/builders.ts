import { NO_ADAPTATION } from '@rung/domain';
import { trainingFrom, writeRead } from '@rung/writer';
import { sessionOn, START } from '../../__tests__/builders.ts';

export { sessionOn };

/** For someone who trains on Monday, Wednesday and Friday. */
export const THURSDAY = '2027-01-07';
export const FRIDAY = '2027-01-08';

/** The same in week 6, with one round of its two. */
export const lighterSessionOn = date =>
  sessionOn(
    date,
    { rounds: 1, reducedFrom: { reps: 5, rounds: 2 } },
    {},
    { plan: { programId: 'first-bell-3', dayIndex: 15, enrollmentId: null } },
  );

export const stalledOn = (dates, target = {}) =>
  dates.map(date => sessionOn(date, target, { effort: 9 }));

export function draftOf(kind, entries, { today = THURSDAY, days = [], accepted = {} } = {}) {
  const training = trainingFrom([...START, ...entries], days, today);
  const onPhone = { accepted: { ...NO_ADAPTATION, ...accepted }, openTargets: null };
  return writeRead(kind, { ...training, onPhone });
}

export const textOf = (kind, entries, options?) => draftOf(kind, entries, options).content.text;
export const reviewOf = (kind, entries, options?) => draftOf(kind, entries, options).content.review;
