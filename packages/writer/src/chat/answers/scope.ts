import {
  bellKgOf,
  dayOfPlan,
  formatWeight,
  isTimed,
  nameInSentence,
  sum,
  type LiftId,
  type LoadTotals,
  type LocalDate,
  type ReadinessDay,
  type SessionTotals,
} from '@rung/domain';
import { allTimeTo, daysUpTo, START_OF_TIME, within, type Dates } from '../../calendar.ts';
import { lastDoneFirst, lastDoneOn } from '../../findings/liftSessions.ts';
import { compose, formatLongDate, listLifts, SPORTS, type Part } from '../../words.ts';
import { datesSpan, isSignal, type QuerySpan } from '../details.ts';
import type { WholeTraining } from '../logbook.ts';
import type { Query } from '../query.ts';
import { nameOfDates, nameOfDay } from './dateNames.ts';
import { liftsAskedAbout } from './reply.ts';

/** What a query comes to in the history. Its sessions hold only the lifts or the sport asked about. */
export type Scope = Dates & { name: string; sessions: SessionTotals[]; days: ReadinessDay[] };

/** A 35 lb bell is called the 16. */
const SAME_BELL_KG = 0.5;
/** Most questions about the latest sessions are answered without reading further back. */
const DAYS_READ_FIRST = 60;
const SO_FAR = 'so far';

function hasBell({ exerciseId, loadKg }: LoadTotals, bellKg: number): boolean {
  return Math.abs(bellKgOf(exerciseId, loadKg) - bellKg) <= SAME_BELL_KG;
}

export function isOfLift({ liftId, exerciseId }: LoadTotals, liftIds: LiftId[]): boolean {
  return liftIds.includes(liftId) || liftIds.includes(exerciseId);
}

function withLoads(session: SessionTotals, loads: LoadTotals[]): SessionTotals {
  const counted = loads.filter(({ exerciseId }) => !isTimed(exerciseId));
  const rated = loads.filter(({ effort }) => effort !== null);
  const effortSum = sum(rated.map(({ effort, sets }) => (effort ?? 0) * sets));
  return {
    ...session,
    loads,
    cardio: [],
    setCount: sum(loads.map(({ sets }) => sets)),
    reps: sum(counted.map(({ amount }) => amount)),
    volumeKg: sum(counted.map(({ amount, loadKg }) => amount * loadKg)),
    effort: rated.length > 0 ? effortSum / sum(rated.map(({ sets }) => sets)) : null,
  };
}

/** Cuts sessions down to the lifts, the bell or the sport asked about, and drops those with none. */
export function narrow(
  sessions: SessionTotals[],
  { lifts, bellKg, sport }: Pick<Query, 'lifts' | 'bellKg' | 'sport'>,
): SessionTotals[] {
  const liftIds = lifts.flat();
  if (sport) {
    return sessions.flatMap(session => {
      const cardio = session.cardio.filter(({ modality }) => sport === 'any' || sport === modality);
      const durationS = sum(cardio.map(log => log.durationS));
      const effort = session.setCount === 0 ? session.effort : null;
      return cardio.length > 0 ? { ...withLoads(session, []), cardio, durationS, effort } : [];
    });
  }
  if (liftIds.length === 0 && bellKg === undefined) return sessions;
  return sessions.flatMap(session => {
    const loads = session.loads
      .filter(load => liftIds.length === 0 || isOfLift(load, liftIds))
      .filter(load => bellKg === undefined || hasBell(load, bellKg));
    return loads.length > 0 ? withLoads(session, loads) : [];
  });
}

export function hasSets({ setCount }: SessionTotals): boolean {
  return setCount > 0;
}

/** "My last session" is one with lifting, unless there has only ever been cardio. */
export function liftingOrElseAll(sessions: SessionTotals[]): SessionTotals[] {
  return sessions.some(hasSets) ? sessions.filter(hasSets) : sessions;
}

