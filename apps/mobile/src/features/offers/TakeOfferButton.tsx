import {
  bellCountOf,
  bellKgOf,
  choiceToTake,
  countTo,
  explainOffer,
  type Offer,
} from '@rung/domain';
import { Button } from '@rung/ui';
import type { ReactNode } from 'react';
import { choose } from '@/application/choices';
import { useRunAction } from '@/hooks/useRunAction';
import { useStackNavigation } from '@/hooks/useStackNavigation';
import { useCoachState } from '@/hooks/useUserContext';

type TakeOfferButtonProps = { offer: Offer };

export function TakeOfferButton({ offer }: TakeOfferButtonProps): ReactNode {
  const navigation = useStackNavigation();
  const run = useRunAction();
  const { action } = explainOffer(offer, useCoachState());
  const { liftId, loadKg } = offer.to;
  const choice = choiceToTake(offer);

  function take(): void {
    if (!choice) {
      return navigation.navigate('Bells', {
        addKg: countTo(bellCountOf(liftId)).map(() => bellKgOf(liftId, loadKg)),
      });
    }
    run(context => {
      choose(context, choice);
      return context.services.cues.buzz();
    });
  }

  return <Button label={action} variant={choice ? 'primary' : 'secondary'} onPress={take} />;
}
