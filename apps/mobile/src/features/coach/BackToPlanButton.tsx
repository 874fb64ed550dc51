import { Button } from '@rung/ui';
import type { ReactNode } from 'react';
import { undoAdaptation } from '@/application/adaptation';
import { useRunAction } from '@/hooks/useRunAction';
import { useStackNavigation } from '@/hooks/useStackNavigation';
import { t } from '@/i18n';

export function BackToPlanButton(): ReactNode {
  const navigation = useStackNavigation();
  const run = useRunAction();
  const undo = (): void =>
    run(context => {
      undoAdaptation(context);
      navigation.popTo('Tabs', { screen: 'Home' });
    });

  return <Button label={t('coach.adapt.backToPlan')} variant="secondary" onPress={undo} />;
}
