import type { BestSet, ExerciseId } from '@rung/domain';
import { Screen } from '@rung/ui';
import { useState, type ReactNode } from 'react';
import { Rungs } from '@/features/formats/Rungs';
import { useCoachState } from '@/hooks/useUserContext';
import { Agenda } from '../Agenda';
import { ExerciseActions } from '../ExerciseActions';
import { LiftCard } from '../LiftCard';
import { LiftReminder } from '../LiftReminder';
import { LogSetSheet, type CameraTrouble } from '../LogSetSheet';
import { RoundList } from '../RoundList';
import { SessionHeader } from '../SessionHeader';
import { nextWork, type LiftStageProps } from './liftStage';

const SESSIONS_TO_LEARN = 3;

type ExerciseStageProps = LiftStageProps & { exerciseId: ExerciseId };

type FooterProps = Omit<ExerciseStageProps, 'agenda'> & { work: BestSet };

function Footer({ open, lift, exerciseId, work }: FooterProps): ReactNode {
  const [logging, setLogging] = useState<{ cameraTrouble?: CameraTrouble } | null>(null);
  const close = (): void => setLogging(null);

  return (
    <>
      <ExerciseActions
        open={open}
        lift={lift}
        amount={work.amount}
        exerciseId={exerciseId}
        onLog={cameraTrouble => setLogging({ cameraTrouble })}
      />
      {logging && (
        <LogSetSheet
          session={open.session}
          exerciseId={exerciseId}
          slots={lift.nextSlots}
          initial={work}
          targetEffort={lift.target?.effort}
          cameraTrouble={logging.cameraTrouble}
          onLogged={close}
          onClose={close}
        />
      )}
    </>
  );
}

export function ExerciseStage({ open, agenda, lift, exerciseId }: ExerciseStageProps): ReactNode {
  const coach = useCoachState();
  const work = nextWork(coach, lift);
  const isLearning = (coach.records[exerciseId]?.recent.length ?? 0) < SESSIONS_TO_LEARN;

  return (
    <Screen
      header={<SessionHeader open={open} />}
      footer={<Footer open={open} lift={lift} exerciseId={exerciseId} work={work} />}
    >
      <LiftCard open={open} lift={lift} loadKg={work.loadKg} />
      <Rungs lift={lift} />
      <LiftReminder exerciseId={exerciseId} hasFigure={isLearning} />
      <RoundList session={open.session} lift={lift} work={work} />
      <Agenda open={open} lifts={agenda.filter(other => other !== lift)} />
    </Screen>
  );
}
