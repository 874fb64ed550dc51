import { implementOf, liftOf, type LiftId } from '@rung/domain';
import { t } from '@/i18n';
import { joinWithDots } from '@/i18n/format';

/** "Push · One bell" */
export function describeKind(liftId: LiftId): string {
  return joinWithDots(
    t(`lift.patterns.${liftOf(liftId).pattern}`),
    t(`ownLifts.implements.${implementOf(liftId)}`),
  );
}
