import { Button, EmptyState, Meter, Screen } from '@rung/ui';
import { useMutation } from '@tanstack/react-query';
import { useEffect, type ReactNode } from 'react';
import { describeError } from '@/application/errors';
import { uploadClip } from '@/application/session/clips';
import { Header } from '@/components/Header';
import { OfflineBanner } from '@/components/OfflineBanner';
import type { SetToLog } from '@/features/session/LogSetSheet';
import { useStackNavigation } from '@/hooks/useStackNavigation';
import { useUserContext } from '@/hooks/useUserContext';
import { t } from '@/i18n';
import type { Clip } from '@/ports/clips';
import { RepResults } from './RepResults';
import { useAnalysis } from './useAnalysis';
import { useTransfer } from './useTransfer';

type ClipAnalysisProps = { clip: Clip; set: SetToLog; onDrop: () => void };

/** Uploads a clip and waits for its result. Leaving cancels the upload. */
export function ClipAnalysis({ clip, set, onDrop }: ClipAnalysisProps): ReactNode {
  const context = useUserContext();
  const navigation = useStackNavigation();
  const { transfer, share: sentShare } = useTransfer();
  const upload = useMutation({
    mutationFn: () => uploadClip(context, set.exerciseId, clip, transfer),
  });
  const { mutate: startUpload, data: video } = upload;
  useEffect(() => startUpload(), [startUpload]);

  const result = useAnalysis(video);
  const analysis = result.data ?? { status: 'working', share: video ? 0 : sentShare };
  if (video && analysis.status === 'done') {
    return <RepResults video={video} set={set} reps={analysis.reps} warning={analysis.warning} />;
  }

  const error = upload.error ?? result.error;
  const retry = (): void => (video ? void result.refetch() : startUpload());
  const failure = analysis.status === 'failed' ? analysis.message : error && describeError(error);
  return (
    <Screen
      header={<Header />}
      footer={
        <>
          {error && <Button label={t('common.tryAgain')} onPress={retry} />}
          {failure ? (
            <Button label={t('video.another')} variant="secondary" onPress={onDrop} />
          ) : (
            <Button
              label={t('common.cancel')}
              variant="secondary"
              onPress={() => navigation.goBack()}
            />
          )}
        </>
      }
    >
      <OfflineBanner />
      {failure ? (
        <EmptyState icon="circle-exclamation-point" title={t('video.failed')} text={failure} />
      ) : (
        <Working step={video ? 'analysing' : 'uploading'} {...analysis} />
      )}
    </Screen>
  );
}

type WorkingProps = { step: 'uploading' | 'analysing'; share?: number };

function Working({ step, share = 0 }: WorkingProps): ReactNode {
  return (
    <>
      <EmptyState
        icon="video"
        title={t(`video.steps.${step}`)}
        text={`${Math.floor(share * 100)}%`}
      />
      <Meter share={share} />
    </>
  );
}
