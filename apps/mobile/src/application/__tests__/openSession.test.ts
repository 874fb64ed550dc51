import { countTo, nextDay, positionOf, targetOf } from '@rung/domain';
import { aChoice, aProfile, aSessionOf, aTarget } from '@test/support/builders';
import { aPhoneWith } from '@test/support/signedInPhone';
import { changeProfile } from '../choices';
import { deleteSession } from '../corrections';
import { openSession } from '../session/__tests__/openSession';
import { agendaOf, isToDo } from '../session/agenda';
import { finishSession } from '../session/finish';
import { setFirstBarbellLoad, skipLift } from '../session/lifts';
import { requireOpen } from '../session/open';
import { logSets } from '../session/sets';
import { startPlannedSession, startWithoutEasingBack } from '../session/start';
import { easierOption, swapLift } from '../session/swaps';

const inSessionOf = async programId => (await openSession(programId)).context;
const targetIn = (context, liftId) => targetOf(requireOpen(context).session, liftId);
const toDo = context =>
  agendaOf(requireOpen(context))
    .filter(isToDo)
    .map(({ liftId }) => liftId);
const logSquat = (context, round, entry) =>
  logSets(context, 'goblet-squat', [{ round, side: null }], {
    amount: 5,
    loadKg: 12,
    effort: 7,
    ...entry,
  });

function makeSquatEasier(context) {
  const { coach, open } = context.training.getState();
  swapLift(
    context,
    'goblet-squat',
    easierOption(coach, open.session, targetIn(context, 'goblet-squat')),
  );
}

describe('a change in Profile, with a session open', () => {
  it('keeps a barbell weight that was typed', async () => {
    const context = await inSessionOf('bar-beside-bell-3');
    setFirstBarbellLoad(context, targetIn(context, 'barbell-front-squat'), 50);

    changeProfile(context, { maxHeartRate: 180 });

    expect(targetIn(context, 'barbell-front-squat').loadKg).toBe(50);
  });

  it('keeps swaps and skips', async () => {
    const context = await inSessionOf('first-bell-3');
    makeSquatEasier(context);
    skipLift(context, 'deadlift');

    changeProfile(context, { unit: 'lb' });

    expect(toDo(context)).toEqual([
      'bodyweight-squat',
      'two-hand-press',
      'one-arm-row',
      'suitcase-carry',
    ]);
  });

  it('stops prescribing a bell that is gone', async () => {
    const context = await inSessionOf('first-bell-3');

    changeProfile(context, { bellsKg: [8] });

    expect(targetIn(context, 'deadlift').loadKg).toBe(8);
  });

  it('leaves a lift that has been begun as it is', async () => {
    const context = await inSessionOf('first-bell-3');
    logSquat(context, 1);

    changeProfile(context, { bellsKg: [8] });

    expect(targetIn(context, 'goblet-squat').loadKg).toBe(12);
  });

  it('follows a bell that was added while it was used', async () => {
    const context = await inSessionOf('first-bell-3');
    countTo(2).forEach(round => logSquat(context, round, { loadKg: 14 }));
    changeProfile(context, { bellsKg: [12, 14] });

    finishSession(context);

    expect(positionOf(context.training.getState().coach, 'goblet-squat').loadKg).toBe(14);
  });
});

describe('a lift that is swapped after a failed set', () => {
  async function afterSwap() {
    const context = await inSessionOf('first-bell-3');
    logSquat(context, 1, { amount: 1, effort: 10 });
    makeSquatEasier(context);
    return context;
  }

  it('backs off', async () => {
    const context = await afterSwap();

    const id = finishSession(context);

    expect(context.training.getState().history.pastSession(id).report.decision).toBe('back_off');
  });

  it('can be swapped back', async () => {
    const context = await afterSwap();

    swapLift(context, 'bodyweight-squat', targetIn(context, 'goblet-squat'));

    expect(toDo(context).slice(0, 2)).toEqual(['goblet-squat', 'deadlift']);
  });
});

it('puts a day back when the latest session is deleted', async () => {
  const context = await inSessionOf('first-bell-3');
  logSquat(context, 1);

  deleteSession(context, finishSession(context));

  expect(nextDay(context.training.getState().coach).index).toBe(0);
});

describe('after 52 days off', () => {
  async function back() {
    const phone = await aPhoneWith([
      aChoice('change_profile', { changes: aProfile() }),
      aChoice('start_program', { programId: 'first-bell-3', continuesAtWeek: null }),
      aSessionOf(aTarget({ loadKg: 16, reps: 8, rounds: 3 }), {}, { date: '2026-11-13' }),
    ]);
    return phone.context();
  }

  it('starting the session eases back in', async () => {
    const context = await back();

    startPlannedSession(context);

    expect(targetIn(context, 'goblet-squat')).toMatchObject({ loadKg: 12, reps: 5, rounds: 2 });
  });

  it('the user can go on where they left off', async () => {
    const context = await back();

    startWithoutEasingBack(context);

    expect(targetIn(context, 'goblet-squat')).toMatchObject({ loadKg: 16, reps: 8, rounds: 4 });
  });
});
