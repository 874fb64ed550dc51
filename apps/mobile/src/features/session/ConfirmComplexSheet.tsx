import { zodResolver } from '@hookform/resolvers/zod';
import { COMPLEXES, fromKg, LIMITS, type ComplexId } from '@rung/domain';
import { Text } from '@rung/ui';
import type { PropsWithChildren, ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { View } from 'react-native';
import { z } from 'zod';
import { confirmComplex, type ComplexEntry } from '@/application/session/complexes';
import { StepperField, stepsOf } from '@/components/forms/StepperField';
import { typedWhole } from '@/components/forms/typedNumbers';
import { Sheet } from '@/components/Sheet';
import { EffortPicker } from '@/features/sets/EffortPicker';
import { LoadField, typedLoad } from '@/features/sets/LoadField';
import { useBellCheck } from '@/features/sets/useBellCheck';
import { useLiftName } from '@/hooks/useLiftName';
import { useRunAction } from '@/hooks/useRunAction';
import { useCoachState } from '@/hooks/useUserContext';
import { t } from '@/i18n';
import { joinWithDots } from '@/i18n/format';
import { nextWork, type LiftStageProps } from './stages/liftStage';

const TYPED_ROUNDS = { min: 1, max: 100 };

function Line({ name, children }: PropsWithChildren<{ name: string }>): ReactNode {
  return (
    <View className="flex-row items-center gap-3">
      <Text variant="emphasis" className="flex-1" aria-hidden>
        {name}
      </Text>
      {children}
    </View>
  );
}

type ConfirmComplexSheetProps = Pick<LiftStageProps, 'open' | 'lift'> & {
  complexId: ComplexId;
  onClose: () => void;
};

export function ConfirmComplexSheet({
  open,
  lift,
  complexId,
  onClose,
}: ConfirmComplexSheetProps): ReactNode {
  const nameOf = useLiftName();
  const run = useRunAction();
  const coach = useCoachState();
  const { profile } = coach;
  const initial = nextWork(coach, lift);
  const { movements } = COMPLEXES[complexId];
  // The rounds of an earlier day are typed in, and not timed.
  const { isBackdated } = open.progress;
  const { control, handleSubmit } = useForm({
    mode: 'onChange',
    resolver: zodResolver(
      z.object({
        rounds: typedWhole(TYPED_ROUNDS),
        reps: z.array(typedWhole(LIMITS.reps)),
        loadKg: typedLoad(complexId, initial.loadKg, profile),
      }),
    ),
    defaultValues: {
      rounds: String(isBackdated ? 1 : lift.timedRounds),
      reps: movements.map(() => String(initial.amount)),
      loadKg: String(fromKg(initial.loadKg, profile.unit)),
    },
  });

  const confirm = (entry: ComplexEntry): void =>
    run(context => {
      confirmComplex(context, complexId, entry);
      onClose();
      return context.services.cues.confirm();
    });
  const bellCheck = useBellCheck(open.session, complexId, confirm);

  return (
    <Sheet
      title={joinWithDots(
        nameOf(complexId),
        !isBackdated && t('session.complex.roundCount', { count: lift.timedRounds }),
      )}
      text={t('session.complex.repsInRound')}
      onClose={onClose}
    >
      {movements.map((movement, index) => (
        <Line key={movement} name={nameOf(movement)}>
          <StepperField
            control={control}
            name={`reps.${index}`}
            label={nameOf(movement)}
            unit={t('sets.units.reps')}
            stepFrom={stepsOf(1, LIMITS.reps)}
          />
        </Line>
      ))}
      {isBackdated && (
        <Line name={t('lift.stages.rounds')}>
          <StepperField
            control={control}
            name="rounds"
            label={t('lift.stages.rounds')}
            unit={t('session.stats.rounds')}
            stepFrom={stepsOf(1, TYPED_ROUNDS)}
          />
        </Line>
      )}
      <Line name={t('sets.load')}>
        <LoadField control={control} name="loadKg" liftId={complexId} />
      </Line>
      <EffortPicker
        liftId={complexId}
        target={lift.target?.effort}
        onPick={effort => void handleSubmit(numbers => bellCheck.submit({ ...numbers, effort }))()}
      />
      {bellCheck.sheet}
    </Sheet>
  );
}
