import { zodResolver } from '@hookform/resolvers/zod';
import { fromKg, liftOf, repStepOf, type LiftId, type Session } from '@rung/domain';
import { Button } from '@rung/ui';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { View } from 'react-native';
import { z } from 'zod';
import type { SetEntry } from '@/application/session/sets';
import { StepperField, stepsOf } from '@/components/forms/StepperField';
import { typedWhole } from '@/components/forms/typedNumbers';
import { amountLimitOf } from '@/features/formats/AmountField';
import { useProfile } from '@/hooks/useUserContext';
import { t } from '@/i18n';
import { EffortPicker } from './EffortPicker';
import { LoadField, typedLoad } from './LoadField';
import { useBellCheck } from './useBellCheck';

type SetFormProps = {
  session: Session;
  liftId: LiftId;
  /** Has an effort only when a logged set is being corrected. */
  initial: Omit<SetEntry, 'effort'> & Partial<SetEntry>;
  targetEffort?: number;
  onSubmit: (entry: SetEntry) => void;
};

/** Reps and load come filled in, and picking an effort submits. */
export function SetForm({
  session,
  liftId,
  initial,
  targetEffort,
  onSubmit,
}: SetFormProps): ReactNode {
  const profile = useProfile();
  const { measure } = liftOf(liftId);
  const limit = amountLimitOf(liftId);
  const { effort: loggedEffort } = initial;

  const { control, handleSubmit, formState } = useForm({
    mode: 'onChange',
    resolver: zodResolver(
      z.object({ amount: typedWhole(limit), loadKg: typedLoad(liftId, initial.loadKg, profile) }),
    ),
    defaultValues: {
      amount: String(initial.amount),
      loadKg: String(fromKg(initial.loadKg, profile.unit)),
    },
  });
  const bellCheck = useBellCheck(session, liftId, onSubmit);
  const submit = (effort: SetEntry['effort']): void =>
    void handleSubmit(numbers => bellCheck.submit({ ...numbers, effort }))();

  return (
    <>
      <View className="flex-row flex-wrap gap-2">
        <StepperField
          control={control}
          name="amount"
          label={t(`sets.labels.${measure}`)}
          unit={t(`sets.units.${measure}`)}
          stepFrom={stepsOf(repStepOf(liftId), limit)}
        />
        <LoadField control={control} name="loadKg" liftId={liftId} />
      </View>
      {formState.isDirty && loggedEffort !== undefined && (
        <Button label={t('common.save')} onPress={() => submit(loggedEffort)} />
      )}
      <EffortPicker liftId={liftId} target={targetEffort} selected={loggedEffort} onPick={submit} />
      {loggedEffort !== null && (
        <Button label={t('sets.asWarmUp')} variant="link" onPress={() => submit(null)} />
      )}
      {bellCheck.sheet}
    </>
  );
}
