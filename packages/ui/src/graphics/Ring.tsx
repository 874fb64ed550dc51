import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { useIsShortScreen } from '../layout/useIsShortScreen';
import { useColor, type Tone } from '../theme/colors';

type RingProps = PropsWithChildren<{
  /** From 0 to 1. */
  share: number;
  tone?: Tone;
}>;

const CIRCLE = { cx: 50, cy: 50, r: 47, strokeWidth: 5.5, fill: 'none' };
const LENGTH = 2 * Math.PI * CIRCLE.r;

export function Ring({ share, tone = 'accent', children }: RingProps): ReactNode {
  const size = useIsShortScreen() ? 'size-54' : 'size-64';
  return (
    <View className={`items-center justify-center self-center ${size}`}>
      <Svg viewBox="0 0 100 100" style={StyleSheet.absoluteFill}>
        <Circle {...CIRCLE} stroke={useColor('sunken')} />
        <Circle
          {...CIRCLE}
          stroke={useColor(tone)}
          strokeLinecap="round"
          strokeDasharray={[LENGTH, LENGTH]}
          strokeDashoffset={LENGTH * (1 - share)}
          transform="rotate(-90 50 50)"
        />
      </Svg>
      {children}
    </View>
  );
}
