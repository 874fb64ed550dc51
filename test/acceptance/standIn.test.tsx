// Checks 7 and 11 need the real API, and are in the file beside this.

import {
  finishEarly,
  getControl,
  justOnboarded,
  launch,
  launchAsSubscriber,
  launchIntoSession,
  launchSignedOut,
  logRounds,
  onboarded,
  skippedTo,
  tap,
  trainedOn,
  type,
  wait,
} from '@test/support/app';
import { aSessionOf, aTarget } from '@test/support/builders';
import { exhaustFreeReads, finishSquats, trainAgain, TRIAL } from '@test/support/freeUser';
import { setReduceMotion, zoomOfPhoto } from '@test/support/motion';
import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

const paywall = () => screen.queryByText('A coach that reads your training, and answers from it.');

it('acceptance 1: a new account that onboards as "new" lands on a beginner program', async () => {
  await launchSignedOut();
  await tap('Create an account');
  await type('Email', 'ada@example.com');
  await type('Password', 'a long password');
  await tap('Create account');

  await tap(/^New/, 'Continue', /^Strength/, 'Continue', 'Tuesday', 'Friday', 'Continue');
  await tap('12 kg', 'Continue', 'Continue', 'Start my plan');

  expect(screen.getByText('First Bell: Squat and press')).toBeOnTheScreen();
  expect(screen.getByText('Strength · Week 1 · Learn the hinge')).toBeOnTheScreen();
});

it('acceptance 2: with the camera denied, a squat set falls back to manual entry with a settings link', async () => {
  const { camera } = await launchIntoSession();
  camera.isAllowed = false;

  await tap('Camera', 'Open Settings');

  expect(Linking.openSettings).toHaveBeenCalled();
  expect(screen.getByLabelText('Reps')).toHaveDisplayValue('5');
});

it('acceptance 3: target reps at RPE 7 with readiness 60 give "add", with a reason', async () => {
  await launch();
  await tap(/Readiness/, 'Enter last night’s sleep');
  await type('Hours asleep', '9');
  await tap('Save', 'Back');
  expect(screen.getByText('60')).toBeOnTheScreen();

  await tap('Start session', 'I’m warm');
  await logRounds(10, { effort: 7 });
  await tap('Finish session');

  expect(screen.getByText('You’re moving up')).toBeOnTheScreen();
  expect(screen.getAllByText('Add')).toHaveLength(6);
  expect(
    screen.getByText(/^Goblet squat: all 10 reps at effort 7, so next time is 2 rounds of 6\./),
  ).toBeOnTheScreen();
});

it('acceptance 4: two sets under 80% of target at RPE 10 give "back off"', async () => {
  await launchIntoSession();

  await logRounds(2, { reps: 3, effort: 10 });
  await finishEarly();

  expect(screen.getAllByText('Back off')).toHaveLength(2);
  expect(
    screen.getByText('Goblet squat: 6 of 10 reps, so next time is 2 rounds of 4.'),
  ).toBeOnTheScreen();
});

it('acceptance 5: two qualifying sessions with 12 kg bring a move to 16 kg', async () => {
  const oneStepFromTop = aSessionOf(aTarget({ reps: 8, rounds: 3 }), {}, { date: '2027-01-01' });
  await launchIntoSession([...onboarded({ bellsKg: [12, 16] }), oneStepFromTop]);
  await logRounds(4);
  await finishEarly();
  expect(screen.queryByText('Move to 16 kg')).toBeNull();

  await tap('Done', 'Start it now', 'I’m warm', /^Goblet squat/);
  await logRounds(4);
  await finishEarly();

  expect(screen.getByText('Move to 16 kg')).toBeOnTheScreen();
});

it('acceptance 6: the trial is offered by itself once, after the first session', async () => {
  await launchIntoSession(justOnboarded());
  await finishSquats();
  expect(paywall()).toBeNull();

  await tap('Done');
  expect(getControl(TRIAL)).toBeOnTheScreen();

  await tap('Close');
  await trainAgain();
  await tap('Done');
  expect(paywall()).toBeNull();
});

it('acceptance 8: Coach chat opens the paywall for a free user with no reads left', async () => {
  await exhaustFreeReads();
  expect(screen.getByText('0 free reads left')).toBeOnTheScreen();

  await tap('Done', 'Coach chat');

  expect(paywall()).toBeOnTheScreen();
});

it('acceptance 9: "20 minutes" in Adapt today rebuilds the session within 20 minutes', async () => {
  await launchAsSubscriber();

  await tap('Adapt today', '20 minutes', 'Rebuild the session');
  expect(screen.getByLabelText('26 min before')).toBeOnTheScreen();
  await tap('Use this session');

  expect(screen.getByText('5 lifts · about 18 min')).toBeOnTheScreen();
});

it('acceptance 10: the last day is followed by a retest with before and after', async () => {
  await launchIntoSession(skippedTo(35, trainedOn(['2027-01-01'])));
  await logRounds(2);
  await finishEarly();
  await tap('Done');
  expect(screen.getByText('Strength · Week 12 · Retest')).toBeOnTheScreen();

  await tap('Start it now', 'I’m warm');
  await logRounds(2);
  await finishEarly();

  expect(screen.getByLabelText('Total: 10 reps before, 12 reps now')).toBeOnTheScreen();
  expect(screen.getByLabelText('Load: 12 kg before, 12 kg now')).toBeOnTheScreen();
});

it('acceptance 12: with reduce motion on, the photos change without zoom', async () => {
  setReduceMotion(true);
  await launch();

  await wait(5);
  await wait(2);

  expect(zoomOfPhoto(1)).toBe(1);
});
