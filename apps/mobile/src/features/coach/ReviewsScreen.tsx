import { Intro, Screen, Segments } from '@rung/ui';
import { useState, type ReactNode } from 'react';
import { keptRead } from '@/application/coachTexts';
import { Header } from '@/components/Header';
import { useUserContext } from '@/hooks/useUserContext';
import { t } from '@/i18n';
import { LongReadInvitation } from './review/LongReadInvitation';
import { ReviewPage } from './review/ReviewPage';

const KINDS = ['weekly', 'monthly', 'last30'] as const;

export function ReviewsScreen(): ReactNode {
  const context = useUserContext();
  const [kind, setKind] = useState<(typeof KINDS)[number]>('weekly');
  const [hasLongRead, setHasLongRead] = useState(
    () => keptRead(context, { kind: 'last30' }) !== undefined,
  );

  return (
    <Screen header={<Header />}>
      <Intro title={t('coach.reviews.title')} />
      <Segments
        label={t('coach.reviews.period')}
        values={KINDS}
        selected={kind}
        labelOf={value => t(`coach.reviews.kinds.${value}`)}
        onSelect={setKind}
      />
      {kind === 'last30' && !hasLongRead ? (
        <LongReadInvitation onAccept={() => setHasLongRead(true)} />
      ) : (
        <ReviewPage key={kind} kind={kind} />
      )}
    </Screen>
  );
}
