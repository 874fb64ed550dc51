import { Banner } from '@rung/ui';
import type { ReactNode } from 'react';
import { deleteAccount } from '@/application/account/manage';
import { RequestSheet } from '@/components/RequestSheet';
import { useIsSubscriber } from '@/features/paywall/useGate';
import { useRequest } from '@/hooks/useRequest';
import { useUser } from '@/hooks/useUser';
import { t } from '@/i18n';
import { SubscriptionList } from './SubscriptionList';

type DeleteAccountSheetProps = { onClose: () => void };

export function DeleteAccountSheet({ onClose }: DeleteAccountSheetProps): ReactNode {
  const user = useUser();
  const request = useRequest();
  const subscription = useIsSubscriber() && (
    <>
      <Banner tone="caution" message={t('account.delete.subscription')} />
      <SubscriptionList />
    </>
  );
  return (
    <RequestSheet
      title={t('account.delete.title')}
      text={t('account.delete.text')}
      confirmLabel={t('account.delete.confirm')}
      request={request}
      extra={subscription}
      onConfirm={() => request.send(() => deleteAccount(user))}
      onClose={onClose}
    />
  );
}
