import { Banner, Intro, Screen } from '@rung/ui';
import type { ReactNode } from 'react';
import { hasStatus } from '@/application/errors';
import { Header } from '@/components/Header';
import { QueryStatus } from '@/components/QueryStatus';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useLiftName } from '@/hooks/useLiftName';
import { useProfile } from '@/hooks/useUserContext';
import { t } from '@/i18n';
import { describeSet } from '@/i18n/describe';
import type { ScreenProps } from '@/routes';
import { RepByRep } from './RepByRep';
import { formScoresOf } from './reps';
import { useAnalysis } from './useAnalysis';

type MissingAnalysisProps = { query: ReturnType<typeof useAnalysis> };

function MissingAnalysis({ query }: MissingAnalysisProps): ReactNode {
  const isOnline = useIsOnline();
  if (!isOnline) return <Banner tone="caution" icon="wifi-off" message={t('video.offline')} />;
  if (hasStatus(query.error, 404)) return <Banner tone="caution" message={t('video.gone')} />;
  return <QueryStatus query={query} />;
}

export function FilmedSetScreen({ route }: ScreenProps<'FilmedSet'>): ReactNode {
  const { video, set } = route.params;
  const nameOf = useLiftName();
  const { unit } = useProfile();
  const analysis = useAnalysis(video);
  const reps = analysis.data?.status === 'done' ? analysis.data.reps : [];
  const formScores = formScoresOf(reps) ?? set.video?.formScores ?? null;

  return (
    <Screen header={<Header />}>
      <Intro title={nameOf(set.exerciseId)} text={describeSet(set, unit)} />
      {(reps.length > 0 || formScores) && (
        <RepByRep video={video} reps={reps} formScores={formScores} />
      )}
      {reps.length === 0 && <MissingAnalysis query={analysis} />}
    </Screen>
  );
}
