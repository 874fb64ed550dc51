import type { ReadinessDay, Reading } from '@rung/domain';
import type { SQL } from 'drizzle-orm';
import type { Queryable } from '../../database/connect.ts';
import type { HistoryTransaction } from './revisions.ts';
import { readinessDays } from './tables.ts';

function toReading(value: number | null, source: string | null): Reading | null {
  return value === null || source === null ? null : { value, source };
}

function toDay(row: typeof readinessDays.$inferSelect): ReadinessDay {
  return {
    date: row.date,
    sleep: toReading(row.sleepH, row.sleepSource),
    hrv: toReading(row.hrvMs, row.hrvSource),
    restingHeartRate: toReading(row.rhr, row.rhrSource),
    score: row.score,
  };
}

export async function readDays(db: Queryable, where: SQL | undefined): Promise<ReadinessDay[]> {
  const rows = await db.select().from(readinessDays).where(where).orderBy(readinessDays.date);
  return rows.map(toDay);
}

export async function saveDays(
  { transaction, userId, nextRevision }: HistoryTransaction,
  days: ReadinessDay[],
): Promise<void> {
  for (const { date, sleep, hrv, restingHeartRate, score } of days) {
    const row = {
      userId,
      date,
      revision: nextRevision(),
      sleepH: sleep?.value ?? null,
      sleepSource: sleep?.source ?? null,
      hrvMs: hrv?.value ?? null,
      hrvSource: hrv?.source ?? null,
      rhr: restingHeartRate?.value ?? null,
      rhrSource: restingHeartRate?.source ?? null,
      score,
    };
    await transaction
      .insert(readinessDays)
      .values(row)
      .onConflictDoUpdate({ target: [readinessDays.userId, readinessDays.date], set: row });
  }
}
