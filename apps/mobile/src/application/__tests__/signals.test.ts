import { suggestedPlan } from '@rung/domain';
import { openSession } from '../session/__tests__/openSession';
import { startFormat } from '../session/offPlanFormats';
import { alertsAfter, signalsAfter } from '../signals';

it('the last alerts of an hour on the minute are set when the phone is locked near its end', async () => {
  const { context, now, wait } = await openSession();
  const plan = suggestedPlan(context.training.getState().coach, 'on_the_minute', 'goblet-squat');
  startFormat(context, { ...plan, rounds: 60 });
  const signals = signalsAfter(context.training.getState(), now());

  wait(59 * 60);

  expect(alertsAfter(signals, now(), true).map(({ title }) => title)).toEqual([
    'Round 60 of 60 · Goblet squat',
    'Goblet squat: time is up',
  ]);
});
