import {
  formatCount,
  formatDistance,
  formatLoad,
  formatVolume,
  groupBy,
  liftOf,
  maxBy,
  nameInSentence,
  plural,
  roadUnitOf,
  sum,
  type CoachState,
  type LiftId,
  type SessionTotals,
} from '@rung/domain';
import { listOf, spellDuration, SPORTS, type Remark } from '../../words.ts';
import type { WholeTraining } from '../logbook.ts';
import type { Query } from '../query.ts';
import { hasSets, isOfLift, liftsDoneIn, nothingLogged, subjectOf, type Scope } from './scope.ts';

/** "90 minutes of running (3 sessions, 15 km)" */
function listCardio(sessions: SessionTotals[], { profile }: CoachState): string {
  const bySport = groupBy(
    sessions.flatMap(({ cardio }) => cardio),
    ({ modality }) => modality,
  );
  const sports = [...bySport].map(([modality, logs]) => {
    const time = spellDuration(sum(logs.map(({ durationS }) => durationS)));
    const metres = sum(logs.map(({ distanceM }) => distanceM ?? 0));
    const distance = metres > 0 ? `, ${formatDistance(modality, metres, roadUnitOf(profile))}` : '';
    return `${time} of ${SPORTS[modality]} (${plural(logs.length, 'session')}${distance})`;
  });
  return listOf(sports);
}

/** "120 reps of the press with up to 16 kg" */
function describeLift(
  liftId: LiftId,
  name: string,
  sessions: SessionTotals[],
  coach: CoachState,
): string {
  const loads = sessions.flatMap(session => session.loads).filter(load => isOfLift(load, [liftId]));
  const amount = `${formatCount(sum(loads.map(load => load.amount)))} ${liftOf(liftId).measure}`;
  const heaviestKg = maxBy(loads, ({ loadKg }) => loadKg)?.loadKg ?? 0;
  const upTo = loads.every(({ loadKg }) => loadKg === heaviestKg) ? '' : 'up to ';
  const load =
    heaviestKg > 0 ? ` with ${upTo}${formatLoad(liftId, heaviestKg, coach.profile.unit)}` : '';
  return `${amount} of ${name}${load}`;
}

/** "24 sets, for 1,920 kg lifted" */
function describeSets(sessions: SessionTotals[], { profile }: CoachState): string {
  const sets = sum(sessions.map(({ setCount }) => setCount));
  const volumeKg = sum(sessions.map(session => session.volumeKg));
  const volume = volumeKg > 0 ? `, for ${formatVolume(volumeKg, profile.unit)} lifted` : '';
  return `${formatCount(sets)} ${sets === 1 ? 'set' : 'sets'}${volume}`;
}

function describeLifting(sessions: SessionTotals[], coach: CoachState): string {
  const reps = formatCount(sum(sessions.map(session => session.reps)));
  return `${reps} reps in ${describeSets(sessions, coach)}`;
}

function describeAllTraining({ sessions, name }: Scope, coach: CoachState): string {
  const lifting = sessions.filter(hasSets);
  const cardio = listCardio(sessions, coach);
  const time = spellDuration(sum(sessions.map(({ durationS }) => durationS)));
  const did = `You did ${plural(sessions.length, 'session')} ${name}`;
  if (lifting.length === 0) return `${did}: ${cardio}.`;
  if (!cardio) return `${did}, ${time} in all: ${describeLifting(lifting, coach)}.`;
  return `${did}, ${time} in all. You lifted in ${lifting.length} of them: ${describeLifting(lifting, coach)}. The cardio was ${cardio}.`;
}

function describeWork(
  query: Query,
  scope: Scope,
  training: WholeTraining,
  namedId?: LiftId,
): string {
  const { coach } = training;
  const { sessions, name } = scope;
  if (sessions.length === 0) return nothingLogged(query, scope, training);
  if (query.sport) return `You did ${listCardio(sessions, coach)} ${name}.`;

  const count = plural(sessions.length, 'session');
  const lifts = liftsDoneIn(sessions, query).map(liftId =>
    describeLift(
      liftId,
      liftId === namedId ? 'it' : nameInSentence(coach, liftId),
      sessions,
      coach,
    ),
  );
  if (lifts.length > 0) {
    return `You did ${listOf(lifts)} ${name}. That was ${count} and ${describeSets(sessions, coach)}.`;
  }
  const subject = subjectOf(query, sessions, training);
  if (!subject) return describeAllTraining(scope, coach);
  return `You did ${count} of ${subject} ${name}: ${describeLifting(sessions, coach)}.`;
}

/** All that was done in a scope, in a sentence or two. */
export function overviewOf(query: Query, scope: Scope, training: WholeTraining): Remark {
  return { text: describeWork(query, scope, training), cites: scope.sessions.slice(-1) };
}

/** The same, after a sentence that has named the period and the lifts. */
export function overviewAfterFigure(query: Query, scope: Scope, training: WholeTraining): string {
  const [only, another] = liftsDoneIn(scope.sessions, query);
  return describeWork(
    query,
    { ...scope, name: 'in that time' },
    training,
    another ? undefined : only,
  );
}
