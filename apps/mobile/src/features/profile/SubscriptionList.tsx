import { isEntitled } from '@rung/contract';
import { localDateOf } from '@rung/domain';
import { List, Row } from '@rung/ui';
import type { ReactNode } from 'react';
import { Linking } from 'react-native';
import { useRunAction } from '@/hooks/useRunAction';
import { useStackNavigation } from '@/hooks/useStackNavigation';
import { useToday, useTraining } from '@/hooks/useUserContext';
import { t } from '@/i18n';
import { formatDate } from '@/i18n/format';

export function SubscriptionList(): ReactNode {
  const navigation = useStackNavigation();
  const run = useRunAction();
  const today = useToday();
  const entitlement = useTraining(({ subscription }) => subscription.entitlement);
  const date =
    entitlement.renewsAt === null ? '' : formatDate(localDateOf(entitlement.renewsAt), today);
  const manage = (): void => run(({ services }) => Linking.openURL(services.billing.manageUrl));

  return (
    <List>
      <Row
        icon="sparkles"
        iconTone="accent"
        title={t('paywall.name')}
        detail={t(`paywall.statuses.${entitlement.status}`, { date })}
        onPress={isEntitled(entitlement) ? manage : () => navigation.navigate('Paywall')}
      />
    </List>
  );
}
