import { discardIfStale, isStale } from '../finish';
import { changePrescription } from '../open';
import { logSets } from '../sets';
import { startHold } from '../timers';
import { openSession } from './openSession';

const HOUR = 3600;

async function logASetAfter(seconds) {
  const app = await openSession();
  app.wait(seconds);
  logSets(app.context, 'goblet-squat', [{ round: 1, side: null }], {
    amount: 5,
    loadKg: 12,
    effort: 7,
  });
  return app;
}

describe('an unfinished session', () => {
  it('is from an earlier day the next morning', async () => {
    const { open, now, wait } = await logASetAfter(0);

    wait(23 * HOUR);

    expect(isStale(open(), now())).toBe(true);
  });

  it('is still today’s that night', async () => {
    const { open, now, wait } = await logASetAfter(0);

    wait(12 * HOUR);

    expect(isStale(open(), now())).toBe(false);
  });

  it('is not interrupted when it runs past midnight', async () => {
    const { open, now, wait } = await logASetAfter(15 * HOUR - 60);

    wait(120);

    expect(isStale(open(), now())).toBe(false);
  });

  it('is kept overnight when all that it holds is a timed carry', async () => {
    const { context, wait } = await openSession();
    startHold(context, 'suitcase-carry', 20);
    wait(23 * HOUR);

    discardIfStale(context);

    expect(context.training.getState().open).not.toBeNull();
  });
});

it('still asks for a timed carry that has been taken out of the plan', async () => {
  const { context, currentLiftId } = await openSession();
  startHold(context, 'suitcase-carry', 20);

  changePrescription(context, { targets: [] });

  expect(currentLiftId()).toBe('suitcase-carry');
});
