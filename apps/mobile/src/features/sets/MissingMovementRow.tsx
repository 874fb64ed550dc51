import type { Session } from '@rung/domain';
import { Row } from '@rung/ui';
import { useState, type ReactNode } from 'react';
import { newMovementSet, type MovementSlot } from '@/application/session/complexes';
import type { SetEntry } from '@/application/session/sets';
import { Sheet } from '@/components/Sheet';
import { useLiftName } from '@/hooks/useLiftName';
import { useRunAction } from '@/hooks/useRunAction';
import { t } from '@/i18n';
import { nameSlot } from '@/i18n/describe';
import { joinWithDots } from '@/i18n/format';
import type { Correction } from './LogRow';
import { SetForm } from './SetForm';

type MissingMovementRowProps = { session: Session; slot: MovementSlot; onCorrect: Correction };

/** A movement that was removed from its round of a complex. A tap logs it again. */
export function MissingMovementRow({
  session,
  slot,
  onCorrect,
}: MissingMovementRowProps): ReactNode {
  const nameOf = useLiftName();
  const run = useRunAction();
  const [isOpen, setIsOpen] = useState(false);
  const title = joinWithDots(nameSlot(slot), nameOf(slot.exerciseId));
  const sameRound = session.sets.findLast(
    set => set.liftId === slot.liftId && set.round === slot.round,
  );
  if (!sameRound) return null;

  const log = (entry: SetEntry): void =>
    run(context => {
      const set = newMovementSet(context.services.newId(), sameRound.loggedAt, slot, entry);
      onCorrect(context, { sets: [set] });
      setIsOpen(false);
    });

  return (
    <>
      <Row
        icon="plus"
        iconTone="accent"
        title={title}
        detail={t('sets.notLogged')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={title} onClose={() => setIsOpen(false)}>
          <SetForm
            session={session}
            liftId={slot.liftId}
            initial={{ amount: sameRound.reps, loadKg: sameRound.loadKg }}
            onSubmit={log}
          />
        </Sheet>
      )}
    </>
  );
}
