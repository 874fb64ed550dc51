import { historyOf, LOGINS, TEST_PASSWORD } from '@dev/samples/logins';
import { seedAccount } from '@dev/samples/seed';
import { routes } from '@rung/contract';
import { localDateOf } from '@rung/domain';
import { createApiClient } from '@/data/remote/client';
import { scrollTo, type Tour } from './tour';

/** What the user has stored: taking it back, and getting it back. */
export const DATA_TOURS: Record<string, Tour> = {
  async enteredReadings(driver) {
    const { page, tap, type, signIn, shoot } = driver;
    await signIn(LOGINS.midway);
    await tap(/Readiness/, 'Apple Health', 'Enter last night’s sleep');
    await type('Hours asleep', '5,5');
    await tap('Save', /^Take a seated reading/, /^Chest strap/);
    await page.clock.runFor(70_000);
    await tap('Save');
    await scrollTo(driver, 'What went into it');
    await shoot('readiness-entered');
    await tap('Clear the seated reading');
    await shoot('readiness-clear');
  },

  async laterRelease({ page, tap, signIn, see, shoot }) {
    await page.route(/\/changes/, async route => {
      const response = await route.fetch();
      const body = (await response.text()).replace('see_paywall', 'learn_to_juggle');
      await route.fulfill({ response, body });
    });
    await signIn(LOGINS.midway);
    await tap('Close');
    await see(/^Update Rung/);
    await shoot('home-update');
  },

  async accountGone({ page, tap, type, see, signIn, shoot }) {
    const login = { email: 'second-chance@rung.test' };
    const api = createApiClient({ baseURL: new URL(page.url()).origin });
    const today = localDateOf(await page.evaluate(() => Date.now()));
    const token = await seedAccount(
      api,
      login.email,
      historyOf({ ...LOGINS.midway, ...login }, today),
    );
    await signIn(login);
    await tap('Profile');

    await api(routes.deleteMe, {}, token);
    await tap(/^Everything is synced/);
    await see('This account no longer exists');
    await shoot('account-gone');
    await tap('Remove it from this phone');
    await shoot('account-gone-remove');
    await tap('Cancel', 'Create an account');
    await type('Password', TEST_PASSWORD);
    await shoot('account-gone-sign-up');
    await tap('Create account');
    await see('Keep your earlier training?');
    await shoot('account-gone-bring');
    await tap('Bring it into this account');
    await see('Readiness');
    await shoot('account-gone-home');
  },
};
