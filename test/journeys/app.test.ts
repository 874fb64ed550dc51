import { LOGINS } from '@dev/samples/logins';
import { expect } from 'expect';
import { after, before, describe, it } from 'node:test';
import { openPhone, PHONE } from '../../scripts/preview/driver';
import { buildPreview, startPreview } from '../../scripts/preview/server';
import { trainAsPlanned } from '../../scripts/preview/steps';

describe('in Chromium, at the size of a phone', () => {
  let preview;
  before(async () => {
    buildPreview();
    // A machine with no GPU would imitate one, which is slower than drawing without.
    preview = await startPreview(['--disable-gpu']);
  });
  after(() => preview.close());

  const aPhone = () => openPhone(preview, { ...PHONE, pixelRatio: 1 });

  it('a new user trains a first session, and the next one shows the change after a restart', async () => {
    const driver = await aPhone();
    const { page, tap, type, see } = driver;
    await tap('Create an account');
    await type('Email', 'ada@example.com');
    await type('Password', 'a long password');
    await tap('Create account', /^New/, 'Continue', /^Strength/, 'Continue');
    await tap('Monday', 'Thursday', 'Continue', '12 kg', 'Continue', 'Continue', 'Start my plan');

    await tap('Start session', 'I’m warm');
    await trainAsPlanned(driver);
    await see('Goblet squat: all 10 reps at effort 7, so next time is 2 rounds of 6.');
    await tap('Done', 'Close');
    await see('Done for today');
    await page.reload();
    await tap('Start it now', 'I’m warm');

    await see('Last time 2 × 5 · 12 kg · effort 7');
    await see('6 reps · 12 kg');
    expect(driver.errors).toEqual([]);
  });

  it('a double tap on Save stays on the summary, and one on Done stays on Home', async () => {
    const { control, tap, type, see, signIn } = await aPhone();
    await signIn(LOGINS.midway);
    await tap(/^Cardio/);
    await type('Minutes', '20');

    await control('Save').dblclick({ delay: 80 });
    await see('Share with a group');
    await control('Done').dblclick({ delay: 80 });

    expect(await control('Home').getAttribute('aria-selected')).toBe('true');
  });

  it('two users go from creating a group to its leaderboard', async () => {
    const ada = await aPhone();
    const bo = await aPhone();
    await ada.signIn(LOGINS.beginner);
    await ada.tap('Groups', 'Create a group');
    await ada.type('Group name', 'Iron club');
    await ada.tap('Create');
    const invitation = await ada.page.getByText(/^Invite with code/).innerText();
    await ada.tap('Back');

    await bo.signIn(LOGINS.veteran);
    await bo.tap('Groups', 'Join by code');
    await bo.type('Code', invitation.slice(-6).toLowerCase());
    await bo.tap('Join', 'Back');

    for (const { page, tap, type } of [ada, bo]) {
      await tap('Home', /^Train off the plan/);
      await type('Find a lift', 'deadlift');
      await tap(/^Deadlift/, 'Log a set', /^Effort 7/, 'Finish');
      await tap('Share with a group', 'Iron club');
      await page.getByRole('switch', { name: 'Iron club', checked: true }).waitFor();
      await tap('Close', 'Done');
    }
    await ada.tap('Groups', /^Iron club/);

    await ada.page.getByLabel(/^Rank 1: Veteran, [1-9]/).waitFor();
    await ada.page.getByLabel(/^Rank 2: You, [1-9]/).waitFor();
    expect(ada.errors).toEqual([]);
    expect(bo.errors).toEqual([]);
  });
});
