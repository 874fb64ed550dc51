import { Screen } from '@rung/ui';
import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { plannedSteps } from '@/application/handsFree/plan';
import {
  pauseHandsFree,
  resetHandsFree,
  resumableFlow,
  runningFlow,
  startHandsFree,
} from '@/application/handsFree/runner';
import { useRunAction } from '@/hooks/useRunAction';
import { useCoachState, useTraining } from '@/hooks/useUserContext';
import type { OpenSession } from '@/types/session';
import { CameraRefused } from './CameraRefused';
import { LiveStage } from './LiveStage';
import { PausedStage } from './PausedStage';
import { RateLiftsSheet } from './RateLiftsSheet';
import { useHandsFree } from './useHandsFree';

type HandsFreeSessionProps = PropsWithChildren<{ open: OpenSession; startsPaused: boolean }>;

/** Its children are shown wherever the voice has nothing to lead, as in a lesson or at the end. */
export function HandsFreeSession({
  open,
  startsPaused,
  children,
}: HandsFreeSessionProps): ReactNode {
  const run = useRunAction();
  const coach = useCoachState();
  const preferences = useTraining(state => state.preferences);
  const { context, isStarting } = useHandsFree(startsPaused);
  const isRunning = useStore(context.handsFree, state => runningFlow(state) !== null);
  const paused = useStore(context.handsFree, state => resumableFlow(state, open));
  const stoppedBy = useStore(context.handsFree, state => state.stoppedBy);
  const [isRatingInRest, setIsRatingInRest] = useState(false);

  // The next set must not begin behind the sheet.
  function rateInRest(): void {
    run(() => pauseHandsFree(context));
    setIsRatingInRest(true);
  }

  function goBackToRest(): void {
    setIsRatingInRest(false);
    run(() => startHandsFree(context));
  }

  if (isRunning) return <LiveStage context={context} open={open} onRate={rateInRest} />;
  if (isStarting) return <Screen />;
  if (stoppedBy === 'camera_refused') return <CameraRefused context={context} open={open} />;

  const [step] = paused?.steps ?? plannedSteps({ open, coach, preferences });

  return (
    <>
      {step ? <PausedStage context={context} open={open} step={step} paused={paused} /> : children}
      {isRatingInRest && (
        <RateLiftsSheet session={open.session} onRated={goBackToRest} onClose={goBackToRest} />
      )}
      {stoppedBy === 'last_set' && (
        <RateLiftsSheet session={open.session} onClose={() => resetHandsFree(context)} />
      )}
    </>
  );
}
