import { Button } from '@rung/ui';
import type { ReactNode } from 'react';
import { Linking, View } from 'react-native';
import { useApp } from '@/hooks/useApp';
import { t } from '@/i18n';

export function PageLinks(): ReactNode {
  const { siteUrl } = useApp().services;
  return (
    <View className="flex-row flex-wrap justify-center gap-x-8">
      <Button
        label={t('app.terms')}
        variant="link"
        onPress={() => void Linking.openURL(`${siteUrl}/terms`)}
      />
      <Button
        label={t('app.privacy')}
        variant="link"
        onPress={() => void Linking.openURL(`${siteUrl}/privacy`)}
      />
    </View>
  );
}
