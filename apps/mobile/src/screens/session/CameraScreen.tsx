import { feedbackOnSet } from '@rung/domain';
import { Button, Text } from '@rung/ui';
import { useEffect, useState, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { useUser } from '@/hooks/useUser';
import { t } from '@/i18n';
import type { Facing } from '@/ports/pose';
import type { ScreenProps } from '@/routes';
import { CameraStage } from './camera/CameraStage';
import { CountReadout } from './camera/CountReadout';
import { createLiveCounter } from './camera/liveCount';
import { PoseOverlay } from './camera/PoseOverlay';
import { useNextSet } from './camera/useNextSet';
import { LogSetSheet } from './components/LogSetSheet';

export function CameraScreen({
  route: {
    params: { exerciseId, movement },
  },
  navigation,
}: ScreenProps<'Camera'>): ReactNode {
  const { pose } = useUser().services;
  const { set, title } = useNextSet(exerciseId);
  const [{ store, see, tick, enter, reps }] = useState(() => createLiveCounter(movement));
  const [facing, setFacing] = useState<Facing>('front');
  const phase = useStore(store, state => state.phase);
  const isOver = phase === 'stopped' || phase === 'failed';
  const leave = (): void => navigation.goBack();

  useEffect(() => {
    const interval = setInterval(tick, 1000);
    return () => clearInterval(interval);
  }, [tick]);

  return (
    <CameraStage
      title={title}
      facing={facing}
      onTurn={phase === 'setting_up' ? setFacing : undefined}
      camera={
        !isOver && (
          <>
            <pose.View facing={facing} onPose={see} onFailed={() => enter('failed')} />
            <PoseOverlay store={store} isMirrored={facing === 'front'} />
          </>
        )
      }
      footer={
        <>
          <Text
            variant="small"
            maxFontSizeMultiplier={1.3}
            className="self-center rounded-full bg-scrim px-3 py-1"
          >
            {t('camera.private')}
          </Text>
          {phase === 'setting_up' ? (
            <Button
              label={t('camera.startNow')}
              icon="play"
              onPress={() => enter('counting_down')}
            />
          ) : (
            <Button label={t('session.stop')} icon="square" onPress={() => enter('stopped')} />
          )}
        </>
      }
    >
      <CountReadout store={store} target={set.initial.amount} />
      {isOver && (
        <LogSetSheet
          {...set}
          initial={{ ...set.initial, amount: reps().length }}
          origin={{ method: 'camera', video: null, feedback: feedbackOnSet(movement, reps()) }}
          cameraTrouble={phase === 'failed' ? 'failed' : undefined}
          onLogged={leave}
          onClose={phase === 'failed' ? leave : () => enter('counting')}
        />
      )}
    </CameraStage>
  );
}
