import { Button, EmptyState, Meter, Screen } from '@rung/ui';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { signOut } from '@/application/account/manage';
import { requestSync } from '@/application/refresh';
import { RequestBanner } from '@/components/RequestBanner';
import { useAttempt } from '@/hooks/useAttempt';
import { useSync } from '@/hooks/useUser';
import { t } from '@/i18n';

export function RestoringScreen(): ReactNode {
  const attempt = useAttempt();
  const share = useSync(({ restored }) => restored ?? 1);
  const hasFailed = useSync(({ status }) => status === 'failed');
  return (
    <Screen
      footer={
        <>
          {hasFailed && (
            <Button label={t('common.tryAgain')} onPress={() => attempt(requestSync)} />
          )}
          <Button label={t('account.signOut')} variant="link" onPress={() => attempt(signOut)} />
        </>
      }
    >
      <View className="grow justify-center gap-4">
        <EmptyState
          icon="cloud-download"
          title={t('account.restoring.title')}
          text={t('account.restoring.share', { percent: Math.floor(share * 100) })}
        />
        <Meter share={share} />
        <RequestBanner problem={hasFailed ? { message: t('app.unreachable') } : null} />
      </View>
    </Screen>
  );
}
