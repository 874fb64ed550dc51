import { routes, type GroupMember } from '@rung/contract';
import { Intro, List, Row, Screen, Section, Skeleton, Text } from '@rung/ui';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { hasStatus } from '@/application/errors';
import { Header } from '@/components/Header';
import { LongList } from '@/components/LongList';
import { QueryStatus } from '@/components/QueryStatus';
import { useApiQuery } from '@/hooks/useApi';
import { t } from '@/i18n';
import { joinWithDots } from '@/i18n/format';
import type { ScreenProps } from '@/routes';
import { GroupActions } from './GroupActions';
import { GroupGone } from './GroupGone';
import { MemberSheet } from './MemberSheet';

export function GroupSettingsScreen({
  route: {
    params: { id },
  },
}: ScreenProps<'GroupSettings'>): ReactNode {
  const group = useApiQuery(routes.getGroup, { id });
  const members = useApiQuery(routes.listMembers, { id });
  const [picked, setPicked] = useState<GroupMember | null>(null);
  const error = group.error ?? members.error;
  if (hasStatus(error, 404)) return <GroupGone />;

  const refetch = (): unknown => Promise.all([group.refetch(), members.refetch()]);

  return (
    <Screen hasOwnScroll header={<Header />}>
      <LongList
        data={members.data?.members}
        keyExtractor={({ memberId }) => memberId}
        ListHeaderComponent={
          <View className="gap-3 px-gutter pt-3 pb-2">
            <QueryStatus query={{ error, isLoading: group.isLoading, refetch }} />
            {group.data && (
              <>
                <Intro title={group.data.name} />
                <GroupActions group={group.data} />
                <Section title={t('groups.members', { count: group.data.memberCount })}>
                  {!members.data && members.isFetching && <Skeleton label={t('common.loading')} />}
                  {!members.data && !members.isFetching && (
                    <Text tone="quiet">{t('groups.noMembers')}</Text>
                  )}
                </Section>
              </>
            )}
          </View>
        }
        renderItem={({ item: member }) => (
          <View className="px-gutter pb-2">
            <List>
              <Row
                icon="user"
                title={member.displayName}
                value={joinWithDots(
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
