import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

type BannerProps = { message: string; tone?: 'accent' | 'caution' | 'danger'; icon?: IconName };

export function Banner({
  message,
  tone = 'danger',
  icon = 'circle-exclamation-point',
}: BannerProps): ReactNode {
  useEffect(() => AccessibilityInfo.announceForAccessibility(message), [message]);

  return (
    <View
      accessible
      role="alert"
      className="flex-row items-center gap-3 rounded-control bg-card p-4"
    >
      <Icon name={icon} tone={tone} />
      <Text variant="label" tone={tone} className="flex-1">
        {message}
      </Text>
    </View>
  );
}
