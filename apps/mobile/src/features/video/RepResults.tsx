import { mean, roundTo, type AnalysedRep } from '@rung/domain';
import { Button, Card, Intro, Screen, Stats, Text } from '@rung/ui';
import { useState, type ReactNode } from 'react';
import { Header } from '@/components/Header';
import { BACK_WITHOUT_ASKING } from '@/components/LeaveGuard';
import { Upsell } from '@/features/paywall/Upsell';
import { LogSetSheet, type SetToLog } from '@/features/session/LogSetSheet';
import { useLiftName } from '@/hooks/useLiftName';
import { useStackNavigation } from '@/hooks/useStackNavigation';
import { t } from '@/i18n';
import { joinWithDots } from '@/i18n/format';
import type { Clip } from '@/ports/clips';
import { RepBars, secondsOf } from './RepBars';
import { RepPlayer } from './RepPlayer';

type RepResultsProps = {
  videoId: string;
  clip: Clip;
  set: SetToLog;
  reps: AnalysedRep[];
};

export function RepResults({ videoId, clip, set, reps }: RepResultsProps): ReactNode {
  const nameOf = useLiftName();
  const navigation = useStackNavigation();
  const [index, setIndex] = useState(0);
  const [isSaving, setIsSaving] = useState(false);
  const rep = reps[index];
  const scores = reps.flatMap(({ form }) => form?.score ?? []);
  const meanScore = mean(scores);

  return (
    <Screen
      header={<Header />}
      footer={<Button label={t('video.save')} icon="check" onPress={() => setIsSaving(true)} />}
    >
      <Intro title={nameOf(set.exerciseId)} />
      <Stats
        stats={[
          { value: reps.length, label: t('summary.stats.reps', { count: reps.length }) },
          {
            value: t('common.seconds', { seconds: roundTo(mean(reps.map(secondsOf)) ?? 0, 1) }),
            label: t('video.perRep'),
          },
          ...(meanScore === null ? [] : [{ value: Math.round(meanScore), label: t('video.form') }]),
        ]}
      />
      {rep && (
        <Card>
          <RepPlayer uri={clip.uri} rep={rep} />
          <Text variant="lead">
            {joinWithDots(
              t('video.rep', { number: index + 1 }),
              rep.form && `${rep.form.score}`,
              rep.form?.cause,
            )}
          </Text>
          {rep.form && (
            <Text tone="quiet" className="-mt-2">
              {rep.form.cue}
            </Text>
          )}
          <RepBars reps={reps} selected={index} onSelect={setIndex} />
          <Text variant="caption" tone="quiet">
            {t('video.barsMeaning')}
          </Text>
        </Card>
      )}
      {meanScore === null && <Upsell title={t('video.upsell')} />}
      {isSaving && (
        <LogSetSheet
          {...set}
          initial={{ ...set.initial, amount: reps.length }}
          origin={{
            method: 'video',
            video: { id: videoId, formScores: meanScore === null ? null : scores },
            feedback: null,
          }}
          onLogged={() => navigation.dispatch(BACK_WITHOUT_ASKING)}
          onClose={() => setIsSaving(false)}
        />
      )}
    </Screen>
  );
}
