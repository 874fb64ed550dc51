import { useWindowDimensions } from 'react-native';

const SHORT_BELOW = 700;

/** On such a phone, pictures and spacing give way, so that what matters needs no scrolling. */
export function useIsShortScreen(): boolean {
  return useWindowDimensions().height < SHORT_BELOW;
}
