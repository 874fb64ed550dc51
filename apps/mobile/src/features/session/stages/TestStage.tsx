import type { ExerciseId } from '@rung/domain';
import { Screen } from '@rung/ui';
import type { ReactNode } from 'react';
import { changeLogs } from '@/application/session/open';
import { BlockActions } from '@/features/formats/BlockActions';
import { RecordToBeat } from '@/features/formats/RecordToBeat';
import { SetList } from '@/features/sets/SetList';
import { useCoachState } from '@/hooks/useUserContext';
import { Agenda } from '../Agenda';
import { LiftCard } from '../LiftCard';
import { LiftReminder } from '../LiftReminder';
import { SessionHeader } from '../SessionHeader';
import { nextWork, type LiftStageProps } from './liftStage';

type TestStageProps = LiftStageProps & { exerciseId: ExerciseId };

/** As many as possible in a time. It offers no untimed set, which would pass for an attempt. */
export function TestStage({ open, agenda, lift, exerciseId }: TestStageProps): ReactNode {
  const { loadKg } = nextWork(useCoachState(), lift);
  return (
    <Screen
      header={<SessionHeader open={open} />}
      footer={<BlockActions open={open} lift={lift} />}
    >
      <LiftCard open={open} lift={lift} loadKg={loadKg} />
      <RecordToBeat target={lift.target} loadKg={loadKg} />
      <LiftReminder exerciseId={exerciseId} hasFigure={false} />
      {lift.sets.length > 0 && (
        <SetList session={open.session} liftId={exerciseId} onCorrect={changeLogs} />
      )}
      <Agenda open={open} lifts={agenda.filter(other => other !== lift)} />
    </Screen>
  );
}
