import { zodResolver } from '@hookform/resolvers/zod';
import { formatAmount, fromKg, LIMITS, sum, type Slot } from '@rung/domain';
import { Text } from '@rung/ui';
import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { z } from 'zod';
import { StepperField, stepsOf } from '@/components/forms/StepperField';
import { typedWhole } from '@/components/forms/typedNumbers';
import { Sheet } from '@/components/Sheet';
import { nextWork } from '@/features/session/stages/liftStage';
import { EffortPicker } from '@/features/sets/EffortPicker';
import { typedLoad } from '@/features/sets/LoadField';
import { useLiftName } from '@/hooks/useLiftName';
import { useCoachState } from '@/hooks/useUserContext';
import { t } from '@/i18n';
import { FieldLine } from './FieldLine';
import { LoadLine } from './LoadLine';
import { useConfirmTimedSets, type ConfirmingProps } from './useConfirmTimedSets';

function labelOf({ side }: Slot): string {
  return side ? t(`sets.sides.${side}`) : t('sets.labels.reps');
}

/** The reps start empty, since a number that was only a guess could become a record. */
export function TestResultSheet(confirming: ConfirmingProps): ReactNode {
  const nameOf = useLiftName();
  const { lift, onClose } = confirming;
  const { liftId, target, nextSlots } = lift;
  const coach = useCoachState();
  const { profile } = coach;
  const initialKg = nextWork(coach, lift).loadKg;
  const typedReps = z.array(typedWhole(LIMITS.reps));

  const { control, handleSubmit } = useForm({
    mode: 'onChange',
    resolver: zodResolver(
      z.object({ reps: typedReps, loadKg: typedLoad(liftId, initialKg, profile) }),
    ),
    defaultValues: {
      reps: nextSlots.map(() => ''),
      loadKg: String(fromKg(initialKg, profile.unit)),
    },
  });
  const bySide = typedReps.safeParse(useWatch({ control, name: 'reps' })).data ?? [];
  const confirm = useConfirmTimedSets(confirming);

  const submit = (effort: number): void =>
    void handleSubmit(({ reps, loadKg }) => {
      const sets = nextSlots.map((slot, index) => ({ slots: [slot], amounts: [reps[index] ?? 0] }));
      confirm.submit({ sets, loadKg, effort });
    })();

  return (
    <Sheet title={nameOf(liftId)} text={t('formats.test.question')} onClose={onClose}>
      {nextSlots.map((slot, index) => (
        <FieldLine key={labelOf(slot)} name={labelOf(slot)}>
          <StepperField
            control={control}
            name={`reps.${index}`}
            label={labelOf(slot)}
            unit={t('sets.units.reps')}
            stepFrom={stepsOf(1, LIMITS.reps)}
          />
        </FieldLine>
      ))}
      {bySide.length > 1 && (
        <Text variant="lead" tone="accent" className="text-right">
          {t('formats.test.total', { reps: formatAmount(liftId, sum(bySide)) })}
        </Text>
      )}
      <LoadLine control={control} name="loadKg" liftId={liftId} />
      <EffortPicker liftId={liftId} target={target?.effort} onPick={submit} />
      {confirm.sheet}
    </Sheet>
  );
}
