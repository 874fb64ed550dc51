import {
  findFamilies,
  matchProgram,
  queuedDay,
  type Family,
  type ProgramFilter,
} from '@rung/domain';
import { Button, EmptyState, Intro, Screen, Text } from '@rung/ui';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { LongList } from '@/components/LongList';
import { useStackNavigation } from '@/hooks/useStackNavigation';
import { useCoachState } from '@/hooks/useUserContext';
import { t } from '@/i18n';
import { FamilyCard } from './FamilyCard';
import { Filters } from './Filters';

export function ProgramsScreen(): ReactNode {
  const navigation = useStackNavigation();
  const { enrollment, profile } = useCoachState();
  const [filter, setFilter] = useState<ProgramFilter>({});

  const active = enrollment && queuedDay(enrollment);
  const activeFamily = active?.program.family;
  const families = findFamilies(filter).sort(
    (a, b) => Number(b === activeFamily) - Number(a === activeFamily),
  );
  function open(family: Family): void {
    const { daysPerWeek } =
      active && family === activeFamily ? active.program : matchProgram(profile);
    navigation.navigate('Program', {
      familyId: family.id,
      daysPerWeek: filter.daysPerWeek ?? daysPerWeek,
    });
  }
  const status = active
    ? t('programs.weekOf', { week: active.week, weeks: active.program.family.weeks })
    : undefined;

  return (
    <Screen isTab hasOwnScroll>
      <LongList
        data={families}
        keyExtractor={({ id }) => id}
        ListHeaderComponent={
          <View className="gap-3 px-gutter py-3">
            <Intro
              title={t('app.tabs.Programs')}
              action={
                <Button
                  label={t('routines.title')}
                  variant="chip"
                  onPress={() => navigation.navigate('Routines')}
                />
              }
            />
            <Filters filter={filter} onChange={setFilter} />
            <Text variant="small" tone="quiet" aria-live="polite">
              {t('programs.count', { count: families.length })}
            </Text>
          </View>
        }
        renderItem={({ item: family }) => (
          <View className="px-gutter pb-3">
            <FamilyCard
              family={family}
              daysPerWeek={filter.daysPerWeek}
              isHero={family === activeFamily}
              status={family === activeFamily ? status : undefined}
              onPress={() => open(family)}
            />
          </View>
        )}
        ListEmptyComponent={
          <EmptyState
            icon="search"
            title={t('programs.none.title')}
            text={t('programs.none.text')}
            action={
              <Button
                label={t('programs.none.action')}
                onPress={() => setFilter({ ...filter, equipment: undefined })}
              />
            }
          />
        }
      />
    </Screen>
  );
}
