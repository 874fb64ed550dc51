import { LIFT_IDS, INITIAL_COACH_STATE, type CoachState } from '@rung/domain';
import { eq } from 'drizzle-orm';
import type { Queries } from '../../database/connect.ts';
import { upserter } from '../../database/upserter.ts';
import { lockUser } from '../accounts/users.ts';
import { readLatestCoach, replayChangedMonths } from './replayMonths.ts';
import { coachStates, loadProgress } from './tables.ts';

const upsertLoadProgress = upserter(loadProgress, {
  key: [loadProgress.userId, loadProgress.liftId],
});
const upsertCoachStates = upserter(coachStates, { key: [coachStates.userId] });

type Stored = { coach: CoachState; revision: number };

async function readStored(db: Queries, userId: string): Promise<Stored> {
  const [stored] = await db.select().from(coachStates).where(eq(coachStates.userId, userId));
  if (!stored) return { coach: INITIAL_COACH_STATE, revision: 0 };

  const rows = await db.select().from(loadProgress).where(eq(loadProgress.userId, userId));
  const positions = Object.fromEntries(
    rows.map(({ userId: _, liftId, ...position }) => [liftId, position]),
  );
  return { coach: { ...stored.state, positions }, revision: stored.revision };
}

async function store(db: Queries, userId: string, { coach, revision }: Stored): Promise<void> {
  const { positions, ...state } = coach;
  const positionRows = LIFT_IDS.flatMap(liftId =>
    positions[liftId] ? { userId, liftId, ...positions[liftId] } : [],
  );

  await db.delete(loadProgress).where(eq(loadProgress.userId, userId));
  await upsertLoadProgress(db, positionRows);
  await upsertCoachStates(db, [{ userId, revision, state }]);
}

/** Brings the replay up to date with what has been synced. When it already is, no session is read. */
export function currentCoach(db: Queries, userId: string): Promise<CoachState> {
  return db.transaction(async transaction => {
    const { revision } = await lockUser(transaction, userId);
    const stored = await readStored(transaction, userId);
    if (stored.revision === revision) return stored.coach;

    await replayChangedMonths(transaction, { userId, after: stored.revision, upTo: revision });
    const coach = await readLatestCoach(transaction, userId);
    await store(transaction, userId, { coach, revision });
    return coach;
  });
}
