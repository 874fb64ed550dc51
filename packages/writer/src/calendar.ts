import { addDays, daysBetween, mondayOf, type LocalDate } from '@rung/domain';
import dayjs from 'dayjs';

/** A run of days, with both of its ends. */
export type Dates = { from: LocalDate; to: LocalDate };

export const CALENDAR_UNITS = ['day', 'week', 'month', 'year'] as const;
export type CalendarUnit = (typeof CALENDAR_UNITS)[number];

export const START_OF_TIME = '1969-01-01';

export function toLocalDate(day: dayjs.ConfigType): LocalDate {
  return dayjs(day).format('YYYY-MM-DD');
}

export function addUnits(date: LocalDate, count: number, unit: CalendarUnit): LocalDate {
  return toLocalDate(dayjs(date).add(count, unit));
}

/** The whole week, month or year that holds a date. */
export function unitAround(date: LocalDate, unit: CalendarUnit): Dates {
  if (unit === 'week') return { from: mondayOf(date), to: addDays(mondayOf(date), 6) };
  return { from: toLocalDate(dayjs(date).startOf(unit)), to: toLocalDate(dayjs(date).endOf(unit)) };
}

/** The unit of the calendar that these dates fill exactly, if there is one. */
export function unitOf({ from, to }: Dates): CalendarUnit | undefined {
  return CALENDAR_UNITS.find(unit => {
    const whole = unitAround(from, unit);
    return whole.from === from && whole.to === to;
  });
}

export function dayCount({ from, to }: Dates): number {
  return daysBetween(from, to) + 1;
}

export function daysUpTo(to: LocalDate, count: number): Dates {
  return { from: addDays(to, 1 - count), to };
}

/** The month before a month, and for dates that fill no unit, as many days before them. */
export function datesBefore(dates: Dates): Dates {
  const unit = unitOf(dates);
  const dayBefore = addDays(dates.from, -1);
  return unit ? unitAround(dayBefore, unit) : daysUpTo(dayBefore, dayCount(dates));
}

export function allTimeTo(to: LocalDate): Dates {
  return { from: START_OF_TIME, to };
}

export function within<Dated extends { date: LocalDate }>(items: Dated[], dates: Dates): Dated[] {
  return items.filter(({ date }) => date >= dates.from && date <= dates.to);
}
