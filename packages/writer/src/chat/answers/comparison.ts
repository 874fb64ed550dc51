import { addDays, capitalize, clamp, dayOfPlan, plural, type LocalDate } from '@rung/domain';
import { datesBefore, dayCount } from '../../calendar.ts';
import { percentChange } from '../../findings/volume.ts';
import { compose, type Part } from '../../words.ts';
import {
  datesSpan,
  isOneDay,
  isSignal,
  latestSpan,
  sessionsBefore,
  type QuerySpan,
} from '../details.ts';
import type { WholeTraining } from '../logbook.ts';
import type { Query } from '../query.ts';
import { describeBestSets } from './bests.ts';
import { measureOf, MEASURES, workBehind } from './measures.ts';
import { overviewOf } from './overview.ts';
import type { Answerer } from './reply.ts';
import { lastDays, nothingLogged, partOf, readScope, subjectOf, type Scope } from './scope.ts';
import { describeInFull } from './sessions.ts';
import { describeFigure, readMeasured, USUAL_DAYS } from './totals.ts';

/** What a span is compared with when the question names no other. */
function spanBefore(span: QuerySpan, scope: Scope): QuerySpan {
  if (span.kind === 'latest') return sessionsBefore(span);
  if (span.kind === 'first') return latestSpan(scope.to);
  if (span.kind === 'program_week') return { ...span, week: span.week - 1 };
  const isOneSession = isOneDay(span) && scope.sessions.length > 0;
  if (isOneSession) return latestSpan(addDays(scope.from, -1));
  return datesSpan(datesBefore(span.kind === 'dates' ? span : scope));
}

function otherSpan(
  [first, second]: [QuerySpan, QuerySpan | undefined],
  scope: Scope,
  today: LocalDate,
): QuerySpan {
  // Beside "today", "last time" is the time before.
  const isTimeBefore = first.kind === 'dates' && isOneDay(first) && second?.kind === 'latest';
  if (second && !isTimeBefore) return second;
  return spanBefore(first, first.kind === 'first' ? { ...scope, to: today } : scope);
}

/** "Your volume was 12% higher last week than in the week before: 900 kg against 800 kg." */
function describeDifference(
  query: Query,
  one: Scope,
  other: Scope,
  training: WholeTraining,
): string {
  const measure = measureOf(query);
  const { name, kind, read, format } = MEASURES[measure];
  const value = read(one);
  const otherValue = read(other);
  if (value === null || otherValue === null) {
    return [one, other].map(scope => describeFigure(query, scope, training)).join(' ');
  }

  const subject = subjectOf(
    query,
    [one, other].flatMap(scope => workBehind(measure, scope)),
    training,
  );
  const what = `Your ${name}${subject ? ` in ${subject}` : ''} was`;
  const figure = format(value, training.coach.profile, one);
  const otherFigure = format(otherValue, training.coach.profile, other);
  if (figure === otherFigure) return `${what} the same ${one.name} as ${other.name}: ${figure}.`;

  const percent = kind === 'sum' && otherValue > 0 ? Math.abs(percentChange(otherValue, value)) : 0;
  const [up, down] = measure === 'pace' ? ['faster', 'slower'] : ['higher', 'lower'];
  const change = `${percent > 0 ? `${percent}% ` : ''}${value > otherValue ? up : down}`;
  return `${what} ${change} ${one.name} than ${other.name}: ${figure} against ${otherFigure}.`;
}

/** A period that is still going is compared with as many days of the other. */
function compareLikeWithLike(
  query: Query,
  [later, earlier]: [Scope, Scope],
  training: WholeTraining,
): Part {
  const { today } = training;
  const isSum = MEASURES[measureOf(query)].kind === 'sum';
  const isGoing = query.spans.some(span => span.kind === 'dates' && span.to > today);
  const days = dayCount(later);
  // One day's total says nothing beside a month's.
  if (isSum && !isGoing && (days === 1) !== (dayCount(earlier) === 1)) return null;
  if (!isGoing || !isSum || days >= dayCount(earlier)) {
    return describeDifference(query, later, earlier, training);
  }
  const start = partOf(earlier, { from: earlier.from, to: addDays(earlier.from, days - 1) }, today);
  const name = `in the first ${plural(days, 'day')} of ${earlier.name.replace(/^in /, '')}`;
  const soFar = { ...later, name: `so far ${later.name}` };
  return describeDifference(query, soFar, { ...start, name }, training);
}

async function describeSide(
  query: Query,
  scope: Scope,
  training: WholeTraining,
): Promise<Part[][]> {
  if (isSignal(query.measure)) return [];
  const [only, second] = scope.sessions;
  if (only && !second) return describeInFull(query, only, training);

  const isShort = dayCount(scope) <= 2 * USUAL_DAYS;
  const hadLighterWeek =
    isShort && scope.sessions.some(({ plan }) => plan && dayOfPlan(plan).isLighter);
  const lighter = hadLighterWeek && `${capitalize(scope.name)} your program had a lighter week.`;
  return [[overviewOf(query, scope, training), lighter]];
}

export const answerCompare: Answerer = async (asked, training) => {
  const [first = lastDays(USUAL_DAYS, training.today), second] = asked.spans;
  const { query, scope } = await readMeasured(asked, training, first);
  const other = await readScope(query, training, otherSpan([first, second], scope, training.today));
  const [later, earlier] = scope.from < other.from ? [other, scope] : [scope, other];

  const empty = [later, earlier].find(({ sessions }) => sessions.length === 0);
  if (empty && !isSignal(query.measure)) {
    return compose(
      ['There is nothing to compare.', nothingLogged(query, empty, training)],
      ...(await describeSide(query, empty === later ? earlier : later, training)),
    );
  }

  const [bestBefore] = query.measure ? [] : describeBestSets(query, earlier, training);
  const [best] = query.measure ? [] : describeBestSets(query, later, training, bestBefore?.liftId);
  return compose(
    [bestBefore, best],
    [compareLikeWithLike(query, [later, earlier], training)],
    ...(await describeSide(query, earlier, training)),
    ...(await describeSide(query, later, training)),
  );
};

/** A long period is compared from end to end, and a short one with the one before. */
export const answerTrend: Answerer = async (asked, training) => {
  const isOfOneSport = asked.sport !== undefined && asked.sport !== 'any';
  const query = { ...asked, measure: asked.measure ?? (isOfOneSport ? 'pace' : undefined) };
  const [span] = query.spans;
  if (span?.kind !== 'dates' || dayCount(span) < 2 * USUAL_DAYS) {
    return answerCompare(query, training);
  }

  const { sessions, days, to } = await readScope(query, training);
  const from = (sessions[0] ?? days[0])?.date ?? to;
  const length = clamp(Math.floor(dayCount({ from, to }) / 2), 1, USUAL_DAYS);
  const spans = [to, addDays(from, length - 1)].map(end => lastDays(length, end));
  return answerCompare({ ...query, spans }, training);
};
