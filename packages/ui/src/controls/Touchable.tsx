import { use, type ReactNode } from 'react';
import { Pressable, type PressableProps } from 'react-native';
import { BlockSecondTapContext } from './DoubleTapGuard';

type TouchableProps = Omit<PressableProps, 'onPress'> & {
  /** For a control that is meant to be tapped several times in a row, such as a stepper's. */
  isRepeatable?: boolean;
  onPress: () => void;
};

/** What every control is built on: a `Pressable` for which a double tap is one press. */
export function Touchable({ isRepeatable, onPress, ...pressable }: TouchableProps): ReactNode {
  const blockSecondTap = use(BlockSecondTapContext);

  function press(): void {
    if (!isRepeatable) blockSecondTap?.();
    onPress();
  }

  return <Pressable {...pressable} onPress={press} />;
}
