import { fingerprintOf, routes, type Read, type ReadKind } from '@rung/contract';
import { logsOf, planToday, roadUnitOf } from '@rung/domain';
import type { TrainingState } from '@/stores/training';
import type { History } from '@/types/history';
import type { KeptRead } from '@/types/reads';
import { aboutToday, askCoach } from './askCoach';
import { callApi } from './callApi';
import type { UserContext } from './context';
import { saveSubscription } from './subscription';
import { situationOf } from './today';

export type WantedRead = { kind: ReadKind; sessionId?: string };

function basisOf(state: TrainingState, kind: ReadKind, { restsOn = [] }: Read): string {
  const sessions = fingerprintOf(restsOn.flatMap(id => state.history.report(id) ?? []));
  const { profile } = state.coach;
  const units = [profile.unit, roadUnitOf(profile)];
  if (kind !== 'brief') return JSON.stringify([sessions, units]);

  const { advice, targets, adaptation } = planToday(state.coach, situationOf(state));
  const doses = targets.map(({ liftId, loadKg, rounds, reps, restS, variation }) =>
    [liftId, loadKg, rounds, reps, restS, variation].join(),
  );
  return JSON.stringify([sessions, units, state.readiness.score, advice, doses, adaptation]);
}

function isAsLogged(history: History, sessionId: string): boolean {
  const session = history.pastSession(sessionId)?.session;
  if (!session || session.removedLogIds?.length) return false;
  return logsOf(session).every(log => log.editedAt === undefined);
}

/** False after a change to a session that it rests on, to the units, or for a brief, to today's plan. */
export function isReadCurrent(
  state: TrainingState,
  { kind, sessionId }: WantedRead,
  { date, writing, basis }: KeptRead,
): boolean {
  if (kind === 'brief' && date !== state.today) return false;
  if (basis !== undefined) return basis === basisOf(state, kind, writing);

  const citedIds = writing.citations.map(citation => citation.sessionId);
  return citedIds.concat(sessionId ?? []).every(id => isAsLogged(state.history, id));
}

/** The text last fetched, which may be out of date. */
export function keptRead(
  { storage }: UserContext,
  { kind, sessionId }: WantedRead,
): KeptRead | undefined {
  return storage.get(`read/${sessionId ?? kind}`) ?? undefined;
}

export function fetchRead(context: UserContext, wanted: WantedRead): Promise<KeptRead> {
  return askCoach(context, async () => {
    // Taken before asking, so that a correction made while the coach writes outdates the text.
    const state = context.training.getState();
    const request = { ...wanted, ...aboutToday(context) };
    const { freeReadsLeft, ...writing } = await callApi(context, routes.read, request);

    const kept = { date: state.today, writing, basis: basisOf(state, wanted.kind, writing) };
    context.storage.set(`read/${wanted.sessionId ?? wanted.kind}`, kept);
    saveSubscription(context, { freeReadsLeft });
    return kept;
  });
}
