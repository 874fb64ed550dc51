import { isEmptySession, logsOf, LONGEST_GAP_MS, type Instant } from '@rung/domain';
import { saveDeletion, saveEditedSession } from '@/data/local/rows';
import type { OpenSession } from '@/types/session';
import type { UserContext } from '../context';
import { refreshAndSync } from '../refresh';
import { requireOpen } from './open';

function close(context: UserContext): void {
  context.storage.remove('activity');
  context.training.setState({ open: null });
  refreshAndSync(context);
}

export function discardSession(context: UserContext): void {
  saveDeletion(context.storage, requireOpen(context).session.id);
  close(context);
}

function hasUnconfirmedRounds({ progress }: OpenSession): boolean {
  return Object.values(progress.complexRounds).some(rounds => rounds > 0);
}

export function isUntouched(open: OpenSession): boolean {
  return isEmptySession(open.session) && !hasUnconfirmedRounds(open);
}

export function discardIfUntouched(context: UserContext): void {
  const { open } = context.training.getState();
  if (open && isUntouched(open)) discardSession(context);
}

/** A session opened on an earlier day and never begun would put today's sets on that day. */
export function discardIfStale(context: UserContext): void {
  const { open, today } = context.training.getState();
  if (!open || open.progress.isBackdated) return;
  const { date, startedAt } = open.session;
  if (date < today && context.services.clock.now() - startedAt > LONGEST_GAP_MS) {
    discardIfUntouched(context);
  }
}

function endOf({ session, progress }: OpenSession, now: Instant): Instant {
  if (progress.isBackdated) return session.startedAt;
  const lastLogAt = Math.max(...logsOf(session).map(({ loggedAt }) => loggedAt));
  return Math.max(session.startedAt, now - lastLogAt > LONGEST_GAP_MS ? lastLogAt : now);
}

/** Returns the id of the completed session, or null if nothing was logged and it was discarded. */
export function finishSession(context: UserContext): string | null {
  const open = requireOpen(context);
  const { session } = open;
  if (isEmptySession(session)) {
    discardSession(context);
    return null;
  }
  saveEditedSession(
    context.storage,
    { ...session, endedAt: endOf(open, context.services.clock.now()) },
    [session.id],
  );
  close(context);
  return session.id;
}
