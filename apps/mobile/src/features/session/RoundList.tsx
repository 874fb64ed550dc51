import { groupBy, type BestSet } from '@rung/domain';
import { List, Row } from '@rung/ui';
import type { ReactNode } from 'react';
import type { AgendaLift } from '@/application/session/agenda';
import { changeLogs } from '@/application/session/open';
import { LogRow } from '@/features/sets/LogRow';
import { useProfile } from '@/hooks/useUserContext';
import { describeWork, nameSlot } from '@/i18n/describe';

type RoundListProps = { lift: AgendaLift; work: BestSet };

/** The sets logged for a lift, and then the rounds still to do. */
export function RoundList({
  lift: { liftId, target, sets, openSlots, nextSlots },
  work,
}: RoundListProps): ReactNode {
  const { unit } = useProfile();
  const rounds = [...groupBy(target ? openSlots : nextSlots, slot => slot.round)];
  return (
    <List>
      {sets.map(set => (
        <LogRow key={set.id} log={set} onCorrect={changeLogs} />
      ))}
      {rounds.map(([round, [first, second]], index) => (
        <Row
          key={round}
          icon="circle"
          tone={index === 0 ? 'strong' : 'quiet'}
          isHighlighted={index === 0}
          title={nameSlot({ round, side: first && !second ? first.side : null })}
          value={describeWork(liftId, work, unit)}
        />
      ))}
    </List>
  );
}
