import { isAdapted, NO_ADAPTATION, TIRED_PERCENT, type Adaptation } from '@rung/domain';
import { Button, Text } from '@rung/ui';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { acceptAdaptation, acceptedToday } from '@/application/today';
import { useRunAction } from '@/hooks/useRunAction';
import { useTraining } from '@/hooks/useUserContext';
import { t } from '@/i18n';

/** Why today's session is smaller than the program's. */
export function AdaptedNote({ isTired, painAreas, minutes }: Adaptation): ReactNode {
  const run = useRunAction();
  const score = useTraining(({ readiness }) => readiness.score ?? 0);
  const chosen = useTraining(acceptedToday);
  const tiredness = chosen.isTired
    ? t('home.adapted.sleep', { percent: TIRED_PERCENT })
    : t('home.adapted.readiness', { score, percent: TIRED_PERCENT });
  const reasons = [
    painAreas.length > 0 && t('home.adapted.pain'),
    isTired && tiredness,
    minutes !== null && t('home.adapted.time', { minutes }),
  ];

  return (
    <View className="flex-row items-center gap-3 rounded-control bg-tint px-4 py-2">
      <Text variant="small" className="flex-1">
        {reasons.filter(Boolean).join(' ')}
      </Text>
      {isAdapted(chosen) && (
        <Button
          label={t('home.adapted.undo')}
          variant="link"
          onPress={() => run(context => acceptAdaptation(context, NO_ADAPTATION))}
        />
      )}
    </View>
  );
}
