import { recentRoutines, scheduledRoutines } from '@rung/domain';
import { List, Row, Section } from '@rung/ui';
import type { ReactNode } from 'react';
import { useStackNavigation } from '@/hooks/useStackNavigation';
import { useCoachState } from '@/hooks/useUserContext';
import { t } from '@/i18n';
import { RoutineRow } from './RoutineRow';

const MOST_SHOWN = 3;

/** Draws nothing for a beginner who has no routine. They find routines under Programs. */
export function HomeRoutines(): ReactNode {
  const navigation = useStackNavigation();
  const coach = useCoachState();
  const openAll = (): void => navigation.navigate('Routines');

  if (coach.routines.length === 0) {
    if (coach.profile.level === 'new') return null;
    return (
      <List>
        <Row
          icon="layers"
          iconTone="accent"
          title={t('routines.title')}
          detail={t('routines.pitch')}
          onPress={openAll}
        />
      </List>
    );
  }

  // The queued routine is at the top of Home already.
  const [queued] = scheduledRoutines(coach);
  const shown = [...new Set([...recentRoutines(coach), ...coach.routines])]
    .filter(routine => routine !== queued)
    .slice(0, MOST_SHOWN);
  return (
    <Section title={t('routines.yours')}>
      <List>
        {shown.map(routine => (
          <RoutineRow key={routine.id} routine={routine} />
        ))}
        <Row title={t('routines.all')} tone="accent" onPress={openAll} />
      </List>
    </Section>
  );
}
