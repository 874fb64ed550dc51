import { liftOf, searchLifts, type LiftId } from '@rung/domain';
import { EmptyState, Row, Screen, Text, TextField } from '@rung/ui';
import { FlashList } from '@shopify/flash-list';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { pickLift } from '@/application/session/lifts';
import { startFreeSession } from '@/application/session/start';
import { DayStepper } from '@/components/DayStepper';
import { Header } from '@/components/Header';
import { LiftThumbnail } from '@/features/figure/LiftThumbnail';
import { useLiftName } from '@/hooks/useLiftName';
import { useRunAction } from '@/hooks/useRunAction';
import { useToday, useTraining } from '@/hooks/useUserContext';
import { t } from '@/i18n';
import type { ScreenProps } from '@/routes';

export function LiftPickerScreen({ navigation }: ScreenProps<'LiftPicker'>): ReactNode {
  const nameOf = useLiftName();
  const run = useRunAction();
  const isTraining = useTraining(({ open }) => open !== null);
  const [date, setDate] = useState(useToday());
  const [search, setSearch] = useState('');

  const pick = (liftId: LiftId): void =>
    run(context => {
      if (isTraining) pickLift(context, liftId);
      else startFreeSession(context, liftId, date);
      navigation.popTo('Session');
    });

  const title = isTraining ? t('session.addLift') : t('home.offPlan');
  return (
    <Screen
      hasOwnScroll
      header={
        <Header>
          <Text role="heading" variant="lead" className="text-center">
            {title}
          </Text>
        </Header>
      }
    >
      <View className="gap-3 px-gutter py-3">
        {!isTraining && <DayStepper date={date} onChange={setDate} />}
        <TextField
          label={t('guide.search')}
          value={search}
          onChangeText={setSearch}
          autoCorrect={false}
          returnKeyType="search"
        />
      </View>
      <View className="mx-gutter mb-3 flex-1 overflow-hidden rounded-card bg-card">
        <FlashList
          data={searchLifts(search)}
          keyExtractor={liftId => liftId}
          keyboardShouldPersistTaps="handled"
          maintainVisibleContentPosition={{ disabled: true }}
          renderItem={({ item }) => (
            <Row
              leading={<LiftThumbnail liftId={item} />}
              title={nameOf(item)}
              detail={t(`lift.patterns.${liftOf(item).pattern}`)}
              onPress={() => pick(item)}
            />
          )}
          ListEmptyComponent={
            <EmptyState icon="search" title={t('guide.noMatch')} text={t('guide.noMatchText')} />
          }
        />
      </View>
    </Screen>
  );
}
