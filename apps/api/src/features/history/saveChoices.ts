import { ITEM_ERRORS, type ItemErrors } from '@rung/contract';
import { profileFrom, type Choice } from '@rung/domain';
import { and, eq, ne } from 'drizzle-orm';
import { users } from '../accounts/tables.ts';
import { readChoices } from './readChoices.ts';
import type { HistoryTransaction } from './revisions.ts';
import { choices, enrollments } from './tables.ts';

async function isIdTaken(
  { transaction, userId }: HistoryTransaction,
  { id, kind }: Choice,
): Promise<boolean> {
  const table = kind === 'start_program' ? enrollments : choices;
  return (await transaction.$count(table, and(eq(table.id, id), ne(table.userId, userId)))) > 0;
}

/** A choice never changes, so a repeat is left as it is. */
async function insertChoice(
  { transaction, userId, nextRevision }: HistoryTransaction,
  { id, at, ...details }: Choice,
): Promise<void> {
  const entry = { id, at, userId, revision: nextRevision() };
  if (details.kind === 'start_program') {
    await transaction
      .insert(enrollments)
      .values({ ...entry, ...details })
      .onConflictDoNothing();
  } else {
    await transaction
      .insert(choices)
      .values({ ...entry, details })
      .onConflictDoNothing();
  }
}

async function updateProfile({ transaction, userId }: HistoryTransaction): Promise<void> {
  const profile = profileFrom(await readChoices(transaction, table => eq(table.userId, userId)));
  if (profile) await transaction.update(users).set(profile).where(eq(users.id, userId));
}

export async function saveChoices(
  history: HistoryTransaction,
  sent: Choice[],
): Promise<ItemErrors<Choice>> {
  const errors: ItemErrors<Choice> = new Map();
  for (const choice of sent) {
    if (await isIdTaken(history, choice)) errors.set(choice, ITEM_ERRORS.idTaken);
    else await insertChoice(history, choice);
  }
  if (sent.some(({ kind }) => kind === 'change_profile')) await updateProfile(history);
  return errors;
}
