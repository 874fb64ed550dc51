import { Banner } from '@rung/ui';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { deleteAccount } from '@/application/account/manage';
import { RequestSheet } from '@/components/RequestSheet';
import { useIsSubscriber } from '@/features/paywall/useSubscription';
import { useUserContext } from '@/hooks/useUserContext';
import { t } from '@/i18n';
import { SubscriptionList } from './SubscriptionList';

type DeleteAccountSheetProps = { onClose: () => void };

export function DeleteAccountSheet({ onClose }: DeleteAccountSheetProps): ReactNode {
  const context = useUserContext();
  const deletion = useMutation({ mutationFn: () => deleteAccount(context) });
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
      mutation={deletion}
      extra={subscription}
      onConfirm={() => deletion.mutate()}
      onClose={onClose}
    />
  );
}
