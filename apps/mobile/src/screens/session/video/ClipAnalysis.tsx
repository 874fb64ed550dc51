import { routes } from '@rung/contract';
import { Button, EmptyState, Meter, Screen } from '@rung/ui';
import { skipToken, useQuery } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { callApi } from '@/application/account/callApi';
import { uploadClip } from '@/application/session/clips';
import { Header } from '@/components/Header';
import { useIsSubscriber } from '@/features/paywall/useGate';
import { problemOf } from '@/hooks/useRequest';
import { useUser } from '@/hooks/useUser';
import { t } from '@/i18n';
import type { Clip } from '@/ports/clips';
import type { SetToLog } from '../components/LogSetSheet';
import { RepResults } from './RepResults';

const POLL_MS = 1000;

type ClipAnalysisProps = { clip: Clip; set: SetToLog; onDrop: () => void };

/** Uploads a clip and waits for its result. Leaving cancels the upload. */
export function ClipAnalysis({ clip, set, onDrop }: ClipAnalysisProps): ReactNode {
  const user = useUser();
  const [sentShare, setSentShare] = useState(0);
  const upload = useQuery({
    queryKey: ['upload', clip.uri],
    queryFn: ({ signal }) =>
      uploadClip(user, set.exerciseId, { clip, signal, onProgress: setSentShare }),
    gcTime: 0,
  });
  const id = upload.data;
  const result = useQuery({
    queryKey: ['analysis', id, useIsSubscriber()],
    queryFn: id ? () => callApi(user, routes.getAnalysis, { id }) : skipToken,
    refetchInterval: ({ state }) => state.data?.status === 'working' && POLL_MS,
  });
  const analysis = result.data ?? { status: 'working', share: id ? 0 : sentShare };
  if (id && analysis.status === 'done') {
    return <RepResults videoId={id} clip={clip} set={set} reps={analysis.reps} onBack={onDrop} />;
  }

  const { error, refetch } = id ? result : upload;
  const failure =
    analysis.status === 'failed' ? analysis.message : error && problemOf(error).message;
  return (
    <Screen
      header={<Header onBack={onDrop} />}
      footer={
        <>
          {error && <Button label={t('common.tryAgain')} onPress={() => void refetch()} />}
          <Button
            label={failure ? t('video.another') : t('common.cancel')}
            variant="secondary"
            onPress={onDrop}
          />
        </>
      }
    >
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
