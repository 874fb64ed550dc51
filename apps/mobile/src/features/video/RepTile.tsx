import type { AnalysedRep } from '@rung/domain';
import { Text, Touchable } from '@rung/ui';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { t } from '@/i18n';
import { secondsOf } from './reps';

type RepTileProps = {
  number: number;
  rep: AnalysedRep | undefined;
  score: number | undefined;
  isWeakest: boolean;
  isChosen: boolean;
  onPress: () => void;
};

export function RepTile({
  number,
  rep,
  score,
  isWeakest,
  isChosen,
  onPress,
}: RepTileProps): ReactNode {
  const name = t('video.rep', { number });
  const time = rep && t('common.seconds', { seconds: secondsOf(rep).toFixed(1) });
  const hasScore = score !== undefined;
  const spoken = [
    name,
    hasScore && t('video.score', { score }),
    time,
    isWeakest && t('video.weakest'),
  ];

  return (
    <View className="min-w-1/4 p-0.5 min-[380px]:min-w-1/5">
      <Touchable
        role="radio"
        aria-checked={isChosen}
        aria-label={spoken.filter(Boolean).join(', ')}
        onPress={onPress}
        className={`items-center rounded-control border-2 py-1.5 active:opacity-70 ${isChosen ? 'border-accent' : 'border-wash'}`}
      >
        <Text variant="tag" tone={isWeakest ? 'caution' : 'quiet'}>
          {isWeakest ? t('video.weakest') : name}
        </Text>
        {hasScore && (
          <Text variant="heading" tone={isWeakest ? 'caution' : 'strong'}>
            {score}
          </Text>
        )}
        {time && (
          <Text variant={hasScore ? 'caption' : 'lead'} tone={hasScore ? 'quiet' : 'strong'}>
            {time}
          </Text>
        )}
      </Touchable>
    </View>
  );
}
