import { logsOf, withLogs, type Instant, type LogChanges, type Target } from '@rung/domain';
import { writeSession } from '@/data/local/rows';
import type { Activity } from '@/data/local/schema';
import type { OpenSession } from '@/stores/training';
import type { UserContext } from '../context';

export function requireOpen({ training }: UserContext): OpenSession {
  const { open } = training.getState();
  if (!open) throw new Error('No session is in progress.');
  return open;
}

export function changeActivity(context: UserContext, changes: Partial<Activity>): void {
  const open = requireOpen(context);
  const activity = { ...open.activity, ...changes };
  context.shelf.set('activity', activity);
  context.training.setState({ open: { ...open, activity } });
}

export function idsIn({ sets = [], cardio = [], removedLogIds = [] }: LogChanges): string[] {
  return [...logsOf({ sets, cardio }).map(({ id }) => id), ...removedLogIds];
}

export function changeLogs(context: UserContext, changes: LogChanges): void {
  const open = requireOpen(context);
  const session = withLogs(open.session, changes);
  writeSession(context.shelf, session, idsIn(changes));
  context.training.setState({ open: { ...open, session } });
}

export function changeTargets(context: UserContext, targets: Target[]): void {
  const open = requireOpen(context);
  const session = { ...open.session, targets };
  writeSession(context.shelf, session, [session.id]);
  context.training.setState({ open: { ...open, session } });
}

/** Now, or just after the latest log if the clock says otherwise. Logs sort by this. */
export function nextLogAt(context: UserContext): Instant {
  const earlier = logsOf(requireOpen(context).session).map(({ loggedAt }) => loggedAt + 1);
  return Math.max(context.services.clock.now(), ...earlier);
}
