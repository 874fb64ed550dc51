import { prescribedSlots, PROGRAMS, startFlow, stepsOfWarmUp } from '@rung/domain';
import { enrolled, nextTargets, ranges } from '@test/support/builders';
import { anOwnLift } from '@test/support/ownLifts';
import { runFlow, stepsOf } from './runFlow';

const DEADLIFTS = stepsOf({ liftId: 'deadlift', reps: 3 });
const CARRIES = stepsOf({ liftId: 'suitcase-carry', reps: 20, rounds: 1 });

const inFormat = (format, changes) => stepsOf({ ranges: { ...ranges(), format }, ...changes });
const numbers = (...list) => list.map(number => ({ kind: 'number', number }));

it('names the first step while the phone is propped up', () => {
  expect(startFlow(DEADLIFTS, { hasCamera: true, now: 0, restLeftS: 0 }).announcements).toEqual([
    { kind: 'set_up' },
    { kind: 'step', step: DEADLIFTS[0] },
  ]);
});

it('lets a rest that is running finish first', () => {
  const { announcements } = startFlow(DEADLIFTS, { hasCamera: true, now: 0, restLeftS: 50 });

  expect(announcements[0]).toEqual({ kind: 'rest', seconds: 50 });
});

it('leads from the warm-up to the first lift', () => {
  const warmUp = stepsOfWarmUp({ drills: ['march', 'hip-hinge'], rampUps: [], seconds: 80 });

  expect(
    runFlow([...warmUp, ...DEADLIFTS])
      .wait(80)
      .at(-1),
  ).toEqual({
    kind: 'next_lift',
    step: DEADLIFTS[0],
  });
});

it('gives a ramp-up of one get-up a side as long as a working one, and time to fetch the bell', () => {
  const rampUps = [{ liftId: 'get-up', loadKg: 12, reps: 1 }];

  expect(stepsOfWarmUp({ drills: [], rampUps, seconds: 70 })[0].workS).toBe(110);
});

describe('a lift that the camera cannot count', () => {
  it('is not hurried like a swing when it is the user’s own', () => {
    const { liftId } = anOwnLift('Power clean', { pattern: 'ballistic', implement: 'barbell' });

    expect(stepsOf({ liftId, reps: 3 })[0].workS).toBe(12);
  });

  it('is counted aloud at 4 s a rep', () => {
    expect(runFlow(DEADLIFTS).wait(12)).toEqual([
      ...numbers(1, 2, 3),
      { kind: 'rest', seconds: 90 },
    ]);
  });

  it('gets twice as long with slow lowering', () => {
    expect(stepsOf({ liftId: 'deadlift', reps: 3, variation: 'slow' })[0].workS).toBe(24);
  });

  it('gets 45 s for a get-up', () => {
    expect(stepsOf({ liftId: 'get-up', reps: 1 })[0].workS).toBe(45);
  });
});

it('counts a rest down aloud, into the next set', () => {
  const run = runFlow(DEADLIFTS);
  run.wait(12);

  expect(run.wait(90)).toEqual([
    { kind: 'time_left', seconds: 60 },
    { kind: 'time_left', seconds: 30 },
    { kind: 'step', step: DEADLIFTS[1] },
    ...numbers(3, 2, 1),
    { kind: 'go' },
  ]);
});

describe('a carry', () => {
  it('is counted down, and then changes sides', () => {
    expect(runFlow(CARRIES).wait(20)).toEqual([
      { kind: 'time_left', seconds: 10 },
      ...numbers(3, 2, 1),
      { kind: 'side', side: 'right' },
    ]);
  });

  it('is saved second by second', () => {
    const run = runFlow(CARRIES);

    run.wait(37);

    expect(run.saved).toEqual({ '1 left': 20, '1 right': 7 });
  });

  it('goes on after a pause with the time that it had left', () => {
    const run = runFlow(CARRIES);
    run.wait(12);

    run.pauseFor(300);
    run.wait(3);

    expect(run.saved['1 left']).toBe(15);
  });

  it('ends the session when it is the last lift', () => {
    expect(runFlow(CARRIES).wait(50).at(-1)).toEqual({ kind: 'end' });
  });
});

it('changes sides half way through the round of a complex', () => {
  expect(
    runFlow(stepsOf({ liftId: 'staircase' }))
      .wait(45)
      .at(-1),
  ).toEqual({
    kind: 'side',
    side: 'right',
  });
});

describe('sets on the minute', () => {
  const MINUTES = inFormat({ kind: 'on_the_minute' }, { liftId: 'two-hand-swing', rounds: 10 });

  it('follow one another with no rest', () => {
    expect(runFlow(MINUTES).wait(60).slice(-2)).toEqual([
      { kind: 'next_round', step: MINUTES[1] },
      { kind: 'go' },
    ]);
  });

  it('lose no time to late ticks', () => {
    const run = runFlow(MINUTES);

    for (let tick = 0; tick < 800; tick += 1) run.tick(700);

    expect(run.flow().timeline[0].endsAt).toBe(615_000);
  });
});

it('rests between intervals by the clock', () => {
  const intervals = inFormat({ kind: 'intervals', workS: 20 }, { restS: 10 });

  expect(runFlow(intervals).wait(20)).toContainEqual({ kind: 'rest', seconds: 10 });
});

it('leaves half a minute to change bells after the last interval', () => {
  expect(inFormat({ kind: 'intervals', workS: 20 }, { restS: 10 }).at(-1).restS).toBe(30);
});

it('asks for each rung of a ladder', () => {
  const ladders = inFormat({ kind: 'rep_ladder' }, { reps: 3 });

  expect(ladders.map(({ amount }) => amount)).toEqual([1, 2, 3, 1, 2, 3]);
});

it.each(PROGRAMS.filter(({ daysPerWeek }) => daysPerWeek === 3))(
  'leads every set of the first day of $id',
  ({ id, family: { level } }) => {
    for (const target of nextTargets(enrolled({ level, bellsKg: [12, 16, 16, 24] }, id))) {
      const run = runFlow(stepsOf(target), { hasCamera: false });

      for (let seconds = 0; seconds < 3600; seconds += 5) run.tick(5000);

      expect(Object.keys(run.saved)).toHaveLength(prescribedSlots(target, [], []).length);
    }
  },
);

describe('an app that has been asleep', () => {
  function afterSleep() {
    const run = runFlow(DEADLIFTS);
    run.wait(4);
    run.tick(600_000);
    return run;
  }

  it('is paused', () => {
    expect(afterSleep().flow().isPaused).toBe(true);
  });

  it('says that it is paused', () => {
    expect(runFlow(DEADLIFTS).tick(6000)).toEqual([{ kind: 'paused' }]);
  });

  it('has saved no rep that the voice did not count', () => {
    expect(afterSleep().saved).toEqual({ 1: 1 });
  });
});
