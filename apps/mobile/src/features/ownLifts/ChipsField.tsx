import { Chip, FieldError, Text } from '@rung/ui';
import type { ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { View } from 'react-native';
import type { BoundTo } from '@/components/forms/Field';
import { useReportEdit } from '@/components/forms/useReportEdit';

type ChipsFieldProps<Values extends FieldValues, Parsed, Value> = BoundTo<Values, Parsed> & {
  label: string;
  hint?: string;
  values: readonly Value[];
  labelOf: (value: Value) => string;
};

/** One of a few short answers. */
export function ChipsField<Values extends FieldValues, Parsed, Value extends string | number>({
  label,
  hint,
  values,
  labelOf,
  ...binding
}: ChipsFieldProps<Values, Parsed, Value>): ReactNode {
  const { field, fieldState } = useController(binding);
  useReportEdit(fieldState.isDirty);
  return (
    <View className="gap-1.5">
      <Text role="heading" variant="label">
        {label}
      </Text>
      <View className="flex-row flex-wrap gap-2">
        {values.map(value => (
          <Chip
            key={value}
            label={labelOf(value)}
            isSelected={value === field.value}
            onPress={() => field.onChange(value)}
          />
        ))}
      </View>
      <FieldError message={fieldState.error?.message} />
      {hint !== undefined && (
        <Text variant="small" tone="quiet">
          {hint}
        </Text>
      )}
    </View>
  );
}
