import { addDays, type LocalDate } from '@rung/domain';
import { allTimeTo, dayCount, daysUpTo, unitAround, unitOf } from '../../calendar.ts';
import { datesSpan, isOneDay, latestSpan, type QuerySpan } from '../details.ts';
import { distinct } from '../distinct.ts';
import type { Query } from '../query.ts';
import { isAboutHistory } from '../topics/index.ts';
import type { ParsedQuestion } from './parsing/parse.ts';

/** What "than last month" or "than last time" is said of, when nothing else is. */
function presentOf(span: QuerySpan, today: LocalDate): QuerySpan {
  if (span.kind !== 'dates' || isOneDay(span)) return latestSpan(today);
  const unit = unitOf(span);
  const current = unit && unitAround(today, unit);
  const isNext = current?.from === addDays(span.to, 1);
  return datesSpan(isNext ? current : daysUpTo(today, dayCount(span)));
}

/** "More than last month" compares the present with it, and "stronger than in May" runs from May. */
export function comparedWithNow(query: Query, question: ParsedQuestion, today: LocalDate): Query {
  const { topic } = query;
  const [span, second] = query.spans;
  if (!span || second || !(question.namesSecondOfTwo || question.has('now'))) return query;

  if (topic === 'compare') return { ...query, spans: distinct([presentOf(span, today), span]) };
  if (topic === 'progress' && span.kind === 'dates') {
    return { ...query, spans: [{ ...span, to: today }] };
  }
  if (topic === 'progress' && span.kind === 'first') {
    return { ...query, spans: [datesSpan(allTimeTo(today))] };
  }
  // "Why is it lower than last week?" asks about the latest decision, and not last week's.
  return question.namesSecondOfTwo && !isAboutHistory(topic) ? { ...query, spans: [] } : query;
}
