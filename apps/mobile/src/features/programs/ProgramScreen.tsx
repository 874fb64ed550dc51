import {
  DAYS_PER_WEEK,
  formatWeight,
  LIMITS,
  mainLiftsOf,
  ownedLoads,
  programOf,
  queuedDay,
} from '@rung/domain';
import { Banner, Button, Screen, Section, Segments } from '@rung/ui';
import { useState, type ReactNode } from 'react';
import { Header } from '@/components/Header';
import { useCoachState } from '@/hooks/useUserContext';
import { t } from '@/i18n';
import type { ScreenProps } from '@/routes';
import { FamilyCard } from './FamilyCard';
import { StartProgramSheet } from './StartProgramSheet';
import { Weeks } from './Weeks';

export function ProgramScreen({ route, navigation }: ScreenProps<'Program'>): ReactNode {
  const { familyId, daysPerWeek } = route.params;
  const program = programOf(familyId, daysPerWeek);
  const { family } = program;
  const { enrollment, profile } = useCoachState();
  const [isStarting, setIsStarting] = useState(false);

  const active = enrollment && queuedDay(enrollment);
  const currentWeek = active?.program.family === family ? active.week : null;
  const lacksPair =
    family.needsPair &&
    mainLiftsOf(family).some(liftId => ownedLoads(liftId, profile).length === 0);
  const start = (): void => setIsStarting(true);

  return (
    <Screen
      header={<Header />}
      footer={
        active?.program !== program ? (
          <Button
            label={
              currentWeek === null
                ? t('programs.start')
                : t('programs.switchDays', { days: daysPerWeek })
            }
            onPress={start}
          />
        ) : (
          <Button label={t('programs.restart')} variant="secondary" onPress={start} />
        )
      }
    >
      <FamilyCard
        isHero
        {...program}
        status={
          currentWeek === null
            ? undefined
            : t('programs.weekOf', { week: currentWeek, weeks: family.weeks })
        }
      />
      {family.equipment === 'kb_barbell' && (
        <Banner
          tone="accent"
          icon="info"
          message={t('programs.barbell', { most: formatWeight(LIMITS.loadKg.max, profile.unit) })}
        />
      )}
      {family.needsPullUpBar && (
        <Banner tone="accent" icon="info" message={t('programs.pullUpBar')} />
      )}
      {lacksPair && <Banner tone="accent" icon="info" message={t('programs.noPair')} />}
      <Section title={t('programs.daysAWeek')}>
        <Segments
          label={t('programs.daysAWeek')}
          values={DAYS_PER_WEEK}
          selected={daysPerWeek}
          labelOf={days => t('programs.days', { days })}
          onSelect={days => navigation.setParams({ daysPerWeek: days })}
        />
      </Section>
      <Weeks program={program} firstShown={currentWeek ?? 1} />
      {isStarting && <StartProgramSheet program={program} onClose={() => setIsStarting(false)} />}
    </Screen>
  );
}
