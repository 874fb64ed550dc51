import type { LiftId } from '@rung/domain';
import { Screen } from '@rung/ui';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { pickLift } from '@/application/session/lifts';
import { startFreeSession } from '@/application/session/start';
import { DayStepper } from '@/components/DayStepper';
import { Header } from '@/components/Header';
import { useRunAction } from '@/hooks/useRunAction';
import { useToday, useTraining } from '@/hooks/useUserContext';
import { t } from '@/i18n';
import type { ScreenProps } from '@/routes';
import { LiftPicker } from './LiftPicker';

export function LiftPickerScreen({ navigation }: ScreenProps<'LiftPicker'>): ReactNode {
  const run = useRunAction();
  const isTraining = useTraining(({ open }) => open !== null);
  const [date, setDate] = useState(useToday());

  const pick = (liftId: LiftId): void =>
    run(context => {
      if (isTraining) pickLift(context, liftId);
      else startFreeSession(context, liftId, date);
      navigation.popTo('Session');
    });

  const title = isTraining ? t('session.addLift') : t('home.offPlan');
  return (
    <Screen hasOwnScroll header={<Header title={title} />}>
      {!isTraining && (
        <View className="px-gutter pt-3">
          <DayStepper date={date} onChange={setDate} />
        </View>
      )}
      <LiftPicker onPick={pick} />
    </Screen>
  );
}
