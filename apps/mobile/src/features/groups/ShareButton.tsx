import { routes, type Group } from '@rung/contract';
import { List, Row, Text, Toggle } from '@rung/ui';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { callApi } from '@/application/callApi';
import { describeError } from '@/application/errors';
import { OfflineBanner } from '@/components/OfflineBanner';
import { QueryStatus } from '@/components/QueryStatus';
import { Sheet } from '@/components/Sheet';
import { API_QUERIES, useApiQuery } from '@/hooks/useApi';
import { useUserContext } from '@/hooks/useUserContext';
import { t } from '@/i18n';

type ShareRowProps = { group: Group; sessionId: string; isShared: boolean };

function ShareRow({ group: { id, name }, sessionId, isShared }: ShareRowProps): ReactNode {
  const context = useUserContext();
  const queryClient = useQueryClient();
  const share = useMutation({
    // Quick taps on one switch reach the server in the order in which they were made.
    scope: { id: `share ${id} ${sessionId}` },
    async mutationFn(isOn: boolean) {
      // The session may not have reached the server yet.
      if (isOn) await context.runSync();
      await callApi(context, isOn ? routes.shareSession : routes.unshareSession, { id, sessionId });
    },
    onSettled: () => queryClient.invalidateQueries({ queryKey: API_QUERIES }),
  });

  return (
    <Row
      title={name}
      detail={share.error ? describeError(share.error) : undefined}
      trailing={
        <Toggle
          label={name}
          isOn={share.isPending ? share.variables : isShared}
          onChange={share.mutate}
        />
      }
    />
  );
}

type ShareProps = { sessionId: string };

function MyGroups({ sessionId }: ShareProps): ReactNode {
  const groups = useApiQuery(routes.listGroups, {});
  const shares = useApiQuery(routes.listShares, { sessionId });

  if (!groups.isSuccess) return <QueryStatus query={groups} />;
  if (!shares.isSuccess) return <QueryStatus query={shares} />;
  if (groups.data.groups.length === 0) return <Text>{t('groups.share.none')}</Text>;

  return (
    <>
      <OfflineBanner />
      <List>
        {groups.data.groups.map(group => (
          <ShareRow
            key={group.id}
            group={group}
            sessionId={sessionId}
            isShared={shares.data.groupIds.includes(group.id)}
          />
        ))}
      </List>
    </>
  );
}

export function ShareButton({ sessionId }: ShareProps): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const title = t('groups.share.title');

  return (
    <>
      <List>
        <Row icon="users" iconTone="accent" title={title} onPress={() => setIsOpen(true)} />
      </List>
      {isOpen && (
        <Sheet title={title} text={t('groups.share.text')} onClose={() => setIsOpen(false)}>
          <MyGroups sessionId={sessionId} />
        </Sheet>
      )}
    </>
  );
}
