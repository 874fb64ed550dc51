import { routes, type Group } from '@rung/contract';
import { List, Row, Text, Toggle } from '@rung/ui';
import { useState, type ReactNode } from 'react';
import { Fetched } from '@/components/Fetched';
import { RequestBanner } from '@/components/RequestBanner';
import { Sheet } from '@/components/Sheet';
import { useApiChange, useApiQuery } from '@/hooks/useApiQuery';
import { t } from '@/i18n';

type ShareProps = { sessionId: string };

function GroupToggles({ sessionId, groups }: ShareProps & { groups: Group[] }): ReactNode {
  const sharedIds = useApiQuery(routes.listShares, { sessionId }).data?.groupIds ?? [];
  const { request, change } = useApiChange();
  if (groups.length === 0) return <Text>{t('groups.share.none')}</Text>;

  return (
    <>
      {request.problem && <RequestBanner problem={request.problem} />}
      <List>
        {groups.map(({ id, name }) => (
          <Row
            key={id}
            title={name}
            trailing={
              <Toggle
                label={name}
                isOn={sharedIds.includes(id)}
                onChange={isOn =>
                  change(isOn ? routes.shareSession : routes.unshareSession, { id, sessionId })
                }
              />
            }
          />
        ))}
      </List>
    </>
  );
}

function MyGroups({ sessionId }: ShareProps): ReactNode {
  return (
    <Fetched query={useApiQuery(routes.listGroups, {})}>
      {({ groups }) => <GroupToggles sessionId={sessionId} groups={groups} />}
    </Fetched>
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
