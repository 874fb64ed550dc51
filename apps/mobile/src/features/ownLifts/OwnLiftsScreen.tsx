import { isArchived, ownLiftIds, type LiftId } from '@rung/domain';
import { Button, Intro, Screen } from '@rung/ui';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Header } from '@/components/Header';
import { LiftSections } from '@/features/lifts/LiftSections';
import { useCoachState } from '@/hooks/useUserContext';
import { t } from '@/i18n';
import type { ScreenProps } from '@/routes';
import { CreateLiftSheet } from './CreateLiftSheet';

export function OwnLiftsScreen({ navigation }: ScreenProps<'OwnLifts'>): ReactNode {
  const coach = useCoachState();
  const [isCreating, setIsCreating] = useState(false);
  const liftIds = ownLiftIds(coach);
  const open = (liftId: LiftId): void => navigation.navigate('LiftGuide', { liftId });

  return (
    <Screen
      hasOwnScroll
      header={<Header />}
      footer={
        <Button icon="plus" label={t('ownLifts.create')} onPress={() => setIsCreating(true)} />
      }
    >
      <LiftSections
        sections={[
          { title: '', liftIds: liftIds.filter(liftId => !isArchived(coach, liftId)) },
          {
            title: t('ownLifts.archived'),
            liftIds: liftIds.filter(liftId => isArchived(coach, liftId)),
          },
        ]}
        header={
          <View className="px-gutter py-3">
            <Intro title={t('ownLifts.title')} text={t('ownLifts.text')} />
          </View>
        }
        footer={<View className="h-3" />}
        onPress={open}
      />
      {isCreating && <CreateLiftSheet onCreated={open} onClose={() => setIsCreating(false)} />}
    </Screen>
  );
}
