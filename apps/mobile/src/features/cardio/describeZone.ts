import { zoneRange } from '@rung/domain';
import { t } from '@/i18n';
import { joinWithDots } from '@/i18n/format';

const FEELS = ['easy', 'easy', 'steady', 'hard', 'allOut'] as const;

/** How a zone feels, which serves without a monitor, and its heart rates. */
export function describeZone(zone: number, maxHeartRate: number | null): string {
  return joinWithDots(
    t(`cardio.efforts.${FEELS[zone - 1] ?? 'easy'}`),
    t('cardio.intervals.range', zoneRange(zone, maxHeartRate)),
  );
}
