import { daysBetween, roundTo, type LocalDate } from '@rung/domain';
import dayjs from 'dayjs';
import { t } from '@/i18n';

/** Axis labels name the day, or over more than a year, the month. */
export function axisDates(dates: LocalDate[]): (date: Date | string) => string {
  const [first] = dates;
  const last = dates.at(-1);
  const format = first && last && daysBetween(first, last) > 366 ? 'MMM YYYY' : 'D MMM';
  return date => dayjs(date).format(format);
}

export function describeDayPoint(date: Date, value: string): string {
  return t('progress.onDay', { value, date: dayjs(date).format('D MMM YYYY') });
}

export function describeWeekPoint(monday: Date | string, value: string): string {
  return t('progress.inWeek', { value, date: dayjs(monday).format('D MMM YYYY') });
}

/** "1.5k", for an axis. */
export function shortNumber(value: number): string {
  return value >= 1000 ? `${roundTo(value / 1000, 1)}k` : String(roundTo(value, 1));
}
