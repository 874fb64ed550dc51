import type { ChatAction } from '@rung/contract';
import { getProgram } from '@rung/domain';
import { Button, List, Row } from '@rung/ui';
import { useState, type ReactNode } from 'react';
import { useAdvisedOffer } from '@/features/coach/useAdvisedOffer';
import { LiftChanges } from '@/features/lifts/LiftChanges';
import { ChangedLifts } from '@/features/offers/ChangedLifts';
import { TakeOfferButton } from '@/features/offers/TakeOfferButton';
import { useNewlyChangedLifts } from '@/features/offers/useNewlyChangedLifts';
import { NoBellSheet } from '@/features/programs/NoBellSheet';
import { useLiftName } from '@/hooks/useLiftName';
import { useStackNavigation } from '@/hooks/useStackNavigation';
import { useCoachState, useToday } from '@/hooks/useUserContext';
import { t } from '@/i18n';
import { describeNoBell } from '@/i18n/withoutBell';

const TABS = {
  home: 'Home',
  programs: 'Programs',
  progress: 'Progress',
  groups: 'Groups',
  profile: 'Profile',
} as const;
const SCREENS = { history: 'History', readiness: 'Readiness', bells: 'Bells' } as const;

type OfferButtonProps = { liftId: string; kind: string };

/** Once its offer is taken, it gives way to that change and its Undo. */
function OfferButton(advised: OfferButtonProps): ReactNode {
  const changedIds = useNewlyChangedLifts();
  const offer = useAdvisedOffer(advised);
  return offer ? <TakeOfferButton offer={offer} /> : <ChangedLifts liftIds={changedIds} />;
}

function NoBellButton(): ReactNode {
  const { withoutBellUntil } = useCoachState();
  const today = useToday();
  const [isAsking, setIsAsking] = useState(false);
  if (withoutBellUntil && withoutBellUntil >= today) {
    return (
      <List>
        <Row
          icon="circle-check"
          iconTone="positive"
          title={describeNoBell(withoutBellUntil, today)}
        />
      </List>
    );
  }
  return (
    <>
      <Button label={t('plan.noBell.open')} variant="secondary" onPress={() => setIsAsking(true)} />
      {isAsking && <NoBellSheet onClose={() => setIsAsking(false)} />}
    </>
  );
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
    case 'no_bell':
      return <NoBellButton />;
    case 'lift_changes':
      return <LiftChanges liftId={action.liftId} />;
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
    case 'programs':
    case 'progress':
    case 'groups':
    case 'profile': {
      const screen = TABS[action.kind];
      return button(t(`chat.places.${action.kind}`), () => navigation.popTo('Tabs', { screen }));
    }
  }
}
