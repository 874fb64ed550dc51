import type { LiftId, Session } from '@rung/domain';
import { useState, type ReactNode } from 'react';
import { isUnknownBell } from '@/application/session/bells';
import { useProfile } from '@/hooks/useUserContext';
import { UnknownBellSheet } from './UnknownBellSheet';

type BellCheck<Entry> = {
  /** Submits an entry, after a question if its bell is not one of the user's. */
  submit: (entry: Entry) => void;
  /** The question, for the form to draw. */
  sheet: ReactNode;
};

export function useBellCheck<Entry extends { loadKg: number }>(
  session: Session,
  liftId: LiftId,
  onSubmit: (entry: Entry) => void,
): BellCheck<Entry> {
  const profile = useProfile();
  const [waiting, setWaiting] = useState<Entry | null>(null);

  function accept(entry: Entry): void {
    setWaiting(null);
    onSubmit(entry);
  }

  return {
    submit(entry) {
      if (isUnknownBell(profile, session, liftId, entry.loadKg)) setWaiting(entry);
      else onSubmit(entry);
    },
    sheet: waiting && (
      <UnknownBellSheet
        liftId={liftId}
        loadKg={waiting.loadKg}
        onAccept={() => accept(waiting)}
        onClose={() => setWaiting(null)}
      />
    ),
  };
}
