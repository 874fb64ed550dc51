import type { ExerciseId } from '@rung/domain';
import { Button, Screen, Text } from '@rung/ui';
import type { ReactNode } from 'react';
import { clearTimer, stopCountdown } from '@/application/session/timers';
import { useLiftName } from '@/hooks/useLiftName';
import { useRunAction } from '@/hooks/useRunAction';
import { useCoachState } from '@/hooks/useUserContext';
import { t } from '@/i18n';
import { nameSlot } from '@/i18n/describe';
import type { Timer } from '@/types/session';
import { Countdown } from '../Countdown';
import { LiftReminder } from '../LiftReminder';
import { LogSetSheet } from '../LogSetSheet';
import { SessionHeader } from '../SessionHeader';
import { nextWork, type LiftStageProps } from './liftStage';

type HoldProps = Pick<LiftStageProps, 'open' | 'lift'> & {
  exerciseId: ExerciseId;
  timer: Timer;
  isRunning: boolean;
};

/** Counts down a carry or a plank, and then asks how it felt. */
export function Hold({ open, lift, exerciseId, timer, isRunning }: HoldProps): ReactNode {
  const nameOf = useLiftName();
  const run = useRunAction();
  const { loadKg } = nextWork(useCoachState(), lift);
  // A hold is timed one side at a time.
  const slots = lift.nextSlots.slice(0, 1);
  const heldS = Math.round((timer.endsAt - timer.startsAt) / 1000);

  return (
    <Screen
      header={<SessionHeader open={open} />}
      footer={<Button label={t('session.stop')} icon="square" onPress={() => run(stopCountdown)} />}
    >
      <Text role="heading" variant="title" className="text-center">
        {nameOf(exerciseId)}
      </Text>
      <Countdown timer={timer} caption={slots.map(slot => nameSlot(slot)).join()} />
      <LiftReminder exerciseId={exerciseId} hasFigure={false} />
      {!isRunning && (
        <LogSetSheet
          session={open.session}
          exerciseId={exerciseId}
          slots={slots}
          initial={{ amount: heldS, loadKg }}
          targetEffort={lift.target?.effort}
          work="time"
          onClose={() => run(clearTimer)}
        />
      )}
    </Screen>
  );
}
