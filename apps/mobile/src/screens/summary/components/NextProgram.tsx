import { adviseNextProgram, getProgram, type RetestRow } from '@rung/domain';
import { Section, Text } from '@rung/ui';
import type { ReactNode } from 'react';
import { FamilyCard } from '@/components/FamilyCard';
import { useStack } from '@/hooks/useStack';
import { useProfile } from '@/hooks/useUser';
import { t } from '@/i18n';

type NextProgramProps = { programId: string; retest: RetestRow[] };

export function NextProgram({ programId, retest }: NextProgramProps): ReactNode {
  const stack = useStack();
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
        onPress={() => stack.navigate('Program', { familyId: family.id, daysPerWeek })}
      />
    </Section>
  );
}
