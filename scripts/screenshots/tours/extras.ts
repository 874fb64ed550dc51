import { LOGINS } from '@dev/samples/logins';
import { trainAsPlanned } from '../../preview/steps';
import { scrollTo, type Tour } from './tour';

/** The camera, the paid coach and groups. */
export const EXTRA_TOURS: Record<string, Tour> = {
  async camera({ page, tap, see, signIn, shoot }) {
    await signIn(LOGINS.midway);
    await tap(/^Coach chat/, 'Start 7-day free trial', 'Back');
    await tap('Start session', 'I’m warm', 'Camera');
    await shoot('camera-framing');
    await see('Get ready');
    await shoot('camera-countdown');
    await page.clock.runFor(6_000);
    await page.clock.runFor(14_000);
    await shoot('camera');
    await tap('Stop', /^Effort 7/);
    await shoot('camera-feedback');
    await tap('Skip rest', 'Tracking', /^Video/);
    await shoot('video');
    await tap('Pick a clip');
    await see('Save as a set');
    await shoot('video-result');
  },

  async coach(driver) {
    const { tap, signIn, shoot } = driver;
    await signIn(LOGINS.veteran);
    await scrollTo(driver, 'Your daily brief');
    await shoot('home-brief');
    await tap(/^Adapt today/, 'Pain', 'Knee, thigh', '30 minutes');
    await shoot('adapt');
    await tap('Rebuild the session');
    await shoot('adapt-rebuilt');
    await tap('Use this session', /^Reviews/);
    await shoot('reviews');
    await tap('Back', 'Start session', 'I’m warm');
    await trainAsPlanned(driver);
    await scrollTo(driver, 'The coach’s read');
    await shoot('summary-read');
    await tap('Share with a group');
    await shoot('summary-share');
  },

  async groups(driver) {
    const { tap, signIn, shoot } = driver;
    await signIn(LOGINS.midway);
    await tap('Groups');
    await shoot('groups');
    await tap('Join by code');
    await shoot('groups-join');
    await tap('Close', /members$/);
    await shoot('group');
    await scrollTo(driver, 'Shared sessions');
    await shoot('group-feed');
    await tap('Members and settings');
    await shoot('group-settings');
    await tap(/^Veteran/);
    await shoot('group-member');
    await tap('Close', /^Change your name/);
    await driver.type('Your name in the group', 'veteran');
    await tap('Save');
    await driver.see('has that name');
    await shoot('group-name-taken');
  },
};
