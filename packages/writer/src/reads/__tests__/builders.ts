import { NO_ADAPTATION } from '@rung/domain';
import { trainingFrom, writeRead } from '@rung/writer';
import { aChoice, aProfile, aSessionOf, aTarget } from '@test/support/builders';

/** For someone who trains on Monday, Wednesday and Friday. */
export const THURSDAY = '2027-01-07';
export const FRIDAY = '2027-01-08';

const START = [
  aChoice('change_profile', { changes: aProfile() }),
  aChoice('start_program', { programId: 'first-bell-3', continuesAtWeek: null }),
];

/** A session of the goblet squat at 2 × 5 with 12 kg as planned, but for what is changed. */
export const sessionOn = (date, target = {}, how = {}, changes = {}) =>
  aSessionOf(aTarget(target), how, { date, ...changes });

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
