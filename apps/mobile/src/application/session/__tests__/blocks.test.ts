import { durationOf } from '@rung/domain';
import { agendaLift, slotsOfTimedSets } from '../agenda';
import {
  confirmTimedSets,
  pauseBlock,
  resumeBlock,
  skipPhase,
  startBlock,
  stopBlock,
} from '../blocks';
import { clockSeconds, phaseOfBlock, secondsLeft } from '../clock';
import { finishSession } from '../finish';
import { pickLift, skipLift } from '../lifts';
import { changeLogs, changePrescription, updateProgress } from '../open';
import { openSession } from './openSession';

const LEAD_IN = 10;

function withBlockOf(app, liftId, amounts) {
  const { context, open, now, wait } = app;
  const lift = () => agendaLift(open(), liftId);
  const entry = () => ({
    sets: slotsOfTimedSets(lift(), lift().timedSets).map(slots => ({ slots, amounts })),
    loadKg: 12,
    effort: 7,
  });
  function runFor(seconds) {
    startBlock(context, liftId);
    wait(LEAD_IN + seconds);
  }
  return {
    ...app,
    lift,
    entry,
    runFor,
    phase: () => phaseOfBlock(open().progress.block, now()),
    stopAfter(seconds) {
      runFor(seconds);
      stopBlock(context);
    },
    confirm: (confirmed = entry()) => confirmTimedSets(context, liftId, confirmed),
  };
}

/** Three rounds of 45 s, with 60 s of rest. */
async function withComplex() {
  const app = await openSession('little-by-little-3', { goal: 'density' });
  return withBlockOf(app, 'doorstep', [3, 3, 3]);
}

/** One-arm swings on the minute, five rounds on each side. */
async function withTenMinutes() {
  const app = await openSession('swing-and-stand-3', { level: 'intermediate', goal: 'skill' });
  const [swings, ...others] = app.open().session.targets;
  changePrescription(app.context, { targets: [{ ...swings, rounds: 5, reps: 10 }, ...others] });
  return withBlockOf(app, 'one-arm-swing', [10]);
}

describe('ten sets on the minute', () => {
  it('are logged as ordinary sets, left and right in turn', async () => {
    const { stopAfter, confirm, open } = await withTenMinutes();
    stopAfter(600);

    confirm();

    expect(
      open()
        .session.sets.map(({ round, side }) => `${round}${side[0]}`)
        .join(' '),
    ).toBe('1l 1r 2l 2r 3l 3r 4l 4r 5l 5r');
  });

  it('count in full toward the session’s length, though they are logged at the end', async () => {
    const { stopAfter, confirm, open, now, wait } = await withTenMinutes();
    wait(290);
    stopAfter(600);

    confirm();

    expect(durationOf({ ...open().session, endedAt: now() })).toBe(900);
  });

  it('are logged once when two efforts are picked at once', async () => {
    const { stopAfter, confirm, entry, open } = await withTenMinutes();
    stopAfter(600);
    const both = entry();

    confirm(both);
    confirm(both);

    expect(open().session.sets).toHaveLength(10);
  });

  it('carry on with those that are left after a stop', async () => {
    const { stopAfter, lift } = await withTenMinutes();
    stopAfter(180);

    stopAfter(3600);

    expect(lift().timedSets).toBe(10);
  });

  it('are not started over by a second tap', async () => {
    const { runFor, phase } = await withTenMinutes();
    runFor(120);

    runFor(0);

    expect(phase().set).toBe(3);
  });

  it('leave nothing to confirm when stopped in the lead-in', async () => {
    const { stopAfter, lift } = await withTenMinutes();

    stopAfter(-1);

    expect(lift().timedSets).toBe(0);
  });

  it('run no clock on an earlier day', async () => {
    const { context, runFor, open } = await withTenMinutes();
    updateProgress(context, { isBackdated: true });

    runFor(0);

    expect(open().progress.block).toBeNull();
  });
});

describe('a pause', () => {
  async function pauseForAnHour() {
    const app = await withTenMinutes();
    app.runFor(80);
    pauseBlock(app.context);
    app.wait(3600);
    return app;
  }

  it('resumes at the second where it began', async () => {
    const { context, open, now } = await pauseForAnHour();

    resumeBlock(context);

    expect(secondsLeft(open().progress, now())).toBe(40);
  });

  it('counts no sets', async () => {
    const { context, lift } = await pauseForAnHour();

    stopBlock(context);

    expect(lift().timedSets).toBe(2);
  });
});

describe('a complex', () => {
  it('goes from its rest into the next round by itself', async () => {
    const { runFor, phase } = await withComplex();

    runFor(45 + 60);

    expect(phase()).toMatchObject({ kind: 'work', set: 2 });
  });

  it('has its whole rest after a round that is ended early', async () => {
    const { context, runFor, open, now } = await withComplex();
    runFor(25);

    skipPhase(context);

    expect(secondsLeft(open().progress, now())).toBe(60);
  });

  it('times one extra round once its target is met', async () => {
    const { stopAfter, confirm, entry } = await withComplex();
    stopAfter(3600);
    confirm();

    stopAfter(3600);

    expect(entry().sets.map(({ slots }) => slots)).toEqual([[{ round: 4, side: null }]]);
  });

  it('puts a new round in the place of one that was removed', async () => {
    const { context, open, confirm, stopAfter } = await withComplex();
    stopAfter(150);
    confirm();
    const firstRound = open().session.sets.slice(0, 3);
    changeLogs(context, { removedLogIds: firstRound.map(set => set.id) });

    stopAfter(45);
    confirm();

    expect(open().session.sets.map(set => set.round)).toEqual([2, 2, 2, 1, 1, 1]);
  });
});

describe('timed rounds whose reps are not confirmed', () => {
  async function timeARound() {
    const app = await withComplex();
    app.stopAfter(45);
    return app;
  }

  it.each([
    ['turns to another lift', context => pickLift(context, 'push-up')],
    ['skips the complex', context => skipLift(context, 'doorstep')],
  ])('are asked for when the user %s', async (_, leave) => {
    const { context, currentLiftId } = await timeARound();

    leave(context);

    expect(currentLiftId()).toBe('doorstep');
  });

  it('lead on to the lift that the user turned to, once confirmed', async () => {
    const { context, confirm, currentLiftId } = await timeARound();
    pickLift(context, 'push-up');

    confirm();

    expect(currentLiftId()).toBe('push-up');
  });

  it('keep the session from being finished', async () => {
    const { context } = await timeARound();

    expect(() => finishSession(context)).toThrow('must be logged or dropped');
  });

  it('keep the session’s clock running past the warm-up', async () => {
    const { open, now, wait } = await timeARound();

    wait(500);

    expect(clockSeconds(open(), now())).toBe(555);
  });
});

it('keeps the clock running when a lift is added from Home', async () => {
  const { context, runFor, currentLiftId } = await withComplex();
  runFor(0);

  pickLift(context, 'push-up');

  expect(currentLiftId()).toBe('doorstep');
});
