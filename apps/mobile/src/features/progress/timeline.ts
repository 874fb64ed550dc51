import { addDays, daysBetween, instantAt, type LocalDate } from '@rung/domain';
import type { TimelinePoint } from '@rung/ui';

type Reading = { date: LocalDate; value: number; isMarked?: boolean };

/** Breaks the line wherever readings lie further apart than is usual, so that it invents none. */
export function toTimeline(readings: Reading[], longestGapDays: number): TimelinePoint[] {
  const dayOf = (date: LocalDate): Date => new Date(instantAt(date, 0));
  return readings.flatMap((reading, index) => {
    const point = { ...reading, date: dayOf(reading.date) };
    const next = readings[index + 1];
    const isBeforeGap = next !== undefined && daysBetween(reading.date, next.date) > longestGapDays;
    return isBeforeGap ? [point, { date: dayOf(addDays(reading.date, 1)), value: null }] : [point];
  });
}
