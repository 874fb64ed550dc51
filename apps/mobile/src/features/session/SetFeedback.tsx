import { Card, Icon, Text } from '@rung/ui';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Upsell } from '@/features/paywall/Upsell';
import { useIsSubscriber } from '@/features/paywall/useSubscription';
import { t } from '@/i18n';
import type { Feedback } from '@/types/session';

export function SetFeedback({ praise, cue }: Feedback): ReactNode {
  const title = t('camera.feedback');
  if (!useIsSubscriber()) return <Upsell title={title} />;
  return (
    <Card>
      <View className="flex-row items-center gap-2">
        <Icon name="scan" tone="accent" size={18} />
        <Text role="heading" variant="label" tone="accent">
          {title}
        </Text>
      </View>
      <Text>{`${praise} ${cue}`}</Text>
    </Card>
  );
}
