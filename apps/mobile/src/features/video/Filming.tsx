import { formatClock, type Instant } from '@rung/domain';
import { Button, Text } from '@rung/ui';
import { useState, type ReactNode } from 'react';
import { LeaveGuard } from '@/components/LeaveGuard';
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
  onClip: (clip: Clip) => void;
  onFailed: (error: unknown) => void;
  onCancel: () => void;
};

export function Filming({ title, onClip, onFailed, onCancel }: FilmingProps): ReactNode {
  const { clips, clock } = useUserContext().services;
  const [facing, setFacing] = useState<Facing>('front');
  const [since, setSince] = useState<Instant | null>(null);
  const isRecording = since !== null;

  return (
    <CameraStage
      title={title}
      facing={facing}
      onTurn={isRecording ? undefined : setFacing}
      onBack={isRecording ? undefined : onCancel}
      camera={
        <clips.Recorder
          facing={facing}
          isRecording={isRecording}
          onClip={onClip}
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
      <LeaveGuard hasChanges={isRecording} work="clip" onLeave={onCancel} />
    </CameraStage>
  );
}
