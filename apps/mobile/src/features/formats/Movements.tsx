import { COMPLEXES, formatAmount, isTimedBySide, type ComplexId } from '@rung/domain';
import { List, Row, Section, StepNumber } from '@rung/ui';
import type { ReactNode } from 'react';
import type { AgendaLift } from '@/application/session/agenda';
import { nextAmounts } from '@/features/session/stages/liftStage';
import { TodaysCue } from '@/features/session/TodaysCue';
import { useLiftName } from '@/hooks/useLiftName';
import { useStackNavigation } from '@/hooks/useStackNavigation';
import { useCoachState } from '@/hooks/useUserContext';
import { t } from '@/i18n';

type MovementsProps = { lift: AgendaLift; complexId: ComplexId };

/** A complex's movements in order, each with its own reps. */
export function Movements({ lift, complexId }: MovementsProps): ReactNode {
  const nameOf = useLiftName();
  const navigation = useStackNavigation();
  const amounts = nextAmounts(useCoachState(), lift);
  const { movements, sides } = COMPLEXES[complexId];
  const hasBothSides = sides === 2 && !isTimedBySide(lift.target?.ranges.format);

  return (
    <Section
      title={t('session.complex.chain')}
      aside={hasBothSides ? t('session.complex.sides') : undefined}
    >
      <List>
        {movements.map((liftId, index) => (
          <Row
            key={liftId}
            leading={<StepNumber number={index + 1} />}
            title={nameOf(liftId)}
            value={formatAmount(liftId, amounts[index] ?? 0)}
            onPress={() => navigation.navigate('LiftGuide', { liftId })}
          />
        ))}
      </List>
      <TodaysCue liftId={complexId} />
    </Section>
  );
}
