import { Banner, Button } from '@rung/ui';
import { useEffect, type ReactNode } from 'react';
import { useStackNavigation } from '@/hooks/useStackNavigation';
import { t } from '@/i18n';

/** Opens the paywall over chat, so that the thread and a typed question are there to come back to. */
export function SubscriptionEnded(): ReactNode {
  const navigation = useStackNavigation();
  useEffect(() => {
    if (navigation.isFocused()) navigation.navigate('Paywall');
  }, [navigation]);

  return (
    <>
      <Banner message={t('chat.ended')} tone="accent" icon="info" />
      <Button label={t('chat.seePlans')} onPress={() => navigation.navigate('Paywall')} />
    </>
  );
}
