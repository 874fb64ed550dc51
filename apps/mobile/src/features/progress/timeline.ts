import { daysBetween, instantAt, type LocalDate } from '@rung/domain';
import type { TimelinePoint } from '@rung/ui';

type Reading = { date: LocalDate; value: number; isMarked?: boolean };

/** Breaks the line wherever readings lie further apart than is usual, so that it invents none. */
export function toTimeline(readings: Reading[], longestGapDays: number): TimelinePoint[] {
  return readings.map((reading, index) => {
    const next = readings[index + 1];
    const isBeforeGap = next !== undefined && daysBetween(reading.date, next.date) > longestGapDays;
    return { ...reading, date: new Date(instantAt(reading.date, 0)), isBeforeGap };
  });
}
