import { launch, tap, wait } from '@test/support/app';
import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { Path } from 'react-native-svg';

async function openGobletSquat({ isMotionReduced }) {
  jest.mocked(AccessibilityInfo.isReduceMotionEnabled).mockResolvedValue(isMotionReduced);
  await launch();
  await tap(/^Goblet squat/);
}

/** In Jest, Reanimated leaves its props on `Path`, which does not hand them to the host view. */
function outlineOfBody() {
  const body = screen.UNSAFE_getAllByType(Path).find(({ props }) => props.testID === 'moving-body');
  return body.props.jestAnimatedProps.value.d;
}

it('shows the key positions side by side under reduce motion', async () => {
  await openGobletSquat({ isMotionReduced: true });

  expect(screen.getAllByTestId('still')).toHaveLength(2);
  expect(screen.queryByTestId('moving-body')).toBeNull();
});

it('moves the figure otherwise', async () => {
  await openGobletSquat({ isMotionReduced: false });
  const standing = outlineOfBody();

  await wait(1.5);

  expect(outlineOfBody()).not.toBe(standing);
});

it('stops the figure while another screen covers it', async () => {
  await openGobletSquat({ isMotionReduced: false });
  await wait(1);
  await tap('Bodyweight squat');
  await wait(0.1);
  const whenCovered = outlineOfBody();

  await wait(0.5);

  expect(outlineOfBody()).toBe(whenCovered);
});

it('tells a screen reader which lift the figure shows', async () => {
  await openGobletSquat({ isMotionReduced: false });

  expect(
    screen.getByRole('img', { name: 'Goblet squat, shown by a moving figure' }),
  ).toBeOnTheScreen();
});
