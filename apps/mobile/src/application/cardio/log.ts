import { zoneSecondsOf, type CardioLog, type LocalDate } from '@rung/domain';
import { saveEditedSession } from '@/data/local/rows';
import type { CardioPlace } from '@/types/cardio';
import type { UserContext } from '../context';
import { refreshAndSync } from '../refresh';
import { changeLogs, nextLogAt } from '../session/open';
import { newSession } from '../session/start';
import { restAfterRound } from '../session/timers';

export type CardioEntry = Omit<CardioLog, 'id' | 'replaces' | 'loggedAt'>;

/** What the user says of their cardio, as against what a monitor measured. */
export type CardioFacts = Pick<CardioLog, 'modality' | 'durationS' | 'distanceM' | 'effort'>;

/** A shorter time scales the time in zones with it. */
export function withFacts<Measured extends Pick<CardioLog, 'durationS' | 'zoneS'>>(
  measured: Measured,
  facts: CardioFacts,
): Measured & CardioFacts {
  return { ...measured, ...facts, zoneS: zoneSecondsOf(measured, facts.durationS) };
}

/** Stores cardio as a completed session of its own, and returns that session's id. */
export function saveCardioSession(
  context: UserContext,
  date: LocalDate,
  entry: CardioEntry,
): string {
  const { services, storage } = context;
  const session = newSession(context, date);
  const now = services.clock.now();
  const log = { ...entry, id: services.newId(), replaces: null, loggedAt: now };
  saveEditedSession(storage, { ...session, endedAt: session.startedAt, cardio: [log] }, now);
  return session.id;
}

/** Returns the id of the completed session that this made, or null if it joined the open one. */
export function logCardio(
  context: UserContext,
  place: CardioPlace,
  date: LocalDate,
  entry: CardioEntry,
): string | null {
  // The session may have been finished while the cardio clock ran.
  if (place.kind === 'in_session' && context.training.getState().open) {
    const { replaces } = place;
    const id = context.services.newId();
    changeLogs(context, { cardio: [{ ...entry, id, replaces, loggedAt: nextLogAt(context) }] });
    if (replaces) restAfterRound(context, replaces.liftId);
    return null;
  }

  const sessionId = saveCardioSession(context, date, entry);
  refreshAndSync(context);
  return sessionId;
}
