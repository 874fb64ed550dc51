import { positionOf } from '@rung/domain';
import { aProfile, aSession, aSessionOf, aTarget } from '@test/support/builders';
import { changeProfile } from '../../choices';
import { agendaLift } from '../agenda';
import { bellsWith, isUnknownBell } from '../bells';
import { finishSession } from '../finish';
import { logSets } from '../sets';
import { openSession } from './openSession';

const profile = aProfile({ bellsKg: [12, 16] });

describe('a logged load', () => {
  it.each([
    ['goblet-squat', 21],
    ['goblet-squat', 0],
    ['double-press', 32],
  ])('is asked about for the %s at %d kg', (liftId, loadKg) => {
    expect(isUnknownBell(profile, aSession(), liftId, loadKg)).toBe(true);
  });

  it.each([
    ['goblet-squat', 16],
    ['push-up', 0],
  ])('is not asked about for the %s at %d kg', (liftId, loadKg) => {
    expect(isUnknownBell(profile, aSession(), liftId, loadKg)).toBe(false);
  });

  it('is asked about only once in a session', () => {
    const session = aSessionOf(aTarget(), { loadKg: 20 });

    expect(isUnknownBell(profile, session, 'deadlift', 20)).toBe(false);
  });
});

describe('adding a logged bell', () => {
  it('makes a pair of one that the user has once', () => {
    expect(bellsWith(profile, 'double-press', 32)).toEqual([12, 16, 16]);
  });

  it('is not offered for a load of 0', () => {
    expect(bellsWith(profile, 'goblet-squat', 0)).toBeNull();
  });

  it('lets the coach follow it from that same session', async () => {
    const { context, open } = await openSession();
    const { openSlots } = agendaLift(open(), 'goblet-squat');

    changeProfile(context, { bellsKg: [12, 14, 16] });
    logSets(context, 'goblet-squat', openSlots, { amount: 5, loadKg: 14, effort: 7 });
    finishSession(context);

    expect(positionOf(context.training.getState().coach, 'goblet-squat').loadKg).toBe(14);
  });
});
