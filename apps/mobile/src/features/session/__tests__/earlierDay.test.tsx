import { getControl, launchIntoSession, logRound, tap, waitInBackground } from '@test/support/app';

async function returnTwoDaysLater() {
  const phone = await launchIntoSession();
  await logRound();
  await waitInBackground(48 * 3600);
  await phone.restart();
  await tap('Resume session');
}

describe('a session left on an earlier day', () => {
  it('can be finished on that day', async () => {
    await returnTwoDaysLater();

    await tap('Finish it on 4 Jan', 'Done', 'Progress', 'History');

    expect(getControl('First Bell, week 1, day 1')).toHaveTextContent(/Mon 4 Jan/);
  });

  it('can have sets from that day added', async () => {
    await returnTwoDaysLater();

    await tap('Add sets from 4 Jan');

    expect(getControl('Log this set')).toBeOnTheScreen();
  });
});
