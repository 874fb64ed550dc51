import {
  capitalize,
  daysBetween,
  explainSession,
  formatEffort,
  formatVolume,
  isDecided,
  liftName,
  lowerCaseName,
  plural,
  roadUnitOf,
  type CoachState,
  type LocalDate,
  type Report,
  type SessionTotals,
} from '@rung/domain';
import {
  atEffort,
  compose,
  formatCardio,
  formatLongDate,
  formatPerformance,
  listOf,
  spellDuration,
  SPORTS,
  type Part,
} from '../../words.ts';
import { latestSpan, type QuerySpan } from '../details.ts';
import type { WholeTraining } from '../logbook.ts';
import type { Query } from '../query.ts';
import { formatDay, nameOfDay } from './dateNames.ts';
import { overviewAfterFigure, overviewOf } from './overview.ts';
import { partsOf } from './parts.ts';
import { bullets, type Answerer, type Reply } from './reply.ts';
import { nothingLogged, readScope, subjectOf, type Scope } from './scope.ts';
import { describeFigure } from './totals.ts';

const MOST_SESSIONS_IN_FULL = 2;
const MOST_SESSIONS_LISTED = 7;
const LIFTS_NAMED = 4;
const DAYS_COUNTED = 60;

/** A line for each lift and each cardio log of a session that is in `part`. */
function listWork(report: Report, part: SessionTotals, coach: CoachState): string {
  const { profile } = coach;
  const lifts = report.lifts
    .filter(({ liftId }) => part.loads.some(load => load.liftId === liftId))
    .map(
      ({ liftId, performance }) =>
        `${liftName(coach, liftId)}: ${formatPerformance(liftId, performance, profile.unit)}${atEffort(performance)}`,
    );
  const cardio = part.cardio.map(
    log => `${capitalize(SPORTS[log.modality])}: ${formatCardio(log, roadUnitOf(profile))}`,
  );
  return bullets([...lifts, ...cardio]) || 'It had only warm-up sets.';
}

function describeSize({ durationS, volumeKg, effort }: Report, { profile }: CoachState): string {
  const volume = volumeKg > 0 ? `, for ${formatVolume(volumeKg, profile.unit)} lifted` : '';
  const howHard = effort === null ? '' : `, at an average effort of ${formatEffort(effort)}`;
  return `took ${spellDuration(durationS)}${volume}${howHard}`;
}

export async function describeInFull(
  query: Query,
  session: SessionTotals,
  training: WholeTraining,
  opening?: string,
): Promise<Part[][]> {
  const { coach, today, logbook } = training;
  const [report] = await logbook.reportsOf([session]);
  if (!report) return [];

  const day = nameOfDay(report.date, today);
  const work = listWork(report, session, coach);
  if (subjectOf(query, [session], training)) {
    return [[{ text: opening ?? `${capitalize(day)} you did:`, cites: [report] }], [work]];
  }
  const text = `${opening ? `${opening} It` : `Your session ${day}`} ${describeSize(report, coach)}.`;
  const decision = !opening && report.lifts.some(isDecided) && explainSession(report, coach);
  return [[{ text, cites: [report] }], [work], [decision]];
}

function listSessions({ sessions }: Scope, { coach, today }: WholeTraining): string {
  const lines = sessions.map(({ date, loads, cardio }) => {
    const names = new Set([
      ...loads.map(({ liftId }) => lowerCaseName(coach, liftId)),
      ...cardio.map(({ modality }) => SPORTS[modality]),
    ]);
    return `${capitalize(formatDay(date, today))}: ${listOf([...names])}`;
  });
  return bullets(lines);
}

function describeMostTrained(scope: Scope, training: WholeTraining): Part {
  const lifts = partsOf(scope, 'lift', training)
    .sort((a, b) => b.sessions.length - a.sessions.length)
    .slice(0, LIFTS_NAMED)
    .map(
      ({ name, sessions }) => `${name.replace(/^in /, '')} (${plural(sessions.length, 'session')})`,
    );
  return lifts.length > 1 && `Your most trained lifts were ${listOf(lifts)}.`;
}

/** "My last session" passes over cardio, so the answer says when there has been some since. */
function cardioSince(query: Query, { date }: SessionTotals, training: WholeTraining): Part {
  const latest = training.recent.at(-1);
  const isLast = date === training.coach.lastLiftingDate && !subjectOf(query, [], training);
  if (!isLast || !latest || latest.date <= date) return null;
  return `You have done cardio since, ${nameOfDay(latest.date, training.today)}.`;
}

export const answerSession: Answerer = async (query, training) => {
  const span = query.spans[0] ?? latestSpan(training.today);
  const scope = await readScope(query, training, span);
  const { sessions } = scope;
  const [first] = sessions;
  if (!first) return compose([nothingLogged(query, scope, training)]);

  const figure =
    query.measure &&
    !['weight', 'sessions'].includes(query.measure) &&
    describeFigure(query, scope, training);
  const isOfOneThing = subjectOf(query, sessions, training) !== null;
  if (sessions.length <= (isOfOneThing ? MOST_SESSIONS_LISTED : MOST_SESSIONS_IN_FULL)) {
    const each = await Promise.all(
      sessions.map(session => describeInFull(query, session, training)),
    );
    return compose([figure], ...each.flat(), [
      span.kind === 'latest' && cardioSince(query, first, training),
    ]);
  }
  const isFew = sessions.length <= MOST_SESSIONS_LISTED;
  return {
    ...compose(
      [figure, (figure ? overviewAfterFigure : overviewOf)(query, scope, training)],
      [
        isFew
          ? { text: listSessions(scope, training), cites: sessions }
          : describeMostTrained(scope, training),
      ],
    ),
    actions: [{ kind: 'history' }],
  };
};

function timeSince(date: LocalDate, today: LocalDate): string {
  const days = daysBetween(date, today);
  if (days < 2) return '';
  return `, ${days > DAYS_COUNTED ? plural(Math.round(days / 7), 'week') : plural(days, 'day')} ago`;
}

export const answerFirstOrLast: Answerer = async (query, training): Promise<Reply> => {
  const { today } = training;
  const isFirst = query.topic === 'first';
  const end: QuerySpan = isFirst ? { kind: 'first', from: null } : latestSpan(today);
  const span = query.spans[0] ?? end;
  const scope = await readScope(query, training, span);
  const session = scope.sessions.at(isFirst ? 0 : -1);
  if (!session) return compose([nothingLogged(query, scope, training)]);

  const subject = subjectOf(query, [session], training);
  const what = `${isFirst ? 'first' : 'last'} session${subject ? ` of ${subject}` : ''}`;
  const when = `${nameOfDay(session.date, today)}${timeSince(session.date, today)}`;
  const opening = `Your ${what}${limitOf(span, scope, today)} was ${when}.`;
  return compose(...(await describeInFull(query, session, training, opening)), [
    !isFirst && cardioSince(query, session, training),
  ]);
};

function limitOf(span: QuerySpan, { name }: Scope, today: LocalDate): string {
  if (span.kind === 'first') return span.from ? ` from ${formatLongDate(span.from, today)} on` : '';
  if (span.kind !== 'latest') return ` ${name}`;
  if (span.skip > 0) return ' before that';
  return span.to < today ? ` up to ${formatLongDate(span.to, today)}` : '';
}
