import { Row } from '@rung/ui';
import type { ReactNode } from 'react';
import { describeError, isTemporary } from '@/application/errors';
import { requestSync } from '@/application/refresh';
import type { PendingChanges } from '@/application/sync/unsynced';
import { useIsOnline } from '@/hooks/useIsOnline';
import { usePendingChanges } from '@/hooks/usePendingChanges';
import { useRunAction } from '@/hooks/useRunAction';
import { useSync } from '@/hooks/useUserContext';
import { t } from '@/i18n';
import type { SyncState } from '@/stores/sync';

function nameWaiting({ sessions, others }: PendingChanges): string {
  if (sessions > 0) return t('profile.sync.sessions', { count: sessions });
  if (others > 0) return t('profile.sync.changes', { count: others });
  return t('profile.sync.done');
}

function describeState({ status, error }: SyncState): string {
  const hasStopped = status === 'failed' && !isTemporary(error);
  return hasStopped ? describeError(error) : t(`profile.sync.states.${status}`);
}

export function SyncRow(): ReactNode {
  const run = useRunAction();
  const isOnline = useIsOnline();
  const state = useSync(describeState);
  const detail = isOnline ? state : t('profile.sync.states.offline');
  const waiting = usePendingChanges();

  return (
    <Row
      icon={isOnline ? 'refresh-cw' : 'wifi-off'}
      title={nameWaiting(waiting)}
      detail={waiting.rejectedIds.length > 0 ? t('profile.sync.refused') : detail}
      onPress={() => run(requestSync)}
    />
  );
}
