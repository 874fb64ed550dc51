import {
  aCoachState,
  aSession,
  aSessionOf,
  aTarget,
  enrolled,
  nextSession,
  nextTarget,
  nextTargets,
  setsFor,
  skipTo,
  stateAfter,
} from '@test/support/builders';
import { timedBestOf } from '../../progress/liftRecord.ts';
import { offPlanDose, upcomingTargets } from '../prescribe.ts';
import { nextDay } from '../queue.ts';
import { withChoice } from '../replay.ts';
import { swapChoice, swapOptions } from '../swaps.ts';
import { planToday } from '../today.ts';

const liftsOf = targets => targets.map(({ liftId }) => liftId);

describe('the bells that a lifter says they can handle', () => {
  const startOf = (liftId, knownBellsKg) =>
    nextTarget(
      enrolled(
        { level: 'advanced', bellsKg: [16, 24, 32, 40], knownBellsKg },
        'two-heavy-seasons-3',
      ),
      liftId,
    ).loadKg;

  it.each([
    ['clean-and-press', { press: 32 }, 32],
    ['rack-squat', { squat: 16 }, 16],
    ['two-hand-swing', { swing: 40 }, 40],
  ])('start the %s, given %j, with %d kg', (liftId, known, loadKg) => {
    expect(startOf(liftId, known)).toBe(loadKg);
  });

  it.each([
    ['snatch', { press: 32, swing: 16 }],
    ['snatch', { swing: 16 }],
    ['overhead-squat', { press: 32, squat: 16 }],
  ])('keep the %s, given %j, to 16 kg', (liftId, knownBellsKg) => {
    const coach = aCoachState({ level: 'advanced', bellsKg: [16, 20, 32], knownBellsKg });

    expect(offPlanDose(coach, liftId).loadKg).toBe(16);
  });

  it('say nothing of a press when they name only a swing', () => {
    expect(startOf('clean-and-press', { swing: 40 })).toBe(16);
  });
});

describe('a swap', () => {
  const coach = enrolled({ bellsKg: [8, 12, 16] });
  const optionsFor = liftId => swapOptions(coach, nextDay(coach), nextTarget(coach, liftId));
  const swapped = withChoice(
    coach,
    swapChoice(optionsFor('goblet-squat').find(({ liftId }) => liftId === 'rack-squat')),
  );

  it('is to a lift of the same pattern that suits the level', () => {
    expect(liftsOf(optionsFor('goblet-squat'))).toEqual([
      'bodyweight-squat',
      'rack-squat',
      'single-leg-squat',
    ]);
  });

  it('is never to a heavier bell', () => {
    const lightPress = { ...nextTarget(coach, 'two-hand-press'), loadKg: 8 };

    const loads = swapOptions(coach, nextDay(coach), lightPress).map(({ loadKg }) => loadKg);

    expect(Math.max(...loads)).toBe(8);
  });

  it('for good takes the lift’s place on every day', () => {
    expect(liftsOf(upcomingTargets(swapped))).not.toContain('goblet-squat');
  });

  it('for good can be undone', () => {
    const undone = withChoice(swapped, { kind: 'undo_lift_change', liftId: 'rack-squat' });

    expect(nextTargets(undone)).toEqual(nextTargets(coach));
  });
});

describe('with no bell until Sunday', () => {
  const away = withChoice(enrolled(), { kind: 'go_without_bell', until: '2027-01-10' });
  const targetsOn = (date, coach = away) =>
    planToday(coach, { date, readiness: null, accepted: null, openTargets: null }).targets;
  const targets = targetsOn('2027-01-04');
  const trained = stateAfter(
    away,
    aSession({ targets, sets: targets.flatMap(target => setsFor(target)) }),
  );

  it('the session needs no load', () => {
    expect(targets.map(({ loadKg }) => loadKg)).toEqual([0, 0, 0, 0, 0]);
  });

  it('the next session is another one', () => {
    expect(liftsOf(targetsOn('2027-01-06', trained))[0]).toBe('bodyweight-lunge');
  });

  it('no ladder moves', () => {
    expect(trained.lifts).toEqual({});
  });

  it('Monday brings the day that was queued', () => {
    expect(targetsOn('2027-01-11', trained)).toEqual(nextTargets(enrolled()));
  });
});

it('leaves out the swing while the deadlift is failing with the only bell', () => {
  const deadlift = aTarget({ liftId: 'deadlift', loadKg: 16 });
  const coach = stateAfter(
    enrolled({ bellsKg: [16] }),
    aSessionOf(deadlift, { reps: [3, 3], effort: 10 }),
  );

  expect(liftsOf(nextTargets(skipTo(coach, 7)))[0]).toBe('deadlift');
});

it('has no lighter week straight after a break', () => {
  const inWeekFive = skipTo(
    stateAfter(enrolled(), aSessionOf(aTarget(), {}, { date: '2026-12-01' })),
    14,
  );

  expect(nextDay(stateAfter(inWeekFive, nextSession(inWeekFive))).isLighter).toBe(false);
});

describe('as many as possible in a time', () => {
  const snatchTest = (reps, seconds = 300) => {
    const ranges = { ...aTarget().ranges, format: { kind: 'max_reps', seconds } };
    return aSessionOf(aTarget({ liftId: 'snatch', rounds: 1, reps, ranges, skipsLadder: true }));
  };
  const bestIn = (seconds, ...sessions) =>
    timedBestOf(stateAfter(aCoachState(), ...sessions).records.snatch, 12, seconds).reps;

  it('keeps the most reps of both sides together', () => {
    expect(bestIn(300, snatchTest(40), snatchTest(50), snatchTest(45))).toBe(100);
  });

  it.each([
    [3, 16],
    [6, 24],
  ])('after sets of %d with a new bell of 24 kg is done with %d kg', (reps, loadKg) => {
    const start = enrolled({ level: 'advanced', bellsKg: [16, 24] }, 'five-long-minutes-3');
    const snatch = nextTarget(start, 'snatch');
    const coach = stateAfter(
      start,
      aSessionOf(snatch),
      aSessionOf({ ...snatch, loadKg: 24, reps }),
    );

    expect(nextTarget(skipTo(coach, 1), 'snatch').loadKg).toBe(loadKg);
  });

  it('keeps a record for each length', () => {
    expect(bestIn(120, snatchTest(50), snatchTest(20, 120))).toBe(40);
  });
});
