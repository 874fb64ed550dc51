import type { LiftId } from '@rung/domain';
import { Text } from '@rung/ui';
import type { ReactNode } from 'react';
import { listMovements } from '@/i18n/movements';

type MovementsLineProps = { liftId: LiftId };

/** Goes under a lift's name. Draws nothing unless the lift is a complex. */
export function MovementsLine({ liftId }: MovementsLineProps): ReactNode {
  const movements = listMovements(liftId);
  if (!movements) return null;
  return (
    <Text variant="small" tone="quiet">
      {movements}
    </Text>
  );
}
