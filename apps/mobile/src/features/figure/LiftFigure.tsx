import { clamp, EXERCISES, type CatalogueExerciseId } from '@rung/domain';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useCanAnimate } from '@/hooks/useCanAnimate';
import { t } from '@/i18n';
import { boundsOf } from './geometry/framing';
import { MOVEMENTS } from './movements';
import { MovingFigure } from './MovingFigure';
import { Stills } from './Stills';

/** Lifts that stay near the floor get a lower picture, so that it is not mostly empty. */
const POINTS_PER_CM = 1.6;
const MIN_HEIGHT = 112;
const MAX_HEIGHT = 224;

type LiftFigureProps = { exerciseId: CatalogueExerciseId };

export function LiftFigure({ exerciseId }: LiftFigureProps): ReactNode {
  const canAnimate = useCanAnimate();
  const movement = MOVEMENTS[exerciseId];
  const bounds = boundsOf(movement);
  const height = clamp(bounds.top * POINTS_PER_CM, MIN_HEIGHT, MAX_HEIGHT);
  const label = t(canAnimate ? 'figure.moving' : 'figure.stills', {
    lift: EXERCISES[exerciseId].name,
  });
  return (
    <View accessible role="img" aria-label={label} style={{ height }}>
      {canAnimate ? (
        <MovingFigure movement={movement} bounds={bounds} />
      ) : (
        <Stills movement={movement} poses={movement.stills} />
      )}
    </View>
  );
}
