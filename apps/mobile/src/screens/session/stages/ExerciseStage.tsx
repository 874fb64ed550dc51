import { LIFTS, type ExerciseId } from '@rung/domain';
import { Button, Screen, Text } from '@rung/ui';
import { useState, type ReactNode } from 'react';
import { clearTimer, stopCountdown } from '@/application/session/timers';
import { useAttempt } from '@/hooks/useAttempt';
import { useCoach } from '@/hooks/useUser';
import { t } from '@/i18n';
import { nameSlot } from '@/i18n/describe';
import { Agenda } from '../components/Agenda';
import { Countdown } from '../components/Countdown';
import { ExerciseActions } from '../components/ExerciseActions';
import { LiftCard } from '../components/LiftCard';
import { LiftReminder } from '../components/LiftReminder';
import { LogSetSheet, type CameraTrouble } from '../components/LogSetSheet';
import { RoundList } from '../components/RoundList';
import { SessionHeader } from '../components/SessionHeader';
import { nextWork, type LiftStageProps } from './liftStage';

const SESSIONS_TO_LEARN = 3;

type ExerciseStageProps = LiftStageProps & { exerciseId: ExerciseId };

export function ExerciseStage({
  open,
  agenda,
  lift,
  exerciseId,
  isTimerRunning,
}: ExerciseStageProps): ReactNode {
  const attempt = useAttempt();
  const coach = useCoach();
  const work = nextWork(coach, lift);
  const isLearning = (coach.records[exerciseId]?.recent.length ?? 0) < SESSIONS_TO_LEARN;
  const [logging, setLogging] = useState<{ cameraTrouble?: CameraTrouble } | null>(null);
  const { timer } = open.activity;
  const header = <SessionHeader open={open} />;
  const sheet = { exerciseId, targetEffort: lift.target?.effort };

  if (timer?.kind === 'hold') {
    // A hold is timed one side at a time.
    const slots = lift.nextSlots.slice(0, 1);
    const heldS = Math.round((timer.endsAt - timer.startsAt) / 1000);
    return (
      <Screen
        header={header}
        footer={
          <Button label={t('session.stop')} icon="square" onPress={() => attempt(stopCountdown)} />
        }
      >
        <Text role="heading" variant="title" className="text-center">
          {LIFTS[exerciseId].name}
        </Text>
        <Countdown timer={timer} caption={slots.map(nameSlot).join()} />
        {!isTimerRunning && (
          <LogSetSheet
            {...sheet}
            slots={slots}
            initial={{ ...work, amount: heldS }}
            onClose={() => attempt(clearTimer)}
          />
        )}
      </Screen>
    );
  }

  const close = (): void => setLogging(null);
  return (
    <Screen
      header={header}
      footer={
        <ExerciseActions
          open={open}
          lift={lift}
          amount={work.amount}
          exerciseId={exerciseId}
          onLog={cameraTrouble => setLogging({ cameraTrouble })}
        />
      }
    >
      <LiftCard open={open} agenda={agenda} lift={lift} loadKg={work.loadKg} />
      <RoundList lift={lift} work={work} />
      {isLearning && <LiftReminder exerciseId={exerciseId} />}
      <Agenda open={open} lifts={agenda.filter(other => other !== lift)} />
      {logging && (
        <LogSetSheet
          {...logging}
          {...sheet}
          slots={lift.nextSlots}
          initial={work}
          onLogged={close}
          onClose={close}
        />
      )}
    </Screen>
  );
}
