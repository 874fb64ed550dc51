import { List, Row } from '@rung/ui';
import type { ReactNode } from 'react';
import { plannedSteps } from '@/application/handsFree/plan';
import { changePreferences } from '@/application/preferences';
import { useRunAction } from '@/hooks/useRunAction';
import { useTraining } from '@/hooks/useUserContext';
import { t } from '@/i18n';

type HandsFreeOfferProps = { mode: 'camera' | 'clock'; onAccepted?: () => void };

/** Turns hands-free on, for this session and those after it. Not shown with nothing to lead. */
export function HandsFreeOffer({ mode, onAccepted }: HandsFreeOfferProps): ReactNode {
  const run = useRunAction();
  const canOffer = useTraining(
    state => state.preferences.handsFree === 'off' && plannedSteps(state).length > 0,
  );
  if (!canOffer) return null;

  const accept = (): void =>
    run(context => {
      changePreferences(context, { handsFree: mode });
      onAccepted?.();
    });

  return (
    <List>
      <Row
        isHighlighted
        icon="volume-2"
        tone="accent"
        title={t(`handsFree.offer.${mode}.title`)}
        detail={t(`handsFree.offer.${mode}.detail`)}
        onPress={accept}
      />
    </List>
  );
}
