import { routes } from '@rung/contract';
import { chunksOf, isChoice } from '@rung/domain';
import { rowKeys } from '@/data/local/indexes';
import { saveDownloadedDeletion } from '@/data/local/rows';
import { idIn, type RowKey, type UserStorage } from '@/data/local/schema';
import { addToOutbox } from '@/data/local/syncState';
import { isKeyUnder } from '@/data/local/typedStorage';
import type { AppState } from '@/stores/app';
import type { SignedOutAccount } from '@/types/account';
import type { AppContext, UserContext } from '../context';
import { createUserContext } from '../openUser';
import { receiveChoice, receiveDay, receiveSession } from '../sync/receive';
import { yieldThread } from '../yieldThread';
import { removeFromPhone } from './manage';

const ROWS_AT_A_TIME = 100;

/**
 * Signing out closes a history to whoever holds the phone next, so it is then shown only to the
 * same address. A phone that the server signed out was open to its holder all along.
 */
export function mayBeShown(
  { email, signedOutBy }: SignedOutAccount,
  auth: AppState['auth'],
): boolean {
  return auth.status === 'signed_in' ? auth.account.email === email : signedOutBy === 'server';
}

/** Asks the server whether the accounts that have left a history on this phone still exist. */
export async function lookForOrphanedHistory(context: AppContext): Promise<void> {
  const { services, deviceStorage, orphanedHistory } = context;
  for (const key of deviceStorage.keysUnder('signedOut')) {
    const account = deviceStorage.get(key);
    if (!account || !mayBeShown(account, context.app.getState().auth)) continue;

    const { exists } = await services.api(routes.checkAccount, { id: account.id });
    const wasDealtWithMeanwhile = deviceStorage.get(key) === null;
    if (exists || wasDealtWithMeanwhile) continue;
    orphanedHistory.setState({ account, context: createUserContext(context, account.id) }, true);
    return;
  }
}

/** The user is asked again at the next start or sign-in. */
export function putOffOrphanedHistory({ orphanedHistory }: AppContext): void {
  orphanedHistory.setState(null, true);
}

export function removeOrphanedHistory(orphan: UserContext): void {
  orphan.orphanedHistory.setState(null, true);
  removeFromPhone(orphan);
}

function copyRow(from: UserStorage, to: UserStorage, key: RowKey): void {
  if (isKeyUnder('unknown', key)) {
    const stored = from.get(key);
    if (stored) to.set(key, stored);
    return;
  }

  const row = from.get(key)?.row;
  if (row === undefined) return;
  if (row === null) saveDownloadedDeletion(to, idIn(key));
  else if (!('id' in row)) receiveDay(to, row);
  else if (isChoice(row)) receiveChoice(to, row);
  else receiveSession(to, row);
}

/** Moves it into the account that is signed in. After a kill half-way, it can be done again. */
export async function adoptOrphanedHistory(orphan: UserContext): Promise<void> {
  const user = orphan.signedIn.getState();
  if (!user) throw new Error('Nobody is signed in.');

  const keys = rowKeys(orphan.storage);
  for (const chunk of chunksOf(keys, ROWS_AT_A_TIME)) {
    addToOutbox(user.storage, chunk);
    for (const key of chunk) copyRow(orphan.storage, user.storage, key);
    await yieldThread();
  }
  for (const key of ['activity', 'liveCardio', 'preferences'] as const) {
    const value = user.storage.get(key) ?? orphan.storage.get(key);
    if (value) user.storage.set(key, value);
  }

  user.signedIn.setState(createUserContext(user, user.userId), true);
  removeOrphanedHistory(orphan);
}
