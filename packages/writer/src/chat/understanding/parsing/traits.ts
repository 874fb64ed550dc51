import { mondayOf, type LocalDate } from '@rung/domain';
import { unitOf, type Dates } from '../../../calendar.ts';
import { isOneDay, isOver, isSignal, type Details, type QuerySpan } from '../../details.ts';
import { isOpenQuestion, isPastTense, isStatement, opensAsQuestion } from '../text/grammar.ts';
import { anyOf } from '../text/patterns.ts';

type Facts = Details & {
  text: string;
  /** The text without its dates, bells and distances. */
  rest: string;
  today: LocalDate;
};

type Test = (facts: Facts) => boolean;

/** "For 10 days" and "missed two weeks" are lengths of time, and not dates. */
const DURATION = anyOf(
  '[0-9]+ (weeks|months)',
  '(for|after|in|been|miss|missed|skipped|take|took) (like |about )?([0-9]+ days|(a|1) (week|month))',
);

function anyDates(test: (dates: Dates, today: LocalDate) => boolean): Test {
  return ({ spans, today }) => spans.some(span => span.kind === 'dates' && test(span, today));
}

function anySpan(kind: QuerySpan['kind']): Test {
  return ({ spans }) => spans.some(span => span.kind === kind);
}

/** The meanings that belong to a whole question, and not to one of its words. */
export const TRAITS = {
  lifts: ({ lifts }) => lifts.length > 1,
  sport: ({ sport }) => sport !== undefined,
  bell: ({ bellKg }) => bellKg !== undefined,
  minutes: ({ minutes }) => minutes !== undefined,
  hours: ({ rest }) => /\d (hour|hr|h\b)/.test(rest),
  duration: ({ rest }) => DURATION.test(rest),
  program_name: ({ familyId }) => familyId !== undefined,
  measure: ({ measure }) => measure !== undefined,
  signal: ({ measure }) => isSignal(measure),
  grouping: ({ per }) => per !== undefined,

  span: ({ spans }) => spans.length > 0,
  spans: ({ spans }) => spans.length > 1,
  one_day: ({ spans }) => spans.some(isOneDay),
  period: ({ spans }) => !spans.every(isOneDay),
  latest: anySpan('latest'),
  first: anySpan('first'),
  this_program: anySpan('program'),
  program_week: anySpan('program_week'),
  today: anyDates(({ from, to }, today) => from === today && to === today),
  this_week: anyDates((dates, today) => unitOf(dates) === 'week' && dates.from === mondayOf(today)),
  until_today: anyDates(({ from, to }, today) => from < today && to === today),
  future: anyDates(({ from }, today) => from > today),

  past: ({ text, spans, today }) =>
    isPastTense(text) || (spans.some(span => isOver(span, today)) && !/\bwill\b/.test(text)),
  since: ({ text }) => /\bsince\b/.test(text),
  so_far: ({ text }) => /\b(have i|i have)\b/.test(text),
  looks_ahead: ({ text }) => /\b(should|shall|need|can|could|will|supposed|meant)\b/.test(text),
  my: ({ text }) => /\b(my|mine|am i)\b/.test(text),
  // "Do I need one?"
  it: ({ text }) => /(?<!which) one( \?)?$/.test(text),
  // No query keeps the figures that an answer gave.
  that_amount: ({ text }) => /\b(that (bell|weight|far|fast|heavy)|g[eo]t there)\b/.test(text),
  question: ({ text }) => opensAsQuestion(text),
  open_question: ({ text }) => isOpenQuestion(text),
  statement: ({ text }) => isStatement(text),
} satisfies Record<string, Test>;

export function traitsOf(facts: Facts): string[] {
  return Object.entries(TRAITS).flatMap(([trait, holds]) => (holds(facts) ? trait : []));
}
