import { EXERCISES, type ExerciseId } from '@rung/domain';
import { useMemo, type ReactNode } from 'react';
import { View } from 'react-native';
import { useMayMove } from '@/hooks/useMayMove';
import { t } from '@/i18n';
import { stageOf } from './geometry/framing';
import { MOVEMENTS } from './movements';
import { MovingFigure } from './MovingFigure';
import { Stills } from './Stills';

/** Lifts that stay near the floor get a lower picture, so that it is not mostly empty. */
const POINTS_PER_CM = 1.6;
const MIN_HEIGHT = 112;
const MAX_HEIGHT = 224;

type LiftFigureProps = { exerciseId: ExerciseId };

export function LiftFigure({ exerciseId }: LiftFigureProps): ReactNode {
  const mayMove = useMayMove();
  const movement = MOVEMENTS[exerciseId];
  const stage = useMemo(() => stageOf(movement), [movement]);
  const height = Math.max(MIN_HEIGHT, Math.min(MAX_HEIGHT, stage.top * POINTS_PER_CM));
  const label = t(mayMove ? 'figure.moving' : 'figure.stills', {
    lift: EXERCISES[exerciseId].name,
  });
  return (
    <View accessible role="img" aria-label={label} style={{ height }}>
      {mayMove ? (
        <MovingFigure movement={movement} stage={stage} />
      ) : (
        <Stills movement={movement} poses={movement.stills} />
      )}
    </View>
  );
}
