import { nameWithVariation, type LiftId, type Target, type Unit } from '@rung/domain';
import { List, Row } from '@rung/ui';
import type { ReactNode } from 'react';
import { useCoachState } from '@/hooks/useUserContext';
import { describeDose } from '@/i18n/describe';
import { joinWithDots } from '@/i18n/format';
import { withMovements } from '@/i18n/movements';
import { describePair } from '@/i18n/routines';
import { LoadBell } from './LoadBell';

type TargetListProps = { targets: Target[]; unit: Unit; onOpen?: (liftId: LiftId) => void };

export function TargetList({ targets, unit, onOpen }: TargetListProps): ReactNode {
  const coach = useCoachState();
  return (
    <List>
      {targets.map(({ liftId, ...dose }, index) => (
        <Row
          // Rows hold no state, so another day's lifts can reuse them.
          key={index}
          leading={<LoadBell liftId={liftId} loadKg={dose.loadKg} unit={unit} height={40} />}
          title={nameWithVariation(coach, liftId, dose.variation)}
          detail={withMovements(
            liftId,
            joinWithDots(describeDose(liftId, dose, unit), describePair(coach, targets, dose)),
          )}
          onPress={onOpen && (() => onOpen(liftId))}
        />
      ))}
    </List>
  );
}
