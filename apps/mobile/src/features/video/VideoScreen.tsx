import { MAX_CLIP } from '@rung/contract';
import { Button, Card, Intro, Screen, Text } from '@rung/ui';
import { useState, type ReactNode } from 'react';
import { Header } from '@/components/Header';
import { OfflineBanner } from '@/components/OfflineBanner';
import { useNextSet } from '@/features/camera/useNextSet';
import { LiftFigure } from '@/features/figure/LiftFigure';
import { LogSetSheet } from '@/features/session/LogSetSheet';
import { useAppContext } from '@/hooks/useAppContext';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useRunAction } from '@/hooks/useRunAction';
import { t } from '@/i18n';
import type { Clip } from '@/ports/clips';
import type { ScreenProps } from '@/routes';
import { ClipAnalysis } from './ClipAnalysis';
import { Filming } from './Filming';

export function VideoScreen({ route, navigation }: ScreenProps<'Video'>): ReactNode {
  const run = useRunAction();
  const { reportError } = useAppContext().services;
  const isOnline = useIsOnline();
  const { set, title } = useNextSet(route.params.exerciseId);
  const [camera, setCamera] = useState<'off' | 'on' | 'refused' | 'failed'>('off');
  const [clip, setClip] = useState<Clip | null>(null);

  function take(taken: Clip | null): void {
    setCamera('off');
    setClip(taken);
  }

  function fail(error: unknown): void {
    reportError(error);
    setCamera('failed');
  }

  if (clip) return <ClipAnalysis clip={clip} set={set} onDrop={() => take(null)} />;
  if (camera === 'on') {
    return <Filming title={title} onDone={take} onFailed={fail} />;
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
            onPress={() => run(async ({ services }) => take(await services.clips.pick()))}
          />
          <Button
            label={t('video.record')}
            icon="video"
            isDisabled={!isOnline}
            onPress={() =>
              run(async ({ services }) =>
                setCamera((await services.pose.requestAccess()) ? 'on' : 'refused'),
              )
            }
          />
        </>
      }
    >
      <OfflineBanner />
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
