import {
  DAY_MS,
  inHistoryOrder,
  isChoice,
  isReplayed,
  localDateOf,
  moveBack,
  type Entry,
  type Instant,
} from '@rung/domain';
import { entriesIn, monthsOf } from '@/data/local/indexes';
import { saveChoice, saveEditedSession } from '@/data/local/rows';
import { entryKeyOf, idIn, type RowKey } from '@/data/local/schema';
import { outboxOf, removeFromOutbox } from '@/data/local/syncState';
import { isKeyUnder } from '@/data/local/typedStorage';
import { t } from '@/i18n';
import type { UserContext } from '../context';
import { notify } from '../notices';
import { refresh } from '../refresh';

/** Enough for the entries that are moved, which go a millisecond apart. */
const ROOM_MS = 1000;

/**
 * Where entries go whose true time is unknown: after all the others. But one from the server goes
 * before what this phone has made since and not yet sent, so that the later change wins.
 */
function placeFor(unsentKeys: Set<RowKey>, first: Entry, past: Entry[], now: Instant): Instant {
  const isUnsent = (entry: Entry): boolean => unsentKeys.has(entryKeyOf(entry));
  const lastSentAt = past.filter(entry => !isUnsent(entry)).at(-1)?.at ?? 0;
  const madeSince = isUnsent(first) ? undefined : past.find(({ at }) => at > lastSentAt);
  return madeSince?.at ?? Math.max(now, (past.at(-1)?.at ?? 0) + ROOM_MS);
}

/**
 * Moves back what was filed with a clock that ran ahead, and all that was filed behind it. That
 * takes the server's time: to a phone alone, it looks the same as its own clock being behind.
 * `unsentKeys` is the outbox as it was before this sync.
 */
export function correctFutureEntries(
  context: UserContext,
  serverTime: Instant,
  unsentKeys: RowKey[],
): void {
  const { services, storage, training } = context;
  const now = Math.max(services.clock.now(), serverTime);
  const latestPossible = now + DAY_MS;

  // A day cannot be moved, and the server refuses one that is centuries away.
  const isFutureDay = (key: RowKey): boolean =>
    isKeyUnder('day', key) && idIn(key) > localDateOf(latestPossible);
  removeFromOutbox(storage, outboxOf(storage).filter(isFutureDay));

  if (training.getState().coach.lastEntryAt <= latestPossible) return;
  const entries = monthsOf(storage)
    .flatMap(month => entriesIn(storage, month))
    .filter(isReplayed)
    .sort(inHistoryOrder);
  const past = entries.filter(({ at }) => at <= latestPossible);
  const future = entries.slice(past.length);
  if (!future[0]) return;

  const before = placeFor(new Set(unsentKeys), future[0], past, now);
  for (const entry of moveBack(future, { latestPossible, before })) {
    if (isChoice(entry)) saveChoice(storage, entry);
    else saveEditedSession(storage, entry, now);
  }
  refresh(context);
  notify(context, t('app.clockWasAhead'));
}
