import type { LocalDate } from '@rung/domain';
import { unitOf } from '../../calendar.ts';
import { isOneDay, isOver, isSignal } from '../details.ts';
import type { Query } from '../query.ts';
import { usesDetail, type Topic } from '../topics/index.ts';

type Redirect = [from: Topic[], to: Topic, applies: (query: Query, today: LocalDate) => boolean];

const isAhead = ({ spans }: Query, today: LocalDate): boolean =>
  spans.some(span => span.kind === 'dates' && span.from > today);
const isBehind = ({ spans }: Query, today: LocalDate): boolean =>
  spans.some(span => isOver(span, today));
const isSingleDay = ({ spans }: Query): boolean => spans.length === 1 && spans.every(isOneDay);
const isManyDays = ({ spans }: Query): boolean =>
  spans.some(span => span.kind === 'dates' && span.from < span.to);

/** "Was last week my biggest week?" ranks all weeks, and not only that one. */
function ranksItsOwnSpan({ topic, per, spans: [span] }: Query): boolean {
  if (!span || !per || (topic !== 'most' && topic !== 'least')) return false;
  return isOneDay(span) ? per === 'session' : span.kind === 'dates' && unitOf(span) === per;
}

/** A new detail can turn one topic into its neighbour: "and tomorrow?" after a past session. */
const REDIRECTS: Redirect[] = [
  [['session', 'total', 'should_train', 'target'], 'next_session', isAhead],
  [['next_session', 'should_train', 'week_plan'], 'session', isBehind],
  [['next_session'], 'week_plan', isManyDays],
  [['next_session', 'rest_between_sets'], 'target', ({ lifts }) => lifts.length > 0],
  [['target'], 'conditioning_target', ({ sport }) => sport !== undefined],
  [['readiness'], 'total', (query, today) => isBehind(query, today) || isManyDays(query)],
  [['progress'], 'trend', ({ sport, measure }) => sport !== undefined || isSignal(measure)],
  [['progress'], 'decision', (query, today) => isSingleDay(query) && isBehind(query, today)],
  [['consistency'], 'average', ({ lifts, sport }) => lifts.length > 0 || sport !== undefined],
  [['best', 'last'], 'first', ({ spans }) => spans[0]?.kind === 'first'],
  [['first'], 'last', ({ spans }) => spans[0]?.kind === 'latest'],
  [['best'], 'most', ({ measure }) => isSignal(measure) || measure === 'volume'],
  [
    ['total'],
    'session',
    query =>
      isSingleDay(query) && ((query.measure ?? 'weight') === 'weight' || query.per === 'lift'),
  ],
  [['total'], 'average', ({ per }) => per === 'session' || per === 'week' || per === 'month'],
  [['most'], 'best', ({ sport, per }) => sport !== undefined && per === undefined],
  [['session'], 'total', ({ measure }) => isSignal(measure)],
  [['stall', 'what_to_work_on'], 'about_recovery', ({ measure }) => isSignal(measure)],
  [['what_to_work_on'], 'stall', ({ lifts }) => lifts.length > 0],
  [['next_program'], 'about_program', ({ goal }) => goal !== undefined],
  [['session', 'total', 'average', 'trend'], 'compare', ({ spans }) => spans.length > 1],
  [['compare'], 'total', ({ lifts, spans }) => lifts.length > 1 && spans.length < 2],
];

/** Gives a query the topic that its details call for, and drops the details that it does not use. */
export function refineQuery(query: Query, today: LocalDate): Query {
  const topic = REDIRECTS.reduce(
    (current, [from, to, applies]) =>
      from.includes(current) && applies(query, today) ? to : current,
    query.topic,
  );
  const measure = query.measure ?? (query.topic === 'readiness' ? 'readiness' : undefined);
  return {
    ...query,
    topic,
    lifts: usesDetail(topic, 'lifts') ? query.lifts : [],
    spans: usesDetail(topic, 'spans') && !ranksItsOwnSpan(query) ? query.spans : [],
    measure: usesDetail(topic, 'measure') ? measure : undefined,
    per: usesDetail(topic, 'per') ? query.per : undefined,
    sport: usesDetail(topic, 'sport') ? query.sport : undefined,
    bellKg: usesDetail(topic, 'bellKg') ? query.bellKg : undefined,
    unit: usesDetail(topic, 'unit') ? query.unit : undefined,
  };
}
