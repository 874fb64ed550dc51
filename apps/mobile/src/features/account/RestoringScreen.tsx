import { Button, EmptyState, Meter, Screen } from '@rung/ui';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { signOut } from '@/application/account/manage';
import { requestSync } from '@/application/refresh';
import { RequestBanner } from '@/components/RequestBanner';
import { useRunAction } from '@/hooks/useRunAction';
import { useSync } from '@/hooks/useUserContext';
import { t } from '@/i18n';

export function RestoringScreen(): ReactNode {
  const run = useRunAction();
  const share = useSync(state => state.restoredShare);
  const error = useSync(state => state.error);
  const hasFailed = useSync(({ status }) => status === 'failed');
  // How much an earlier launch brought is not known until the server has answered.
  const text =
    share > 0
      ? t('account.restoring.share', { percent: Math.floor(share * 100) })
      : t('account.restoring.waiting');

  return (
    <Screen
      footer={
        <>
          {hasFailed && <Button label={t('common.tryAgain')} onPress={() => run(requestSync)} />}
          <Button label={t('account.signOut')} variant="link" onPress={() => run(signOut)} />
        </>
      }
    >
      <View className="grow justify-center gap-4">
        <EmptyState icon="cloud-download" title={t('account.restoring.title')} text={text} />
        <Meter share={share} />
        <RequestBanner error={error} />
      </View>
    </Screen>
  );
}
