import {
  clamp,
  formatLoad,
  fromKg,
  heavierLoad,
  liftOf,
  lighterLoad,
  LIMITS,
  ownedLoads,
  type LiftId,
  type Profile,
  type Unit,
} from '@rung/domain';
import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import type { BoundTo } from '@/components/forms/Field';
import { StepperField, type StepFrom } from '@/components/forms/StepperField';
import { typedWeight, type TypedNumber } from '@/components/forms/typedNumbers';
import { useProfile } from '@/hooks/useUserContext';
import { t } from '@/i18n';

/** The step beyond the lightest or the heaviest bell owned. */
const PLAIN_STEP: Record<Unit, number> = { kg: 2, lb: 5 };

export function typedLoad(liftId: LiftId, initialKg: number, profile: Profile): TypedNumber {
  const { unit } = profile;
  const knownKg = [...ownedLoads(liftId, profile), initialKg];
  // A pair of 35.3 lb bells weighs 70.5 lb, and someone who doubles the one types 70.6.
  return typedWeight(LIMITS.loadKg, unit, knownKg).transform(
    typedKg =>
      knownKg.find(kg => formatLoad(liftId, kg, unit) === formatLoad(liftId, typedKg, unit)) ??
      typedKg,
  );
}

type LoadFieldProps<Values extends FieldValues, Parsed> = BoundTo<Values, Parsed> & {
  liftId: LiftId;
};

/** Steps from bell to bell. A bodyweight lift has no load to enter. */
export function LoadField<Values extends FieldValues, Parsed>({
  liftId,
  ...binding
}: LoadFieldProps<Values, Parsed>): ReactNode {
  const profile = useProfile();
  const { unit } = profile;
  if (liftOf(liftId).loadClass === 'bodyweight') return null;

  const stepFrom: StepFrom = (weight, direction) => {
    const kg = typedLoad(liftId, 0, profile).safeParse(String(weight)).data;
    const neighbourKg =
      kg === undefined ? null : (direction === 1 ? heavierLoad : lighterLoad)(liftId, kg, profile);
    if (neighbourKg !== null) return fromKg(neighbourKg, unit);
    const steps = Math.round(weight / PLAIN_STEP[unit]) + direction;
    return clamp(steps * PLAIN_STEP[unit], 0, Math.floor(fromKg(LIMITS.loadKg.max, unit)));
  };

  const unitLabel = liftOf(liftId).needsPair ? t('sets.inAll', { unit }) : unit;
  return (
    <StepperField
      {...binding}
      label={t('sets.load')}
      unit={unitLabel}
      hasDecimals
      stepFrom={stepFrom}
    />
  );
}
