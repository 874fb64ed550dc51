import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { Field, type BoundTo } from '@/components/forms/Field';
import { t } from '@/i18n';

type EmailFieldProps<Values extends FieldValues, Parsed> = BoundTo<Values, Parsed> & {
  requestError: Error | null;
};

export function EmailField<Values extends FieldValues, Parsed>(
  field: EmailFieldProps<Values, Parsed>,
): ReactNode {
  return (
    <Field
      {...field}
      label={t('account.email')}
      keyboardType="email-address"
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete="email"
    />
  );
}
