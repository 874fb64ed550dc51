import { groupBy, rungOf, type BestSet, type Session } from '@rung/domain';
import { Row } from '@rung/ui';
import type { ReactNode } from 'react';
import type { AgendaLift } from '@/application/session/agenda';
import { changeLogs } from '@/application/session/open';
import { SetList } from '@/features/sets/SetList';
import { useProfile } from '@/hooks/useUserContext';
import { describeWork, nameSlot } from '@/i18n/describe';

type RoundListProps = { session: Session; lift: AgendaLift; work: BestSet };

/** The sets logged for a lift, and then the rounds still to do. */
export function RoundList({
  session,
  lift: { liftId, target, openSlots, nextSlots },
  work,
}: RoundListProps): ReactNode {
  const { unit } = useProfile();
  const rounds = [...groupBy(target ? openSlots : nextSlots, slot => slot.round)];
  const workOf = (round: number): BestSet => ({
    ...work,
    amount: (target && rungOf(target, round))?.rung ?? work.amount,
  });
  return (
    <SetList session={session} liftId={liftId} onCorrect={changeLogs}>
      {rounds.map(([round, [first, second]], index) => (
        <Row
          key={round}
          icon="circle"
          tone={index === 0 ? 'strong' : 'quiet'}
          isHighlighted={index === 0}
          title={nameSlot({ round, side: first && !second ? first.side : null }, target)}
          value={describeWork(liftId, workOf(round), unit)}
        />
      ))}
    </SetList>
  );
}
