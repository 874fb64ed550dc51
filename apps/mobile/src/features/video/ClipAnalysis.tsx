import { routes } from '@rung/contract';
import { Button, EmptyState, Meter, Screen } from '@rung/ui';
import { skipToken, useMutation, useQuery } from '@tanstack/react-query';
import { useEffect, useState, type ReactNode } from 'react';
import { callApi } from '@/application/callApi';
import { describeError } from '@/application/errors';
import { uploadClip } from '@/application/session/clips';
import { Header } from '@/components/Header';
import { OfflineBanner } from '@/components/OfflineBanner';
import { useIsSubscriber } from '@/features/paywall/useSubscription';
import type { SetToLog } from '@/features/session/LogSetSheet';
import { useStackNavigation } from '@/hooks/useStackNavigation';
import { useUserContext } from '@/hooks/useUserContext';
import { t } from '@/i18n';
import type { Clip } from '@/ports/clips';
import { RepResults } from './RepResults';

const POLL_MS = 1000;

type ClipAnalysisProps = { clip: Clip; set: SetToLog; onDrop: () => void };

/** Uploads a clip and waits for its result. Leaving cancels the upload. */
export function ClipAnalysis({ clip, set, onDrop }: ClipAnalysisProps): ReactNode {
  const context = useUserContext();
  const navigation = useStackNavigation();
  const [sentShare, setSentShare] = useState(0);
  const [cancellation] = useState(() => new AbortController());
  const upload = useMutation({
    mutationFn: () =>
      uploadClip(context, set.exerciseId, {
        clip,
        signal: cancellation.signal,
        onProgress: setSentShare,
      }),
  });
  const { mutate: startUpload } = upload;

  useEffect(() => {
    startUpload();
    return () => cancellation.abort();
  }, [startUpload, cancellation]);

  const id = upload.data;
  const result = useQuery({
    queryKey: ['analysis', id, useIsSubscriber()],
    queryFn: id ? () => callApi(context, routes.getAnalysis, { id }) : skipToken,
    refetchInterval: ({ state }) => state.data?.status === 'working' && POLL_MS,
  });
  const analysis = result.data ?? { status: 'working', share: id ? 0 : sentShare };
  if (id && analysis.status === 'done') {
    return <RepResults videoId={id} clip={clip} set={set} reps={analysis.reps} />;
  }

  const error = upload.error ?? result.error;
  const retry = (): void => (id ? void result.refetch() : startUpload());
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
        <Working step={id ? 'analysing' : 'uploading'} {...analysis} />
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
