import {
  explainSession,
  LIFT_IDS,
  NEW_COACH,
  replay,
  totalsOf,
  type Choice,
  type Coach,
  type Replay,
  type Session,
} from '@rung/domain';
import { eq } from 'drizzle-orm';
import type { Queries } from '../../database/connect.ts';
import { upsertMany } from '../../database/upsertMany.ts';
import { lockUser } from '../accounts/users.ts';
import { readChoices } from '../history/choices.ts';
import { readCompletedSessions, readDeletedSessionIds } from '../history/readSessions.ts';
import type { Span } from '../history/revisions.ts';
import { coachStates, loadProgress, sessionReports } from './tables.ts';

type Entries = { sessions: Session[]; choices: Choice[] };

async function readEntries(db: Queries, span: Span): Promise<Entries> {
  return {
    sessions: await readCompletedSessions(db, span),
    choices: await readChoices(db, span),
  };
}

async function readStored(
  db: Queries,
  userId: string,
): Promise<{ coach: Coach; revision: number }> {
  const [stored] = await db.select().from(coachStates).where(eq(coachStates.userId, userId));
  if (!stored) return { coach: NEW_COACH, revision: 0 };
  const rows = await db.select().from(loadProgress).where(eq(loadProgress.userId, userId));
  const positions = Object.fromEntries(
    rows.map(({ userId: _, liftId, ...position }) => [liftId, position]),
  );
  return { coach: { ...stored.state, positions }, revision: stored.revision };
}

async function store(
  db: Queries,
  { userId, upTo: revision }: Span,
  { coach, reports }: Replay,
  replayed: Session[],
): Promise<void> {
  const { positions, ...state } = coach;
  const byId = new Map(reports.map(report => [report.sessionId, report]));
  const reportRows = replayed.flatMap(session => {
    const report = byId.get(session.id);
    if (!report) return [];
    const { sessionId, date, decision } = report;
    return {
      sessionId,
      userId,
      at: session.at,
      date,
      decision,
      decisionReason: explainSession(report, coach.profile),
      report,
      totals: totalsOf(session, report),
    };
  });
  const positionRows = LIFT_IDS.flatMap(liftId =>
    positions[liftId] ? { userId, liftId, ...positions[liftId] } : [],
  );

  await db.delete(loadProgress).where(eq(loadProgress.userId, userId));
  await upsertMany(db, loadProgress, positionRows, {
    key: [loadProgress.userId, loadProgress.liftId],
  });
  await upsertMany(db, sessionReports, reportRows, { key: [sessionReports.sessionId] });
  await upsertMany(db, coachStates, [{ userId, revision, state }], { key: [coachStates.userId] });
}

/** Replays what is new. Only a correction, a deletion or a late arrival replays everything. */
export function currentCoach(db: Queries, userId: string): Promise<Coach> {
  return db.transaction(async transaction => {
    const { revision } = await lockUser(transaction, userId);
    const stored = await readStored(transaction, userId);
    if (stored.revision === revision) return stored.coach;

    const span = { userId, after: stored.revision, upTo: revision };
    let start = stored.coach;
    let entries = await readEntries(transaction, span);
    const changesThePast = [...entries.sessions, ...entries.choices].some(
      ({ at }) => at <= start.lastEntryAt,
    );
    if (changesThePast || (await readDeletedSessionIds(transaction, span)).length > 0) {
      start = NEW_COACH;
      entries = await readEntries(transaction, { ...span, after: 0 });
      await transaction.delete(sessionReports).where(eq(sessionReports.userId, userId));
    }

    const replayed = replay(start, [...entries.sessions, ...entries.choices]);
    await store(transaction, span, replayed, entries.sessions);
    return replayed.coach;
  });
}
