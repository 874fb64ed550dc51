import { getControl, launch, launchIntoSession, tap, wait } from '@test/support/app';
import { fireEvent, screen } from '@testing-library/react-native';

const THUMB = { pageX: 200, pageY: 780 };

/** A tap at one spot. As on a phone, the views around a control may take the touch before it does. */
async function tapAt(spot, name) {
  const target = getControl(name);
  for (let view = target.parent; view; view = view.parent) {
    if (view.props.onStartShouldSetResponderCapture?.({ nativeEvent: spot })) return;
  }
  fireEvent.press(target);
  await wait(0.1);
}

async function endWarmUp() {
  await launch();
  await tap('Start session');
  await tapAt(THUMB, 'I’m warm');
}

describe('a second tap', () => {
  it('does nothing to the control that the first one brought under the finger', async () => {
    await endWarmUp();

    await tapAt({ pageX: 206, pageY: 771 }, 'Log this set');

    expect(screen.queryByText('How did that feel?')).toBeNull();
  });

  it('counts at once somewhere else', async () => {
    await endWarmUp();

    await tapAt({ pageX: 200, pageY: 715 }, 'Tracking');

    expect(screen.getByText('Track this set')).toBeOnTheScreen();
  });

  it('counts on the same spot half a second later', async () => {
    await endWarmUp();
    await wait(0.4);

    await tapAt(THUMB, 'Log this set');

    expect(screen.getByText('How did that feel?')).toBeOnTheScreen();
  });

  it('counts at once on a stepper', async () => {
    await launchIntoSession();
    await tap('Log this set');

    await tapAt(THUMB, 'Reps up');
    await tapAt(THUMB, 'Reps up');

    expect(screen.getByLabelText('Reps')).toHaveDisplayValue('7');
  });
});
