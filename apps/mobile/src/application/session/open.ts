import { requireRoomForLogs } from '@rung/contract';
import { logsOf, withLogs, type Instant, type LogChanges, type Session } from '@rung/domain';
import { saveEditedSession } from '@/data/local/rows';
import type { OpenSession, SessionProgress } from '@/types/session';
import type { UserContext } from '../context';

export function requireOpen({ training }: UserContext): OpenSession {
  const { open } = training.getState();
  if (!open) throw new Error('No session is in progress.');
  return open;
}

export function updateProgress(context: UserContext, changes: Partial<SessionProgress>): void {
  const open = requireOpen(context);
  const progress = { ...open.progress, ...changes };
  context.storage.set('activity', progress);
  context.training.setState({ open: { ...open, progress } });
}

export function changeLogs(context: UserContext, changes: LogChanges): void {
  const open = requireOpen(context);
  const session = withLogs(open.session, changes);
  requireRoomForLogs(session);
  saveEditedSession(context.storage, session, context.services.clock.now());
  context.training.setState({ open: { ...open, session } });
}

export function changePrescription(
  context: UserContext,
  changes: Partial<Pick<Session, 'targets' | 'adaptation'>>,
): void {
  const open = requireOpen(context);
  const session = { ...open.session, ...changes };
  saveEditedSession(context.storage, session, context.services.clock.now());
  context.training.setState({ open: { ...open, session } });
}

/** Now, or just after the latest log if the clock says otherwise. Logs sort by this. */
export function nextLogAt(context: UserContext): Instant {
  const earlier = logsOf(requireOpen(context).session).map(({ loggedAt }) => loggedAt + 1);
  return Math.max(context.services.clock.now(), ...earlier);
}
