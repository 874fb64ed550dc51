import { nextDay, swapBackChoice, targetOf } from '@rung/domain';
import { nextTargets } from '@test/support/builders';
import { changeProfile, choose } from '../../choices';
import { swapForGood } from '../../swapForGood';
import { setWithoutBell } from '../../withoutBell';
import { finishSession } from '../finish';
import { logSets } from '../sets';
import { startPlannedSession } from '../start';
import { easierOption, patternOptions, swapLift } from '../swaps';
import { openSession } from './openSession';

async function swapSquatForRackSquat(swap) {
  const app = await openSession();
  const coach = () => app.context.training.getState().coach;
  const { session } = app.open();
  const options = patternOptions(coach(), session, targetOf(session, 'goblet-squat'));
  swap(
    app.context,
    'goblet-squat',
    options.find(({ liftId }) => liftId === 'rack-squat'),
  );
  return { ...app, coach };
}

function finishWithASetOf(context, liftId, side, loadKg) {
  logSets(context, liftId, [{ round: 1, side }], { amount: 4, loadKg, effort: 7 });
  finishSession(context);
}

describe('a swap for today', () => {
  it('outlasts a change in Profile', async () => {
    const app = await swapSquatForRackSquat(swapLift);

    changeProfile(app.context, { unit: 'lb' });

    expect(app.currentLiftId()).toBe('rack-squat');
  });

  it('stops using a bell that is gone', async () => {
    const app = await swapSquatForRackSquat(swapLift);

    changeProfile(app.context, { bellsKg: [8] });

    expect(targetOf(app.open().session, 'rack-squat').loadKg).toBe(8);
  });

  it('leaves the usual lift in the next session', async () => {
    const app = await swapSquatForRackSquat(swapLift);

    finishWithASetOf(app.context, 'rack-squat', 'left', 12);

    expect(nextTargets(app.coach())[1].liftId).toBe('goblet-squat');
  });
});

describe('a swap for good', () => {
  it('starts in this session', async () => {
    const app = await swapSquatForRackSquat(swapForGood);

    expect(app.currentLiftId()).toBe('rack-squat');
  });

  it('is in the next session too', async () => {
    const app = await swapSquatForRackSquat(swapForGood);

    finishWithASetOf(app.context, 'rack-squat', 'left', 12);

    expect(nextTargets(app.coach())[1].liftId).toBe('rack-squat');
  });

  it('brings the usual lift back at once when it is ended', async () => {
    const app = await swapSquatForRackSquat(swapForGood);

    choose(app.context, swapBackChoice(app.coach(), 'goblet-squat'));

    expect(app.currentLiftId()).toBe('goblet-squat');
  });
});

describe('a session without a bell', () => {
  async function withoutBell() {
    const app = await openSession('steady-climb-3', { level: 'intermediate' });
    setWithoutBell(app.context, '2027-01-10');
    startPlannedSession(app.context);
    return { ...app, coach: () => app.context.training.getState().coach };
  }

  it('has an easier variant for a lift that is too hard', async () => {
    const app = await withoutBell();
    const { session } = app.open();

    const easier = easierOption(app.coach(), session, targetOf(session, 'push-up'));

    expect(easier.liftId).toBe('incline-push-up');
  });

  it('leaves the queue where it was', async () => {
    const app = await withoutBell();

    finishWithASetOf(app.context, 'bodyweight-squat', null, 0);

    expect(nextDay(app.coach()).index).toBe(0);
  });
});
