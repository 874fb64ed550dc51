import { ownLiftName } from '@rung/contract';
import { isArchived, liftCalled, liftName, type CoachState, type LiftId } from '@rung/domain';
import type { z } from 'zod';
import { t } from '@/i18n';

/** A name that no lift has, other than the one that is being renamed. */
export function unusedLiftName(coach: CoachState, renamedId?: LiftId): z.ZodString {
  return ownLiftName.superRefine((typed, context) => {
    const otherId = liftCalled(coach, typed);
    if (!otherId || otherId === renamedId) return;
    const name = liftName(coach, otherId);
    const fault = isArchived(coach, otherId) ? 'nameArchived' : 'nameTaken';
    context.addIssue(t(`ownLifts.form.${fault}`, { name }));
  });
}
