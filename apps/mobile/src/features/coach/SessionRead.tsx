import { List, Row } from '@rung/ui';
import { useState, type ReactNode } from 'react';
import { keptRead } from '@/application/coachTexts';
import { useIsSubscriber } from '@/features/paywall/useSubscription';
import { useTraining, useUserContext } from '@/hooks/useUserContext';
import { t } from '@/i18n';
import { ReadCard } from './ReadCard';

type SessionReadProps = {
  sessionId: string;
  /** Otherwise it waits for a tap, so that browsing never spends a free sample. */
  isAutomatic: boolean;
};

export function SessionRead({ sessionId, isAutomatic }: SessionReadProps): ReactNode {
  const context = useUserContext();
  const isSubscriber = useIsSubscriber();
  const freeReadsLeft = useTraining(({ subscription }) => subscription.freeReadsLeft);
  const [isWanted, setIsWanted] = useState(
    () => isAutomatic || keptRead(context, { kind: 'session', sessionId }) !== undefined,
  );
  const title = t('coach.sessionRead');
  const samples = isSubscriber ? undefined : t('coach.samplesLeft', { count: freeReadsLeft });

  if (isWanted) {
    return <ReadCard kind="session" sessionId={sessionId} title={title} aside={samples} />;
  }
  return (
    <List>
      <Row
        icon="sparkles"
        iconTone="accent"
        title={title}
        detail={samples}
        onPress={() => setIsWanted(true)}
      />
    </List>
  );
}
