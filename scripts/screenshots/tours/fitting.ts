import { LOGINS } from '@dev/samples/logins';
import { scrollTo, tapInList, type Tour } from './tour';

export const FITTING_TOURS: Record<string, Tour> = {
  async experienced(driver) {
    const { tap, type, shoot } = driver;
    await tap('Create an account');
    await type('Email', `bo.${crypto.randomUUID().slice(0, 4)}@example.com`);
    await type('Password', 'a long password');
    await tap('Create account', /^Intermediate/, 'Continue', /^Density/, 'Continue');
    await tap('Monday', 'Wednesday', 'Friday', 'Continue', '16 kg', '20 kg', '24 kg', 'Continue');
    await tap('Press: 20 kg', 'Swing: 24 kg');
    await shoot('onboarding-known-bells');
    await tap('Continue', 'Continue', 'Start my plan', /^Density · Week 1/);
    await shoot('home-focus');
    await tap('Close');
    await scrollTo(driver, 'Clean + press + rack squat');
    await shoot('home-complex');
    await tap('I did this yesterday');
    await shoot('past-day');
    await tap(/^Effort 7/);
    await shoot('past-day-filled-in');
    await tap('Discard session', 'Discard it', 'No bell for a while');
    await shoot('no-bell');
    await tap(/^No bell until/);
    await scrollTo(driver, 'Bodyweight session');
    await shoot('home-no-bell');
  },

  async changingLifts(driver) {
    const { tap, type, signIn, shoot } = driver;
    await signIn(LOGINS.lastDay);
    await tap('Start session', 'Skip the warm-up', 'Note');
    await type('Your note', 'Thumbs under the horns. Breathe out at the top.');
    await shoot('note');
    await tap('Save');
    await shoot('session-focus-cue');
    await tap('Change or skip');
    await shoot('session-change-or-swap');
    await tap(/^Swap for a similar lift/, 'For good');
    await shoot('session-swap');
    await tap('Close', 'How to');
    await scrollTo(driver, 'Your ladder');
    await shoot('lift-guide-changes');
    await tap('Change the bell', /^20 kg/);
    await shoot('lift-guide-bell');
    await tap('Close', 'Back', 'Discard session', 'Discard it');
  },

  async calendar(driver) {
    const { tap, type, signIn, shoot } = driver;
    await signIn(LOGINS.veteran);
    await tap('Progress', 'History', 'The month before');
    await shoot('history-calendar');
    await tap(/^\w+ 20\d\d/);
    await shoot('history-months');
    await tap('Close', 'All lifts');
    await shoot('history-lifts');
    await tap('Rack squat');
    await shoot('history-of-a-lift');
    await tapInList(driver, /, day\s\d/);
    await tap(/^(Add a note on this session|Your note)/);
    await type('Your note', 'Hot garage, and the handle was slick.');
    await tap('Save');
    await shoot('past-session-note');
    await tap('Do this again');
    await shoot('do-this-again');
  },
};
