import { expect } from 'expect';
import { after, before, describe, it } from 'node:test';
import { openPhone } from '../../scripts/preview/driver';
import { buildPreview, startPreview } from '../../scripts/preview/server';
import { trainAsPlanned } from '../../scripts/preview/steps';

describe('in Chromium, at the size of a phone', () => {
  let preview;
  before(async () => {
    buildPreview();
    preview = await startPreview();
  });
  after(() => preview.close());

  it('a new user trains a first session, and the next one shows the change after a restart', async () => {
    const driver = await openPhone(preview);
    const { page, tap, type, see } = driver;
    await tap('Create an account');
    await type('Email', 'ada@example.com');
    await type('Password', 'a long password');
    await tap('Create account', /^New/, 'Continue', /^Strength/, 'Continue');
    await tap('Monday', 'Thursday', 'Continue', '12 kg', 'Continue', 'Continue', 'Start my plan');

    await tap('Start session', 'I’m warm');
    await trainAsPlanned(driver);
    await see('Goblet squat: all 10 reps at effort 7, so next time is 2 rounds of 6.');
    await tap('Done');
    await see('Done for today');
    await page.reload();
    await tap('Start it now', 'I’m warm');

    await see('Last time 2 × 5 · 12 kg · effort 7');
    await see('6 reps · 12 kg');
    expect(driver.errors).toEqual([]);
  });
});
