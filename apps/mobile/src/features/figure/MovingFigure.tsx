import { useIsFocused } from '@react-navigation/native';
import { useEffect, type ReactNode } from 'react';
import Animated, {
  cancelAnimation,
  Easing,
  ReduceMotion,
  useAnimatedProps,
  useDerivedValue,
  useSharedValue,
  withRepeat,
  withTiming,
  type DerivedValue,
} from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';
import { draw, LAYERS, type Drawing, type Layer } from './geometry/drawing';
import { viewBoxOf } from './geometry/framing';
import type { Box, Movement } from './geometry/pose';
import { durationOf, poseAt } from './geometry/timeline';
import { Room } from './Room';
import { usePaints, type Paint } from './usePaints';

const AnimatedPath = Animated.createAnimatedComponent(Path);

const EMPTY_PATH = 'M0 0';

type MovingLayerProps = { drawing: DerivedValue<Drawing>; layer: Layer; paint: Paint };

function MovingLayer({ drawing, layer, paint }: MovingLayerProps): ReactNode {
  const path = useAnimatedProps(() => ({ d: drawing.get()[layer] ?? EMPTY_PATH }));
  return <AnimatedPath testID={`moving-${layer}`} animatedProps={path} {...paint} />;
}

type MovingFigureProps = { movement: Movement; bounds: Box };

export function MovingFigure({ movement, bounds }: MovingFigureProps): ReactNode {
  const { keyframes, load, furniture } = movement;
  const isFocused = useIsFocused();
  const paints = usePaints();
  const seconds = useSharedValue(0);
  const drawing = useDerivedValue(() => draw(poseAt(keyframes, seconds.get()), load));

  useEffect(() => {
    if (!isFocused) return;
    const duration = durationOf(keyframes);
    // Reanimated reads reduce motion only at launch, so `LiftFigure` decides instead.
    const reduceMotion = ReduceMotion.Never;
    const once = withTiming(duration, {
      duration: duration * 1000,
      easing: Easing.linear,
      reduceMotion,
    });
    seconds.set(0);
    seconds.set(withRepeat(once, -1, false, undefined, reduceMotion));
    return () => cancelAnimation(seconds);
  }, [isFocused, keyframes, seconds]);

  return (
    <Svg width="100%" height="100%" viewBox={viewBoxOf(bounds)}>
      <Room floor={bounds} furniture={furniture} />
      {LAYERS.map(layer => (
        <MovingLayer key={layer} drawing={drawing} layer={layer} paint={paints[layer]} />
      ))}
    </Svg>
  );
}
