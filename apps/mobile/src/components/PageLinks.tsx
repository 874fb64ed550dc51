import { Button } from '@rung/ui';
import type { ReactNode } from 'react';
import { Linking, View } from 'react-native';
import { useAppContext } from '@/hooks/useAppContext';
import { t } from '@/i18n';

export function PageLinks(): ReactNode {
  const { siteUrl, reportError } = useAppContext().services;
  const open = (page: string): void =>
    void Linking.openURL(`${siteUrl}/${page}`).catch(reportError);
  return (
    <View className="flex-row flex-wrap justify-center gap-x-8">
      <Button label={t('app.terms')} variant="link" onPress={() => open('terms')} />
      <Button label={t('app.privacy')} variant="link" onPress={() => open('privacy')} />
    </View>
  );
}
