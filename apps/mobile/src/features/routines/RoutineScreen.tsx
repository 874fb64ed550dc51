import { findRoutine, hasTrims, planToday, scheduledRoutines, type Routine } from '@rung/domain';
import { Button, IconButton, Intro, List, Row, Screen, Section } from '@rung/ui';
import { useState, type ReactNode } from 'react';
import { deleteRoutine } from '@/application/routines/manage';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { Header } from '@/components/Header';
import { AdaptedNote } from '@/features/home/AdaptedNote';
import { TargetList } from '@/features/lifts/TargetList';
import { useSituation } from '@/hooks/useSituation';
import { useStackNavigation } from '@/hooks/useStackNavigation';
import { useCoachState } from '@/hooks/useUserContext';
import { t } from '@/i18n';
import { describeSize } from '@/i18n/describe';
import type { ScreenProps } from '@/routes';
import { ChangesByCoach } from './ChangesByCoach';
import { RoutineCard } from './RoutineCard';
import { ScheduleRow } from './ScheduleRow';
import { StartButtons } from './StartButtons';
import { useNewRoutine } from './useNewRoutine';

type RoutineDetailsProps = { routine: Routine };

function RoutineDetails({ routine }: RoutineDetailsProps): ReactNode {
  const navigation = useStackNavigation();
  const newRoutine = useNewRoutine();
  const coach = useCoachState();
  const situation = useSituation();
  const [isDeleting, setIsDeleting] = useState(false);

  const plan = planToday(coach, { ...situation, openTargets: null, routine });
  const isScheduled = scheduledRoutines(coach).includes(routine);
  const edit = (): void =>
    navigation.navigate('RoutineEditor', {
      opened: routine,
      lifts: routine.lifts,
      name: routine.name,
    });

  return (
    <Screen
      header={
        <Header action={<IconButton icon="pencil" label={t('routines.edit')} onPress={edit} />} />
      }
      footer={<StartButtons routine={routine} plan={plan} />}
    >
      <RoutineCard routine={routine} />
      <Section title={t('routines.liftsNow')} aside={describeSize(plan.targets)}>
        {hasTrims(plan.trims) && <AdaptedNote plan={plan} />}
        <TargetList
          targets={plan.targets}
          unit={coach.profile.unit}
          onOpen={liftId => navigation.navigate('LiftGuide', { liftId })}
        />
        <ChangesByCoach day={plan.day} />
      </Section>
      <List>
        <ScheduleRow routineId={routine.id} />
        <Row
          icon="copy"
          iconTone="accent"
          title={t('routines.duplicate')}
          onPress={() => newRoutine(routine.lifts)}
        />
      </List>
      <Button
        label={t('routines.delete.open')}
        variant="dangerLink"
        onPress={() => setIsDeleting(true)}
      />
      {isDeleting && (
        <ConfirmSheet
          isDestructive
          title={t('routines.delete.title', { name: routine.name })}
          text={isScheduled ? t('routines.delete.scheduled') : t('routines.delete.text')}
          confirmLabel={t('routines.delete.confirm')}
          onConfirm={context => {
            deleteRoutine(context, routine.id);
            navigation.goBack();
          }}
          onClose={() => setIsDeleting(false)}
        />
      )}
    </Screen>
  );
}

export function RoutineScreen({ route }: ScreenProps<'Routine'>): ReactNode {
  const routine = findRoutine(useCoachState().routines, route.params.routineId);
  if (routine) return <RoutineDetails routine={routine} />;
  return (
    <Screen header={<Header />}>
      <Intro title={t('routines.gone')} />
    </Screen>
  );
}
