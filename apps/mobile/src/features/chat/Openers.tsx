import { EmptyState, List, Row } from '@rung/ui';
import type { ReactNode } from 'react';
import { t } from '@/i18n';

const OPENERS = ['progress', 'bell', 'totals'] as const;

type OpenersProps = { onAsk: (question: string) => void };

export function Openers({ onAsk }: OpenersProps): ReactNode {
  return (
    <>
      <EmptyState icon="message-circle" title={t('chat.emptyTitle')} text={t('chat.emptyText')} />
      <List>
        {OPENERS.map(opener => t(`chat.openers.${opener}`)).map(question => (
          <Row key={question} title={question} onPress={() => onAsk(question)} />
        ))}
      </List>
    </>
  );
}
