import {
  answerBatch,
  listPrograms,
  ApiError,
  routes,
  type BatchReply,
  type Checked,
} from '@rung/contract';
import type { Choice } from '@rung/domain';
import { randomUUID } from 'node:crypto';
import type { Caller, Router } from '../../http/router.ts';
import type { Services } from '../../services.ts';
import { getUser, toUser } from '../accounts/users.ts';
import { removeClips } from '../videos/files.ts';
import { readChanges } from './changes.ts';
import { saveChoice, saveChoices } from './saveChoices.ts';
import { saveDays } from './days.ts';
import { writeHistory, type Writer } from './revisions.ts';
import { saveSessions } from './saveSessions.ts';
import { saveSets } from './saveSets.ts';

export function serveHistory(router: Router, { db, settings }: Services): void {
  function saveBatch<Item>(
    batch: Checked<Item>[],
    { userId }: Caller,
    save: (writer: Writer, items: Item[]) => Promise<Map<Item, string>>,
  ): Promise<BatchReply> {
    return answerBatch(batch, items =>
      writeHistory(db, userId, items.length, writer => save(writer, items)),
    );
  }

  async function saveOne(choice: Choice, { userId }: Caller): Promise<void> {
    const refusal = await writeHistory(db, userId, 1, writer => saveChoice(writer, choice));
    if (refusal) throw new ApiError(409, refusal, 'id');
  }

  const programs = listPrograms();
  router.signedIn(routes.listPrograms, () => programs);

  router.signedIn(
    routes.updateMe,
    async ({ id = randomUUID(), at = Date.now(), ...changes }, caller) => {
      await saveOne({ kind: 'change_profile', id, at, changes }, caller);
      return toUser(await getUser(db, caller.userId));
    },
  );

  router.signedIn(routes.enroll, async (enrollment, caller) => {
    await saveOne({ kind: 'start_program', ...enrollment }, caller);
    return {};
  });

  router.signedIn(routes.uploadChoices, ({ choices }, caller) =>
    saveBatch<Choice>(choices, caller, saveChoices),
  );
  router.signedIn(routes.uploadSessions, async ({ sessions }, caller) => {
    const reply = await saveBatch(sessions, caller, saveSessions);
    for (const { item } of sessions) {
      if (item?.isDeleted) await removeClips(settings.VIDEO_FOLDER, caller.userId, item.id);
    }
    return reply;
  });
  router.signedIn(routes.uploadSets, ({ sets }, caller) => saveBatch(sets, caller, saveSets));
  router.signedIn(routes.uploadReadiness, ({ days }, caller) => saveBatch(days, caller, saveDays));
  router.signedIn(routes.downloadChanges, ({ after }, { userId }) =>
    readChanges(db, userId, after),
  );
}
