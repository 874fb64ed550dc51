import type { SetLog } from '@rung/domain';
import { Row, Text } from '@rung/ui';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useStackNavigation } from '@/hooks/useStackNavigation';
import { t } from '@/i18n';
import { joinWithDots } from '@/i18n/format';
import { meanScoreOf, weakestIndexOf } from './reps';

function describeForm(scores: number[]): string {
  const weakestIndex = weakestIndexOf(scores);
  return joinWithDots(
    t('video.score', { score: meanScoreOf(scores) }),
    weakestIndex !== null && t('video.weakestRep', { number: weakestIndex + 1 }),
  );
}

type ScoresProps = { scores: number[] };

function Scores({ scores }: ScoresProps): ReactNode {
  const weakestIndex = weakestIndexOf(scores);
  return (
    <View
      accessible
      aria-label={t('video.scores', { scores: scores.join(', ') })}
      className="flex-row flex-wrap gap-1 px-4 pb-3"
    >
      {scores.map((score, index) => (
        <View
          key={index}
          className={`min-w-10 items-center rounded-full border-2 px-1.5 ${index === weakestIndex ? 'border-caution' : 'border-wash'}`}
        >
          <Text variant="label" tone={index === weakestIndex ? 'caution' : 'strong'}>
            {score}
          </Text>
        </View>
      ))}
    </View>
  );
}

type FilmedSetRowProps = { sessionId: string; set: SetLog; title?: string };

/** The scores of a set that was filmed, and the way to its timing and clip. Other sets have none. */
export function FilmedSetRow({ sessionId, set, title }: FilmedSetRowProps): ReactNode {
  const navigation = useStackNavigation();
  if (!set.video) return null;
  const { id: videoId, formScores } = set.video;

  return (
    <>
      <Row
        icon="video"
        iconTone="accent"
        title={title ?? t('video.repByRep')}
        detail={formScores ? describeForm(formScores) : t('video.timingAndClip')}
        onPress={() => navigation.navigate('FilmedSet', { video: { sessionId, videoId }, set })}
      />
      {formScores && <Scores scores={formScores} />}
    </>
  );
}
