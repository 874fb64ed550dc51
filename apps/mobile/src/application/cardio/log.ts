import type { CardioLog, LocalDate } from '@rung/domain';
import { saveEditedSession } from '@/data/local/rows';
import type { CardioPlace } from '@/types/cardio';
import type { UserContext } from '../context';
import { refreshAndSync } from '../refresh';
import { changeLogs, nextLogAt } from '../session/open';
import { newSession } from '../session/start';
import { restAfterRound } from '../session/timers';

export type CardioEntry = Omit<CardioLog, 'id' | 'replaces' | 'loggedAt'>;

/** Returns the id of the completed session that this made, or null if it joined the open one. */
export function logCardio(
  context: UserContext,
  place: CardioPlace,
  date: LocalDate,
  entry: CardioEntry,
): string | null {
  const { services, storage, training } = context;
  const id = services.newId();

  // The session may have been finished while the cardio clock ran.
  if (place.kind === 'in_session' && training.getState().open) {
    const { replaces } = place;
    changeLogs(context, { cardio: [{ ...entry, id, replaces, loggedAt: nextLogAt(context) }] });
    if (replaces) restAfterRound(context, replaces.liftId);
    return null;
  }

  const session = newSession(context, date);
  const cardio = [{ ...entry, id, replaces: null, loggedAt: services.clock.now() }];
  saveEditedSession(storage, { ...session, endedAt: session.startedAt, cardio }, [session.id, id]);
  refreshAndSync(context);
  return session.id;
}
