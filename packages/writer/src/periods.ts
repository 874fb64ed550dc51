import { addDays, daysBetween, type LocalDate } from '@rung/domain';

/** `name` ends a sentence: "last week", "in March". */
export type Period = { from: LocalDate; to: LocalDate; name: string };

export function within<Dated extends { date: LocalDate }>(
  items: Dated[],
  { from, to }: Omit<Period, 'name'>,
): Dated[] {
  return items.filter(({ date }) => date >= from && date <= to);
}

export function lastDays(days: number, today: LocalDate): Period {
  return { from: addDays(today, 1 - days), to: today, name: `in the last ${days} days` };
}

export function allTime(today: LocalDate): Period {
  return { from: '1970-01-01', to: today, name: 'since you began' };
}

export function weeksIn({ from, to }: Omit<Period, 'name'>): number {
  return (daysBetween(from, to) + 1) / 7;
}
