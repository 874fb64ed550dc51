import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { Text } from '../content/Text';
import { HUES, useColor, type Hue } from '../theme/colors';
import { BELL_PATHS } from './bellPaths';

type BellProps = {
  kg: number;
  /** The weight as the user reads it. */
  label: string;
  height: number;
};

const COMPETITION_BELLS: { kg: number; hue: Hue }[] = [
  { kg: 8, hue: 'pink' },
  { kg: 12, hue: 'blue' },
  { kg: 16, hue: 'yellow' },
  { kg: 20, hue: 'purple' },
  { kg: 24, hue: 'green' },
  { kg: 28, hue: 'orange' },
  { kg: 32, hue: 'red' },
];

function nearestHue(kg: number): Hue {
  const nearest = COMPETITION_BELLS.reduce((best, bell) =>
    Math.abs(bell.kg - kg) < Math.abs(best.kg - kg) ? bell : best,
  );
  return nearest.hue;
}

/** A load, drawn as a kettlebell with its competition colour. Words beside it say the same. */
export function Bell({ kg, label, height }: BellProps): ReactNode {
  const iron = useColor('strong');
  const width = height * 0.8;
  // A long label, such as "26.5", shrinks to fit the ball.
  const fontSize = height * Math.min(0.32, 0.86 / label.length);
  return (
    <View aria-hidden style={{ width, height }}>
      <Svg width={width} height={height} viewBox="0 0 64 80">
        <Path d={BELL_PATHS.handle} stroke={iron} strokeWidth={7} fill="none" />
        <Path d={BELL_PATHS.bands} stroke={HUES[nearestHue(kg)]} strokeWidth={7.4} />
        <Path d={BELL_PATHS.body} fill={iron} />
      </Svg>
      <View className="absolute inset-x-0 bottom-0 h-3/5 items-center justify-center">
        <Text
          variant="heading"
          tone="on-accent"
          allowFontScaling={false}
          style={{ fontSize, lineHeight: fontSize * 1.2 }}
        >
          {label}
        </Text>
      </View>
    </View>
  );
}
