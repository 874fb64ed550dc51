import { LONG_READ_SESSIONS, type ReadKind } from '@rung/contract';
import type { Training } from '../training.ts';
import { compose } from '../words.ts';
import { writeBrief } from './brief.ts';
import { draftRead, type ReadDraft } from './draft.ts';
import { writeLastSessions } from './review/lastSessions.ts';
import { writeMonth } from './review/month.ts';
import { writeWeek } from './review/week.ts';
import { writeSessionRead } from './session/index.ts';

/** How many of the latest sessions each kind looks at. A review's allow for over three a day. */
export const SESSIONS_READ: Record<ReadKind, number> = {
  brief: 30,
  session: 60,
  weekly: 60,
  monthly: 200,
  last30: 2 * LONG_READ_SESSIONS,
};

export function writeRead(kind: ReadKind, known: Training): ReadDraft {
  const recent = known.recent.slice(-SESSIONS_READ[kind]);
  const training = { ...known, recent };
  if (kind === 'brief') return writeBrief(training);

  const latest = recent.at(-1);
  if (!latest) {
    return draftRead(
      compose(['There is nothing to read yet. Start your first session from Home.']),
      [],
    );
  }
  switch (kind) {
    case 'session':
      return writeSessionRead(training.coach, latest, recent.slice(0, -1));
    case 'weekly':
      return writeWeek(training);
    case 'monthly':
      return writeMonth(training);
    case 'last30':
      return writeLastSessions(training);
  }
}
