import { EmptyState, List, Row } from '@rung/ui';
import type { ReactNode } from 'react';
import { t } from '@/i18n';

const OPENERS = [
  { key: 'session', icon: 'calendar' },
  { key: 'progress', icon: 'trending-up' },
  { key: 'bell', icon: 'weight' },
  { key: 'compare', icon: 'chart-no-axes-column' },
  { key: 'travel', icon: 'person-arms-spread' },
] as const;

type OpenersProps = { onAsk: ((question: string) => void) | null };

export function Openers({ onAsk }: OpenersProps): ReactNode {
  return (
    <>
      <EmptyState icon="message-circle" title={t('chat.emptyTitle')} text={t('chat.emptyText')} />
      {onAsk && (
        <List>
          {OPENERS.map(({ key, icon }) => {
            const question = t(`chat.openers.${key}`);
            return (
              <Row
                key={key}
                icon={icon}
                iconTone="accent"
                title={question}
                onPress={() => onAsk(question)}
              />
            );
          })}
        </List>
      )}
    </>
  );
}
