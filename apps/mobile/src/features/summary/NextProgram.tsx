import { adviseNextProgram, getProgram, type RetestRow } from '@rung/domain';
import { Section, Text } from '@rung/ui';
import type { ReactNode } from 'react';
import { FamilyCard } from '@/features/programs/FamilyCard';
import { useStackNavigation } from '@/hooks/useStackNavigation';
import { useProfile } from '@/hooks/useUserContext';
import { t } from '@/i18n';

type NextProgramProps = { programId: string; retest: RetestRow[] };

export function NextProgram({ programId, retest }: NextProgramProps): ReactNode {
  const navigation = useStackNavigation();
  const { program, why } = adviseNextProgram(useProfile(), getProgram(programId), retest);
  const { family, daysPerWeek } = program;
  return (
    <Section title={t('summary.startNext')}>
      <Text variant="small" tone="quiet">
        {t(`summary.nextReasons.${why}`)}
      </Text>
      <FamilyCard
        family={family}
        daysPerWeek={daysPerWeek}
        onPress={() => navigation.navigate('Program', { familyId: family.id, daysPerWeek })}
      />
    </Section>
  );
}
