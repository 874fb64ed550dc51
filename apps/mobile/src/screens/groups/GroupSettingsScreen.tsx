import { routes, type GroupMember } from '@rung/contract';
import { Intro, List, Row, Screen, Section } from '@rung/ui';
import { FlashList } from '@shopify/flash-list';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Fetched } from '@/components/Fetched';
import { Header } from '@/components/Header';
import { useApiQuery } from '@/hooks/useApiQuery';
import { t } from '@/i18n';
import { dotted } from '@/i18n/format';
import type { ScreenProps } from '@/routes';
import { GroupActions } from './components/GroupActions';
import { MemberSheet } from './components/MemberSheet';

export function GroupSettingsScreen({
  route: {
    params: { id },
  },
}: ScreenProps<'GroupSettings'>): ReactNode {
  const group = useApiQuery(routes.getGroup, { id });
  const members = useApiQuery(routes.listMembers, { id }).data?.members;
  const [picked, setPicked] = useState<GroupMember | null>(null);

  return (
    <Screen hasOwnScroll header={<Header />}>
      <FlashList
        data={members}
        keyExtractor={({ memberId }) => memberId}
        ListHeaderComponent={
          <View className="gap-3 px-gutter pt-3 pb-2">
            <Fetched query={group}>
              {found => (
                <>
                  <Intro title={found.name} />
                  <GroupActions group={found} />
                  <Section title={t('groups.members', { count: found.memberCount })} />
                </>
              )}
            </Fetched>
          </View>
        }
        renderItem={({ item: member }) => (
          <View className="px-gutter pb-2">
            <List>
              <Row
                icon="user"
                title={member.displayName}
                value={dotted(
                  member.isMe && t('groups.you'),
                  member.isOwner && t('groups.owner'),
                  member.isBlocked && t('groups.blocked'),
                )}
                onPress={member.isMe ? undefined : () => setPicked(member)}
              />
            </List>
          </View>
        )}
      />
      {picked && group.data && (
        <MemberSheet group={group.data} member={picked} onClose={() => setPicked(null)} />
      )}
    </Screen>
  );
}
