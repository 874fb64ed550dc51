import type { ReactNode } from 'react';
import { View, type TextInputProps } from 'react-native';
import { Text } from '../content/Text';
import { FieldError } from './FieldError';
import { Input } from './Input';

export type TextFieldProps = TextInputProps & {
  label: string;
  hint?: string;
  error?: string;
  trailing?: ReactNode;
};

export function TextField({
  label,
  hint,
  error,
  trailing,
  className = '',
  ...input
}: TextFieldProps): ReactNode {
  return (
    <View className={`gap-1.5 ${className}`}>
      <Text variant="label" aria-hidden>
        {label}
      </Text>
      <View
        className={`flex-row items-center rounded-control border bg-card ${error ? 'border-danger' : 'border-outline'}`}
      >
        <Input
          aria-label={label}
          textAlignVertical={input.multiline ? 'top' : 'center'}
          className={`min-w-0 flex-1 rounded-control px-4 font-body text-input text-strong ${input.multiline ? 'max-h-40 min-h-28 py-3' : 'min-h-14'}`}
          {...input}
        />
        {trailing}
      </View>
      <FieldError message={error} />
      {hint !== undefined && !error && (
        <Text variant="small" tone="quiet">
          {hint}
        </Text>
      )}
    </View>
  );
}
