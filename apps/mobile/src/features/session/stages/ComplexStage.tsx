import type { ComplexId } from '@rung/domain';
import { Screen } from '@rung/ui';
import type { ReactNode } from 'react';
import { changeLogs } from '@/application/session/open';
import { BlockActions } from '@/features/formats/BlockActions';
import { Movements } from '@/features/formats/Movements';
import { SetList } from '@/features/sets/SetList';
import { useCoachState } from '@/hooks/useUserContext';
import { Agenda } from '../Agenda';
import { LiftCard } from '../LiftCard';
import { SessionHeader } from '../SessionHeader';
import { nextWork, type LiftStageProps } from './liftStage';

type ComplexStageProps = LiftStageProps & { complexId: ComplexId };

export function ComplexStage({ open, agenda, lift, complexId }: ComplexStageProps): ReactNode {
  const work = nextWork(useCoachState(), lift);
  return (
    <Screen
      header={<SessionHeader open={open} />}
      footer={<BlockActions open={open} lift={lift} />}
    >
      <LiftCard open={open} lift={lift} loadKg={work.loadKg} />
      <Movements lift={lift} complexId={complexId} />
      {lift.sets.length > 0 && (
        <SetList session={open.session} liftId={complexId} onCorrect={changeLogs} />
      )}
      <Agenda open={open} lifts={agenda.filter(other => other !== lift)} />
    </Screen>
  );
}
