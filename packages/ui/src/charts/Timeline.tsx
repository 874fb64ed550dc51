import { useState, type ReactNode } from 'react';
import { LineChart, type LineChartSeries } from 'react-native-chart-kit/v2';
import { useColor } from '../theme/colors';
import { ChartFrame } from './ChartFrame';

export type TimelinePoint = {
  date: Date;
  value: number;
  isMarked?: boolean;
  /** The line breaks after this point. */
  isBeforeGap?: boolean;
};

type TimelineProps = {
  points: TimelinePoint[];
  /** For totals: the axis starts at zero, and the area under the line is filled. */
  isFilled?: boolean;
  formatDate: (date: Date) => string;
  formatValue?: (value: number) => string;
  /** The words for a point that is touched. */
  describe: (date: Date, value: number) => string;
};

type ChartRow = { date: Date; value: number | null; dot: number | null; mark: number | null };

const MAX_DOTS = 30;

/** A line shows a long series well enough, and cheaply, except where a point has no neighbour. */
function needsDot(points: TimelinePoint[], index: number): boolean {
  const startsLine = index === 0 || points[index - 1]?.isBeforeGap === true;
  const endsLine = index === points.length - 1 || points[index]?.isBeforeGap === true;
  return points.length <= MAX_DOTS || (startsLine && endsLine);
}

function toRows(points: TimelinePoint[]): ChartRow[] {
  return points.flatMap(({ date, value, isMarked, isBeforeGap }, index) => {
    const dot = needsDot(points, index) ? value : null;
    const row = { date, value, dot, mark: isMarked ? value : null };
    // A break has the date of the point before it, so that it is never the nearest to a touch.
    return isBeforeGap ? [row, { date, value: null, dot: null, mark: null }] : [row];
  });
}

/** A line over real time, so that points far apart in time are far apart on the page. */
export function Timeline({
  points,
  isFilled = false,
  formatDate,
  formatValue,
  describe,
}: TimelineProps): ReactNode {
  const color = useColor('accent');
  const markColor = useColor('strong');
  const card = useColor('card');
  const [touchedAt, setTouchedAt] = useState<number>();
  const isTouched = ({ date }: { date: Date }): boolean => date.getTime() === touchedAt;
  const touched = points.find(isTouched);
  const data = toRows(points);
  const series: LineChartSeries<ChartRow>[] = [
    { yKey: 'value', color, strokeWidth: 2, dot: false, area: isFilled },
    { yKey: 'dot', strokeOpacity: 0, dot: { radius: 3.5, fill: color, strokeWidth: 0 } },
    {
      yKey: 'mark',
      strokeOpacity: 0,
      dot: { radius: 5.5, fill: card, stroke: markColor, strokeWidth: 2.5 },
    },
  ];

  // The library keeps its old axis labels if it draws twice within a frame of a change, and
  // remembers a touch by its index. So each range of points gets a chart of its own.
  const values = points.map(({ value }) => value);
  const range = `${points.length} from ${Math.min(...values)} to ${Math.max(...values)}`;

  return (
    <ChartFrame readout={touched && describe(touched.date, touched.value)}>
      {canvas => (
        <LineChart
          key={range}
          {...canvas}
          data={data}
          xKey="date"
          series={series.filter(({ yKey }) => data.some(row => row[yKey] !== null))}
          legend={false}
          // Otherwise the library words every point for screen readers, which skip the chart.
          accessibilityLabel=""
          showHorizontalGridLines
          // The last date is moved inwards to fit, and would touch the one before it.
          labelMinGap={20}
          yDomain={{ includeZero: isFilled, nice: true }}
          formatYLabel={formatValue}
          crosshair
          activeDot={{ radius: 5.5, fill: color, stroke: card, strokeWidth: 2 }}
          selectedIndex={touched && data.findIndex(isTouched)}
          interaction={{
            onSelect: ({ x }) => setTouchedAt(new Date(x).getTime()),
            deselectOnOutsidePress: false,
          }}
          formatXLabel={date => formatDate(new Date(date))}
        />
      )}
    </ChartFrame>
  );
}
