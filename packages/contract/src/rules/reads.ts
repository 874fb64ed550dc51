import type { ReadKind } from '../coach.ts';

type ReadAccess =
  /** It is written, or written again, at no cost. */
  | 'included'
  | 'costs_free_read'
  /** It was written during a subscription, and stays as it was. */
  | 'stored_only'
  | 'unpaid';

export function accessToRead(
  kind: ReadKind,
  user: { isSubscriber: boolean; hasStoredRead: boolean; freeReadsLeft: number },
): ReadAccess {
  if (user.isSubscriber) return 'included';
  if (kind !== 'session') return user.hasStoredRead ? 'stored_only' : 'unpaid';
  if (user.hasStoredRead) return 'included';
  return user.freeReadsLeft > 0 ? 'costs_free_read' : 'unpaid';
}
