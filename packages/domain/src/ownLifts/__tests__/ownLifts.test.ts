import {
  applyCheckpoint,
  EXERCISE_IDS,
  exerciseOf,
  EXERCISES,
  guessKind,
  isCheckpointCurrent,
  isLiftInUse,
  liftCalled,
  liftName,
  liftTrend,
  loadsAnyOf,
  nameInSentence,
  nextDay,
  ownLiftIds,
  planWarmUp,
  recentLiftIds,
  replay,
  replayMonth,
  searchLifts,
  startingLoad,
  startingPlan,
  suggestedPlan,
  swapChoice,
  swapOptions,
  summarizeReport,
} from '@rung/domain';
import {
  aChoice,
  aCoachState,
  aProfile,
  aSessionOf,
  aTarget,
  enrolled,
  nextTarget,
  stateAfter,
} from '@test/support/builders';
import { aFreeSessionOf, anOwnLift, changed } from '@test/support/ownLifts';

const zPress = anOwnLift('Z press');
const after = (...entries) => stateAfter(aCoachState(), zPress, ...entries);

describe('its name', () => {
  it('is the latest that the user gave it', () => {
    expect(liftName(after(changed(zPress, { name: 'Seated press' })), zPress.liftId)).toBe(
      'Seated press',
    );
  });

  it('keeps its capitals in a sentence', () => {
    expect(nameInSentence(after(), zPress.liftId)).toBe('the Z press');
  });

  it('has a stand-in until it has synced', () => {
    expect(liftName(aCoachState(), zPress.liftId)).toBe('Own lift');
  });

  it('is the same name in another case, spacing or number', () => {
    expect(liftCalled(after(), ' z-PRESSES')).toBe(zPress.liftId);
  });

  describe('given in an earlier month', () => {
    const coach = after();
    const { checkpoint } = replayMonth({ ...coach, ownLifts: {} }, [aChoice('see_paywall')]);

    it('replays no later month', () => {
      expect(isCheckpointCurrent(checkpoint, coach)).toBe(true);
    });

    it('lasts through the later months', () => {
      expect(liftName(applyCheckpoint(coach, checkpoint), zPress.liftId)).toBe('Z press');
    });
  });
});

describe('training it', () => {
  it('keeps a best', () => {
    const coach = after(aFreeSessionOf(zPress.liftId, { reps: [5, 7] }));

    expect(coach.records[zPress.liftId].best).toEqual({
      amount: 7,
      loadKg: 12,
      date: '2027-01-04',
    });
  });

  it('adds a rep after a good session, like any lift', () => {
    const coach = after(aSessionOf(aTarget({ liftId: zPress.liftId })));

    expect(coach.lifts[zPress.liftId].position.reps).toBe(6);
  });

  it('can be swapped back in after another lift has taken its place', () => {
    const coach = enrolled();
    const day = nextDay(coach);
    const swappedIn = aTarget({ liftId: 'two-hand-press', programLiftId: zPress.liftId });

    const options = swapOptions(
      coach,
      { ...day, items: [{ ...day.items[0], liftId: zPress.liftId }] },
      swappedIn,
    );

    expect(options.map(({ liftId }) => liftId)).toContain(zPress.liftId);
  });

  it('estimates no best single from the seconds of a hold', () => {
    const { liftId } = anOwnLift('Wall sit', { pattern: 'squat', measure: 'seconds' });
    const { reports } = replay(aCoachState(), [aFreeSessionOf(liftId)]);

    expect(liftTrend(reports.map(summarizeReport), liftId).measure).toBe('load_and_amount');
  });
});

describe('in a program', () => {
  const squat = anOwnLift('Zercher squat', { pattern: 'squat', sides: 1 });
  const machine = anOwnLift('Hack squat', { pattern: 'squat', sides: 1, implement: 'weight' });
  const coach = stateAfter(enrolled(), squat, machine);
  const optionFor = ({ liftId }) =>
    swapOptions(coach, nextDay(coach), nextTarget(coach, 'goblet-squat')).find(
      option => option.liftId === liftId,
    );

  it('can take the place of a lift of its pattern', () => {
    expect(optionFor(squat)).toMatchObject({ programLiftId: 'goblet-squat', loadKg: 12 });
  });

  it('is not offered while its weight is unknown', () => {
    expect(optionFor(machine)).toBeUndefined();
  });

  it('is in use once it has such a place', () => {
    const swapped = stateAfter(coach, aChoice('change_lift', swapChoice(optionFor(squat))));

    expect(isLiftInUse(swapped, squat.liftId)).toBe(true);
  });
});

