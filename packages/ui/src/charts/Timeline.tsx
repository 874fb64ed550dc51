import type { ReactNode } from 'react';
import { LineChart } from 'react-native-chart-kit/v2';
import { useColor } from '../theme/colors';
import { ChartFrame } from './ChartFrame';

export type TimelinePoint = {
  date: Date;
  /** Null breaks the line. */
  value: number | null;
  isMarked?: boolean;
};

type TimelineProps = { points: TimelinePoint[]; formatDate: (date: Date) => string };

const MAX_DOTS = 30;

function hasValue(point: TimelinePoint | undefined): boolean {
  return point !== undefined && point.value !== null;
}

/** A line shows a long series well enough, and cheaply, except where a point has no neighbour. */
function needsDot(points: TimelinePoint[], index: number): boolean {
  if (points.length <= MAX_DOTS) return true;
  return !hasValue(points[index - 1]) && !hasValue(points[index + 1]);
}

/** A line over real time, so that points far apart in time are far apart on the page. */
export function Timeline({ points, formatDate }: TimelineProps): ReactNode {
  const color = useColor('accent');
  const markColor = useColor('strong');
  const card = useColor('card');
  const data = points.map(({ date, value, isMarked }, index) => ({
    date,
    value,
    dot: needsDot(points, index) ? value : null,
    mark: isMarked ? value : null,
  }));

  // The library keeps its old axis labels if it draws twice within a frame of a change. So each
  // range of values gets a chart of its own.
  const values = points.flatMap(({ value }) => value ?? []);
  const range = `${Math.min(...values)} to ${Math.max(...values)}`;

  return (
    <ChartFrame>
      {canvas => (
        <LineChart
          key={range}
          {...canvas}
          data={data}
          xKey="date"
          series={[
            { yKey: 'value', color, strokeWidth: 2, dot: false },
            { yKey: 'dot', strokeOpacity: 0, dot: { radius: 3.5, fill: color, strokeWidth: 0 } },
            {
              yKey: 'mark',
              strokeOpacity: 0,
              dot: { radius: 5.5, fill: card, stroke: markColor, strokeWidth: 2.5 },
            },
          ]}
          legend={false}
          showHorizontalGridLines
          yDomain={{ includeZero: false, nice: true }}
          formatXLabel={date => formatDate(new Date(date))}
        />
      )}
    </ChartFrame>
  );
}
