import { IconButton } from '@rung/ui';
import { useState, type ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { Field, type BoundTo } from '@/components/forms/Field';
import { t } from '@/i18n';

type PasswordFieldProps<Values extends FieldValues, Parsed> = BoundTo<Values, Parsed> & {
  label?: string;
  isNew: boolean;
  requestError: Error | null;
  onSubmit: () => void;
};

export function PasswordField<Values extends FieldValues, Parsed>({
  label = t('account.password'),
  isNew,
  onSubmit,
  ...field
}: PasswordFieldProps<Values, Parsed>): ReactNode {
  const [isShown, setIsShown] = useState(false);
  return (
    <Field
      {...field}
      label={label}
      hint={isNew ? t('account.passwordHint') : undefined}
      secureTextEntry={!isShown}
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      returnKeyType="go"
      onSubmitEditing={onSubmit}
      trailing={
        <IconButton
          icon={isShown ? 'eye-off' : 'eye'}
          label={isShown ? t('account.hidePassword') : t('account.showPassword')}
          onPress={() => setIsShown(!isShown)}
        />
      }
    />
  );
}
