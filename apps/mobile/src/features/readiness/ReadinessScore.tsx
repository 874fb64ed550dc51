import { readinessBand, type ReadinessBand } from '@rung/domain';
import { Text, type Tone } from '@rung/ui';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { t } from '@/i18n';

const TONES: Record<ReadinessBand | 'unknown', Tone> = {
  run_down: 'danger',
  low: 'caution',
  tired: 'caution',
  normal: 'strong',
  fresh: 'positive',
  unknown: 'strong',
};

type ReadinessScoreProps = { score: number | null; trailing?: ReactNode };

export function ReadinessScore({ score, trailing }: ReadinessScoreProps): ReactNode {
  const band = score === null ? 'unknown' : readinessBand(score);
  return (
    <>
      <View className="flex-row items-center gap-4">
        {score === null ? (
          <View className="size-12 items-center justify-center rounded-full border-2 border-sunken">
            <Text tone="quiet" maxFontSizeMultiplier={1.3}>
              —
            </Text>
          </View>
        ) : (
          <Text variant="display">{score}</Text>
        )}
        <View className="flex-1">
          <Text variant="small" tone="quiet">
            {t('readiness.title')}
          </Text>
          <Text variant="lead" tone={TONES[band]}>
            {t(`readiness.bands.${band}`)}
          </Text>
        </View>
        {trailing}
      </View>
      <Text variant="small" tone="quiet">
        {t(`readiness.advice.${band}`)}
      </Text>
    </>
  );
}
