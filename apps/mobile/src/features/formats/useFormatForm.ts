import { zodResolver } from '@hookform/resolvers/zod';
import {
  formatLimitsOf,
  fromKg,
  startingPlan,
  suggestedPlan,
  type FormatKind,
  type FormatPlan,
  type FormatSetting,
  type LiftId,
  type Unit,
} from '@rung/domain';
import { useState } from 'react';
import { useForm, useFormState, useWatch, type Control } from 'react-hook-form';
import { z } from 'zod';
import { typedWhole } from '@/components/forms/typedNumbers';
import { typedLoad } from '@/features/sets/LoadField';
import { useCoachState, useTraining } from '@/hooks/useUserContext';

type TypedPlan = Record<FormatSetting | 'loadKg', string>;

type FormatForm = {
  control: Control<TypedPlan, unknown, FormatPlan>;
  liftId: LiftId;
  /** Null while a field is wrong. */
  plan: FormatPlan | null;
  hasChanges: boolean;
  changeLift: (liftId: LiftId) => void;
  submit: (onValid: (plan: FormatPlan) => void) => void;
};

/** What suits one lift may be far too much for another. The times stay as they were typed. */
const FOLLOW_THE_LIFT = ['loadKg', 'reps', 'rounds'] as const;

function asTyped(plan: FormatPlan, unit: Unit): TypedPlan {
  return {
    loadKg: String(fromKg(plan.loadKg, unit)),
    reps: String(plan.reps),
    rounds: String(plan.rounds),
    workS: String(plan.workS),
    restS: String(plan.restS),
    minutes: String(plan.minutes),
  };
}

export function useFormatForm(kind: FormatKind): FormatForm {
  const coach = useCoachState();
  const { profile } = coach;
  const last = useTraining(({ preferences }) => preferences.formatPlans[kind]);
  const initial = startingPlan(coach, kind, last);
  const [liftId, setLiftId] = useState(initial.liftId);

  const limits = formatLimitsOf(kind);
  const schema = z
    .object({
      loadKg: typedLoad(liftId, initial.loadKg, profile),
      reps: typedWhole(limits.reps),
      rounds: typedWhole(limits.rounds),
      workS: typedWhole(limits.workS),
      restS: typedWhole(limits.restS),
      minutes: typedWhole(limits.minutes),
    })
    .transform((numbers): FormatPlan => ({ ...numbers, kind, liftId }));
  const { control, handleSubmit, setValue } = useForm({
    mode: 'onChange',
    resolver: zodResolver(schema),
    defaultValues: asTyped(initial, profile.unit),
  });
  const { isDirty } = useFormState({ control });
  const typed = useWatch({ control });

  return {
    control,
    liftId,
    plan: schema.safeParse(typed).data ?? null,
    hasChanges: isDirty,
    changeLift(picked) {
      if (picked === liftId) return;
      const suggested = asTyped(suggestedPlan(coach, kind, picked), profile.unit);
      setLiftId(picked);
      for (const name of FOLLOW_THE_LIFT) setValue(name, suggested[name], { shouldValidate: true });
    },
    submit: onValid => void handleSubmit(plan => onValid(plan))(),
  };
}
