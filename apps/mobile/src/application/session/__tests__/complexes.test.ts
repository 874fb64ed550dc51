import { countTo } from '@rung/domain';
import { agendaLift, awaitsReps } from '../agenda';
import { clockSeconds } from '../clock';
import { confirmComplex, logRound, startRound } from '../complexes';
import { finishSession } from '../finish';
import { pickLift, skipLift } from '../lifts';
import { changeLogs } from '../open';
import { openSession } from './openSession';

async function timeRounds(count) {
  const app = await openSession('little-by-little-3', { goal: 'density' });
  function timeRound() {
    startRound(app.context, 'doorstep');
    app.wait(50);
    logRound(app.context);
  }
  const confirm = rounds =>
    confirmComplex(app.context, 'doorstep', { rounds, reps: [3, 3, 3], loadKg: 12, effort: 7 });

  countTo(count).forEach(timeRound);
  return { ...app, timeRound, confirm };
}

describe('timed rounds whose reps are not confirmed', () => {
  it.each([
    ['turns to another lift', context => pickLift(context, 'push-up')],
    ['skips the complex', context => skipLift(context, 'doorstep')],
  ])('are asked for when the user %s', async (_, leave) => {
    const { context, currentLiftId } = await timeRounds(1);

    leave(context);

    expect(currentLiftId()).toBe('doorstep');
  });

  it('lead on to the lift that the user turned to, once confirmed', async () => {
    const { context, confirm, currentLiftId } = await timeRounds(1);
    pickLift(context, 'push-up');

    confirm(1);

    expect(currentLiftId()).toBe('push-up');
  });

  it('keep the session from being finished', async () => {
    const { context } = await timeRounds(1);

    expect(() => finishSession(context)).toThrow('must be logged or dropped');
  });

  it('keep the session’s clock running past the warm-up', async () => {
    const { open, now, wait } = await timeRounds(2);

    wait(500);

    expect(clockSeconds(open(), now())).toBe(600);
  });
});

it('asks for the reps of an extra round at once', async () => {
  const { open, confirm, timeRound } = await timeRounds(3);
  confirm(3);

  timeRound();

  expect(awaitsReps(agendaLift(open(), 'doorstep'), open())).toBe(true);
});

it('puts a new round in the place of one that was removed', async () => {
  const { context, open, confirm, timeRound } = await timeRounds(2);
  confirm(2);
  changeLogs(context, {
    removedLogIds: open()
      .session.sets.slice(0, 3)
      .map(set => set.id),
  });

  timeRound();
  confirm(1);

  expect(open().session.sets.map(set => set.round)).toEqual([2, 2, 2, 1, 1, 1]);
});

it('keeps the round that is being timed when a lift is added from Home', async () => {
  const { context, currentLiftId } = await timeRounds(0);
  startRound(context, 'doorstep');

  pickLift(context, 'push-up');

  expect(currentLiftId()).toBe('doorstep');
});
