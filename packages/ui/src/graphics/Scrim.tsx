import { useId, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { useColor } from '../theme/colors';

type GradientProps = { from: number; to: number };

function Gradient({ from, to }: GradientProps): ReactNode {
  const id = useId();
  const color = useColor('page');
  return (
    <View style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%" viewBox="0 0 1 1" preserveAspectRatio="none">
        <Defs>
          <LinearGradient id={id} x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={color} stopOpacity={from} />
            <Stop offset="1" stopColor={color} stopOpacity={to} />
          </LinearGradient>
        </Defs>
        <Rect width="1" height="1" fill={`url(#${id})`} />
      </Svg>
    </View>
  );
}

const MIN_OPACITY_BEHIND_TEXT = 0.65;

/** Fades a photo into the page, so that its children can be read whatever the photo shows. */
export function Scrim({ children }: PropsWithChildren): ReactNode {
  return (
    <View>
      <View className="h-24">
        <Gradient from={0} to={MIN_OPACITY_BEHIND_TEXT} />
      </View>
      <View>
        <Gradient from={MIN_OPACITY_BEHIND_TEXT} to={1} />
        {children}
      </View>
    </View>
  );
}
