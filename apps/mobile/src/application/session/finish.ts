import {
  isEmptySession,
  localDateOf,
  logsOf,
  LONGEST_GAP_MS,
  nextEntryAt,
  type Instant,
  type Session,
} from '@rung/domain';
import { saveDeletion, saveEditedSession } from '@/data/local/rows';
import type { OpenSession } from '@/types/session';
import type { UserContext } from '../context';
import { refreshAndSync } from '../refresh';
import { stopBlock } from './blocks';
import { phaseOfBlock } from './clock';
import { requireOpen, updateProgress } from './open';
import { stopCountdown } from './timers';
import { hasUnloggedWork, isLoggedAndRated } from './unlogged';

function close(context: UserContext): void {
  context.storage.remove('activity');
  context.training.setState({ open: null });
  refreshAndSync(context);
}

export function discardSession(context: UserContext): void {
  saveDeletion(context.storage, requireOpen(context).session.id);
  close(context);
}

export function isUntouched(open: OpenSession): boolean {
  return isEmptySession(open.session) && !hasUnloggedWork(open);
}

export function discardIfUntouched(context: UserContext): void {
  const { open } = context.training.getState();
  if (open && isUntouched(open)) discardSession(context);
}

function lastActiveAt(session: Session): Instant {
  return Math.max(session.startedAt, ...logsOf(session).map(({ loggedAt }) => loggedAt));
}

/** Left since an earlier day, on which it would put today's sets. One that runs past midnight is not. */
export function isStale({ session, progress }: OpenSession, now: Instant): boolean {
  const isJustBackdated = progress.isBackdated && isEmptySession(session);
  const { block } = progress;
  const isClockRunning = block?.pausedAt === null && phaseOfBlock(block, now) !== null;
  return (
    !isJustBackdated &&
    !isClockRunning &&
    now - lastActiveAt(session) > LONGEST_GAP_MS &&
    session.date < localDateOf(now)
  );
}

export function discardIfStale(context: UserContext): void {
  const { open } = context.training.getState();
  if (open && isStale(open, context.services.clock.now())) discardIfUntouched(context);
}

function endOf({ session, progress }: OpenSession, now: Instant): Instant {
  if (progress.isBackdated) return session.startedAt;
  const lastAt = lastActiveAt(session);
  return now - lastAt > LONGEST_GAP_MS ? lastAt : Math.max(session.startedAt, now);
}

/** Comes before a finish: ends what is being timed, so that the session asks for its reps and effort. */
export function stopUnloggedWork(context: UserContext): void {
  if (!hasUnloggedWork(requireOpen(context))) return;
  updateProgress(context, { pickedLiftId: null });
  stopCountdown(context);
  stopBlock(context);
}

/** Returns the id of the completed session, or null if nothing was logged and it was discarded. */
export function finishSession(context: UserContext): string | null {
  const open = requireOpen(context);
  if (!isLoggedAndRated(open)) {
    throw new Error('What was timed or counted must be logged or dropped before a finish.');
  }
  const { session } = open;
  if (isEmptySession(session)) {
    discardSession(context);
    return null;
  }
  // It goes after all that its targets rest on, and any choice made while it was open.
  const isPastOffPlan = open.progress.isBackdated && !session.plan && !session.routine;
  const at = isPastOffPlan
    ? session.at
    : nextEntryAt(context.training.getState().coach, session.at);
  const now = context.services.clock.now();
  saveEditedSession(context.storage, { ...session, at, endedAt: endOf(open, now) }, now);
  close(context);
  return session.id;
}
