import { Button, EmptyState, Screen } from '@rung/ui';
import type { ReactNode } from 'react';
import { Header } from '@/components/Header';
import { useStackNavigation } from '@/hooks/useStackNavigation';
import { t } from '@/i18n';

/** Takes the place of a group's screens once the API says that the user has no such group. */
export function GroupGone(): ReactNode {
  const navigation = useStackNavigation();
  const backToList = (): void => navigation.popTo('Tabs', { screen: 'Groups' });
  return (
    <Screen
      header={<Header onBack={backToList} />}
      footer={<Button label={t('groups.gone.action')} onPress={backToList} />}
    >
      <EmptyState icon="users" title={t('groups.gone.title')} text={t('groups.gone.text')} />
    </Screen>
  );
}
