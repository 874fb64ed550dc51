import { useIsFocused } from '@react-navigation/native';
import { Image } from 'expo-image';
import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  Easing,
  FadeIn,
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import grip from '@/assets/grip.jpg';
import morning from '@/assets/morning.jpg';
import pair from '@/assets/pair.jpg';
import row from '@/assets/row.jpg';
import squat from '@/assets/squat.jpg';
import step from '@/assets/step.jpg';
import swing from '@/assets/swing.jpg';
import { useCanAnimate } from '@/hooks/useCanAnimate';

const PHOTOS = [swing, morning, row, squat, pair, grip, step];
const SHOWN_MS = 5000;
const FADE_MS = 800;
const ZOOM = 1.07;

type PhotoProps = { turn: number; zooms: boolean };

function Photo({ turn, zooms }: PhotoProps): ReactNode {
  const scale = useSharedValue(1);
  const zoomed = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  useEffect(() => {
    // Reanimated reads reduce motion only at launch, so `zooms` decides instead.
    const timing = {
      duration: SHOWN_MS + FADE_MS,
      easing: Easing.linear,
      reduceMotion: ReduceMotion.Never,
    };
    scale.set(zooms ? withTiming(ZOOM, timing) : 1);
  }, [scale, zooms]);

  return (
    <Animated.View entering={FadeIn.duration(FADE_MS)} style={StyleSheet.absoluteFill}>
      <Animated.View testID={`photo-${turn}`} style={[StyleSheet.absoluteFill, zoomed]}>
        <Image
          source={PHOTOS[turn % PHOTOS.length]}
          contentPosition="top"
          style={StyleSheet.absoluteFill}
        />
      </Animated.View>
    </Animated.View>
  );
}

export function Photos(): ReactNode {
  const isFocused = useIsFocused();
  const canAnimate = useCanAnimate();
  const [turn, setTurn] = useState(0);

  useEffect(() => {
    if (!isFocused) return;
    const interval = setInterval(() => setTurn(last => last + 1), SHOWN_MS);
    return () => clearInterval(interval);
  }, [isFocused]);

  // The last photo stays underneath while the new one fades in.
  const turns = turn === 0 ? [turn] : [turn - 1, turn];
  return turns.map(shown => <Photo key={shown} turn={shown} zooms={canAnimate && isFocused} />);
}
