import { aChoice, aProfile, aSessionOf, aTarget } from '@test/support/builders';

/** Someone who has begun First Bell, on Monday, Wednesday and Friday. */
export const START = [
  aChoice('change_profile', { changes: aProfile() }),
  aChoice('start_program', { programId: 'first-bell-3', continuesAtWeek: null }),
];

/** A session of the goblet squat at 2 × 5 with 12 kg as planned, but for what is changed. */
export const sessionOn = (date, target = {}, how = {}, changes = {}) =>
  aSessionOf(aTarget(target), how, { date, ...changes });
