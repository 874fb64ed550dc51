import { followingTarget, fullPositionOf, type DecidedLift } from '@rung/domain';
import { Card, Text } from '@rung/ui';
import type { ReactNode } from 'react';
import { LiftLadder } from '@/features/lifts/LiftLadder';
import { MovementsLine } from '@/features/lifts/MovementsLine';
import { useShortLiftName } from '@/hooks/useLiftName';
import { useCoachState } from '@/hooks/useUserContext';

type LeadingLadderProps = { lift: DecidedLift };

/** The ladder of the lift that the headline is about. */
export function LeadingLadder({ lift }: LeadingLadderProps): ReactNode {
  const nameOf = useShortLiftName();
  const target = followingTarget(useCoachState(), lift);
  if (!target) return null;

  return (
    <Card>
      <Text variant="emphasis">{nameOf(target.liftId)}</Text>
      <MovementsLine liftId={target.liftId} />
      <LiftLadder liftId={target.liftId} position={fullPositionOf(target)} />
    </Card>
  );
}
