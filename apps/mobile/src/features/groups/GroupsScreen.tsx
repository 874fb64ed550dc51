import { useFocusEffect } from '@react-navigation/native';
import { routes } from '@rung/contract';
import { Button, EmptyState, Intro, List, Row, Screen, useIsShortScreen } from '@rung/ui';
import { Image } from 'expo-image';
import { useCallback, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import bellsInARow from '@/assets/row.jpg';
import { QueryStatus } from '@/components/QueryStatus';
import { Sheet } from '@/components/Sheet';
import { useApiQuery } from '@/hooks/useApi';
import { useStackNavigation } from '@/hooks/useStackNavigation';
import { t } from '@/i18n';
import { CreateForm, JoinForm } from './GroupForms';

export function GroupsScreen(): ReactNode {
  const navigation = useStackNavigation();
  const query = useApiQuery(routes.listGroups, {});
  const groups = query.data?.groups;
  const isEmpty = groups?.length === 0;
  const hasRoomForPicture = !useIsShortScreen() || !isEmpty;
  const [sheet, setSheet] = useState<'create' | 'join' | null>(null);
  const Form = sheet === 'create' ? CreateForm : JoinForm;

  // A tab stays mounted, and others rename and delete groups in the meantime.
  const { refetch } = query;
  useFocusEffect(useCallback(() => void refetch({ cancelRefetch: false }), [refetch]));

  function open({ id }: { id: string }): void {
    setSheet(null);
    navigation.navigate('Group', { id });
  }

  return (
    <Screen
      isTab
      footer={
        <View className="flex-row flex-wrap gap-2">
          <Button
            label={t('groups.join')}
            variant="secondary"
            className="grow"
            onPress={() => setSheet('join')}
          />
          <Button label={t('groups.create')} className="grow" onPress={() => setSheet('create')} />
        </View>
      }
    >
      <Intro title={t('app.tabs.Groups')} />
      {/* The picture takes only the room that the rest leaves. */}
      {hasRoomForPicture && (
        <View className="max-h-52 min-h-20 grow overflow-hidden rounded-card">
          <Image
            source={bellsInARow}
            contentPosition={{ top: '25%' }}
            style={StyleSheet.absoluteFill}
          />
        </View>
      )}
      <QueryStatus query={query} />
      {isEmpty && (
        <EmptyState icon="users" title={t('groups.empty.title')} text={t('groups.empty.text')} />
      )}
      {groups && groups.length > 0 && (
        <List>
          {groups.map(group => (
            <Row
              key={group.id}
              icon="users"
              iconTone="accent"
              title={group.name}
              detail={t('groups.members', { count: group.memberCount })}
              onPress={() => open(group)}
            />
          ))}
        </List>
      )}

      {sheet && (
        <Sheet title={t(`groups.${sheet}`)} onClose={() => setSheet(null)}>
          <Form displayName={groups?.at(-1)?.displayName ?? ''} onDone={open} />
        </Sheet>
      )}
    </Screen>
  );
}
