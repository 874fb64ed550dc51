import { List, Row } from '@rung/ui';
import type { ReactNode } from 'react';
import { useStackNavigation } from '@/hooks/useStackNavigation';
import { t } from '@/i18n';

type UpsellProps = { title: string };

/** Stands where a subscriber would get something. */
export function Upsell({ title }: UpsellProps): ReactNode {
  const navigation = useStackNavigation();
  return (
    <List>
      <Row
        icon="sparkles"
        iconTone="accent"
        title={title}
        detail={t('paywall.partOf')}
        onPress={() => navigation.navigate('Paywall')}
      />
    </List>
  );
}
