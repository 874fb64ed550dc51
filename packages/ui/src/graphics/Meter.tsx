import type { ReactNode } from 'react';
import { View } from 'react-native';
import { HUES, useColor, type Hue } from '../theme/colors';

type MeterProps = {
  /** From 0 to 1. */
  share: number;
  hue?: Hue;
};

export function Meter({ share, hue }: MeterProps): ReactNode {
  const accent = useColor('accent');
  return (
    <View className="h-3 flex-row overflow-hidden rounded-full bg-wash">
      <View
        className="rounded-full"
        style={{ width: `${share * 100}%`, backgroundColor: hue ? HUES[hue] : accent }}
      />
    </View>
  );
}
