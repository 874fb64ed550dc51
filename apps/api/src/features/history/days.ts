import { mergeDayUploads, type Arrival } from '@rung/contract';
import type { ReadinessDay, Reading } from '@rung/domain';
import { and, eq, inArray, type SQL } from 'drizzle-orm';
import type { Queryable } from '../../database/connect.ts';
import { insertAll } from '../../database/insertAll.ts';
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

function toRow(
  { sleep, hrv, restingHeartRate, ...details }: ReadinessDay,
  userId: string,
  revision: number,
): typeof readinessDays.$inferInsert {
  return {
    ...details,
    userId,
    revision,
    sleepH: sleep?.value ?? null,
    sleepSource: sleep?.source ?? null,
    hrvMs: hrv?.value ?? null,
    hrvSource: hrv?.source ?? null,
    rhr: restingHeartRate?.value ?? null,
    rhrSource: restingHeartRate?.source ?? null,
  };
}

function onDatesOf(userId: string, days: ReadinessDay[]): SQL | undefined {
  const dates = days.map(({ date }) => date);
  return and(eq(readinessDays.userId, userId), inArray(readinessDays.date, dates));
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
  const stored = await readDays(transaction, onDatesOf(userId, uploads));
  const changed = mergeDayUploads(stored, uploads, arrival);
  const rows = changed.map(day => toRow(day, userId, nextRevision()));
  await transaction.delete(readinessDays).where(onDatesOf(userId, changed));
  await insertAll(transaction, readinessDays, rows);
}
