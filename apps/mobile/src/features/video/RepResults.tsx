import type { AnalysedRep } from '@rung/domain';
import { Banner, Button, Intro, Screen } from '@rung/ui';
import { useState, type ReactNode } from 'react';
import { Header } from '@/components/Header';
import { BACK_WITHOUT_ASKING } from '@/components/LeaveGuard';
import { LogSetSheet, type SetToLog } from '@/features/session/LogSetSheet';
import { useLiftName } from '@/hooks/useLiftName';
import { useStackNavigation } from '@/hooks/useStackNavigation';
import { t } from '@/i18n';
import type { VideoKey } from '@/types/video';
import { RepByRep } from './RepByRep';
import { formScoresOf } from './reps';

type RepResultsProps = {
  video: VideoKey;
  set: SetToLog;
  reps: AnalysedRep[];
  warning: string | undefined;
};

/** What was found in a clip that is not yet saved as a set. */
export function RepResults({ video, set, reps, warning }: RepResultsProps): ReactNode {
  const nameOf = useLiftName();
  const navigation = useStackNavigation();
  const [isSaving, setIsSaving] = useState(false);
  const formScores = formScoresOf(reps);

  return (
    <Screen
      header={<Header />}
      footer={<Button label={t('video.save')} icon="check" onPress={() => setIsSaving(true)} />}
    >
      <Intro title={nameOf(set.exerciseId)} />
      {warning && <Banner tone="caution" message={warning} />}
      <RepByRep video={video} reps={reps} formScores={formScores} />
      {isSaving && (
        <LogSetSheet
          {...set}
          initial={{ ...set.initial, amount: reps.length }}
          origin={{ method: 'video', video: { id: video.videoId, formScores }, feedback: null }}
          onLogged={() => navigation.dispatch(BACK_WITHOUT_ASKING)}
          onClose={() => setIsSaving(false)}
        />
      )}
    </Screen>
  );
}
