import type { CardioLog, Session, SetLog } from './session.ts';

type Log = SetLog | CardioLog;

/** Logs to add or replace, by id, and the ids of logs to remove. */
export type LogChanges = { sets?: SetLog[]; cardio?: CardioLog[]; removedLogIds?: string[] };

export function logsOf({ sets, cardio }: Pick<Session, 'sets' | 'cardio'>): Log[] {
  return [...sets, ...cardio];
}

function merge<Kind extends Log>(logs: Kind[], changed: Kind[], removedIds: Set<string>): Kind[] {
  const byId = new Map([...logs, ...changed].map(log => [log.id, log]));
  return [...byId.values()]
    .filter(({ id }) => !removedIds.has(id))
    .sort((a, b) => a.loggedAt - b.loggedAt || (a.id < b.id ? -1 : 1));
}

export function withLogs(
  session: Session,
  { sets = [], cardio = [], removedLogIds = [] }: LogChanges,
): Session {
  const removedIds = new Set([...(session.removedLogIds ?? []), ...removedLogIds]);
  return {
    ...session,
    ...(removedIds.size > 0 && { removedLogIds: [...removedIds].sort() }),
    sets: merge(session.sets, sets, removedIds),
    cardio: merge(session.cardio, cardio, removedIds),
  };
}
