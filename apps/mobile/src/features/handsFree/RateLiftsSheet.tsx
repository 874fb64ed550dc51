import {
  amountOf,
  formatLoad,
  groupBy,
  targetOf,
  workingLoadOf,
  type LiftId,
  type Session,
  type SetLog,
} from '@rung/domain';
import { Button } from '@rung/ui';
import { useState, type ReactNode } from 'react';
import { dropUnratedSets, rateSets, type Rating } from '@/application/handsFree/rating';
import { unratedSets } from '@/application/session/unlogged';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { Sheet } from '@/components/Sheet';
import { EffortPicker } from '@/features/sets/EffortPicker';
import { useLiftName } from '@/hooks/useLiftName';
import { useRunAction } from '@/hooks/useRunAction';
import { useProfile } from '@/hooks/useUserContext';
import { t } from '@/i18n';
import { joinWithDots } from '@/i18n/format';
import { CountsToCheck } from './CountsToCheck';
import { isUncounted, RatingForm } from './RatingForm';

function describeSource(sets: SetLog[]): string {
  if (isUncounted(sets)) return t('formats.test.question');
  const isByCamera = sets.every(({ method }) => method === 'camera');
  return isByCamera ? t('handsFree.rate.byCamera') : t('handsFree.rate.byClock');
}

type RateLiftsSheetProps = {
  session: Session;
  /** Called once no lift is left to rate. */
  onRated?: () => void;
  onClose: () => void;
};

type LiftSheetProps = RateLiftsSheetProps & { liftId: LiftId; sets: SetLog[]; liftsToGo: number };

function LiftSheet({
  session,
  liftId,
  sets,
  liftsToGo,
  onRated,
  onClose,
}: LiftSheetProps): ReactNode {
  const run = useRunAction();
  const nameOf = useLiftName();
  const { unit } = useProfile();
  const [isCorrecting, setIsCorrecting] = useState(isUncounted(sets));
  const [isRemoving, setIsRemoving] = useState(false);
  const target = targetOf(session, liftId);
  const loadKg = workingLoadOf(sets);
  const source = describeSource(sets);

  const rate = (rating: Rating): void =>
    run(context => {
      rateSets(context, sets, rating);
      if (liftsToGo === 0) onRated?.();
      return context.services.cues.confirm();
    });

  return (
    <>
      <Sheet
        title={joinWithDots(nameOf(liftId), loadKg > 0 && formatLoad(liftId, loadKg, unit))}
        text={
          liftsToGo > 0 ? `${source} ${t('handsFree.rate.toGo', { count: liftsToGo })}` : source
        }
        onClose={onClose}
      >
        {isCorrecting ? (
          <RatingForm session={session} liftId={liftId} sets={sets} onSubmit={rate} />
        ) : (
          <>
            <CountsToCheck
              liftId={liftId}
              target={target}
              sets={sets}
              onCorrect={() => setIsCorrecting(true)}
            />
            <EffortPicker
              liftId={liftId}
              target={target?.effort}
              onPick={effort => rate({ amounts: sets.map(amountOf), loadKg: null, effort })}
            />
          </>
        )}
        <Button
          label={t('handsFree.rate.remove.open')}
          variant="dangerLink"
          onPress={() => setIsRemoving(true)}
        />
      </Sheet>
      {isRemoving && (
        <ConfirmSheet
          isDestructive
          title={t('handsFree.rate.remove.title', { count: sets.length })}
          text={t('handsFree.rate.remove.text', { lift: nameOf(liftId) })}
          confirmLabel={t('handsFree.rate.remove.confirm')}
          onConfirm={context => {
            dropUnratedSets(context, liftId);
            if (liftsToGo === 0) onRated?.();
          }}
          onClose={() => setIsRemoving(false)}
        />
      )}
    </>
  );
}

/** Takes the user through each lift that has unrated sets. It draws nothing when none has. */
export function RateLiftsSheet(props: RateLiftsSheetProps): ReactNode {
  const [first, ...later] = groupBy(unratedSets(props.session), ({ liftId }) => liftId);
  if (!first) return null;
  const [liftId, sets] = first;
  return <LiftSheet key={liftId} {...props} liftId={liftId} sets={sets} liftsToGo={later.length} />;
}
