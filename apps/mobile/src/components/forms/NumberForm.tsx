import { zodResolver } from '@hookform/resolvers/zod';
import { Button } from '@rung/ui';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { t } from '@/i18n';
import { Field } from './Field';
import type { TypedNumber } from './typedNumbers';

type NumberFormProps = {
  label: string;
  schema: TypedNumber;
  initial?: number | null;
  submitLabel?: string;
  onSubmit: (value: number) => void;
};

/** A form that asks for one number. */
export function NumberForm({
  label,
  schema,
  initial,
  submitLabel,
  onSubmit,
}: NumberFormProps): ReactNode {
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(z.object({ value: schema })),
    defaultValues: { value: String(initial ?? '') },
  });
  const submit = (): void => void handleSubmit(({ value }) => onSubmit(value))();

  return (
    <>
      <Field
        control={control}
        name="value"
        label={label}
        keyboardType="decimal-pad"
        selectTextOnFocus
        onSubmitEditing={submit}
      />
      <Button label={submitLabel ?? t('common.save')} onPress={submit} />
    </>
  );
}
