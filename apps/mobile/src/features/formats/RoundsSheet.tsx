import { zodResolver } from '@hookform/resolvers/zod';
import { fromKg, movementsOf } from '@rung/domain';
import { useState, type ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { z } from 'zod';
import { slotsOfTimedSets } from '@/application/session/agenda';
import type { TimedSetsEntry } from '@/application/session/blocks';
import { StepperField, stepsOf } from '@/components/forms/StepperField';
import { typedWhole } from '@/components/forms/typedNumbers';
import { Sheet } from '@/components/Sheet';
import { nextAmounts, nextWork } from '@/features/session/stages/liftStage';
import { EffortPicker } from '@/features/sets/EffortPicker';
import { typedLoad } from '@/features/sets/LoadField';
import { useShortLiftName } from '@/hooks/useLiftName';
import { useCoachState } from '@/hooks/useUserContext';
import { t } from '@/i18n';
import { AmountField, amountLimitOf } from './AmountField';
import { countedAs } from './countedAs';
import { FieldLine } from './FieldLine';
import { LoadLine } from './LoadLine';
import { SingleSets } from './SingleSets';
import { useConfirmTimedSets, type ConfirmingProps } from './useConfirmTimedSets';

const MOST_TYPED_SETS = 100;

type RoundsSheetProps = ConfirmingProps & { count: number };

/** Every set comes filled in as prescribed, and picking an effort logs them all. */
export function RoundsSheet({ count, ...confirming }: RoundsSheetProps): ReactNode {
  const nameOf = useShortLiftName();
  const { lift, onClose } = confirming;
  const { liftId, target } = lift;
  const coach = useCoachState();
  const { profile } = coach;
  const initialKg = nextWork(coach, lift).loadKg;
  const counted = countedAs(lift);
  const countLimit = { min: 1, max: Math.max(count, MOST_TYPED_SETS) };
  const usualSets = z.object({
    amounts: z.array(typedWhole(amountLimitOf(liftId))),
    count: typedWhole(countLimit),
  });

  const { control, handleSubmit } = useForm({
    mode: 'onChange',
    resolver: zodResolver(usualSets.extend({ loadKg: typedLoad(liftId, initialKg, profile) })),
    defaultValues: {
      amounts: nextAmounts(coach, lift).map(String),
      count: String(count),
      loadKg: String(fromKg(initialKg, profile.unit)),
    },
  });
  const typed = usualSets.safeParse(useWatch({ control })).data;
  const [exceptions, setExceptions] = useState<Record<number, number[]>>({});
  const hasExceptions = Object.keys(exceptions).length > 0;
  const confirm = useConfirmTimedSets(confirming);

  const setsFrom = (usual: z.output<typeof usualSets>): TimedSetsEntry['sets'] =>
    slotsOfTimedSets(lift, usual.count).map((slots, index) => ({
      slots,
      amounts: exceptions[index] ?? usual.amounts,
    }));
  const submit = (effort: number): void =>
    void handleSubmit(({ loadKg, ...usual }) =>
      confirm.submit({ sets: setsFrom(usual), loadKg, effort }),
    )();

  return (
    <Sheet
      title={nameOf(liftId)}
      text={t(`formats.confirm.each.${counted}`)}
      hasChanges={hasExceptions}
      onClose={onClose}
    >
      {movementsOf(liftId).map((movement, index) => (
        <AmountField
          key={movement}
          control={control}
          name={`amounts.${index}`}
          liftId={liftId}
          movement={movement}
        />
      ))}
      <FieldLine name={t(`formats.confirm.fields.${counted}`)}>
        <StepperField
          control={control}
          name="count"
          label={t(`formats.confirm.fields.${counted}`)}
          unit={t('formats.confirm.unit')}
          stepFrom={stepsOf(1, countLimit)}
        />
      </FieldLine>
      <LoadLine control={control} name="loadKg" liftId={liftId} />
      {typed && (typed.count > 1 || hasExceptions) && (
        <SingleSets
          lift={lift}
          sets={setsFrom(typed)}
          hasExceptions={hasExceptions}
          onChange={(index, amounts) => setExceptions({ ...exceptions, [index]: amounts })}
        />
      )}
      <EffortPicker liftId={liftId} target={target?.effort} onPick={submit} />
      {confirm.sheet}
    </Sheet>
  );
}
