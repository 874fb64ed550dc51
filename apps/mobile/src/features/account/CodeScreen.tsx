import { Intro, Screen } from '@rung/ui';
import { useState, type ReactNode } from 'react';
import { Header } from '@/components/Header';
import { t } from '@/i18n';
import type { ScreenProps } from '@/routes';
import { CodeForm } from './CodeForm';
import { KeepPasswordForm } from './KeepPasswordForm';

export function CodeScreen({ route }: ScreenProps<'Code'>): ReactNode {
  const { email } = route.params;
  const [rightCode, setRightCode] = useState<string | null>(null);

  return (
    <Screen header={<Header />}>
      {rightCode === null ? (
        <>
          <Intro title={t('account.checkEmail')} />
          <CodeForm email={email} onWouldClearPassword={setRightCode} />
        </>
      ) : (
        <>
          <Intro title={t('account.keep.title')} text={t('account.keep.text')} />
          <KeepPasswordForm email={email} code={rightCode} />
        </>
      )}
    </Screen>
  );
}
