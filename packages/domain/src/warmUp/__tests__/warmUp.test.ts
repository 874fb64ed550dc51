import { NO_ADAPTATION, planWarmUp } from '@rung/domain';
import { aCoachState, aSessionOf, aTarget, stateAfter } from '@test/support/builders';
import { LIFT_IDS } from '../../catalogue/ids.ts';
import { adapt } from '../../coach/adapt.ts';
import { liftingSeconds } from '../../history/rounds.ts';

function warmUpFor(targets, { bellsKg = [16, 24, 32], profile = {}, ...adaptation } = {}) {
  const coach = aCoachState({ level: 'advanced', bellsKg, ...profile });
  return planWarmUp(targets.map(aTarget), coach, { ...NO_ADAPTATION, ...adaptation });
}

const light = (...liftIds) => liftIds.map(liftId => ({ liftId, loadKg: 8 }));
const heavyPress = { liftId: 'press', loadKg: 32, reps: 4 };
const heavySquat = { liftId: 'goblet-squat', loadKg: 32, reps: 10 };

describe('the drills', () => {
  it('get the hips and shoulders ready for snatches', () => {
    expect(warmUpFor(light('snatch')).drills).toEqual([
      'march',
      'hip-hinge',
      'overhead-reach',
      'arm-circles',
    ]);
  });

  it('follow the movements of a complex', () => {
    expect(warmUpFor(light('doorstep')).drills).toEqual([
      'march',
      'hip-hinge',
      'arm-circles',
      'bodyweight-squat',
    ]);
  });

  it('spare a sore knee', () => {
    expect(warmUpFor(light('press'), { painAreas: ['knee'] }).drills).toEqual([
      'overhead-reach',
      'arm-circles',
      'glute-bridge',
    ]);
  });

  it('spare a sore shoulder', () => {
    expect(warmUpFor(light('deadlift'), { painAreas: ['shoulder'] }).drills).toEqual([
      'march',
      'hip-hinge',
      'glute-bridge',
    ]);
  });
});

describe('ramp-up sets', () => {
  it('use the bells nearest to half and three quarters of the load', () => {
    expect(warmUpFor([heavySquat], { bellsKg: [8, 12, 16, 20, 24, 28, 32] }).rampUps).toEqual([
      { liftId: 'goblet-squat', loadKg: 16, reps: 5 },
      { liftId: 'goblet-squat', loadKg: 24, reps: 3 },
    ]);
  });

  it('are a few reps with the working bell for someone who has no other', () => {
    expect(warmUpFor([heavySquat], { bellsKg: [32] }).rampUps).toEqual([
      { liftId: 'goblet-squat', loadKg: 32, reps: 3 },
    ]);
  });

  it('never make a pair of odd bells', () => {
    const { rampUps } = warmUpFor([{ liftId: 'double-press', loadKg: 48 }], {
      bellsKg: [12, 16, 24, 24],
    });

    expect(rampUps).toEqual([{ liftId: 'double-press', loadKg: 48, reps: 1 }]);
  });

  it('use the empty bar before a barbell lift', () => {
    const { rampUps } = warmUpFor([{ liftId: 'barbell-row', loadKg: 60 }], {
      profile: { unit: 'lb' },
    });

    expect(rampUps).toEqual([{ liftId: 'barbell-row', loadKg: 20.41, reps: 3 }]);
  });

  it.each([
    ['a light lift', [{ loadKg: 12 }]],
    ['a carry', [{ liftId: 'suitcase-carry', loadKg: 32, reps: 30 }]],
    ['a lift that is still to be taught', [{ liftId: 'snatch', loadKg: 24 }]],
  ])('are left out before %s', (_, targets) => {
    expect(warmUpFor(targets).rampUps).toEqual([]);
  });

  it('lead up to the first two heavy lifts only', () => {
    const targets = [...light('halo'), heavySquat, heavyPress, { liftId: 'deadlift', loadKg: 32 }];

    const { rampUps } = warmUpFor(targets, { bellsKg: [32] });

    expect(rampUps.map(({ liftId }) => liftId)).toEqual(['goblet-squat', 'press']);
  });

  it('are left out the first time that a beginner does a lift', () => {
    expect(warmUpFor([heavySquat], { profile: { level: 'new' } }).rampUps).toEqual([]);
  });

  it('bring back a beginner’s old bell once they have moved up', () => {
    const coach = stateAfter(aCoachState(), aSessionOf(aTarget()));

    expect(planWarmUp([aTarget({ loadKg: 16 })], coach, NO_ADAPTATION).rampUps).toEqual([
      { liftId: 'goblet-squat', loadKg: 12, reps: 3 },
    ]);
  });
});

describe('a warm-up', () => {
  it('takes 40 s a drill, and 3 s a rep with 20 s after each ramp-up set', () => {
    expect(warmUpFor([heavySquat]).seconds).toBe(4 * 40 + 35 + 29);
  });

  it('keeps the first lift’s ramp-up sets when time is short', () => {
    expect(warmUpFor([heavyPress, heavySquat], { minutes: 13 })).toMatchObject({
      drills: ['march', 'overhead-reach'],
      rampUps: [{ liftId: 'press' }, { liftId: 'press' }],
    });
  });

  it('is not cut by a time limit that leaves room for it', () => {
    expect(warmUpFor([heavySquat], { minutes: 45 }).seconds).toBe(224);
  });

  it('takes no time when there is nothing to lift', () => {
    expect(warmUpFor([]).seconds).toBe(0);
  });

  it('fits into a time limit together with the lifts', () => {
    const targets = adapt([aTarget(heavyPress), aTarget(heavySquat)], {
      ...NO_ADAPTATION,
      minutes: 10,
    });

    expect(
      warmUpFor(targets, { minutes: 10 }).seconds + liftingSeconds(targets),
    ).toBeLessThanOrEqual(600);
  });

  it('lasts at most five minutes for any heavy lift', () => {
    const targets = LIFT_IDS.map(liftId => aTarget({ liftId, loadKg: 64, reps: 12 }));
    const coach = stateAfter(
      aCoachState({ bellsKg: [16, 16, 24, 24, 32, 48] }),
      ...targets.map(target => aSessionOf(target)),
    );

    const lengths = targets.map(
      target => planWarmUp([target, aTarget(heavyPress)], coach, NO_ADAPTATION).seconds,
    );

    expect(Math.max(...lengths)).toBeLessThanOrEqual(300);
  });
});
