import { isComplex, LIFTS } from '@rung/domain';
import { Screen } from '@rung/ui';
import { useKeepAwake } from 'expo-keep-awake';
import type { ReactNode } from 'react';
import { agendaOf, currentLift } from '@/application/session/agenda';
import { Header } from '@/components/Header';
import { useCoachState, useTraining } from '@/hooks/useUserContext';
import type { OpenSession } from '@/types/session';
import { AllDone } from './stages/AllDone';
import { ComplexStage } from './stages/ComplexStage';
import { ExerciseStage } from './stages/ExerciseStage';
import { FirstWeight } from './stages/FirstWeight';
import { Rest } from './stages/Rest';
import { WarmUp } from './stages/WarmUp';
import { useIsTimerRunning } from './useIsTimerRunning';

function Stage(open: OpenSession): ReactNode {
  const { positions } = useCoachState();
  const { timer, isWarmedUp, weighedLiftIds } = open.progress;
  const isTimerRunning = useIsTimerRunning(timer);
  const agenda = agendaOf(open);
  const lift = currentLift(agenda, open);

  if (!isWarmedUp) return <WarmUp open={open} />;
  if (!lift) return <AllDone open={open} agenda={agenda} />;
  if (timer?.kind === 'rest' && isTimerRunning) {
    return <Rest open={open} timer={timer} next={lift} />;
  }

  const { liftId, target } = lift;
  const isUnweighed =
    LIFTS[liftId].loadClass === 'barbell' && !positions[liftId] && !weighedLiftIds.includes(liftId);
  const stage = { open, agenda, lift, isTimerRunning };
  if (target && isUnweighed) return <FirstWeight key={liftId} {...stage} target={target} />;
  if (isComplex(liftId)) return <ComplexStage key={liftId} {...stage} complexId={liftId} />;
  return <ExerciseStage key={liftId} {...stage} exerciseId={liftId} />;
}

export function SessionScreen(): ReactNode {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  const open = useTraining(state => state.open);
  // There is none while the screen slides away after a finish or a discard.
  return open ? <Stage {...open} /> : <Screen header={<Header minimizes />} />;
}
