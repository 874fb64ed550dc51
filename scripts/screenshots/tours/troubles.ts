import { LOGINS } from '@dev/samples/logins';
import { scrollTo, type Tour } from './tour';

const neverAnswer = (): void => undefined;

/** Screens that are waiting, offline or refused. */
export const TROUBLE_TOURS: Record<string, Tour> = {
  async restoring({ page, signIn, shoot }) {
    await page.route(/\/changes/, neverAnswer);
    await signIn(LOGINS.veteran);
    await shoot('restoring');
    await page.context().setOffline(true);
    await shoot('restoring-offline');
  },

  async firstCode({ tap, type, see, codeFor, shoot }) {
    await tap('Sign in');
    await type('Email', LOGINS.new.email);
    await tap('Email me a code instead');
    await see('Check your email');
    await type('Code', codeFor(LOGINS.new));
    await tap('Continue');
    await shoot('new-password');
  },

  async offline(driver) {
    const { page, tap, type, signIn, shoot } = driver;
    await page.route(/\/(groups|ai\/read)$/, neverAnswer);
    await signIn(LOGINS.veteran);
    await tap(/^Reviews/);
    await shoot('reviews-loading');
    await tap('Back', 'Groups');
    await shoot('groups-loading');

    await page.context().setOffline(true);
    await shoot('groups-offline');
    await tap('Home', /^Coach chat/);
    await shoot('chat-offline');
    await tap('Back', /^Adapt today/);
    await shoot('adapt-offline');
    await tap('Back', /^Train off the plan/);
    await type('Find a lift', 'deadlift');
    await tap(/^Deadlift/, 'Log a set', /^Effort 7/, 'Finish');
    await shoot('summary-offline');
    await tap('Done', 'Profile');
    await scrollTo(driver, 'Your data');
    await shoot('profile-offline');
  },

  async groupTroubles({ page, tap, see, signIn, shoot }) {
    await page.route(/\/(leaderboard|members)\b/, route => route.abort());
    await signIn(LOGINS.midway);
    await tap('Groups', /members$/);
    await see('could not be loaded');
    await shoot('group-failed');
    await tap('Members and settings');
    await see('The members could not');
    await shoot('group-members-failed');

    await page.route(/\/groups\//, route =>
      route.fulfill({ status: 404, json: { message: 'There is no such group.' } }),
    );
    await tap('Try again');
    await see('no longer in this group');
    await shoot('group-gone');
  },

  async lateAlarms({ page, tap, signIn, shoot }) {
    await page.goto(`${page.url()}&alarms=late`);
    await signIn(LOGINS.beginner);
    await tap('Start session', 'Skip the warm-up', 'Log this set', /^Effort 7/);
    await shoot('rest-late-alarms');
  },

  async unsentPurchase({ page, tap, see, signIn, shoot }) {
    await page.route(/\/purchases$/, route => route.abort());
    await signIn(LOGINS.returning);
    await tap('Groups');
    await shoot('groups-none');
    await tap('Home', /^Coach chat/, /free trial$/);
    await see('went through');
    await shoot('paywall-unsent');
  },

  async storeDown({ page, tap, see, signIn, shoot }) {
    await page.goto(`${page.url()}&store=times-out`);
    await signIn(LOGINS.returning);
    await tap(/^Coach chat/);
    await shoot('paywall-loading');
    await see('Try again');
    await shoot('paywall-store-down');
  },
};
