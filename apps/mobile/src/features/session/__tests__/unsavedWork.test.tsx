import { TRACES } from '@test/fakes/traces';
import {
  getControl,
  launchIntoSession,
  pressBack,
  simulate,
  tap,
  type,
  wait,
  waitInBackground,
} from '@test/support/app';
import { screen } from '@testing-library/react-native';

describe('a sheet with something typed in it', () => {
  async function typeReps() {
    await launchIntoSession();
    await tap('Log this set');
    await type('Reps', '9');
  }

  it('asks before a tap outside closes it, and keeps what was typed', async () => {
    await typeReps();

    await tap('Close', 'Keep editing');

    expect(screen.getByLabelText('Reps')).toHaveDisplayValue('9');
  });

  it('is still there after the back button is pressed twice', async () => {
    await typeReps();

    await pressBack();
    await pressBack();

    expect(screen.getByLabelText('Reps')).toHaveDisplayValue('9');
  });

  it('closes when the user chooses to leave', async () => {
    await typeReps();

    await tap('Close', 'Leave');

    expect(getControl('Log this set')).toBeOnTheScreen();
  });
});

it('asks before a tap outside the sheet throws away a timed carry', async () => {
  await launchIntoSession();
  await tap(/^Suitcase carry/, 'Time 20 s');
  await waitInBackground(5 + 12);

  await tap('Stop', 'Close', 'Keep it');

  expect(screen.getByLabelText('Seconds')).toHaveDisplayValue('12');
});

describe('a rest that ends behind a correction', () => {
  async function correctPastTheRest() {
    await launchIntoSession();
    await tap('Log this set', /^Effort 7/, 'Round 1');
    await type('Reps', '4');
    await waitInBackground(90);
  }

  it('leaves the correction open', async () => {
    await correctPastTheRest();

    expect(screen.getByLabelText('Reps')).toHaveDisplayValue('4');
  });

  it('gives way to the next set once the correction is saved', async () => {
    await correctPastTheRest();

    await tap('Save');

    expect(getControl('Log this set')).toBeOnTheScreen();
  });
});

describe('going back', () => {
  it('asks before it throws away the camera’s count', async () => {
    const { camera } = await launchIntoSession();
    await tap('Camera', 'Start the countdown now');
    await wait(5);
    await simulate(() => camera.show(TRACES.squat));

    await tap('Back', 'Keep the count', 'Stop');

    expect(screen.getByLabelText('Reps')).toHaveDisplayValue('5');
  });

  it('asks before it throws away a clip’s analysis', async () => {
    await launchIntoSession();
    await tap('Tracking', 'Video', 'Pick a clip');
    await wait(0);

    await tap('Back', 'Keep the clip');

    expect(getControl('Save as a set')).toBeOnTheScreen();
  });

  it('out of a recording uploads nothing', async () => {
    const { clips } = await launchIntoSession();
    const upload = jest.spyOn(clips, 'upload');
    await tap('Tracking', 'Video', 'Film the set', 'Start filming');

    await tap('Back', 'Leave');

    expect(upload).not.toHaveBeenCalled();
  });
});
