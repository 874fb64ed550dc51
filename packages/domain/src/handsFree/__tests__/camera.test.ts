import { film } from '@test/fakes/figure';
import { clean, GOBLET, press, RACK, squat, STAND, times } from '@test/fakes/moves';
import { performSet } from '@test/fakes/performSet';
import recordedSwings from '@test/fixtures/traces/swing.json';
import { ranges } from '@test/support/builders';
import { runFlow, stepsOf } from './runFlow';

const SQUATS = stepsOf({ liftId: 'goblet-squat', reps: 3 });
const PRESSES = stepsOf({ liftId: 'press', reps: 2 });

const thenStanding = moves => [...moves, [2000, STAND]];
const squats = count => [[1000, GOBLET], ...times(count, squat())];
const kindsOf = announcements => announcements.map(({ kind }) => kind);

describe('a set that the camera counts', () => {
  it('is counted aloud up to its target', () => {
    expect(runFlow(SQUATS).perform(squats(3))).toEqual([
      { kind: 'number', number: 1 },
      { kind: 'number', number: 2 },
      { kind: 'number', number: 3 },
      { kind: 'target' },
    ]);
  });

  it('is saved rep by rep', () => {
    const run = runFlow(SQUATS);

    run.perform(squats(2));

    expect(run.saved).toEqual({ 1: 2 });
  });

  it('has all 15 of a recorded set of swings', () => {
    const run = runFlow(stepsOf({ liftId: 'two-hand-swing', reps: 10 }));

    run.show(recordedSwings);

    expect(run.saved).toEqual({ 1: 15 });
  });

  it.each([
    ['the bell is parked', thenStanding(performSet('squat', 3))],
    ['the lifter stands idle', [...squats(3), [800, STAND], [6500, STAND]]],
    [
      'the lifter walks away',
      [...squats(3), [500, STAND], [800, { ahead: 1.5 }], [3000, { ahead: 1.5 }]],
    ],
  ])('gives way to the rest when %s', (_, moves) => {
    expect(runFlow(SQUATS).perform(moves)).toContainEqual({ kind: 'rest', seconds: 90 });
  });

  it('goes on through a breath in the rack', () => {
    const run = runFlow(stepsOf({ liftId: 'two-hand-press' }));

    run.perform([...clean(), ...press(), [15_000, RACK], ...press()]);

    expect(run.saved).toEqual({ 1: 2 });
  });

  it('says so when it ends short', () => {
    expect(runFlow(SQUATS).perform(thenStanding(performSet('squat', 2)))).toContainEqual({
      kind: 'counted',
      count: 2,
      asked: 3,
    });
  });

  it('gets its feedback once the rest has begun', () => {
    const announced = runFlow(SQUATS).perform(thenStanding(performSet('squat', 3)));

    expect(kindsOf(announced).slice(-2)).toEqual(['rest', 'feedback']);
  });

  it('asks a lifter who is too close to step back, once', () => {
    expect(runFlow(SQUATS).show(film([[8000, STAND]], { metresAway: 1.2 }))).toEqual([
      { kind: 'view', problem: 'feet_out' },
    ]);
  });

  it('keeps its count through a pause', () => {
    const run = runFlow(SQUATS);
    run.perform(squats(2));

    run.pauseFor(120);
    run.perform(squats(1));

    expect(run.saved).toEqual({ 1: 3 });
  });

  it('ends when the camera has sent nothing for 45 s', () => {
    const run = runFlow(SQUATS);
    run.perform(squats(2));

    expect(kindsOf(run.wait(45))).toContain('rest');
  });
});

describe('when nobody lifts', () => {
  it('a hint comes after 20 s', () => {
    expect(runFlow(SQUATS).perform([[20_000, STAND]])).toEqual([{ kind: 'no_reps' }]);
  });

  it('the session pauses after 45 s', () => {
    const run = runFlow(SQUATS);

    run.wait(45);

    expect(run.flow().isPaused).toBe(true);
  });

  it('nothing is saved', () => {
    const run = runFlow(SQUATS);

    run.wait(600);

    expect(run.saved).toEqual({});
  });
});

describe('a one-arm lift', () => {
  it('starts the other side with a change of hands', () => {
    const announced = runFlow(PRESSES).perform(performSet('press', 2, ['left', 'right']));

    expect(announced.slice(3, 5)).toEqual([
      { kind: 'side', side: 'right' },
      { kind: 'number', number: 1 },
    ]);
  });

  it.each([
    ['press', 'press'],
    ['one-arm-row', 'row'],
    ['one-arm-swing', 'swing'],
    ['rack-squat', 'squat'],
    ['snatch', 'snatch'],
  ])('such as the %s is saved side by side', (liftId, movement) => {
    const run = runFlow(stepsOf({ liftId, reps: 2 }));

    run.perform(performSet(movement, 2, ['left', 'right']));

    expect(run.saved).toEqual({ '1 left': 2, '1 right': 2 });
  });

  it('calls for the right, with no rest, when the bell is parked after the left', () => {
    const announced = runFlow(PRESSES).perform(thenStanding(performSet('press', 2, ['left'])));

    expect(announced.slice(-2)).toEqual([{ kind: 'side', side: 'right' }, { kind: 'go' }]);
  });

  it('calls for the left when the lifter began on the right', () => {
    const announced = runFlow(PRESSES).perform(thenStanding(performSet('press', 2, ['right'])));

    expect(announced.at(-2)).toEqual({ kind: 'side', side: 'left' });
  });
});

describe('the camera', () => {
  function inRest() {
    const run = runFlow(SQUATS);
    run.perform(thenStanding(performSet('squat', 3)));
    return run;
  }

  it('is off in a rest', () => {
    expect(inRest().isCameraOn()).toBe(false);
  });

  it('is on again for the last seconds of a rest', () => {
    const run = inRest();

    run.wait(86);

    expect(run.isCameraOn()).toBe(true);
  });

  it('is off for a lift that it cannot count', () => {
    expect(runFlow([...stepsOf({ liftId: 'deadlift' }), ...SQUATS]).isCameraOn()).toBe(false);
  });
});

describe('a camera that fails', () => {
  it('ends the set with its count so far', () => {
    const run = runFlow(SQUATS);
    run.perform(squats(2));

    expect(run.loseCamera()).toEqual([
      { kind: 'camera_failed' },
      { kind: 'counted', count: 2, asked: 3 },
      { kind: 'rest', seconds: 90 },
    ]);
  });

  it('takes nothing off a rest', () => {
    const run = runFlow(SQUATS);
    run.perform(thenStanding(performSet('squat', 3)));

    run.loseCamera();

    expect(kindsOf(run.wait(80))).not.toContain('go');
  });

  it('leaves a set that has not begun to the clock', () => {
    const run = runFlow(SQUATS);

    run.loseCamera();
    run.wait(27);

    expect(run.saved).toEqual({ 1: 3 });
  });
});

describe('a test of most reps', () => {
  const format = { kind: 'max_reps', seconds: 60 };
  const TEST = stepsOf({ liftId: 'snatch', rounds: 1, ranges: { ...ranges(), format } });

  it('goes on after the bell has been put down', () => {
    const run = runFlow(TEST);

    run.perform(thenStanding(performSet('snatch', 2, ['left', 'right'])));
    run.perform(performSet('snatch', 3, ['left']));

    expect(run.saved).toEqual({ '1 left': 5, '1 right': 2 });
  });

  it('guesses no reps without a camera', () => {
    const run = runFlow(TEST, { hasCamera: false });

    run.wait(60);

    expect(run.saved).toEqual({ '1 left': 0, '1 right': 0 });
  });
});
