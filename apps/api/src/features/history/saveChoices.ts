import { ITEM_ERRORS } from '@rung/contract';
import { INITIAL_COACH_STATE, replay, type Choice } from '@rung/domain';
import { and, eq, ne } from 'drizzle-orm';
import { users } from '../accounts/tables.ts';
import { readChoices } from './readChoices.ts';
import type { Writer } from './revisions.ts';
import { choices, enrollments } from './tables.ts';

/** A choice never changes, so a repeat is left as it is. Returns why it was refused, if it was. */
export async function saveChoice(
  { transaction, userId, nextRevision }: Writer,
  { id, at, ...details }: Choice,
): Promise<string | null> {
  const entry = { id, at, userId, revision: nextRevision() };
  const table = details.kind === 'start_program' ? enrollments : choices;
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
  if ((await transaction.$count(table, and(eq(table.id, id), ne(table.userId, userId)))) > 0) {
    return ITEM_ERRORS.idTaken;
  }

  if (details.kind === 'change_profile') {
    const { profile } = replay(
      INITIAL_COACH_STATE,
      await readChoices(transaction, { userId, after: 0, upTo: entry.revision }),
    ).coach;
    await transaction.update(users).set(profile).where(eq(users.id, userId));
  }
  return null;
}

export async function saveChoices(writer: Writer, sent: Choice[]): Promise<Map<Choice, string>> {
  const refused = new Map<Choice, string>();
  for (const choice of sent) {
    const refusal = await saveChoice(writer, choice);
    if (refusal) refused.set(choice, refusal);
  }
  return refused;
}
