import { TextField, type TextFieldProps } from '@rung/ui';
import type { ReactNode } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import type { Problem } from '@/hooks/useRequest';

export type BoundTo<Values extends FieldValues, Parsed> = {
  control: Control<Values, unknown, Parsed>;
  name: FieldPath<Values>;
};

type FieldProps<Values extends FieldValues, Parsed> = TextFieldProps &
  BoundTo<Values, Parsed> & {
    /** What the server said, which shows here if it is about this field. */
    problem?: Problem | null;
  };

export function Field<Values extends FieldValues, Parsed>({
  control,
  name,
  problem,
  ...textField
}: FieldProps<Values, Parsed>): ReactNode {
  const { field, fieldState } = useController({ control, name });
  const error =
    fieldState.error?.message ?? (problem?.field === name ? problem.message : undefined);
  return (
    <TextField {...textField} value={field.value} onChangeText={field.onChange} error={error} />
  );
}
