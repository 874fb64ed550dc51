import {
  isComplex,
  liftOf,
  LIMITS,
  repStepOf,
  type ExerciseId,
  type LiftId,
  type Limit,
} from '@rung/domain';
import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import type { BoundTo } from '@/components/forms/Field';
import { StepperField, stepsOf } from '@/components/forms/StepperField';
import { useLiftName } from '@/hooks/useLiftName';
import { t } from '@/i18n';
import { FieldLine } from './FieldLine';

export function amountLimitOf(liftId: LiftId): Limit {
  return liftOf(liftId).measure === 'seconds' ? LIMITS.holdSeconds : LIMITS.reps;
}

type AmountFieldProps<Values extends FieldValues, Parsed> = BoundTo<Values, Parsed> & {
  liftId: LiftId;
  movement: ExerciseId;
};

/** The reps or seconds of a lift, or of one movement of a complex. */
export function AmountField<Values extends FieldValues, Parsed>({
  liftId,
  movement,
  ...binding
}: AmountFieldProps<Values, Parsed>): ReactNode {
  const nameOf = useLiftName();
  const { measure } = liftOf(liftId);
  const label = isComplex(liftId) ? nameOf(movement) : t(`sets.labels.${measure}`);
  return (
    <FieldLine name={label}>
      <StepperField
        {...binding}
        label={label}
        unit={t(`sets.units.${measure}`)}
        stepFrom={stepsOf(repStepOf(liftId), amountLimitOf(liftId))}
      />
    </FieldLine>
  );
}
