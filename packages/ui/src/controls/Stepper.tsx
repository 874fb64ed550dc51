import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '../content/Text';
import { FieldError } from './FieldError';
import { IconButton } from './IconButton';
import { Input } from './Input';

type StepperProps = {
  labels: { value: string; less: string; more: string };
  unit: string;
  /** Text, so that whatever was typed stays as it was typed. */
  value: string;
  keyboardType: 'number-pad' | 'decimal-pad';
  error: string | undefined;
  onType: (text: string) => void;
  onStep: (direction: 1 | -1) => void;
};

export function Stepper({
  labels,
  unit,
  value,
  keyboardType,
  error,
  onType,
  onStep,
}: StepperProps): ReactNode {
  return (
    <View className="gap-1">
      <View
        className={`flex-row items-center rounded-hero border bg-page p-1 ${error ? 'border-danger' : 'border-transparent'}`}
      >
        <IconButton isRepeatable icon="minus" label={labels.less} onPress={() => onStep(-1)} />
        <View className="flex-1">
          <Input
            aria-label={labels.value}
            value={value}
            onChangeText={onType}
            keyboardType={keyboardType}
            returnKeyType="done"
            selectTextOnFocus
            className="min-h-12 w-full px-0 pt-0 pb-4 text-center font-display text-input-large text-strong"
          />
          <Text
            variant="caption"
            tone="quiet"
            className="pointer-events-none -mt-4 text-center"
            aria-hidden
          >
            {unit}
          </Text>
        </View>
        <IconButton isRepeatable icon="plus" label={labels.more} onPress={() => onStep(1)} />
      </View>
      <FieldError message={error} />
    </View>
  );
}
