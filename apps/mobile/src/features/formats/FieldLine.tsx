import { Text } from '@rung/ui';
import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

type FieldLineProps = PropsWithChildren<{ name: string }>;

/** A stepper with its name beside it, or above it where the two do not fit. */
export function FieldLine({ name, children }: FieldLineProps): ReactNode {
  return (
    <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
      <Text variant="emphasis" className="grow-100" aria-hidden>
        {name}
      </Text>
      <View className="w-40 grow flex-row">{children}</View>
    </View>
  );
}
