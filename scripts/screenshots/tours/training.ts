import { LOGINS } from '@dev/samples/logins';
import { trainAsPlanned } from '../../preview/steps';
import { scrollTo, tapInList, type Tour } from './tour';

export const TRAINING_TOURS: Record<string, Tour> = {
  async account({ page, tap, type, shoot }) {
    await shoot('welcome');
    await tap('Create an account');
    await type('Email', 'ada@example');
    await tap('Create account');
    await shoot('sign-up');
    await type('Email', 'ada@example.com');
    await tap('Email me a code instead');
    await shoot('code');
    await tap('Back', 'Back', 'Sign in');
    await page.context().setOffline(true);
    await shoot('sign-in-offline');
  },

  async beginner(driver) {
    const { page, tap, type, shoot } = driver;
    await tap('Create an account');
    await type('Email', `ada.${crypto.randomUUID().slice(0, 4)}@example.com`);
    await type('Password', 'a long password');
    await tap('Create account', /^New/);
    await shoot('onboarding-level');
    await tap('Continue', /^Strength/);
    await shoot('onboarding-goal');
    await tap('Continue', 'Monday', 'Wednesday', 'Friday');
    await shoot('onboarding-days');
    await tap('Continue', '12 kg', '16 kg');
    await shoot('onboarding-bells');
    await tap('Continue');
    await shoot('onboarding-recovery');
    await tap('Continue');
    await shoot('onboarding-plan');
    await tap('Start my plan');
    await shoot('home-first-day');
    await tap('Progress');
    await shoot('progress-empty');
    await tap('Start session');
    await shoot('session-warm-up');
    await tap('I’m warm');
    await shoot('session-first-set');
    await tap('Log this set');
    await shoot('session-effort');
    await type('Reps', '501');
    await shoot('session-effort-error');
    await type('Reps', '5');
    await tap(/^Effort 7/);
    await page.clock.fastForward(30_000);
    await shoot('session-rest');
    await tap('Skip rest');
    await shoot('session');
    await tap('Tracking');
    await shoot('session-tracking');
    await tap('Close', 'Change or skip');
    await shoot('session-change-lift');
    await tap('Close', 'Finish');
    await shoot('session-finish-early');
    await tap('Keep training', /^Suitcase carry/, 'Time 20 s');
    await page.clock.fastForward(11_000);
    await shoot('session-hold');
    await page.clock.fastForward(15_000);
    await tap(/^Effort 9/, 'Leave it running', 'Home');
    await shoot('home-unfinished');
    await tap('Resume session');
    await trainAsPlanned(driver);
    await shoot('summary');
    await tap('Done');
    await shoot('paywall');
    await tap('Close');
    await shoot('home-done');
    await tap('Groups');
    await shoot('groups-empty');
  },

  async heavierBell(driver) {
    const { tap, signIn, shoot } = driver;
    await signIn(LOGINS.earning);
    await tap('Start session', 'I’m warm');
    await trainAsPlanned(driver);
    await shoot('summary-heavier-bell');
  },

  async retest(driver) {
    const { page, tap, signIn, shoot } = driver;
    await signIn(LOGINS.lastDay);
    await tap('Skip this session', 'Skip it');
    await page.mouse.wheel(0, -2000);
    await shoot('home-retest');
    await tap('Start retest', 'I’m warm');
    await trainAsPlanned(driver);
    await shoot('summary-retest');
    await scrollTo(driver, 'What to start next');
    await shoot('summary-next-program');
    await tap('Done');
    await shoot('home-no-program');
    await tap(
      'Programs',
      'Equipment',
      'With a barbell',
      /^Bar Beside Bell/,
      'Start this program',
      'Start Bar Beside Bell',
    );
    await tap('Start it now', 'I’m warm');
    await shoot('session-first-barbell-weight');
  },

  async complex({ page, tap, signIn, shoot }) {
    await signIn(LOGINS.returning);
    await tap('Home');
    await shoot('home-after-a-break');
    await tap('Ease back in', 'I’m warm', /^Doorstep/);
    await shoot('complex');
    await tap(/^Start \d rounds/);
    await page.clock.fastForward(20_000);
    await shoot('complex-round');
    await tap('Stop');
    await shoot('complex-confirm');
  },

  async programs(driver) {
    const { tap, signIn, shoot } = driver;
    await signIn(LOGINS.midway);
    await tap('Home');
    await shoot('home');
    await tap('Ask what to train today');
    await shoot('home-advice');
    await tap('Close');
    await scrollTo(driver, 'Today’s lifts');
    await shoot('home-lifts');
    await tap(/^Goblet squat/);
    await shoot('lift-guide');
    await scrollTo(driver, 'Your ladder');
    await shoot('lift-guide-ladder');
    await tap('Back', /^Train off the plan/);
    await shoot('lift-picker');
    await tap('Back', 'Programs');
    await shoot('programs');
    await tap('Goal');
    await shoot('programs-filter');
    await tap(/^Power/, 'Equipment', 'With a barbell');
    await shoot('programs-empty');
    await tap('Show any equipment', /^Quick Hips/, '4 days');
    await shoot('program');
    await tap('Start this program');
    await shoot('program-start');
  },

  async cardio({ page, tap, type, signIn, shoot }) {
    await signIn(LOGINS.midway);
    await tap(/Readiness/, 'Apple Health');
    await shoot('readiness');
    await tap('Enter last night’s sleep');
    await shoot('readiness-sleep');
    await tap('Close', /^Take a seated reading/);
    await shoot('monitor');
    await tap(/^Chest strap/);
    await page.clock.runFor(15_000);
    await shoot('readiness-pulse');
    await tap('Cancel', 'Back', /^Cardio/);
    await type('Minutes', '27');
    await type('Distance in km (optional)', '5,2');
    await shoot('cardio');
    await tap('Row', 'Start the clock', 'Leave');
    await page.clock.runFor(100_000);
    await shoot('cardio-live');
    await tap('Finish');
    await type('Distance in m (optional)', '400');
    await shoot('cardio-finish');
    await tap('Save');
    await shoot('summary-cardio');
  },

  async progress(driver) {
    const { tap, type, signIn, shoot } = driver;
    await signIn(LOGINS.veteran);
    await tap('Progress');
    await shoot('progress');
    await scrollTo(driver, 'Average readiness');
    await shoot('progress-recovery');
    await tap('All');
    await shoot('progress-all-time');
    await scrollTo(driver, 'Retests');
    await shoot('progress-records');
    await tap('History');
    await shoot('history');
    await tapInList(driver, /, day\s\d/);
    await shoot('past-session');
    await tap(/^Round 1/);
    await type('Reps', '0');
    await shoot('past-session-correct');
    await tap('Save');
    await shoot('past-session-changes');
  },

  async profile(driver) {
    const { tap, signIn, shoot } = driver;
    await signIn(LOGINS.midway);
    await tap('Profile');
    await shoot('profile');
    await tap(/^Bells/, '16 kg');
    await shoot('profile-bells');
    await tap('Back', 'Leave', /^Heart rate zones/);
    await shoot('profile-zones');
    await tap('Close');
    await scrollTo(driver, 'Your data');
    await shoot('profile-account');
    await tap('Delete account');
    await shoot('profile-delete');
  },
};
