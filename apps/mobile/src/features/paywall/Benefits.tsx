import { Card, Icon, Text, type IconName } from '@rung/ui';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { t } from '@/i18n';

const BENEFITS = [
  { key: 'reads', icon: 'sparkles' },
  { key: 'chat', icon: 'message-circle' },
  { key: 'adapt', icon: 'sliders-horizontal' },
  { key: 'form', icon: 'scan' },
  { key: 'target', icon: 'target' },
] as const satisfies { key: string; icon: IconName }[];

export function Benefits(): ReactNode {
  return (
    <Card isHero>
      {BENEFITS.map(({ key, icon }) => (
        <View key={key} className="flex-row items-center gap-4">
          <Icon name={icon} tone="accent" size={24} />
          <Text className="flex-1">{t(`paywall.benefits.${key}`)}</Text>
        </View>
      ))}
      <Text variant="small" tone="quiet">
        {t('paywall.free')}
      </Text>
    </Card>
  );
}
