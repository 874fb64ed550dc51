import { formatCount } from '@rung/domain';

/** For words whose number can run to thousands: `count` picks the plural, and `number` is shown. */
export function counted(count: number): { count: number; number: string } {
  return { count, number: formatCount(count) };
}
