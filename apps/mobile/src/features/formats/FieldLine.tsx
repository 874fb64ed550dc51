import { clamp } from '@rung/domain';
import { Text } from '@rung/ui';
import type { PropsWithChildren, ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

type FieldLineProps = PropsWithChildren<{ name: string }>;

/** The room between the buttons grows with the text in it. */
const STEPPER_WIDTH = { buttons: 106, text: 54 };

/** A stepper with its name beside it, or above it where the two do not fit. */
export function FieldLine({ name, children }: FieldLineProps): ReactNode {
  const { fontScale } = useWindowDimensions();
  const width = STEPPER_WIDTH.buttons + STEPPER_WIDTH.text * clamp(fontScale, 1, 2);
  return (
    <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
      <Text variant="emphasis" className="grow-100" aria-hidden>
        {name}
      </Text>
      <View className="grow flex-row" style={{ width }}>
        {children}
      </View>
    </View>
  );
}
