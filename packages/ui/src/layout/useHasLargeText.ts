import { useWindowDimensions } from 'react-native';

const LEAST_WIDTH_AT_USUAL_SIZE = 220;

/** Whether text is so large for this phone that a long word needs a line to itself. */
export function useHasLargeText(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < LEAST_WIDTH_AT_USUAL_SIZE;
}
