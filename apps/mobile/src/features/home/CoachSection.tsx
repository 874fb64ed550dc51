import { List, Row, Section } from '@rung/ui';
import type { ReactNode } from 'react';
import { isUntouched } from '@/application/session/finish';
import { useLaterWeekday } from '@/features/coach/useLaterWeekday';
import { useIsSubscriber, useOpenPaidScreen } from '@/features/paywall/useSubscription';
import { useTraining } from '@/hooks/useUserContext';
import { t } from '@/i18n';

export function CoachSection(): ReactNode {
  const openPaid = useOpenPaidScreen();
  const isSubscriber = useIsSubscriber();
  const isUnderWay = useTraining(({ open }) => open !== null && !isUntouched(open));
  const weekday = useLaterWeekday();
  return (
    <Section title={t('paywall.name')} aside={isSubscriber ? undefined : t('paywall.optional')}>
      <List>
        {!isUnderWay && (
          <Row
            icon="sliders-horizontal"
            iconTone="accent"
            title={weekday ? t('coach.adapt.later.title', { weekday }) : t('coach.adapt.title')}
            detail={weekday ? t('coach.adapt.later.detail') : t('coach.adapt.detail')}
            onPress={() => openPaid('Adapt')}
          />
        )}
        <Row
          icon="message-circle"
          iconTone="accent"
          title={t('chat.title')}
          detail={t('chat.detail')}
          onPress={() => openPaid('Chat')}
        />
        <Row
          icon="sparkles"
          iconTone="accent"
          title={t('coach.reviews.title')}
          detail={t('coach.reviews.detail')}
          onPress={() => openPaid('Reviews')}
        />
      </List>
    </Section>
  );
}
