import { List, Row, Section } from '@rung/ui';
import type { ReactNode } from 'react';
import { exportHistory } from '@/application/account/exportHistory';
import { requestSync } from '@/application/refresh';
import { waitingToSync, type Waiting } from '@/application/sync/unsynced';
import { useAppState } from '@/hooks/useApp';
import { useAttempt } from '@/hooks/useAttempt';
import { useSync, useTraining, useUser } from '@/hooks/useUser';
import { t } from '@/i18n';

function nameWaiting({ sessions, others }: Waiting): string {
  if (sessions > 0) return t('profile.sync.sessions', { count: sessions });
  if (others > 0) return t('profile.sync.changes', { count: others });
  return t('profile.sync.done');
}

function SyncRow(): ReactNode {
  const attempt = useAttempt();
  const isOnline = useAppState(state => state.isOnline);
  // What is waiting is read from storage again after any sync, request for one, or logged set.
  const { status } = useSync(state => state);
  useTraining(({ open }) => open?.session);
  const waiting = waitingToSync(useUser().shelf);
  const [refusal] = waiting.refusals;

  return (
    <Row
      icon={isOnline ? 'refresh-cw' : 'wifi-off'}
      title={nameWaiting(waiting)}
      detail={
        refusal
          ? t('profile.sync.refused', { refusal })
          : t(`profile.sync.states.${isOnline ? status : 'offline'}`)
      }
      onPress={() => attempt(requestSync)}
    />
  );
}

export function DataSection(): ReactNode {
  const attempt = useAttempt();
  return (
    <Section title={t('profile.data')}>
      <List>
        <SyncRow />
        <Row
          icon="share"
          title={t('profile.exportCsv')}
          detail={t('profile.exportCsvDetail')}
          onPress={() => attempt(user => exportHistory(user, 'csv'))}
        />
        <Row
          icon="share"
          title={t('profile.exportJson')}
          detail={t('profile.exportJsonDetail')}
          onPress={() => attempt(user => exportHistory(user, 'json'))}
        />
      </List>
    </Section>
  );
}
