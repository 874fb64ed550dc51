import { suggestedPlan } from '@rung/domain';
import { changeProfile } from '../../choices';
import { isStale } from '../finish';
import { formatObstacle, startFormat } from '../offPlanFormats';
import { logSets } from '../sets';
import { openSession } from './openSession';

const planOf = (context, liftId) =>
  suggestedPlan(context.training.getState().coach, 'on_the_minute', liftId);

async function afterASquat() {
  const app = await openSession();
  const entry = { amount: 5, loadKg: 12, effort: 7 };
  logSets(app.context, 'goblet-squat', [{ round: 1, side: null }], entry);
  return app;
}

describe('a format off the plan', () => {
  it('takes the place of a session in which nothing was done', async () => {
    const { context, open } = await openSession();

    startFormat(context, planOf(context, 'goblet-squat'));

    expect(open().session).toMatchObject({ plan: null, targets: [{ liftId: 'goblet-squat' }] });
  });

  it('joins a session that is under way', async () => {
    const { context, open } = await afterASquat();

    startFormat(context, planOf(context, 'split-squat'));

    expect(open()).toMatchObject({
      session: { sets: [{ liftId: 'goblet-squat' }] },
      progress: { block: { liftId: 'split-squat' } },
    });
  });

  it('stays in that session when a new bell changes its plan', async () => {
    const { context, open } = await afterASquat();
    startFormat(context, planOf(context, 'split-squat'));

    changeProfile(context, { bellsKg: [8, 12, 16] });

    expect(open().session.targets.at(-1).liftId).toBe('split-squat');
  });

  it('holds its clock for a lift whose lesson is due', async () => {
    const { context, open } = await openSession();

    startFormat(context, planOf(context, 'two-hand-swing'));

    expect(open().progress.block).toBeNull();
  });

  it('is not interrupted when its hour on the clock runs past midnight', async () => {
    const { context, open, now, wait } = await openSession();
    wait(14.5 * 3600);
    startFormat(context, { ...planOf(context, 'goblet-squat'), rounds: 60 });

    wait(45 * 60);

    expect(isStale(open(), now())).toBe(false);
  });

  it('cannot take over a lift that the session has already', async () => {
    const { open, now } = await afterASquat();

    expect(formatObstacle(open(), 'goblet-squat', now())).toBe('lift_taken');
  });

  it('cannot join yesterday’s session', async () => {
    const { open, now, wait } = await afterASquat();

    wait(24 * 3600);

    expect(formatObstacle(open(), 'split-squat', now())).toBe('earlier_day');
  });

  it('cannot start while another clock runs', async () => {
    const { context, open, now } = await openSession();

    startFormat(context, planOf(context, 'goblet-squat'));

    expect(formatObstacle(open(), 'split-squat', now())).toBe('unlogged_work');
  });
});
