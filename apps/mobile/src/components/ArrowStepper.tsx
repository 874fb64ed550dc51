import { IconButton, Text } from '@rung/ui';
import type { ReactNode } from 'react';
import { View } from 'react-native';

type Arrow = { label: string; isDisabled?: boolean };

type ArrowStepperProps = {
  value: string | number;
  previous: Arrow;
  next: Arrow;
  onStep: (direction: 1 | -1) => void;
};

export function ArrowStepper({ value, previous, next, onStep }: ArrowStepperProps): ReactNode {
  return (
    <View className="flex-row items-center rounded-full bg-sunken p-1">
      <IconButton {...previous} isRepeatable icon="chevron-left" onPress={() => onStep(-1)} />
      <Text variant="emphasis" className="flex-1 text-center" aria-live="polite">
        {value}
      </Text>
      <IconButton {...next} isRepeatable icon="chevron-right" onPress={() => onStep(1)} />
    </View>
  );
}
