import { CODE_MINUTES } from '@rung/contract';
import { Text } from '@rung/ui';
import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { Field, type BoundTo } from '@/components/forms/Field';
import { t } from '@/i18n';

type CodeFieldProps<Values extends FieldValues, Parsed> = BoundTo<Values, Parsed> & {
  sentTo: string;
  requestError: Error | null;
  onSubmit?: () => void;
};

export function CodeField<Values extends FieldValues, Parsed>({
  sentTo,
  onSubmit,
  ...field
}: CodeFieldProps<Values, Parsed>): ReactNode {
  return (
    <>
      <Text tone="quiet">{t('account.codeSent', { email: sentTo, minutes: CODE_MINUTES })}</Text>
      <Field
        {...field}
        label={t('account.code')}
        keyboardType="number-pad"
        autoComplete="one-time-code"
        onSubmitEditing={onSubmit}
      />
    </>
  );
}
