import type { Reading, ReadinessDay } from '@rung/domain';
import type { SQL } from 'drizzle-orm';
import type { Queries } from '../../database/connect.ts';
import { upsertMany } from '../../database/upsertMany.ts';
import type { Writer } from './revisions.ts';
import { readinessDays } from './tables.ts';

function toReading(value: number | null, source: string | null): Reading | null {
  return value === null || source === null ? null : { value, source };
}

export async function readDays(db: Queries, where: SQL | undefined): Promise<ReadinessDay[]> {
  const rows = await db.select().from(readinessDays).where(where);
  return rows.map(row => ({
    date: row.date,
    sleep: toReading(row.sleepH, row.sleepSource),
    hrv: toReading(row.hrvMs, row.hrvSource),
    restingHeartRate: toReading(row.rhr, row.rhrSource),
    score: row.score,
  }));
}

export async function saveDays(
  { transaction, userId, nextRevision }: Writer,
  days: ReadinessDay[],
): Promise<Map<ReadinessDay, string>> {
  const rows = days.map(({ date, sleep, hrv, restingHeartRate, score }) => ({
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
  }));
  await upsertMany(transaction, readinessDays, rows, {
    key: [readinessDays.userId, readinessDays.date],
  });
  // A day is keyed by its user, so none can be refused.
  return new Map();
}
