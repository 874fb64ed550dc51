import { Button, EmptyState } from '@rung/ui';
import type { ReactNode } from 'react';
import { t } from '@/i18n';

type LongReadInvitationProps = { onAccept: () => void };

export function LongReadInvitation({ onAccept }: LongReadInvitationProps): ReactNode {
  return (
    <EmptyState
      icon="sparkles"
      title={t('coach.reviews.longRead.title')}
      text={t('coach.reviews.longRead.text')}
      action={<Button label={t('coach.reviews.longRead.action')} onPress={onAccept} />}
    />
  );
}
