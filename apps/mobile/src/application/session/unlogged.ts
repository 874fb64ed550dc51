// Work that has been timed, and becomes sets only once the user has rated it.

import { entriesOf, isComplex, type ComplexId, type LiftId } from '@rung/domain';
import type { OpenSession, Timer } from '@/types/session';

/** The timer of a hold or a round, whether it is running or has ended. */
export function workTimer({ progress: { timer } }: OpenSession): Timer | null {
  return timer?.kind === 'rest' ? null : timer;
}

/** The complexes with rounds whose reps are not confirmed yet. */
export function unconfirmedComplexes({ progress }: OpenSession): ComplexId[] {
  return entriesOf(progress.complexRounds)
    .filter(([, rounds]) => rounds > 0)
    .map(([liftId]) => liftId)
    .filter(isComplex);
}

export function liftsWithUnloggedWork(open: OpenSession): LiftId[] {
  const timer = workTimer(open);
  const complexIds = unconfirmedComplexes(open);
  return timer ? [timer.liftId, ...complexIds] : complexIds;
}

export function hasUnloggedWork(open: OpenSession): boolean {
  return liftsWithUnloggedWork(open).length > 0;
}
