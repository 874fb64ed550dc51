import { GOALS, MODALITIES, ROAD_UNITS, UNITS } from '@rung/domain';
import { allTimeTo } from '../../../calendar.ts';
import type { Training } from '../../../training.ts';
import {
  datesSpan,
  GROUPINGS,
  isOfCardio,
  QUERY_MEASURES,
  type Details,
  type Grouping,
  type Measure,
} from '../../details.ts';
import type { LastAnswer } from '../../query.ts';
import { takeSpans } from '../dates/spans.ts';
import type { WordMeaning } from '../vocabulary/index.ts';
import { takeAmounts } from './amounts.ts';
import { markOwnLifts, takeProgram } from './names.ts';
import { liftsIn, termOf, termsIn, withRowAsSport, type Term } from './terms.ts';
import { TRAITS, traitsOf } from './traits.ts';

export type Meaning = WordMeaning | keyof typeof TRAITS | 'lift' | 'number';

type Has = (...anyOf: Meaning[]) => boolean;

export type ParsedQuestion = {
  text: string;
  terms: Term[];
  details: Details;
  /** Those of its terms, and its traits. */
  meanings: Set<string>;
  has: Has;
  /** Its one span is what something else is compared with, as in "more than last month". */
  namesSecondOfTwo: boolean;
};

/** A question by itself, and with the statements that were made around it. */
export type ParsedSentence = { asked: ParsedQuestion; whole: ParsedQuestion };

function measureIn(has: Has): Measure | undefined {
  if (has('consistent')) return 'sessions';
  const named = QUERY_MEASURES.find(measure => has(measure));
  const isCounted = has('how_many', 'more', 'less');
  const isAveraged = has('average', 'per_session', 'per_week', 'per_month');

  // "How much weight did I lift?"
  if (has('lifting') && (isCounted || isAveraged) && (!named || named === 'weight')) {
    return 'volume';
  }
  if (named) return named;
  if (has('harder') && has('compare')) return 'effort';
  return has('lift') && isCounted && !has('progress') ? 'reps' : undefined;
}

function groupingIn(has: Has, text: string): Grouping | undefined {
  const isRanked = has('most', 'least', 'best');
  const isMostOrLeast = has('most', 'least') && !has('best');
  const isNamed: Record<Grouping, boolean> = {
    bell: has('which_bell') && isMostOrLeast,
    // "My most trained lift".
    lift:
      (has('which_lift') && !has('best')) ||
      (isMostOrLeast && /\b(lift|exercise)( \?)?$/.test(text)),
    weekday: has('weekday'),
    month: has('per_month') || (isRanked && has('month')),
    week: has('per_week') || (isRanked && has('week', 'where_in_program')),
    session: has('per_session') || (isRanked && has('session', 'day') && !has('record')),
  };
  return GROUPINGS.find(grouping => isNamed[grouping]);
}

/** A distance or a pace is of cardio, unless the question is about lifts. */
function sportIn(has: Has, hasCardioFigure: boolean): Details['sport'] {
  const [sport, another] = MODALITIES.filter(modality => has(modality));
  if (sport) return another ? 'any' : sport;
  const isImplied = hasCardioFigure && !has('lift', 'which_lift', 'overall');
  return has('cardio') || isImplied ? 'any' : undefined;
}

/** Takes text that is normalized, with its slips mended. `implied` are terms that it does not say. */
export function parseQuestion(
  text: string,
  training: Training,
  last: LastAnswer | null,
  implied: Term[] = [],
): ParsedQuestion {
  const { today, coach } = training;
  const { marked, liftsByMark } = markOwnLifts(text, coach);
  const { familyId, rest: untitled } = takeProgram(marked);
  const { spans, unread, namesSecondOfTwo, rest: undated } = takeSpans(untitled, today, last);
  const { rest, ...amounts } = takeAmounts(undated, coach.profile.unit);

  const hasDistance = amounts.distanceM !== undefined;
  const terms = [
    ...implied,
    ...withRowAsSport(termsIn(rest, liftsByMark, training), hasDistance || !!last?.query.sport),
    ...unread.map(words => termOf(words)),
  ];
  const meanings = new Set(terms.flatMap(term => term.meanings));
  const has: Has = (...anyOf) => anyOf.some(meaning => meanings.has(meaning));

  // Progress is otherwise that of the last few weeks.
  if (spans.length === 0 && has('ever') && has('progress')) spans.push(datesSpan(allTimeTo(today)));
  const measure = measureIn(has);
  const details = {
    lifts: liftsIn(terms),
    spans,
    ...amounts,
    familyId,
    measure,
    per: groupingIn(has, text),
    sport: sportIn(has, hasDistance || isOfCardio(measure)),
    unit: [...UNITS, ...ROAD_UNITS].find(unit => has(unit)),
    goal: GOALS.find(goal => has(`for_${goal}`)),
  };
  for (const trait of traitsOf({ ...details, text, rest, today })) meanings.add(trait);
  return { text, terms, details, meanings, has, namesSecondOfTwo };
}
