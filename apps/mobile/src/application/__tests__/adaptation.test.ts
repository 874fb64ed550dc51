import { NO_ADAPTATION, nextProgramDay, suggestedPlan, targetOf } from '@rung/domain';
import { aChoice } from '@test/support/builders';
import { aRoutine } from '@test/support/routines';
import { acceptAdaptation, rebuildSession, undoAdaptation } from '../adaptation';
import { finishSession } from '../session/finish';
import { startFormat } from '../session/offPlanFormats';
import { logSets } from '../session/sets';
import { startPlannedSession } from '../session/start';
import { situationOf } from '../today';
import { setWithoutBell } from '../withoutBell';
import { aSubscribersPhone } from './subscribersPhone';

const sore = area => ({ ...NO_ADAPTATION, painAreas: [area], takesSubstitutes: true });
const liftsToDo = phone => situationOf(phone.state()).openTargets.map(({ liftId }) => liftId);

const logASet = (phone, liftId, loadKg) =>
  logSets(phone.context(), liftId, [{ round: 1, side: null }], { amount: 5, loadKg, effort: 7 });

it('starts the very session that Adapt today showed', async () => {
  const phone = await aSubscribersPhone();
  const adaptation = { ...sore('knee'), isTired: true, minutes: 15 };
  const { after } = await rebuildSession(phone.context(), adaptation);

  acceptAdaptation(phone.context(), adaptation);
  startPlannedSession(phone.context());

  expect(phone.state().open.session.targets).toEqual(after);
});

it('gives the session a time limit that trimmed nothing, for its warm-up', async () => {
  const phone = await aSubscribersPhone();
  acceptAdaptation(phone.context(), { ...NO_ADAPTATION, minutes: 30 });

  startPlannedSession(phone.context());

  expect(phone.state().open.session.adaptation.minutes).toBe(30);
});

it('keeps the program’s day waiting after a session of substitutes alone', async () => {
  const phone = await aSubscribersPhone();
  startPlannedSession(phone.context());
  acceptAdaptation(phone.context(), sore('wrist'));
  startPlannedSession(phone.context());
  logASet(phone, 'bodyweight-squat', 0);

  finishSession(phone.context());

  expect(nextProgramDay(phone.state().coach).index).toBe(0);
});

it('stops a lift that has been begun when it turns out to hurt', async () => {
  const phone = await aSubscribersPhone();
  startPlannedSession(phone.context());
  logASet(phone, 'goblet-squat', 12);

  acceptAdaptation(phone.context(), sore('knee'));

  expect(liftsToDo(phone)).toEqual(['glute-bridge', 'two-hand-press', 'one-arm-row', 'side-plank']);
});

it('stops the clock of a lift that turns out to hurt', async () => {
  const phone = await aSubscribersPhone();
  startPlannedSession(phone.context());
  logASet(phone, 'goblet-squat', 12);
  startFormat(
    phone.context(),
    suggestedPlan(phone.state().coach, 'on_the_minute', 'reverse-lunge'),
  );

  acceptAdaptation(phone.context(), sore('knee'));

  expect(phone.state().open.progress.block).toBeNull();
});

describe('a session without a bell that has been begun', () => {
  const secondsOfPlank = phone => targetOf(phone.state().open.session, 'plank').reps;

  async function adaptedToBadSleep() {
    const phone = await aSubscribersPhone();
    setWithoutBell(phone.context(), '2027-01-10');
    startPlannedSession(phone.context());
    logASet(phone, 'bodyweight-squat', 0);
    acceptAdaptation(phone.context(), { ...NO_ADAPTATION, isTired: true });
    return phone;
  }

  it('has a shorter plank after bad sleep', async () => {
    expect(secondsOfPlank(await adaptedToBadSleep())).toBe(15);
  });

  it('has its whole plank back on Undo', async () => {
    const phone = await adaptedToBadSleep();

    undoAdaptation(phone.context());

    expect(secondsOfPlank(phone)).toBe(20);
  });
});

it('brings the lifts of an open session back on Undo', async () => {
  const phone = await aSubscribersPhone();
  acceptAdaptation(phone.context(), sore('knee'));
  startPlannedSession(phone.context());

  undoAdaptation(phone.context());

  expect(liftsToDo(phone)[0]).toBe('goblet-squat');
});

describe('with a routine open that is not next in the queue', () => {
  async function inRoutine() {
    const routine = aRoutine('Morning', 'reverse-lunge', 'floor-press');
    const phone = await aSubscribersPhone([aChoice('save_routine', { routine })]);
    startPlannedSession(phone.context(), routine);
    return phone;
  }

  it('shows that routine rebuilt', async () => {
    const phone = await inRoutine();

    const { after } = await rebuildSession(phone.context(), sore('knee'));

    expect(after.map(({ liftId }) => liftId)).toEqual(['glute-bridge', 'floor-press']);
  });

  it('rebuilds the open session', async () => {
    const phone = await inRoutine();

    acceptAdaptation(phone.context(), sore('knee'));

    expect(liftsToDo(phone)).toEqual(['glute-bridge', 'floor-press']);
  });
});
