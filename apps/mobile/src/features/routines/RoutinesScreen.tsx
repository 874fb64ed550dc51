import { Button, EmptyState, Intro, List, Screen } from '@rung/ui';
import type { ReactNode } from 'react';
import { Header } from '@/components/Header';
import { useCoachState } from '@/hooks/useUserContext';
import { t } from '@/i18n';
import { RoutineRow } from './RoutineRow';
import { ScheduleRow } from './ScheduleRow';
import { useNewRoutine } from './useNewRoutine';

export function RoutinesScreen(): ReactNode {
  const { routines } = useCoachState();
  const newRoutine = useNewRoutine();

  return (
    <Screen
      header={<Header />}
      footer={<Button label={t('routines.new')} icon="plus" onPress={() => newRoutine([])} />}
    >
      <Intro title={t('routines.title')} />
      {routines.length === 0 ? (
        <EmptyState
          icon="layers"
          title={t('routines.empty.title')}
          text={t('routines.empty.text')}
        />
      ) : (
        <>
          <List>
            <ScheduleRow />
          </List>
          <List>
            {routines.map(routine => (
              <RoutineRow key={routine.id} routine={routine} />
            ))}
          </List>
        </>
      )}
    </Screen>
  );
}
