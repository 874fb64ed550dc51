import type { ChatAction } from '@rung/contract';
import { changedLifts, getProgram } from '@rung/domain';
import { Button } from '@rung/ui';
import { useState, type ReactNode } from 'react';
import { useAdvisedOffer } from '@/features/coach/useAdvisedOffer';
import { ChangedLifts } from '@/features/offers/ChangedLifts';
import { TakeOfferButton } from '@/features/offers/TakeOfferButton';
import { useLiftName } from '@/hooks/useLiftName';
import { useStackNavigation } from '@/hooks/useStackNavigation';
import { useCoachState } from '@/hooks/useUserContext';
import { t } from '@/i18n';

const TABS = {
  home: 'Home',
  no_bell: 'Home',
  programs: 'Programs',
  progress: 'Progress',
  groups: 'Groups',
  profile: 'Profile',
} as const;
const SCREENS = { history: 'History', readiness: 'Readiness', bells: 'Bells' } as const;

type OfferButtonProps = { liftId: string; kind: string };

/** Once its offer is taken, it gives way to that change and its Undo. */
function OfferButton(advised: OfferButtonProps): ReactNode {
  const changed = changedLifts(useCoachState());
  const [changedBefore] = useState(changed);
  const offer = useAdvisedOffer(advised);
  if (offer) return <TakeOfferButton offer={offer} />;
  return <ChangedLifts liftIds={changed.filter(liftId => !changedBefore.includes(liftId))} />;
}

export function ActionButton({ action }: { action: ChatAction }): ReactNode {
  const navigation = useStackNavigation();
  const nameOf = useLiftName();
  const button = (label: string, onPress: () => void): ReactNode => (
    <Button label={label} variant="secondary" onPress={onPress} />
  );

  switch (action.kind) {
    case 'offer':
      return <OfferButton liftId={action.liftId} kind={action.offerKind} />;
    case 'lift':
      return button(t('chat.guide', { name: nameOf(action.liftId) }), () =>
        navigation.navigate('LiftGuide', { liftId: action.liftId }),
      );
    case 'program': {
      const { family, daysPerWeek } = getProgram(action.programId);
      return button(t('chat.program', { title: family.title }), () =>
        navigation.navigate('Program', { familyId: family.id, daysPerWeek }),
      );
    }
    case 'history':
    case 'readiness':
    case 'bells': {
      const screen = SCREENS[action.kind];
      return button(t(`chat.places.${action.kind}`), () => navigation.navigate(screen));
    }
    case 'home':
    case 'no_bell':
    case 'programs':
    case 'progress':
    case 'groups':
    case 'profile': {
      const screen = TABS[action.kind];
      return button(t(`chat.places.${action.kind}`), () => navigation.popTo('Tabs', { screen }));
    }
  }
}