it('a format is not set up with a lift that has been archived since', () => {
  const last = suggestedPlan(after(), 'on_the_minute', zPress.liftId);
  const coach = after(changed(zPress, { isArchived: true }));

  expect(startingPlan(coach, 'on_the_minute', last).liftId).not.toBe(zPress.liftId);
});

it('a heavy machine is ramped up to with half and three quarters of its load', () => {
  const { liftId } = anOwnLift('Hack squat', { pattern: 'squat', sides: 1, implement: 'weight' });
  const coach = aCoachState({ level: 'advanced' });

  const { rampUps } = planWarmUp([aTarget({ liftId, loadKg: 80 })], coach, {
    painAreas: [],
    minutes: null,
  });

  expect(rampUps.map(({ loadKg }) => loadKg)).toEqual([40, 60]);
});

describe('its first load', () => {
  const profile = aProfile({ level: 'intermediate', bellsKg: [12, 16, 24, 32] });

  it.each([
    ['a bell that could go overhead, even for a hinge', { pattern: 'hinge' }, 16],
    ['lighter still with no pattern', { pattern: 'other' }, 12],
    ['the empty bar', { implement: 'barbell' }, 20],
    ['the lightest dumbbell', { implement: 'weight' }, 2.5],
    ['none without the pair that it needs', { implement: 'pair' }, null],
  ])('is %s', (_idea, kind, kg) => {
    expect(startingLoad(anOwnLift('Lift', kind).liftId, profile)).toBe(kg);
  });
});

describe('pain', () => {
  it('rules it out wherever it would rule out a catalogue lift of its pattern', () => {
    const missed = EXERCISE_IDS.flatMap(id => {
      const { pattern, areas } = EXERCISES[id];
      const own = exerciseOf(anOwnLift('Lift', { pattern }).liftId);
      return areas.filter(area => !own.areas.includes(area)).map(area => `${id}: ${area}`);
    });

    expect(missed).toEqual([]);
  });

  it('anywhere rules out a lift with no pattern', () => {
    expect(loadsAnyOf(anOwnLift('Lift', { pattern: 'other' }).liftId, ['ankle'])).toBe(true);
  });

  it('in an ankle leaves a pull in', () => {
    expect(loadsAnyOf(anOwnLift('Lift', { pattern: 'pull' }).liftId, ['ankle'])).toBe(false);
  });
});

describe('finding it', () => {
  const archived = () =>
    after(aFreeSessionOf(zPress.liftId), changed(zPress, { isArchived: true }));

  it('a search finds it by its name', () => {
    expect(searchLifts('z pr', after().ownLifts)).toEqual([zPress.liftId]);
  });

  it('a search does not find it once it is archived', () => {
    expect(searchLifts('z pr', archived().ownLifts)).toEqual([]);
  });

  it('the lift trained last is the first recent one', () => {
    const coach = after(
      aFreeSessionOf('press', {}, { date: '2027-01-01' }),
      aFreeSessionOf(zPress.liftId, {}, { date: '2027-01-03' }),
    );

    expect(recentLiftIds(coach)).toEqual([zPress.liftId, 'press']);
  });

  it('an archived lift is not recent', () => {
    expect(recentLiftIds(archived())).toEqual([]);
  });

  it('an archived lift with a history is still the user’s', () => {
    expect(ownLiftIds(archived())).toEqual([zPress.liftId]);
  });

  it('an archived lift that was never used is gone', () => {
    expect(ownLiftIds(after(changed(zPress, { isArchived: true })))).toEqual([]);
  });
});

it.each([
  ['Leg Press (Machine)', { pattern: 'other', implement: 'weight' }],
  ['Bulgarian Split Squats', { pattern: 'lunge' }],
  ['Double snatch', { pattern: 'ballistic', implement: 'pair' }],
  ['Single-arm bench press', { pattern: 'push', sides: 2 }],
  ['Goblet hold', { measure: 'seconds', implement: 'bell' }],
])('"%s" is guessed to be %j', (name, kind) => {
  expect(guessKind(name)).toMatchObject(kind);
});
