import {
  answerBatch,
  idsInUpload,
  ITEM_ERRORS,
  listPrograms,
  ApiError,
  REVISIONS_PER_PAGE,
  routes,
  type SessionUpload,
  type SetUpload,
} from '@rung/contract';
import { logsOf, withLogs, type Choice } from '@rung/domain';
import { v4 as randomId } from 'uuid';
import { toUser } from './accounts';
import { handle, type Handler } from './handler';
import { revise, type Member, type Revised, type Store } from './store';

function idsOf({ sessions, choices }: Member): string[] {
  const logs = [...sessions.values()].flatMap(({ row }) => (row ? logsOf(row) : []));
  return [...sessions.keys(), ...choices.keys(), ...logs.map(({ id }) => id)];
}

function isTaken({ members }: Store, member: Member, ids: string[]): boolean {
  const wanted = new Set(ids);
  return [...members.values()].some(
    other => other !== member && idsOf(other).some(id => wanted.has(id)),
  );
}

/** Saves one item, or says why not. */
type Save<Item> = (item: Item, member: Member, store: Store) => string | null;

const saveChoice: Save<Choice> = (choice, member, store) => {
  if (isTaken(store, member, [choice.id])) return ITEM_ERRORS.idTaken;
  if (!member.choices.has(choice.id)) revise(member, member.choices, choice.id, choice);
  return null;
};

const saveSession: Save<SessionUpload> = (upload, member, store) => {
  if (isTaken(store, member, idsInUpload(upload))) return ITEM_ERRORS.idTaken;

  const stored = member.sessions.get(upload.id)?.row;
  if (upload.isDeleted || stored === null) {
    revise(member, member.sessions, upload.id, null);
    return null;
  }
  const { sets, cardio, removedLogIds, ...sentHeader } = upload;
  removedLogIds.forEach(id => member.removedLogIds.add(id));
  const header = stored && stored.endedAt !== null ? stored : sentHeader;
  const before = { ...header, sets: stored?.sets ?? [], cardio: stored?.cardio ?? [] };
  revise(
    member,
    member.sessions,
    upload.id,
    withLogs(before, { sets, cardio, removedLogIds: [...member.removedLogIds] }),
  );
  return null;
};

const saveSet: Save<SetUpload> = ({ sessionId, ...set }, member, store) => {
  const stored = member.sessions.get(sessionId)?.row;
  if (!stored) return ITEM_ERRORS.unknownSession;
  return saveSession({ ...stored, sets: [set], cardio: [], removedLogIds: [] }, member, store);
};

function saveEach<Item>(
  save: Save<Item>,
  member: Member,
  store: Store,
): (items: Item[]) => Map<Item, string> {
  return items => {
    const refused = new Map<Item, string>();
    for (const item of items) {
      const refusal = save(item, member, store);
      if (refusal) refused.set(item, refusal);
    }
    return refused;
  };
}

function saveOwnChoice(choice: Choice, member: Member, store: Store): void {
  const refusal = saveChoice(choice, member, store);
  if (refusal) throw new ApiError(409, refusal, 'id');
}

export const historyHandlers: Handler[] = [
  handle(routes.listPrograms, listPrograms),

  handle(routes.updateMe, ({ id = randomId(), at = Date.now(), ...changes }, member, { store }) => {
    saveOwnChoice({ kind: 'change_profile', id, at, changes }, member, store);
    return toUser(member);
  }),

  handle(routes.enroll, (enrollment, member, { store }) => {
    saveOwnChoice({ kind: 'start_program', ...enrollment }, member, store);
    return {};
  }),

  handle(routes.uploadChoices, ({ choices }, member, { store }) =>
    answerBatch<Choice>(choices, saveEach(saveChoice, member, store)),
  ),
  handle(routes.uploadSessions, ({ sessions }, member, { store }) =>
    answerBatch(sessions, saveEach(saveSession, member, store)),
  ),
  handle(routes.uploadSets, ({ sets }, member, { store }) =>
    answerBatch(sets, saveEach(saveSet, member, store)),
  ),

  handle(routes.uploadReadiness, ({ days }, member) =>
    answerBatch(days, valid => {
      valid.forEach(day => revise(member, member.days, day.date, day));
      return new Map();
    }),
  ),

  handle(
    routes.downloadChanges,
    ({ after }, { epoch, revision: latest, sessions, choices, days }) => {
      const cursor = Math.min(after + REVISIONS_PER_PAGE, latest);
      const pageOf = <Row>(table: Map<string, Revised<Row>>): [string, Row][] =>
        [...table]
          .filter(([, { revision }]) => revision > after && revision <= cursor)
          .map(([key, { row }]) => [key, row]);
      return {
        epoch,
        cursor,
        latest,
        sessions: pageOf(sessions).flatMap(([, row]) => (row && row.endedAt !== null ? [row] : [])),
        deletedSessionIds: pageOf(sessions).flatMap(([id, row]) => (row ? [] : [id])),
        choices: pageOf(choices).map(([, row]) => row),
        days: pageOf(days).map(([, row]) => row),
      };
    },
  ),
];