async function readSessions(
  span: QuerySpan,
  query: Query,
  { logbook, today, coach }: WholeTraining,
): Promise<SessionTotals[]> {
  const read = async (dates: Dates): Promise<SessionTotals[]> =>
    narrow(await logbook.totalsIn(dates), query);

  switch (span.kind) {
    case 'dates':
      return read(span);
    case 'first':
      return liftingOrElseAll(await read({ from: span.from ?? START_OF_TIME, to: today })).slice(
        0,
        1,
      );
    case 'latest': {
      const needed = span.count + span.skip;
      const near = await read(daysUpTo(span.to, DAYS_READ_FIRST));
      const isEnough = near.filter(session => query.sport ?? hasSets(session)).length >= needed;
      const sessions = liftingOrElseAll(isEnough ? near : await read(allTimeTo(span.to)));
      return sessions.toReversed().slice(span.skip, needed).reverse();
    }
    case 'program':
    case 'program_week':
      return (await read(allTimeTo(today))).filter(
        ({ plan }) =>
          plan &&
          plan.enrollmentId === coach.enrollment?.id &&
          (span.kind === 'program' || dayOfPlan(plan).week === span.week),
      );
  }
}

function nameOfSpan(
  span: QuerySpan,
  [first, ...others]: SessionTotals[],
  today: LocalDate,
): string {
  switch (span.kind) {
    case 'dates':
      return nameOfDates(span, today);
    case 'program':
      return 'in this program';
    case 'program_week':
      return `in week ${span.week} of this program`;
    case 'first':
    case 'latest':
      if (!first) return span.kind === 'latest' && span.skip > 0 ? 'before that' : SO_FAR;
      if (others.length === 0) return nameOfDay(first.date, today);
      return `in the ${others.length + 1} sessions from ${formatLongDate(first.date, today)}`;
  }
}

/** With no span, a query is about the whole history. */
export async function readScope(
  query: Query,
  training: WholeTraining,
  span: QuerySpan = query.spans[0] ?? datesSpan(allTimeTo(training.today)),
): Promise<Scope> {
  const { today, logbook } = training;
  const isOfDays = isSignal(query.measure);
  const sessions =
    isOfDays && span.kind === 'dates' ? [] : await readSessions(span, query, training);
  const { from, to } =
    span.kind === 'dates'
      ? span
      : { from: sessions[0]?.date ?? today, to: sessions.at(-1)?.date ?? today };
  const days = isOfDays ? await logbook.daysIn({ from, to }) : [];
  return {
    from,
    to: to < today ? to : today,
    name: nameOfSpan(span, sessions, today),
    sessions,
    days,
  };
}

export function partOf(scope: Scope, dates: Dates, today: LocalDate): Scope {
  return {
    ...dates,
    name: nameOfDates(dates, today),
    sessions: within(scope.sessions, dates),
    days: within(scope.days, dates),
  };
}

export function lastDays(count: number, today: LocalDate): QuerySpan {
  return datesSpan(daysUpTo(today, count));
}

/** Of the lifts that the query may mean, those done in these sessions. */
export function liftsDoneIn(sessions: SessionTotals[], { lifts }: Query): LiftId[] {
  return [...new Set(lifts.flat())].filter(liftId =>
    sessions.some(({ loads }) => loads.some(load => isOfLift(load, [liftId]))),
  );
}

/** "the press with 16 kg" or "running". Null for a query about all training. */
export function subjectOf(
  query: Query,
  sessions: SessionTotals[],
  { coach }: WholeTraining,
): string | null {
  const { sport, bellKg } = query;
  if (sport) return sport === 'any' ? 'cardio' : SPORTS[sport];

  const done = liftsDoneIn(sessions, query);
  const lifts = listLifts(coach, done.length > 0 ? done : liftsAskedAbout(query, coach));
  if (bellKg === undefined) return lifts || null;
  return `${lifts || 'lifting'} with ${formatWeight(bellKg, coach.profile.unit)}`;
}

/** When the lift asked about was last done, in any variant, if that was before `from`. */
function describeLastTime(query: Query, from: LocalDate, { coach, today }: WholeTraining): Part {
  const [liftId] = lastDoneFirst(coach, query.lifts.flat());
  const date = liftId && lastDoneOn(coach, liftId);
  if (!date || date >= from || query.bellKg) return null;
  const isNamed = liftsAskedAbout(query, coach).every(id => id === liftId);
  return `You last did ${isNamed ? 'it' : nameInSentence(coach, liftId)} ${nameOfDay(date, today)}.`;
}

export function nothingLogged(
  query: Query,
  { name, from }: Scope,
  training: WholeTraining,
): string {
  const { today } = training;
  const subject = subjectOf(query, [], training)?.replace(/^the /, '') ?? 'session';
  if (name === nameOfDates(allTimeTo(today), today) || name === SO_FAR) {
    return `You have logged no ${subject} yet.`;
  }
  return compose([`You logged no ${subject} ${name}.`, describeLastTime(query, from, training)])
    .text;
}
