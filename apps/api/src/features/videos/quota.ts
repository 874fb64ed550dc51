import { ApiError } from '@rung/contract';
import { sum } from '@rung/domain';
import { and, eq, sql } from 'drizzle-orm';
import type { Queryable } from '../../database/connect.ts';
import type { Dependencies } from '../../dependencies.ts';
import { hasSubscription } from '../billing/entitlements.ts';
import { listClipFiles } from './storage.ts';
import { videos } from './tables.ts';

const GB = 2 ** 30;
const QUOTA_BYTES = { free: 2 * GB, subscriber: 20 * GB };
const MOST_UNANALYSED = 5;

export const IS_UNANALYSED = sql`${videos.analysis}->>'status' = 'working'`;

export async function isOverQuota(
  { db, settings }: Dependencies,
  userId: string,
): Promise<boolean> {
  const isSubscriber = await hasSubscription(db, userId);
  const files = await listClipFiles(settings.VIDEO_FOLDER, userId);
  return sum(files.map(({ bytes }) => bytes)) > QUOTA_BYTES[isSubscriber ? 'subscriber' : 'free'];
}

/** Returns how many of the user's clips are still to be analysed, if there is room for another. */
export async function requireRoomInQueue(db: Queryable, userId: string): Promise<number> {
  const unanalysed = await db.$count(videos, and(eq(videos.userId, userId), IS_UNANALYSED));
  if (unanalysed >= MOST_UNANALYSED) {
    throw new ApiError(
      429,
      `${unanalysed} of your clips are still being analysed. Try again in a few minutes.`,
    );
  }
  return unanalysed;
}
