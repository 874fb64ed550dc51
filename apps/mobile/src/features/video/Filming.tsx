import { formatClock, type Instant } from '@rung/domain';
import { Button, Text } from '@rung/ui';
import { useState, type ReactNode } from 'react';
import { CameraStage } from '@/features/camera/CameraStage';
import { useClock } from '@/hooks/useClock';
import { useUserContext } from '@/hooks/useUserContext';
import { t } from '@/i18n';
import type { Clip } from '@/ports/clips';
import type { Facing } from '@/ports/pose';

type ElapsedProps = { since: Instant };

function Elapsed({ since }: ElapsedProps): ReactNode {
  return (
    <Text variant="timer" tabular>
      {useClock(now => formatClock(Math.floor((now - since) / 1000)))}
    </Text>
  );
}

type FilmingProps = {
  title: string;
  onDone: (clip: Clip | null) => void;
  onFailed: (error: unknown) => void;
};

export function Filming({ title, onDone, onFailed }: FilmingProps): ReactNode {
  const { clips, clock } = useUserContext().services;
  const [facing, setFacing] = useState<Facing>('front');
  const [since, setSince] = useState<Instant | null>(null);
  const isRecording = since !== null;

  return (
    <CameraStage
      title={title}
      facing={facing}
      onTurn={isRecording ? undefined : setFacing}
      onBack={() => onDone(null)}
      camera={
        <clips.Recorder
          facing={facing}
          isRecording={isRecording}
          onClip={onDone}
          onFailed={onFailed}
        />
      }
      footer={
        isRecording ? (
          <Button label={t('session.stop')} icon="square" onPress={() => setSince(null)} />
        ) : (
          <Button label={t('video.start')} icon="video" onPress={() => setSince(clock.now())} />
        )
      }
    >
      {isRecording && <Elapsed since={since} />}
    </CameraStage>
  );
}
