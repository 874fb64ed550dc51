import { Text } from '@rung/ui';
import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

type FieldLineProps = PropsWithChildren<{ name: string }>;

/** A stepper with its name beside it. */
export function FieldLine({ name, children }: FieldLineProps): ReactNode {
  return (
    <View className="flex-row items-center gap-3">
      <Text variant="emphasis" className="flex-1" aria-hidden>
        {name}
      </Text>
      {children}
    </View>
  );
}
