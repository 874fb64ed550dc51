import { feedbackOnSet } from '@rung/domain';
import { Button, Text } from '@rung/ui';
import { useEffect, useState, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { BACK_WITHOUT_ASKING, LeaveGuard } from '@/components/LeaveGuard';
import { LogSetSheet } from '@/features/session/LogSetSheet';
import { useUserContext } from '@/hooks/useUserContext';
import { t } from '@/i18n';
import type { Facing } from '@/ports/pose';
import type { ScreenProps } from '@/routes';
import { CameraStage } from './CameraStage';
import { CountReadout } from './CountReadout';
import { createLiveCounter } from './liveCount';
import { PoseOverlay } from './PoseOverlay';
import { useNextSet } from './useNextSet';

export function CameraScreen({
  route: {
    params: { exerciseId, movement },
  },
  navigation,
}: ScreenProps<'Camera'>): ReactNode {
  const { pose, reportError } = useUserContext().services;
  const { set, title } = useNextSet(exerciseId);
  const [{ store, addFrame, tick, setPhase, reps }] = useState(() =>
    createLiveCounter({ movement, side: set.slots[0]?.side ?? null }),
  );
  const [facing, setFacing] = useState<Facing>('front');
  const phase = useStore(store, state => state.phase);
  const isOver = phase === 'stopped' || phase === 'failed';
  const hasCount = useStore(store, state => state.count > 0);
  const leave = (): void => navigation.dispatch(BACK_WITHOUT_ASKING);

  function fail(error: unknown): void {
    reportError(error);
    setPhase('failed');
  }

  useEffect(() => {
    const interval = setInterval(tick, 1000);
    return () => clearInterval(interval);
  }, [tick]);

  // A camera that has failed cannot go on counting, so closing the sheet leaves the screen.
  const afterFailure = {
    cameraTrouble: 'failed',
    work: hasCount ? 'count' : undefined,
    onClose: leave,
  } as const;

  return (
    <CameraStage
      title={title}
      facing={facing}
      onTurn={phase === 'setting_up' ? setFacing : undefined}
      camera={
        !isOver && (
          <>
            <pose.View facing={facing} onPose={addFrame} onFailed={fail} />
            <PoseOverlay store={store} isMirrored={facing === 'front'} />
          </>
        )
      }
      footer={
        phase === 'setting_up' ? (
          <>
            <Text
              variant="small"
              maxFontSizeMultiplier={1.3}
              className="self-center rounded-control bg-scrim px-3 py-1 text-center"
            >
              {t('camera.private')}
            </Text>
            <Button
              label={t('camera.startNow')}
              icon="play"
              onPress={() => setPhase('counting_down')}
            />
          </>
        ) : (
          <Button label={t('session.stop')} icon="square" onPress={() => setPhase('stopped')} />
        )
      }
    >
      <CountReadout store={store} target={set.initial.amount} />
      {isOver && (
        <LogSetSheet
          {...set}
          initial={{ ...set.initial, amount: reps().length }}
          origin={{ method: 'camera', video: null, feedback: feedbackOnSet(movement, reps()) }}
          {...(phase === 'failed' ? afterFailure : { onClose: () => setPhase('counting') })}
          onLogged={leave}
        />
      )}
      <LeaveGuard hasChanges={hasCount} work="count" />
    </CameraStage>
  );
}
