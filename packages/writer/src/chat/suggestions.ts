import { isComplex, lowerCaseName, shortLiftName, type LocalDate } from '@rung/domain';
import { START_OF_TIME, unitOf } from '../calendar.ts';
import type { Training } from '../training.ts';
import { SPORTS } from '../words.ts';
import { nameOfDates } from './answers/dateNames.ts';
import { MEASURES } from './answers/measures.ts';
import { liftsAskedAbout } from './answers/reply.ts';
import { isOneDay, isSignal, type QuerySpan } from './details.ts';
import { queryOf, type Query } from './query.ts';
import { isAboutHealth, isAboutHistory, TOPICS, usesDetail, type Topic } from './topics/index.ts';
import { refineQuery } from './understanding/refineQuery.ts';

const OPENERS: Topic[] = ['session', 'progress', 'next_session'];

/** What people tend to ask next. */
const FOLLOW_UPS: Partial<Record<Topic, Topic[]>> = {
  session: ['compare', 'next_session'],
  total: ['compare', 'best'],
  average: ['trend', 'most'],
  compare: ['progress', 'consistency'],
  trend: ['most', 'progress'],
  most: ['average', 'trend'],
  least: ['most', 'average'],
  best: ['progress', 'next_bell'],
  first: ['progress', 'best'],
  last: ['target', 'progress'],
  progress: ['next_bell', 'stall', 'best'],
  estimate: ['progress', 'next_bell'],
  bell_history: ['next_bell', 'progress'],
  zones: ['about_zones', 'conditioning_target'],
  consistency: ['streak', 'longest_break'],
  missed: ['move_day', 'streak'],
  streak: ['consistency', 'longest_break'],
  past_programs: ['retest_result', 'next_program'],
  retest_result: ['next_program', 'past_programs'],
  stall: ['technique', 'swap', 'next_bell'],
  decision: ['target', 'about_progression'],
  why_back_off: ['target', 'technique'],
  why_hold: ['stall', 'next_bell'],
  why_add: ['target', 'next_bell'],
  next_bell: ['target', 'buy_bell'],
  too_easy: ['next_bell', 'about_effort'],
  too_hard: ['technique', 'swap'],
  target: ['decision', 'next_bell'],
  next_session: ['week_focus', 'short_time'],
  should_train: ['next_session', 'tired'],
  readiness: ['about_readiness', 'sleep_effect'],
  conditioning_target: ['cardio_advice', 'zones'],
  program: ['week_focus', 'next_program'],
  week_focus: ['week_plan', 'lighter_week'],
  next_program: ['retest', 'change_program'],
  about_program: ['change_program', 'program'],
  swap: ['technique', 'progress'],
  travel: ['after_break', 'rest_days'],
  technique: ['purpose', 'progress'],
  difference: ['technique', 'swap'],
  purpose: ['technique', 'progress'],
  grip: ['technique', 'progress'],
  about_readiness: ['readiness', 'about_recovery'],
  about_progression: ['next_bell', 'stall'],
  thanks: [],
};

/** How these topics are asked of a sport or a measure, in place of `{it}`. */
const OF_A_MEASURE: Partial<Record<Topic, string>> = {
  session: 'What was my {it} {when}?',
  total: 'What was my {it} {when}?',
  average: 'What is my average {it} {when}?',
  compare: 'Compare my {it} {when}',
  trend: 'How is my {it} trending {when}?',
  most: 'What was my highest {it} {when}?',
  least: 'What was my lowest {it} {when}?',
  best: 'What was my best {it} {when}?',
};

const USUAL_SPANS: Partial<Record<Topic, string>> = {
  session: 'in my last session',
  total: 'since I began',
  consistency: 'lately',
};

function wordSpan(span: QuerySpan, today: LocalDate): string {
  switch (span.kind) {
    case 'dates':
      return span.from === START_OF_TIME ? 'since I began' : nameOfDates(span, today);
    case 'latest':
      if (span.count > 1) return `in my last ${span.count} sessions`;
      return span.skip > 0 ? `${span.skip + 1} sessions ago` : 'in my last session';
    case 'first':
      return 'in my first session';
    case 'program':
      return 'in this program';
    case 'program_week':
      return `in week ${span.week}`;
  }
}

function wordComparison([span, second]: QuerySpan[], today: LocalDate): string {
  if (!span) return 'this month with last month';
  if (second) return `${wordSpan(span, today)} with ${wordSpan(second, today)}`;
  const unit = span.kind === 'dates' && (isOneDay(span) ? 'session' : unitOf(span));
  return `${wordSpan(span, today)} with the ${unit || 'one'} before`;
}

function wordSpans({ topic, spans }: Query, today: LocalDate): string {
  if (topic === 'compare') return wordComparison(spans, today);
  if (spans.length === 0) return USUAL_SPANS[topic] ?? '';
  return spans.map(span => wordSpan(span, today)).join(' and ');
}

/** A query in words that chat reads back as that query. */
export function wordQuery(query: Query, { coach, today }: Training): string {
  const { topic, sport, measure } = query;
  const { question, ofLift } = TOPICS[topic];
  // A complex's movements would be read back as lifts of their own.
  const [lift] = liftsAskedAbout(query, coach).map(liftId =>
    isComplex(liftId) ? shortLiftName(coach, liftId) : lowerCaseName(coach, liftId),
  );
  const sportName = sport === 'any' ? 'cardio' : sport && SPORTS[sport];
  const it = [lift ?? sportName, measure && MEASURES[measure].name].filter(Boolean).join(' ');
  const template = ((sport ?? measure) && OF_A_MEASURE[topic]) ?? (lift && ofLift) ?? question;

  const words: Record<string, string | undefined> = { lift, it, when: wordSpans(query, today) };
  return template
    .replace(/\{(\w+)\}/g, (_, name: string) => words[name] ?? '')
    .replace(/ \?$/, '?')
    .replace(/\b(Compare|with) (in|on) /g, '$1 ');
}

function hasOneBefore(span: QuerySpan): boolean {
  return span.kind === 'dates'
    ? unitOf(span) !== undefined
    : span.kind === 'latest' && isOneDay(span);
}

/** What may well be asked next, of the same lift. A comparison keeps the period too. */
export function followUpsOf(query: Query | null, today: LocalDate): Query[] {
  if (!query) return OPENERS.map(topic => queryOf(topic));
  if (isAboutHealth(query.topic)) return [];

  const { lifts, sport, spans } = query;
  const measure = isSignal(query.measure) ? query.measure : undefined;
  return (FOLLOW_UPS[query.topic] ?? OPENERS.slice(1))
    .map(topic =>
      queryOf(topic, {
        lifts: usesDetail(topic, 'lifts') ? lifts.slice(0, 1) : [],
        spans: topic === 'compare' ? spans.filter(hasOneBefore) : [],
        ...(isAboutHistory(topic) && topic in OF_A_MEASURE && { sport, measure }),
      }),
    )
    .map(next => refineQuery(next, today))
    .filter(({ topic }) => topic !== query.topic);
}
