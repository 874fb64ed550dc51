import { isComplex, type LiftId, type Session } from '@rung/domain';
import { List } from '@rung/ui';
import type { PropsWithChildren, ReactNode } from 'react';
import { missingMovements } from '@/application/session/complexes';
import { LogRow, type Correction } from './LogRow';
import { MissingMovementRow } from './MissingMovementRow';

type SetListProps = PropsWithChildren<{
  session: Session;
  liftId: LiftId;
  header?: ReactNode;
  onCorrect: Correction;
}>;

/** The sets of one lift, round by round. Its children are further rows. */
export function SetList({ session, liftId, header, onCorrect, children }: SetListProps): ReactNode {
  const sets = session.sets.filter(set => set.liftId === liftId).sort((a, b) => a.round - b.round);
  const missing = isComplex(liftId) ? missingMovements(session, liftId) : [];

  return (
    <List>
      {header}
      {missing.map(slot => (
        <MissingMovementRow
          key={`${slot.round} ${slot.side} ${slot.exerciseId}`}
          session={session}
          slot={slot}
          onCorrect={onCorrect}
        />
      ))}
      {sets.map(set => (
        <LogRow key={set.id} session={session} log={set} onCorrect={onCorrect} />
      ))}
      {children}
    </List>
  );
}
