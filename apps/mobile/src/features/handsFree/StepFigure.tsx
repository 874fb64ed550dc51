import { isComplex, isOwnLift, type HandsFreeStep } from '@rung/domain';
import type { ReactNode } from 'react';
import type { Movement } from '@/features/figure/geometry/pose';
import { MOVEMENTS } from '@/features/figure/movements';
import { DRILL_MOVEMENTS } from '@/features/figure/movements/drills';
import { Stills } from '@/features/figure/Stills';

function movementOf(step: HandsFreeStep): Movement | null {
  if (step.kind === 'drill') return DRILL_MOVEMENTS[step.drillId];
  const { liftId } = step.kind === 'ramp_up' ? step : step.target;
  return isComplex(liftId) || isOwnLift(liftId) ? null : MOVEMENTS[liftId];
}

type StepFigureProps = { step: HandsFreeStep };

export function StepFigure({ step }: StepFigureProps): ReactNode {
  const movement = movementOf(step);
  return movement && <Stills movement={movement} poses={movement.stills} />;
}
