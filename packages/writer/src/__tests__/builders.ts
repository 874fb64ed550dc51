import { trainingFrom } from '@rung/writer';
import { aChoice, aProfile, aSessionOf, aTarget } from '@test/support/builders';

export const TODAY = '2027-01-07';
const START = [
  aChoice('change_profile', { changes: aProfile() }),
  aChoice('start_program', { programId: 'first-bell-3', continuesAtWeek: null }),
];

/** A session of the goblet squat at 2 × 5 as planned, but for what `target` and `how` change. */
export const sessionOn = (date, target, how = {}) => aSessionOf(aTarget(target), how, { date });
export const trainingOf = (sessions, days = []) =>
  trainingFrom([...START, ...sessions], days, TODAY);
