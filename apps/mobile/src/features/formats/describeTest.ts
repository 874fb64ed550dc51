import { formatLength, formatLoad, type LiftId, type TimedBest, type Unit } from '@rung/domain';
import { joinWithDots } from '@/i18n/format';

/** What a timed record is kept for: "5 min · 24 kg". */
export function describeTest(
  liftId: LiftId,
  { seconds, loadKg }: Pick<TimedBest, 'seconds' | 'loadKg'>,
  unit: Unit,
): string {
  return joinWithDots(formatLength(seconds), loadKg > 0 && formatLoad(liftId, loadKg, unit));
}
