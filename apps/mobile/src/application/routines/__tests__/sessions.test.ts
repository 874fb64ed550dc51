import { nextDay, targetOf } from '@rung/domain';
import { ranges } from '@test/support/builders';
import { aPair, aRoutine } from '@test/support/routines';
import { exportHistory } from '../../account/exportHistory';
import { changeProfile } from '../../choices';
import { plannedSteps } from '../../handsFree/plan';
import { openSession } from '../../session/__tests__/openSession';
import { agendaLift } from '../../session/agenda';
import { discardSession, finishSession } from '../../session/finish';
import { skipLift } from '../../session/lifts';
import { logSets } from '../../session/sets';
import { startPlannedSession } from '../../session/start';
import { easierOption, swapLift } from '../../session/swaps';
import { endWarmUp } from '../../session/warmUp';
import { deleteRoutine, saveRoutine, scheduleRoutines } from '../manage';

async function inRoutine(...lifts) {
  const app = await openSession();
  const { context, open, currentLiftId } = app;
  const routine = aRoutine('Morning', ...lifts);
  discardSession(context);
  saveRoutine(context, routine);
  startPlannedSession(context, routine);

  /** Logs the next set of whichever lift is up, and returns that lift. */
  function logSet(effort = 7) {
    const liftId = currentLiftId();
    const { nextSlots, target } = agendaLift(open(), liftId);
    logSets(context, liftId, [nextSlots[0]], {
      amount: target.reps,
      loadKg: target.loadKg,
      effort,
    });
    return liftId;
  }

  function logTheRest() {
    const order = [];
    while (currentLiftId()) order.push(logSet());
    return order;
  }

  return { ...app, routine, logSet, logTheRest, state: () => context.training.getState() };
}

const SQUAT = 'goblet-squat';
const ROW = 'two-hand-row';

describe('a pair in a session', () => {
  it('takes turns, and the next lift follows both', async () => {
    const { logTheRest } = await inRoutine(...aPair(SQUAT, ROW), 'deadlift');

    expect(logTheRest()).toEqual([SQUAT, ROW, SQUAT, ROW, 'deadlift', 'deadlift']);
  });

  it('ends with the lift that has more rounds', async () => {
    const { logTheRest } = await inRoutine(...aPair(SQUAT, ROW, ranges([5, 8], [4, 4])));

    expect(logTheRest()).toEqual([SQUAT, ROW, SQUAT, ROW, ROW, ROW]);
  });

  it('changes over only once both sides are done', async () => {
    const { logTheRest } = await inRoutine(...aPair('one-arm-row', SQUAT));

    expect(logTheRest().slice(0, 3)).toEqual(['one-arm-row', 'one-arm-row', SQUAT]);
  });

  it('does not change over after a warm-up set', async () => {
    const { logSet, currentLiftId } = await inRoutine(...aPair(SQUAT, ROW));

    logSet(null);

    expect(currentLiftId()).toBe(SQUAT);
  });

  it('gives each lift its own rest', async () => {
    const { logSet, open } = await inRoutine(
      ...aPair(SQUAT, ROW, ranges([5, 8], [2, 4], [45, 30])),
    );
    logSet();

    logSet();

    const { startsAt, endsAt } = open().progress.timer;
    expect(endsAt - startsAt).toBe(45_000);
  });

  it('does not go back to a lift that was skipped', async () => {
    const { context, logSet, logTheRest } = await inRoutine(...aPair(SQUAT, ROW));
    logSet();

    skipLift(context, ROW);

    expect(logTheRest()).toEqual([SQUAT]);
  });

  it('goes on with the variant that takes a lift’s place', async () => {
    const { context, open, state, logTheRest } = await inRoutine(...aPair(SQUAT, ROW));
    const { session } = open();

    swapLift(context, SQUAT, easierOption(state().coach, session, targetOf(session, SQUAT)));

    expect(logTheRest()).toEqual(['bodyweight-squat', ROW, 'bodyweight-squat', ROW]);
  });
});

describe('a pair, hands-free', () => {
  async function liftsOfSteps(...lifts) {
    const { context, state } = await inRoutine(...lifts);
    endWarmUp(context);
    return plannedSteps(state()).map(({ target }) => target.liftId);
  }

  it('takes turns too', async () => {
    const order = await liftsOfSteps(...aPair(SQUAT, ROW, ranges([5, 8], [3, 3])), 'deadlift');

    expect(order).toEqual([SQUAT, ROW, SQUAT, ROW, ROW, 'deadlift', 'deadlift']);
  });

  it('stops after one round when the other lift has a lesson to come', async () => {
    expect(await liftsOfSteps(...aPair(SQUAT, 'two-hand-swing'))).toEqual([SQUAT]);
  });
});

it('the JSON export has each routine as it now stands', async () => {
  const { context, routine } = await inRoutine(SQUAT);
  saveRoutine(context, { ...routine, name: 'Evening' }, routine);
  const shareFile = jest.spyOn(context.services, 'shareFile');

  await exportHistory(context, 'json');

  expect(JSON.parse(shareFile.mock.calls[0][0].text).routines).toEqual([
    { ...routine, name: 'Evening' },
  ]);
});

describe('a routine’s session', () => {
  it('takes the bell that is left when the user gives up the one that it had', async () => {
    const { context, open } = await inRoutine(SQUAT);

    changeProfile(context, { bellsKg: [8] });

    expect(open().session.targets).toMatchObject([{ liftId: SQUAT, loadKg: 8 }]);
  });

  it('goes on as it began when its routine is edited', async () => {
    const { context, routine, logSet, logTheRest } = await inRoutine(SQUAT, ROW);
    logSet();

    saveRoutine(context, { ...routine, lifts: aRoutine('', 'halo').lifts }, routine);

    expect(logTheRest()).toEqual([SQUAT, ROW, ROW]);
  });

  it('is still judged when its routine is deleted meanwhile', async () => {
    const { context, routine, state, logSet } = await inRoutine(SQUAT);
    logSet();
    deleteRoutine(context, routine.id);
    logSet();

    const id = finishSession(context);

    expect(state().history.pastSession(id).report).toMatchObject({
      routineName: 'Morning',
      decision: 'add',
    });
  });

  it('is closed by an edit while it has nothing in it', async () => {
    const { context, routine, state } = await inRoutine(SQUAT);

    saveRoutine(context, { ...routine, name: 'Evening' }, routine);

    expect(state().open).toBeNull();
  });

  it('is what Start gives once the routine has the training days', async () => {
    const { context, routine, open } = await inRoutine(SQUAT);
    scheduleRoutines(context, [routine.id]);

    startPlannedSession(context);

    expect(open().session).toMatchObject({ plan: null, routine: { name: 'Morning' } });
  });

  it('leaves the program where it was', async () => {
    const { context, state, logTheRest } = await inRoutine(SQUAT);
    logTheRest();

    finishSession(context);

    expect(nextDay(state().coach)).toMatchObject({ week: 1, day: 1 });
  });
});

it('an edit that was open when its routine was deleted brings it back', async () => {
  const { context, routine, state } = await inRoutine(SQUAT);
  deleteRoutine(context, routine.id);

  saveRoutine(context, { ...routine, name: 'Evening' }, routine);

  expect(state().coach.routines).toMatchObject([{ name: 'Evening' }]);
});
