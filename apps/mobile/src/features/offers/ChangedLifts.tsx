import { nameWithVariation, positionOf, type LiftId } from '@rung/domain';
import { Button, List, Row } from '@rung/ui';
import type { ReactNode } from 'react';
import { choose } from '@/application/choices';
import { useRunAction } from '@/hooks/useRunAction';
import { useCoachState } from '@/hooks/useUserContext';
import { t } from '@/i18n';
import { describeDose } from '@/i18n/describe';
import { listMovements, withMovements } from '@/i18n/movements';

type ChangedLiftsProps = { liftIds: LiftId[] };

/** Lifts that the user has changed, each with the way to undo that. */
export function ChangedLifts({ liftIds }: ChangedLiftsProps): ReactNode {
  const run = useRunAction();
  const coach = useCoachState();
  if (liftIds.length === 0) return null;

  return (
    <List>
      {liftIds.map(liftId => {
        const position = positionOf(coach, liftId);
        return (
          <Row
            key={liftId}
            icon="circle-check"
            iconTone="positive"
            title={nameWithVariation(coach, liftId, position?.variation)}
            detail={
              position
                ? withMovements(
                    liftId,
                    t('offers.changed', {
                      dose: describeDose(liftId, position, coach.profile.unit),
                    }),
                  )
                : listMovements(liftId)
            }
            trailing={
              <Button
                label={t('offers.undo')}
                variant="link"
                onPress={() =>
                  run(context => choose(context, { kind: 'undo_lift_change', liftId }))
                }
              />
            }
          />
        );
      })}
    </List>
  );
}
