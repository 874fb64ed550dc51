import { differencesBetween, withBellChanges, withChoice } from '@rung/domain';
import { Button, FieldError, Intro, Screen, Section } from '@rung/ui';
import { dequal } from 'dequal/lite';
import { useState, type ReactNode } from 'react';
import { changeProfile } from '@/application/choices';
import { Header } from '@/components/Header';
import { BACK_WITHOUT_ASKING, LeaveGuard } from '@/components/LeaveGuard';
import { DifferenceList } from '@/features/lifts/DifferenceList';
import { useRunAction } from '@/hooks/useRunAction';
import { useCoachState } from '@/hooks/useUserContext';
import { t } from '@/i18n';
import type { ScreenProps } from '@/routes';
import { BellPicker } from './BellPicker';

export function BellsScreen({ route, navigation }: ScreenProps<'Bells'>): ReactNode {
  const run = useRunAction();
  const coach = useCoachState();
  const addKg = route.params?.addKg ?? [];
  const initialKg = [...coach.profile.bellsKg.filter(kg => !addKg.includes(kg)), ...addKg].sort(
    (a, b) => a - b,
  );
  // Only the user's changes are kept here, so that a bell from another phone joins the list.
  const [edit, setEdit] = useState({ beforeKg: initialKg, afterKg: initialKg });
  const bellsKg = withBellChanges(initialKg, edit.beforeKg, edit.afterKg);
  const setBellsKg = (afterKg: number[]): void => setEdit({ beforeKg: initialKg, afterKg });
  const preview = withChoice(coach, { kind: 'change_profile', changes: { bellsKg } });

  const save = (): void =>
    run(context => {
      changeProfile(context, { bellsKg });
      navigation.dispatch(BACK_WITHOUT_ASKING);
    });

  return (
    <Screen
      header={<Header />}
      footer={<Button label={t('common.save')} isDisabled={bellsKg.length === 0} onPress={save} />}
    >
      <Intro title={t('onboarding.bells.title')} text={t('onboarding.bells.text')} />
      <BellPicker bellsKg={bellsKg} unit={coach.profile.unit} onChange={setBellsKg} />
      {bellsKg.length === 0 ? (
        <FieldError message={t('profile.bells.none')} />
      ) : (
        <Section title={t('profile.bells.effect')}>
          <DifferenceList differences={differencesBetween(coach, preview)} />
        </Section>
      )}
      <LeaveGuard hasChanges={!dequal(bellsKg, initialKg)} />
    </Screen>
  );
}
