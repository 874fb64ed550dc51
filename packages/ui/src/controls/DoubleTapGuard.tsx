import {
  createContext,
  useEffect,
  useRef,
  useState,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import { View, type GestureResponderEvent } from 'react-native';

/** The second tap of a double tap comes this soon after the first, and lands this near to it. */
const DOUBLE_TAP_MS = 400;
const RADIUS = 24;

type Spot = { x: number; y: number };

function isNear(a: Spot, b: Spot): boolean {
  return Math.abs(a.x - b.x) <= RADIUS && Math.abs(a.y - b.y) <= RADIUS;
}

/** Lets a control say that it was pressed. */
export const BlockSecondTapContext = createContext<(() => void) | null>(null);

/**
 * Keeps the second tap of a double tap from whatever the first one brought under the finger.
 * After a press, an invisible view covers that one spot for a moment. Taps elsewhere go through.
 */
export function DoubleTapGuard({ children }: PropsWithChildren): ReactNode {
  const touched = useRef<Spot | null>(null);
  const blocked = useRef<Spot | null>(null);
  const [cover, setCover] = useState<Spot | null>(null);

  function blockSecondTap(): void {
    blocked.current = touched.current;
    setCover(touched.current);
  }

  /** On a busy phone the second tap can land before the cover is drawn, so it is caught here too. */
  function catchesTouch({ nativeEvent: { pageX, pageY } }: GestureResponderEvent): boolean {
    touched.current = { x: pageX, y: pageY };
    return blocked.current !== null && isNear(blocked.current, touched.current);
  }

  useEffect(() => {
    if (!cover) return;
    const timeout = setTimeout(() => {
      blocked.current = null;
      setCover(null);
    }, DOUBLE_TAP_MS);
    return () => clearTimeout(timeout);
  }, [cover]);

  return (
    <View className="flex-1 overflow-hidden" onStartShouldSetResponderCapture={catchesTouch}>
      <BlockSecondTapContext value={blockSecondTap}>{children}</BlockSecondTapContext>
      {cover && (
        <View
          collapsable={false}
          className="absolute select-none"
          style={{
            left: cover.x - RADIUS,
            top: cover.y - RADIUS,
            width: 2 * RADIUS,
            height: 2 * RADIUS,
          }}
        />
      )}
    </View>
  );
}
