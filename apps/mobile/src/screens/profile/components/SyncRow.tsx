import { Row } from '@rung/ui';
import type { ReactNode } from 'react';
import { requestSync } from '@/application/refresh';
import type { Waiting } from '@/application/sync/unsynced';
import { useAppState } from '@/hooks/useApp';
import { useAttempt } from '@/hooks/useAttempt';
import { useSync } from '@/hooks/useUser';
import { useWaiting } from '@/hooks/useWaiting';
import { t } from '@/i18n';

function nameWaiting({ sessions, others }: Waiting): string {
  if (sessions > 0) return t('profile.sync.sessions', { count: sessions });
  if (others > 0) return t('profile.sync.changes', { count: others });
  return t('profile.sync.done');
}

export function SyncRow(): ReactNode {
  const attempt = useAttempt();
  const isOnline = useAppState(state => state.isOnline);
  const status = useSync(state => state.status);
  const waiting = useWaiting();
  const [refusal] = waiting.refusals.values();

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
