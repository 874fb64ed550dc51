import type { LocalDate, Reading, ReadinessDay } from '@rung/domain';
import { and, between, eq } from 'drizzle-orm';
import type { Queries } from '../../database/connect.ts';
import { prepared } from '../../database/prepared.ts';
import { upserter } from '../../database/upserter.ts';
import { inSpan, type Span, type Writer } from './revisions.ts';
import { readinessDays } from './tables.ts';

const upsertReadinessDays = upserter(readinessDays, {
  key: [readinessDays.userId, readinessDays.date],
});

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

const selectDays = prepared('select_days', db =>
  db.select().from(readinessDays).where(inSpan(readinessDays)),
);

export async function readDaysIn(db: Queries, span: Span): Promise<ReadinessDay[]> {
  return (await selectDays(db).execute(span)).map(toDay);
}

export async function readDaysBetween(
  db: Queries,
  userId: string,
  from: LocalDate,
  to: LocalDate,
): Promise<ReadinessDay[]> {
  const rows = await db
    .select()
    .from(readinessDays)
    .where(and(eq(readinessDays.userId, userId), between(readinessDays.date, from, to)));
  return rows.map(toDay);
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
  await upsertReadinessDays(transaction, rows);
  // A day is keyed by its user, so none can be refused.
  return new Map();
}
