import { oneAtATime } from '../oneAtATime';

it('shares one more run among the calls made during a run', async () => {
  const task = jest.fn().mockResolvedValue();
  const run = oneAtATime(task);

  await Promise.all([run(), run(), run()]);

  expect(task).toHaveBeenCalledTimes(2);
});

it('does not start the next run before the first has ended', async () => {
  const task = jest.fn(() => new Promise(() => undefined));
  const run = oneAtATime(task);

  run();
  run();
  await Promise.resolve();

  expect(task).toHaveBeenCalledTimes(1);
});

it('does not fail a waiting call for the failure of the run before it', async () => {
  const run = oneAtATime(jest.fn().mockRejectedValueOnce(new Error('Lost')).mockResolvedValue());

  const results = await Promise.allSettled([run(), run()]);

  expect(results.map(({ status }) => status)).toEqual(['rejected', 'fulfilled']);
});
