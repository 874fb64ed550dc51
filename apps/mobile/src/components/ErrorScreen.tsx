import { Button, EmptyState, Screen } from '@rung/ui';
import type { ReactNode } from 'react';
import { t } from '@/i18n';

type ErrorScreenProps = { kind: 'screen' | 'start' | 'update'; onRetry?: () => void };

export function ErrorScreen({ kind, onRetry }: ErrorScreenProps): ReactNode {
  return (
    <Screen>
      <EmptyState
        icon="circle-exclamation-point"
        title={t(`app.errors.${kind}.title`)}
        text={t(`app.errors.${kind}.text`)}
        action={onRetry && <Button label={t('common.tryAgain')} onPress={onRetry} />}
      />
    </Screen>
  );
}
