import { countTo } from '@rung/domain';
import { confirmTimedSets } from '../blocks';
import { openSession } from './openSession';

it('rounds that would take a session past 1,000 sets are refused, so that it can still sync', async () => {
  const { context } = await openSession();
  const sets = countTo(334).map(round => ({ slots: [{ round, side: null }], amounts: [3, 3, 3] }));

  expect(() => confirmTimedSets(context, 'doorstep', { sets, loadKg: 12, effort: 7 })).toThrow(
    'This session holds as many logs as one can.',
  );
});
