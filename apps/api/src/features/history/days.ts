import { mergeDayUploads, type Arrival } from '@rung/contract';
import type { ReadinessDay, Reading } from '@rung/domain';
import { and, eq, inArray, type SQL } from 'drizzle-orm';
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
    ...(row.health && { health: row.health }),
    ...(row.editedAt && { editedAt: row.editedAt }),
  };
}

export async function readDays(db: Queryable, where: SQL | undefined): Promise<ReadinessDay[]> {
  const rows = await db.select().from(readinessDays).where(where).orderBy(readinessDays.date);
  return rows.map(toDay);
}

export async function saveDays(
  { transaction, userId, nextRevision }: HistoryTransaction,
  uploads: ReadinessDay[],
  arrival: Arrival,
): Promise<void> {
  const dates = uploads.map(({ date }) => date);
  const stored = await readDays(
    transaction,
    and(eq(readinessDays.userId, userId), inArray(readinessDays.date, dates)),
  );

  for (const day of mergeDayUploads(stored, uploads, arrival)) {
    const { sleep, hrv, restingHeartRate, ...details } = day;
    const row = {
      ...details,
      userId,
      revision: nextRevision(),
      sleepH: sleep?.value ?? null,
      sleepSource: sleep?.source ?? null,
      hrvMs: hrv?.value ?? null,
      hrvSource: hrv?.source ?? null,
      rhr: restingHeartRate?.value ?? null,
      rhrSource: restingHeartRate?.source ?? null,
    };
    await transaction
      .insert(readinessDays)
      .values(row)
      .onConflictDoUpdate({ target: [readinessDays.userId, readinessDays.date], set: row });
  }
}
