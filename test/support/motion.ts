import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { getAnimatedStyle } from 'react-native-reanimated';

export function setReduceMotion(isOn) {
  jest.mocked(AccessibilityInfo.isReduceMotionEnabled).mockResolvedValue(isOn);
}

/** Home's photos are numbered from 0, in the order in which they come. */
export function zoomOfPhoto(turn) {
  return getAnimatedStyle(screen.getByTestId(`photo-${turn}`)).transform[0].scale;
}
