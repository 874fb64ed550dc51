import { chunksOf, type Month, type Session } from '@rung/domain';
import { replayAhead } from '@/data/local/storedReplay';
import type { UserContext } from '../context';
import { refreshAndSync } from '../refresh';
import { yieldThread } from '../yieldThread';
import type { OnProgress } from './pacer';

const SESSIONS_AT_A_TIME = 50;

/** How a screen follows long work, and stops it. */
export type ProgressOptions = { onProgress?: OnProgress; signal?: AbortSignal };

type MonthlyChange = {
  /** Every month of the history, oldest first. */
  months: Month[];
  sessionsIn: (month: Month) => Session[];
  write: (sessions: Session[]) => void;
};

/**
 * Writes a month and replays it before the next, so that the screen answers throughout and a kill
 * leaves the next start little to replay. Says whether it got to the end.
 */
export async function changeByMonth(
  context: UserContext,
  { months, sessionsIn, write }: MonthlyChange,
  { onProgress, signal }: ProgressOptions,
): Promise<boolean> {
  const isSignedIn = (): boolean => context.signedIn.getState() === context;
  async function mayGoOn(): Promise<boolean> {
    await yieldThread();
    return isSignedIn() && !signal?.aborted;
  }

  async function changeAll(): Promise<boolean> {
    const replayMonth = replayAhead(context.storage, months);
    for (const [index, month] of months.entries()) {
      for (const sessions of chunksOf(sessionsIn(month), SESSIONS_AT_A_TIME)) {
        write(sessions);
        if (!(await mayGoOn())) return false;
      }
      replayMonth(month);
      onProgress?.((index + 1) / months.length);
      if (!(await mayGoOn())) return false;
    }
    return true;
  }

  try {
    return await changeAll();
  } finally {
    if (isSignedIn()) refreshAndSync(context);
  }
}
