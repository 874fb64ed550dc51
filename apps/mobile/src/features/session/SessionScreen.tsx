import { isComplex, testSecondsOf } from '@rung/domain';
import { Screen } from '@rung/ui';
import type { ReactNode } from 'react';
import { agendaOf, currentLift } from '@/application/session/agenda';
import { dueLesson } from '@/application/session/lessons';
import { needsFirstWeight } from '@/application/session/lifts';
import { Header } from '@/components/Header';
import { HandsFreeSwitch } from '@/features/handsFree/HandsFreeSwitch';
import { useCoachState, useTraining } from '@/hooks/useUserContext';
import type { OpenSession } from '@/types/session';
import { FinishFlow } from './FinishFlow';
import { KeepScreenOn } from './KeepScreenOn';
import { AllDone } from './stages/AllDone';
import { BlockStage } from './stages/BlockStage';
import { ComplexStage } from './stages/ComplexStage';
import { ConfirmRounds } from './stages/ConfirmRounds';
import { ExerciseStage } from './stages/ExerciseStage';
import { FirstWeight } from './stages/FirstWeight';
import { Hold } from './stages/Hold';
import { LessonStage } from './stages/LessonStage';
import { Rest } from './stages/Rest';
import { SetOrRest } from './stages/SetOrRest';
import { TestStage } from './stages/TestStage';
import { WarmUp } from './stages/WarmUp';
import { useIsTimerRunning } from './useIsTimerRunning';

function Stage({ open }: { open: OpenSession }): ReactNode {
  const coach = useCoachState();
  const { timer, block, isWarmedUp } = open.progress;
  const isTimerRunning = useIsTimerRunning(timer);
  const lessonId = useTraining(dueLesson);
  const agenda = agendaOf(open);
  const lift = currentLift(agenda, open);

  if (!isWarmedUp) return <WarmUp open={open} />;
  if (!lift) return <AllDone open={open} agenda={agenda} />;
  if (block) return <BlockStage open={open} lift={lift} block={block} />;
  if (lift.timedSets > 0) return <ConfirmRounds key={lift.liftId} open={open} lift={lift} />;
  if (timer?.kind === 'rest' && isTimerRunning) {
    return <SetOrRest rest={<Rest open={open} timer={timer} next={lift} />} />;
  }

  if (lessonId) return <LessonStage key={lessonId} open={open} lessonId={lessonId} />;

  const { liftId, target } = lift;
  const isUnweighed = needsFirstWeight(coach, open, liftId);
  const stage = { open, agenda, lift };
  if (target && isUnweighed) return <FirstWeight key={liftId} {...stage} target={target} />;
  if (isComplex(liftId)) return <ComplexStage key={liftId} {...stage} complexId={liftId} />;
  if (testSecondsOf(target)) return <TestStage key={liftId} {...stage} exerciseId={liftId} />;
  if (timer?.kind === 'hold') {
    return <Hold {...stage} exerciseId={liftId} timer={timer} isRunning={isTimerRunning} />;
  }
  return <SetOrRest set={<ExerciseStage key={liftId} {...stage} exerciseId={liftId} />} />;
}

export function SessionScreen(): ReactNode {
  const open = useTraining(state => state.open);

  // There is none while the screen slides away after a finish or a discard.
  if (!open) return <Screen header={<Header minimizes />} />;
  return (
    <FinishFlow open={open}>
      <KeepScreenOn open={open} />
      <HandsFreeSwitch open={open}>
        <Stage open={open} />
      </HandsFreeSwitch>
    </FinishFlow>
  );
}
