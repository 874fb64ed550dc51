import { Button } from '@rung/ui';
import { createContext, use, type ReactNode } from 'react';
import { t } from '@/i18n';

export const BeginFinishContext = createContext<(() => void) | null>(null);

type FinishButtonProps = { variant: 'link' | 'primary'; onPress?: () => void };

export function FinishButton({ variant, onPress }: FinishButtonProps): ReactNode {
  const beginFinish = use(BeginFinishContext);

  function press(): void {
    onPress?.();
    beginFinish?.();
  }

  return (
    <Button
      label={variant === 'link' ? t('session.finish.short') : t('session.finish.long')}
      variant={variant}
      onPress={press}
    />
  );
}
