import { MAX_CLIP } from '@rung/contract';
import { isOwnLift } from '@rung/domain';
import { Button, Card, Intro, Screen } from '@rung/ui';
import { useState, type ReactNode } from 'react';
import type { UserContext } from '@/application/context';
import { Header } from '@/components/Header';
import { LeaveGuard } from '@/components/LeaveGuard';
import { OfflineBanner } from '@/components/OfflineBanner';
import { useNextSet } from '@/features/camera/useNextSet';
import { LiftFigure } from '@/features/figure/LiftFigure';
import { LogSetSheet, type CameraTrouble } from '@/features/session/LogSetSheet';
import { useAppContext } from '@/hooks/useAppContext';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useRunAction } from '@/hooks/useRunAction';
import { t } from '@/i18n';
import type { Clip } from '@/ports/clips';
import type { ScreenProps } from '@/routes';
import { ClipAnalysis } from './ClipAnalysis';
import { Filming } from './Filming';

type Step =
  | { kind: 'choosing'; cameraTrouble?: CameraTrouble }
  | { kind: 'filming' }
  | { kind: 'analysing'; clip: Clip };

export function VideoScreen({ route, navigation }: ScreenProps<'Video'>): ReactNode {
  const run = useRunAction();
  const { reportError } = useAppContext().services;
  const isOnline = useIsOnline();
  const { set, title } = useNextSet(route.params.exerciseId);
  const [step, setStep] = useState<Step>({ kind: 'choosing' });
  const startOver = (): void => setStep({ kind: 'choosing' });

  async function pick({ services }: UserContext): Promise<void> {
    const clip = await services.clips.pick();
    if (clip) setStep({ kind: 'analysing', clip });
  }

  async function film({ services }: UserContext): Promise<void> {
    const isAllowed = await services.pose.requestAccess();
    setStep(isAllowed ? { kind: 'filming' } : { kind: 'choosing', cameraTrouble: 'refused' });
  }

  /** The camera also hands over a recording that the user has left, which must not be uploaded. */
  function analyseFilmed(clip: Clip): void {
    setStep(current => (current.kind === 'filming' ? { kind: 'analysing', clip } : current));
  }

  function fail(error: unknown): void {
    reportError(error);
    setStep({ kind: 'choosing', cameraTrouble: 'failed' });
  }

  if (step.kind === 'analysing') {
    return (
      <>
        <ClipAnalysis clip={step.clip} set={set} onDrop={startOver} />
        <LeaveGuard hasChanges work="clip" onLeave={startOver} />
      </>
    );
  }

  if (step.kind === 'filming') {
    return <Filming title={title} onClip={analyseFilmed} onFailed={fail} onCancel={startOver} />;
  }
  return (
    <Screen
      header={<Header title={title} />}
      footer={
        <>
          <Button
            label={t('video.pick')}
            variant="secondary"
            isDisabled={!isOnline}
            onPress={() => run(pick)}
          />
          <Button
            label={t('video.record')}
            icon="video"
            isDisabled={!isOnline}
            onPress={() => run(film)}
          />
        </>
      }
    >
      <OfflineBanner />
      <Intro title={t('video.title')} text={t('video.text', MAX_CLIP)} />
      <Card>{!isOwnLift(set.exerciseId) && <LiftFigure exerciseId={set.exerciseId} />}</Card>
      {step.cameraTrouble && (
        <LogSetSheet
          {...set}
          cameraTrouble={step.cameraTrouble}
          onLogged={() => navigation.goBack()}
          onClose={startOver}
        />
      )}
    </Screen>
  );
}
