import { zodResolver } from '@hookform/resolvers/zod';
import {
  amountOf,
  fromKg,
  isComplex,
  liftOf,
  repStepOf,
  targetOf,
  workingLoadOf,
  type LiftId,
  type Session,
  type SetLog,
} from '@rung/domain';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import type { Rating } from '@/application/handsFree/rating';
import { StepperField, stepsOf } from '@/components/forms/StepperField';
import { typedWhole } from '@/components/forms/typedNumbers';
import { amountLimitOf } from '@/features/formats/AmountField';
import { FieldLine } from '@/features/formats/FieldLine';
import { LoadLine } from '@/features/formats/LoadLine';
import { EffortPicker } from '@/features/sets/EffortPicker';
import { typedLoad } from '@/features/sets/LoadField';
import { useBellCheck } from '@/features/sets/useBellCheck';
import { useLiftName } from '@/hooks/useLiftName';
import { useProfile } from '@/hooks/useUserContext';
import { t } from '@/i18n';
import { nameSlot } from '@/i18n/describe';
import { joinWithDots } from '@/i18n/format';

/** A test that no camera counted. Its fields start empty, since a guess could become a record. */
export function isUncounted(sets: SetLog[]): boolean {
  return sets.every(set => amountOf(set) === 0);
}

type RatingFormProps = {
  session: Session;
  liftId: LiftId;
  sets: SetLog[];
  onSubmit: (rating: Rating) => void;
};

/** The amount of each set and their load come filled in, and picking an effort submits. */
export function RatingForm({ session, liftId, sets, onSubmit }: RatingFormProps): ReactNode {
  const nameOf = useLiftName();
  const profile = useProfile();
  const { measure } = liftOf(liftId);
  const limit = amountLimitOf(liftId);
  const initialKg = workingLoadOf(sets);

  const { control, handleSubmit } = useForm({
    mode: 'onChange',
    resolver: zodResolver(
      z.object({
        amounts: z.array(typedWhole(limit)),
        loadKg: typedLoad(liftId, initialKg, profile),
      }),
    ),
    defaultValues: {
      amounts: sets.map(set => (isUncounted(sets) ? '' : String(amountOf(set)))),
      loadKg: String(fromKg(initialKg, profile.unit)),
    },
  });
  const bellCheck = useBellCheck(session, liftId, (rating: Rating & { loadKg: number }) =>
    onSubmit({ ...rating, loadKg: rating.loadKg === initialKg ? null : rating.loadKg }),
  );
  const submit = (effort: number): void =>
    void handleSubmit(numbers => bellCheck.submit({ ...numbers, effort }))();

  return (
    <>
      {sets.map((set, index) => {
        const label = joinWithDots(nameSlot(set), isComplex(liftId) && nameOf(set.exerciseId));
        return (
          <FieldLine key={set.id} name={label}>
            <StepperField
              control={control}
              name={`amounts.${index}`}
              label={label}
              unit={t(`sets.units.${measure}`)}
              stepFrom={stepsOf(repStepOf(liftId), limit)}
            />
          </FieldLine>
        );
      })}
      <LoadLine control={control} name="loadKg" liftId={liftId} />
      <EffortPicker liftId={liftId} target={targetOf(session, liftId)?.effort} onPick={submit} />
      {bellCheck.sheet}
    </>
  );
}
