import { Intro, Screen } from '@rung/ui';
import type { ReactNode } from 'react';
import { Header } from '@/components/Header';
import { t } from '@/i18n';
import type { ScreenProps } from '@/routes';
import { CodeForm } from './CodeForm';

export function CodeScreen({ route }: ScreenProps<'Code'>): ReactNode {
  return (
    <Screen header={<Header />}>
      <Intro title={t('account.checkEmail')} />
      <CodeForm email={route.params.email} />
    </Screen>
  );
}
