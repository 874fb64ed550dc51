import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import type { CartesianChartTheme } from 'react-native-chart-kit/v2';
import { Text } from '../content/Text';
import { useColor } from '../theme/colors';
import { BODY_FONT } from '../theme/fonts';

type Canvas = { width: number; height: number; theme: CartesianChartTheme };

type ChartFrameProps = {
  /** What the touched point says. */
  readout?: string;
  children: (canvas: Canvas) => ReactNode;
};

const HEIGHT = 176;

/** Sizes and colours a chart. Screen readers skip it, and get the sentence above it instead. */
export function ChartFrame({ readout, children }: ChartFrameProps): ReactNode {
  const [width, setWidth] = useState(0);
  const card = useColor('card');
  const line = useColor('sunken');
  const quiet = useColor('quiet');
  const theme = {
    background: card,
    plotBackground: card,
    grid: line,
    axis: line,
    text: quiet,
    mutedText: quiet,
    typography: { fontFamily: BODY_FONT, axisLabelSize: 12 },
  };
  return (
    <View aria-hidden onLayout={event => setWidth(event.nativeEvent.layout.width)}>
      <View className="-mt-2 min-h-5">
        <Text variant="label" tone="accent">
          {readout}
        </Text>
      </View>
      <View style={{ height: HEIGHT }}>
        {width > 0 && children({ width, height: HEIGHT, theme })}
      </View>
    </View>
  );
}
