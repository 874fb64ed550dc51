import { ITEM_ERRORS, type ItemErrors } from '@rung/contract';
import { profileFrom, type Choice } from '@rung/domain';
import { eq } from 'drizzle-orm';
import { users } from '../accounts/tables.ts';
import { readChoices } from './readChoices.ts';
import type { HistoryTransaction } from './revisions.ts';
import { choices, enrollments } from './tables.ts';

async function saveChoice(
  { transaction, userId, nextRevision }: HistoryTransaction,
  { id, at, ...details }: Choice,
): Promise<'added' | 'moved' | 'repeated' | 'id_taken'> {
  const table = details.kind === 'start_program' ? enrollments : choices;
  const [stored] = await transaction
    .select({ userId: table.userId, at: table.at })
    .from(table)
    .where(eq(table.id, id));

  if (!stored) {
    const entry = { id, at, userId, revision: nextRevision() };
    const insert =
      details.kind === 'start_program'
        ? transaction.insert(enrollments).values({ ...entry, ...details })
        : transaction.insert(choices).values({ ...entry, details });
    await insert.onConflictDoNothing();
    return 'added';
  }
  if (stored.userId !== userId) return 'id_taken';

  // A choice never changes, except that one filed in the future is moved back.
  if (at >= stored.at) return 'repeated';
  await transaction.update(table).set({ at, revision: nextRevision() }).where(eq(table.id, id));
  return 'moved';
}

async function updateProfile({ transaction, userId }: HistoryTransaction): Promise<void> {
  const profile = profileFrom(await readChoices(transaction, table => eq(table.userId, userId)));
  if (profile) await transaction.update(users).set(profile).where(eq(users.id, userId));
}

export async function saveChoices(
  history: HistoryTransaction,
  sent: Choice[],
): Promise<{ hasMoved: boolean; errors: ItemErrors<Choice> }> {
  const errors: ItemErrors<Choice> = new Map();
  let hasMoved = false;
  for (const choice of sent) {
    const outcome = await saveChoice(history, choice);
    if (outcome === 'id_taken') errors.set(choice, ITEM_ERRORS.idTaken);
    if (outcome === 'moved') hasMoved = true;
  }
  if (sent.some(({ kind }) => kind === 'change_profile')) await updateProfile(history);
  return { hasMoved, errors };
}
