import type { ReactNode } from 'react';
import { BarChart } from 'react-native-chart-kit/v2';
import { useColor } from '../theme/colors';
import { ChartFrame } from './ChartFrame';

type BarsProps = {
  bars: { key: string; value: number }[];
  formatKey: (key: string) => string;
  formatValue: (value: number) => string;
};

export function Bars({ bars, formatKey, formatValue }: BarsProps): ReactNode {
  const color = useColor('accent');
  return (
    <ChartFrame>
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
        />
      )}
    </ChartFrame>
  );
}
