import { useState, type ReactNode } from 'react';
import { BarChart } from 'react-native-chart-kit/v2';
import { useColor } from '../theme/colors';
import { ChartFrame } from './ChartFrame';

type Bar = { key: string; value: number };

type BarsProps = {
  bars: Bar[];
  formatKey: (key: string) => string;
  formatValue: (value: number) => string;
  /** The words for a bar that is touched. */
  describe: (key: string, value: number) => string;
};

export function Bars({ bars, formatKey, formatValue, describe }: BarsProps): ReactNode {
  const color = useColor('accent');
  const [touchedKey, setTouchedKey] = useState<string>();
  const dataIndex = bars.findIndex(({ key }) => key === touchedKey);
  const touched = bars[dataIndex];

  return (
    <ChartFrame readout={touched && describe(touched.key, touched.value)}>
      {canvas => (
        <BarChart
          {...canvas}
          data={bars}
          xKey="key"
          series={[{ yKey: 'value', color }]}
          barRadius={5}
          yTickCount={3}
          formatXLabel={key => formatKey(String(key))}
          formatYLabel={formatValue}
          selectedBar={touched && { seriesKey: 'value', dataIndex }}
          selectionAnimation={false}
          interaction={{
            onSelect: ({ x }) => setTouchedKey(String(x)),
            deselectOnOutsidePress: false,
          }}
          // The library remembers a touch by its index, which means another bar in other data.
          key={bars[0]?.key}
        />
      )}
    </ChartFrame>
  );
}
