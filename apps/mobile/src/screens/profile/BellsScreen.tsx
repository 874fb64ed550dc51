import { differencesBetween, replay } from '@rung/domain';
import { Button, FieldError, Intro, Screen, Section } from '@rung/ui';
import { dequal } from 'dequal/lite';
import { useState, type ReactNode } from 'react';
import { changeProfile } from '@/application/choices';
import { DifferenceList } from '@/components/DifferenceList';
import { Header } from '@/components/Header';
import { BACK_AFTER_SAVING, LeaveGuard } from '@/components/LeaveGuard';
import { BellPicker } from '@/components/profile/BellPicker';
import { useAttempt } from '@/hooks/useAttempt';
import { useCoach } from '@/hooks/useUser';
import { t } from '@/i18n';
import type { ScreenProps } from '@/routes';

export function BellsScreen({ route, navigation }: ScreenProps<'Bells'>): ReactNode {
  const attempt = useAttempt();
  const coach = useCoach();
  const addKg = route.params?.addKg ?? [];
  const initialKg = [...coach.profile.bellsKg.filter(kg => !addKg.includes(kg)), ...addKg].sort(
    (a, b) => a - b,
  );
  const [bellsKg, setBellsKg] = useState(initialKg);
  const preview = replay(coach, [
    { kind: 'change_profile', changes: { bellsKg }, id: 'preview', at: coach.lastEntryAt },
  ]).coach;

  const save = (): void =>
    attempt(user => {
      changeProfile(user, { bellsKg });
      navigation.dispatch(BACK_AFTER_SAVING);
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
