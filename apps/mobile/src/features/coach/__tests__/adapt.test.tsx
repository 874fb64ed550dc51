import { launchAsSubscriber, setSwitch, tap, trainedOn } from '@test/support/app';
import { screen } from '@testing-library/react-native';

const REBUILD = 'Rebuild the session';

it('keeps the sore area when only the time is changed later', async () => {
  await launchAsSubscriber();
  await tap('Adapt today', 'Pain', 'Knee, thigh', REBUILD, 'Use this session');

  await tap('Adapt today', '15 minutes', REBUILD);

  expect(screen.getByText(/it goes without three lifts/)).toBeOnTheScreen();
});

it('asks where it hurts when Pain has no area', async () => {
  await launchAsSubscriber();

  await tap('Adapt today', 'Pain', '20 minutes', REBUILD);

  expect(screen.getByText(/^Pick where it hurts/)).toBeOnTheScreen();
});

it('offers substitutes for a sore wrist', async () => {
  await launchAsSubscriber();

  await tap('Adapt today', 'Pain', 'Wrist, hand', REBUILD);

  expect(screen.getByText('In place of the goblet squat')).toBeOnTheScreen();
});

it('gives a rest day when pain rules out every lift, and the substitutes are declined', async () => {
  await launchAsSubscriber();
  await tap('Adapt today', 'Pain', 'Wrist, hand', REBUILD);

  await setSwitch('Use substitutes', false);
  await tap('Rest today');

  expect(screen.getByText('Your session waits for the next day that you train.')).toBeOnTheScreen();
});

it('claims no trim on Home for a limit that the session fits', async () => {
  await launchAsSubscriber();

  await tap('Adapt today', '45 minutes', REBUILD, 'Use this session');

  expect(screen.getByText('It fits in your 45 minutes.')).toBeOnTheScreen();
});

it('adapts Wednesday once Monday’s session is done', async () => {
  await launchAsSubscriber(trainedOn(['2027-01-04']));

  await tap('Adapt Wednesday', '10 minutes', REBUILD, 'Use this session');

  expect(screen.getByText('For Wednesday')).toBeOnTheScreen();
});
