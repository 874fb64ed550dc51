import type { ExerciseId } from '@rung/domain';
import { Button, Screen, Text } from '@rung/ui';
import { useState, type ReactNode } from 'react';
import { clearTimer, stopCountdown } from '@/application/session/timers';
import { Rungs } from '@/features/formats/Rungs';
import { useLiftName } from '@/hooks/useLiftName';
import { useRunAction } from '@/hooks/useRunAction';
import { useCoachState } from '@/hooks/useUserContext';
import { t } from '@/i18n';
import { nameSlot } from '@/i18n/describe';
import { Agenda } from '../Agenda';
import { Countdown } from '../Countdown';
import { ExerciseActions } from '../ExerciseActions';
import { LiftCard } from '../LiftCard';
import { LiftReminder } from '../LiftReminder';
import { LogSetSheet, type CameraTrouble } from '../LogSetSheet';
import { RoundList } from '../RoundList';
import { SessionHeader } from '../SessionHeader';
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
  const nameOf = useLiftName();
  const run = useRunAction();
  const coach = useCoachState();
  const work = nextWork(coach, lift);
  const isLearning = (coach.records[exerciseId]?.recent.length ?? 0) < SESSIONS_TO_LEARN;
  const [logging, setLogging] = useState<{ cameraTrouble?: CameraTrouble } | null>(null);
  const { timer } = open.progress;
  const header = <SessionHeader open={open} />;
  const sheet = { session: open.session, exerciseId, targetEffort: lift.target?.effort };

  if (timer?.kind === 'hold') {
    // A hold is timed one side at a time.
    const slots = lift.nextSlots.slice(0, 1);
    const heldS = Math.round((timer.endsAt - timer.startsAt) / 1000);
    return (
      <Screen
        header={header}
        footer={
          <Button label={t('session.stop')} icon="square" onPress={() => run(stopCountdown)} />
        }
      >
        <Text role="heading" variant="title" className="text-center">
          {nameOf(exerciseId)}
        </Text>
        <Countdown timer={timer} caption={slots.map(slot => nameSlot(slot)).join()} />
        <LiftReminder exerciseId={exerciseId} hasFigure={false} />
        {!isTimerRunning && (
          <LogSetSheet
            {...sheet}
            slots={slots}
            initial={{ ...work, amount: heldS }}
            work="time"
            onClose={() => run(clearTimer)}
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
      <LiftCard open={open} lift={lift} loadKg={work.loadKg} />
      <Rungs lift={lift} />
      <LiftReminder exerciseId={exerciseId} hasFigure={isLearning} />
      <RoundList session={open.session} lift={lift} work={work} />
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
