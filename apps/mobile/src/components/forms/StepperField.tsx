import { clamp, parseDecimal, type Limit } from '@rung/domain';
import { Stepper } from '@rung/ui';
import type { ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { View } from 'react-native';
import useLatestCallback from 'use-latest-callback';
import { t } from '@/i18n';
import type { BoundTo } from './Field';
import { useReportEdit } from './useReportEdit';

export type StepFrom = (value: number, direction: 1 | -1) => number;

type StepperFieldProps<Values extends FieldValues, Parsed> = BoundTo<Values, Parsed> & {
  label: string;
  unit: string;
  hasDecimals?: boolean;
  stepFrom: StepFrom;
};

export function stepsOf(size: number, { min, max }: Limit): StepFrom {
  return (value, direction) => clamp(Math.round(value) + direction * size, min, max);
}

export function StepperField<Values extends FieldValues, Parsed>({
  control,
  name,
  label,
  unit,
  hasDecimals,
  stepFrom,
}: StepperFieldProps<Values, Parsed>): ReactNode {
  const { field, fieldState } = useController({ control, name });
  useReportEdit(fieldState.isDirty);
  // It stays the same as the value changes, so that the buttons are not drawn again.
  const step = useLatestCallback((direction: 1 | -1) =>
    field.onChange(String(stepFrom(parseDecimal(field.value) ?? 0, direction))),
  );

  return (
    <View className="min-w-40 flex-1">
      <Stepper
        labels={{
          value: label,
          less: t('forms.less', { label }),
          more: t('forms.more', { label }),
        }}
        unit={unit}
        value={field.value}
        keyboardType={hasDecimals ? 'decimal-pad' : 'number-pad'}
        error={fieldState.error?.message}
        onType={field.onChange}
        onStep={step}
      />
    </View>
  );
}
