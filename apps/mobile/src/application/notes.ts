import { tidyNote, type LiftId } from '@rung/domain';
import { readSession, saveEditedSession } from '@/data/local/rows';
import { choose } from './choices';
import type { UserContext } from './context';
import { refreshAndSync } from './refresh';

/** For the session in progress or a past one. Empty text removes the note. */
export function saveSessionNote(context: UserContext, sessionId: string, text: string): void {
  const { services, storage, training } = context;
  const stored = readSession(storage, sessionId);
  if (!stored) throw new Error('The session has been deleted.');
  const note = tidyNote(text);
  saveEditedSession(storage, { ...stored, note }, services.clock.now());

  const { open } = training.getState();
  if (open?.session.id === sessionId) {
    training.setState({ open: { ...open, session: { ...open.session, note } } });
  } else {
    refreshAndSync(context);
  }
}

export function saveLiftNote(context: UserContext, liftId: LiftId, text: string): void {
  choose(context, { kind: 'note_lift', liftId, note: tidyNote(text) });
}
