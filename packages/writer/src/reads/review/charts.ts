import type { ReviewChart } from '@rung/contract';
import {
  addDays,
  countTo,
  datesFrom,
  formatCount,
  formatDayAndMonth,
  fromKg,
  type LocalDate,
  type Report,
} from '@rung/domain';
import dayjs from 'dayjs';
import { volumeIn } from '../../findings/volume.ts';
import type { Training } from '../../training.ts';
import { minutesIn } from './figures.ts';
import { spanUpTo, isCovered, type Span } from './span.ts';

const WEEKS_CHARTED = { fewest: 3, most: 8 };

/** "4 Jan to 10 Jan" */
export function formatSpan({ from, to }: Span, today: LocalDate): string {
  const end = formatDayAndMonth(to, today, 'short');
  return from === to ? end : `${formatDayAndMonth(from, to, 'short')} to ${end}`;
}

/** A bar for each span: its volume, or its minutes where nothing had a load. One bar is no chart. */
function chartOf(
  spans: Span[],
  per: string,
  axisFormat: string,
  training: Training,
): ReviewChart | null {
  if (spans.filter(({ reports }) => reports.length > 0).length < 2) return null;

  const { unit } = training.coach.profile;
  const { name, shownIn, measure } = spans.some(({ reports }) => volumeIn(reports) > 0)
    ? {
        name: 'Volume',
        shownIn: unit,
        measure: (reports: Report[]) => fromKg(volumeIn(reports), unit),
      }
    : { name: 'Time', shownIn: 'minutes', measure: minutesIn };
  return {
    title: `${name} by ${per}, in ${shownIn}`,
    bars: spans.map(span => {
      const value = Math.round(measure(span.reports));
      const text = `${formatSpan(span, training.today)}: ${formatCount(value)} ${shownIn}`;
      return { label: dayjs(span.from).format(axisFormat), value, text };
    }),
  };
}

export function chartByDay({ to, reports }: Span, training: Training): ReviewChart | null {
  const days = datesFrom(addDays(to, -6), to).map(date => spanUpTo(date, 1, reports));
  return chartOf(days, 'day', 'ddd', training);
}

export function chartBySession({ reports }: Span, training: Training): ReviewChart | null {
  const loaded = reports.filter(({ volumeKg }) => volumeKg > 0);
  const sessions = (loaded.length > 0 ? loaded : reports).map(report =>
    spanUpTo(report.date, 1, [report]),
  );
  return chartOf(sessions, 'session', 'D MMM', training);
}

/** Only whole weeks get a bar. With too few of those, each session does. */
export function chartByWeek(span: Span, training: Training): ReviewChart | null {
  const weeks = countTo(WEEKS_CHARTED.most)
    .map(number => addDays(span.to, 7 * (number - WEEKS_CHARTED.most)))
    .map(lastDay => spanUpTo(lastDay, 7, training.recent))
    .filter(week => isCovered(week, training));
  return weeks.length < WEEKS_CHARTED.fewest
    ? chartBySession(span, training)
    : chartOf(weeks, 'week', 'D MMM', training);
}
