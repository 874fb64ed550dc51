import { MAX_CLIP } from '@rung/contract';
import { Button, Card, Intro, Screen, Text } from '@rung/ui';
import { useState, type ReactNode } from 'react';
import { LiftFigure } from '@/components/figure/LiftFigure';
import { Header } from '@/components/Header';
import { RequestBanner } from '@/components/RequestBanner';
import { useAppState } from '@/hooks/useApp';
import { useAttempt } from '@/hooks/useAttempt';
import { t } from '@/i18n';
import type { Clip } from '@/ports/clips';
import type { ScreenProps } from '@/routes';
import { useNextSet } from './camera/useNextSet';
import { LogSetSheet } from './components/LogSetSheet';
import { ClipAnalysis } from './video/ClipAnalysis';
import { Filming } from './video/Filming';

export function VideoScreen({ route, navigation }: ScreenProps<'Video'>): ReactNode {
  const attempt = useAttempt();
  const isOnline = useAppState(state => state.isOnline);
  const { set, title } = useNextSet(route.params.exerciseId);
  const [camera, setCamera] = useState<'off' | 'on' | 'refused' | 'failed'>('off');
  const [clip, setClip] = useState<Clip | null>(null);

  function take(taken: Clip | null): void {
    setCamera('off');
    setClip(taken);
  }

  if (clip) return <ClipAnalysis clip={clip} set={set} onDrop={() => take(null)} />;
  if (camera === 'on') {
    return <Filming title={title} onDone={take} onFailed={() => setCamera('failed')} />;
  }
  return (
    <Screen
      header={
        <Header>
          <Text variant="emphasis" className="text-center">
            {title}
          </Text>
        </Header>
      }
      footer={
        <>
          <Button
            label={t('video.pick')}
            variant="secondary"
            isDisabled={!isOnline}
            onPress={() => attempt(async ({ services }) => take(await services.clips.pick()))}
          />
          <Button
            label={t('video.record')}
            icon="video"
            isDisabled={!isOnline}
            onPress={() =>
              attempt(async ({ services }) =>
                setCamera((await services.pose.requestAccess()) ? 'on' : 'refused'),
              )
            }
          />
        </>
      }
    >
      <RequestBanner problem={null} />
      <Intro title={t('video.title')} text={t('video.text', MAX_CLIP)} />
      <Card>
        <LiftFigure exerciseId={set.exerciseId} />
      </Card>
      {camera !== 'off' && (
        <LogSetSheet
          {...set}
          cameraTrouble={camera}
          onLogged={() => navigation.goBack()}
          onClose={() => setCamera('off')}
        />
      )}
    </Screen>
  );
}
