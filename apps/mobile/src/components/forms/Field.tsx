import { TextField, type TextFieldProps } from '@rung/ui';
import { useState, type ReactNode } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { describeError, fieldOf } from '@/application/errors';
import { useReportEdit } from './useReportEdit';

export type BoundTo<Values extends FieldValues, Parsed> = {
  control: Control<Values, unknown, Parsed>;
  name: FieldPath<Values>;
};

type FieldProps<Values extends FieldValues, Parsed> = TextFieldProps &
  BoundTo<Values, Parsed> & {
    /** What the server said, which shows here if it is about this field, until that is edited. */
    requestError?: Error | null;
  };

export function Field<Values extends FieldValues, Parsed>({
  control,
  name,
  requestError,
  ...textField
}: FieldProps<Values, Parsed>): ReactNode {
  const { field, fieldState } = useController({ control, name });
  useReportEdit(fieldState.isDirty);
  const [outdatedError, setOutdatedError] = useState<Error | null>();
  const isRefused = fieldOf(requestError) === name && requestError !== outdatedError;
  const error = fieldState.error?.message ?? (isRefused ? describeError(requestError) : undefined);

  function edit(text: string): void {
    setOutdatedError(requestError);
    field.onChange(text);
  }

  return <TextField {...textField} value={field.value} onChangeText={edit} error={error} />;
}
