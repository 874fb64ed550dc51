import { mean, roundTo, type AnalysedRep } from '@rung/domain';
import { Card, Stats, Text } from '@rung/ui';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Upsell } from '@/features/paywall/Upsell';
import { useIsSubscriber } from '@/features/paywall/useSubscription';
import { t } from '@/i18n';
import { joinWithDots } from '@/i18n/format';
import type { VideoKey } from '@/types/video';
import { RepClip } from './RepClip';
import { meanScoreOf, secondsOf, weakestIndexOf } from './reps';
import { RepTile } from './RepTile';

type RepByRepProps = {
  video: VideoKey;
  /** Empty while the analysis is not at hand. A saved set has its scores even then. */
  reps: AnalysedRep[];
  formScores: number[] | null;
};

/** Every rep of a filmed set, and the clip of the chosen one. It opens on the weakest. */
export function RepByRep({ video, reps, formScores }: RepByRepProps): ReactNode {
  const isSubscriber = useIsSubscriber();
  const [tappedIndex, setTappedIndex] = useState<number | null>(null);
  const weakestIndex = formScores && weakestIndexOf(formScores);
  const chosenIndex = tappedIndex ?? weakestIndex ?? 0;
  const chosen = reps[chosenIndex];
  const count = (formScores ?? reps).length;
  const meanSeconds = mean(reps.map(secondsOf));

  const stats = [
    { value: count, label: t('summary.stats.reps', { count }) },
    meanSeconds !== null && {
      value: t('common.seconds', { seconds: roundTo(meanSeconds, 1) }),
      label: t('video.perRep'),
    },
    formScores !== null && { value: meanScoreOf(formScores), label: t('video.form') },
  ];

  return (
    <>
      <Stats stats={stats.filter(stat => stat !== false)} />
      <Card>
        <View role="radiogroup" className="-m-0.5 flex-row flex-wrap">
          {Array.from({ length: count }, (_, index) => (
            <RepTile
              key={index}
              number={index + 1}
              rep={reps[index]}
              score={formScores?.[index]}
              isWeakest={index === weakestIndex}
              isChosen={index === chosenIndex}
              onPress={() => setTappedIndex(index)}
            />
          ))}
        </View>
        {chosen?.form && (
          <View>
            <Text variant="lead">
              {joinWithDots(t('video.rep', { number: chosenIndex + 1 }), chosen.form.cause)}
            </Text>
            <Text tone="quiet">{chosen.form.cue}</Text>
          </View>
        )}
      </Card>
      {chosen && <RepClip video={video} rep={chosen} />}
      {!formScores && !isSubscriber && <Upsell title={t('video.upsell')} />}
    </>
  );
}
