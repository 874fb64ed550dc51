import {
  GOALS,
  MODALITIES,
  mondayOf,
  ROAD_UNITS,
  UNITS,
  type LiftId,
  type LocalDate,
} from '@rung/domain';
import { allTimeTo, unitOf } from '../../calendar.ts';
import type { Training } from '../../training.ts';
import {
  CARDIO_MEASURES,
  GROUPINGS,
  isOfCardio,
  isOneDay,
  isSignal,
  QUERY_MEASURES,
  type Details,
  type Grouping,
  type Measure,
  type QuerySpan,
} from '../details.ts';
import type { LastAnswer } from '../query.ts';
import { takeAmounts } from './amounts.ts';
import { liftsCalled, markOwnLifts, ownLiftsWith, takeProgram } from './names.ts';
import { cutIntoPhrases } from './phrases.ts';
import { takeSpans } from './spans.ts';
import { meaningsOf } from './vocabulary/index.ts';

/** A known phrase has meanings, or names lifts. Filler has neither. */
type Term = { text: string; isKnown: boolean; meanings: string[]; liftIds: LiftId[] };

export type ParsedQuestion = {
  text: string;
  terms: Term[];
  details: Details;
  /** Those of its terms, and those of `DETAIL_MEANINGS` that hold. */
  meanings: Set<string>;
  has: (...anyOf: string[]) => boolean;
  /** Its one span is what something else is compared with, as in "more than last month". */
  namesSecondOfTwo: boolean;
};

type Facts = Details & {
  text: string;
  /** The text without its dates, bells and distances. */
  rest: string;
  today: LocalDate;
};

function anyDates(test: (span: QuerySpan & { kind: 'dates' }, today: LocalDate) => boolean) {
  return ({ spans, today }: Facts) =>
    spans.some(span => span.kind === 'dates' && test(span, today));
}

function anySpan(kind: QuerySpan['kind']) {
  return ({ spans }: Facts) => spans.some(span => span.kind === kind);
}

/** What the rules can ask about a question, besides the meanings of its words. */
export const DETAIL_MEANINGS: Record<string, (facts: Facts) => boolean> = {
  lift: ({ lifts }) => lifts.length > 0,
  lifts: ({ lifts }) => lifts.length > 1,
  sport: ({ sport }) => sport !== undefined,
  bell: ({ bellKg }) => bellKg !== undefined,
  distance_given: ({ distanceM }) => distanceM !== undefined,
  program_name: ({ familyId }) => familyId !== undefined,
  goal: ({ goal }) => goal !== undefined,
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
  future: anyDates(({ from }, today) => from > today),
  earlier: anyDates(({ to }, today) => to < today),
  this_week: anyDates((span, today) => unitOf(span) === 'week' && span.from === mondayOf(today)),
  stretch: anyDates(({ from, to }, today) => from < today && to === today),
  past: ({ text }) => /(?<!(am|is|are) )\b(i|you|it) (\w+[^e]ed|ran|took|gave)\b/.test(text),
  about: ({ text }) => /\babout( \?)?$/.test(text),
  question: ({ text }) => text.endsWith('?'),
  statement: ({ text }) =>
    /^(i|my|it|the|you) (?!.*(\?|\b(how|what|know|see|show|tell)\b))(\S+ ){2}/.test(text),
  number: ({ rest }) => /(?<!zone )\b\d+\b(?! (min|hour|hr|rm|rep max))/.test(rest),
  minutes: ({ rest }) => /\b\d+ (min|m\b)/.test(rest),
  hours: ({ rest }) => /\b\d+ (hour|hr|h\b)/.test(rest),
};

function termsOf(text: string, liftsByMark: Map<string, LiftId[]>, training: Training): Term[] {
  const phrases = cutIntoPhrases(text, key => {
    const liftIds = liftsByMark.get(key) ?? liftsCalled(key, training);
    if (liftIds) return { meanings: [], liftIds };
    const meanings = /^[\d./:-]+$/.test(key) ? ['number'] : meaningsOf(key);
    return meanings && { meanings, liftIds: [] };
  });
  return phrases
    .filter(({ text }) => text !== '?' && text !== ',')
    .map(({ text, found }) => {
      const mayBeOwn = !found || found.meanings.some(meaning => meaning === 'other_lift');
      const liftIds = mayBeOwn ? ownLiftsWith(text, training.coach) : [];
      if (liftIds.length > 0) return { text, isKnown: true, meanings: [], liftIds };
      return { text, isKnown: found !== undefined, meanings: [], liftIds, ...found };
    });
}

/** Beside a distance, a pace or another sport, a "row" is not the lift. */
function withRowAsSport(terms: Term[], isAboutCardio: boolean): Term[] {
  const signs = [...MODALITIES, ...CARDIO_MEASURES, 'cardio', 'zones', 'time'];
  const meanings = terms.flatMap(term => term.meanings);
  const isSport =
    (isAboutCardio || signs.some(sign => meanings.includes(sign))) &&
    terms.filter(({ liftIds }) => liftIds.length > 0).length === 1 &&
    !['reps', 'sets', 'weight', 'rest', 'between_sets'].some(sign => meanings.includes(sign));
  return terms.map(term =>
    isSport && /^rows?$/.test(term.text) ? { ...term, meanings: ['row'], liftIds: [] } : term,
  );
}

/** In "lunges instead of squats", the squat comes first, as it does in "swap squats for lunges". */
function liftsIn(terms: Term[]): LiftId[][] {
  const meaningful = terms.filter(term => term.liftIds.length + term.meanings.length > 0);
  const named = meaningful.filter(
    (term, index) =>
      term.liftIds.length > 0 &&
      (meaningful[index - 1]?.text !== 'not' || meaningful[0]?.text === 'why'),
  );
  const lifts = named.length > 0 ? named : meaningful.filter(term => term.liftIds.length > 0);
  const insteadAt = terms.findIndex(({ meanings }) => meanings.includes('instead_of'));
  const replaced = lifts.find(term => insteadAt !== -1 && terms.indexOf(term) > insteadAt);
  const ordered = replaced ? [replaced, ...lifts] : lifts;
  return [...new Map(ordered.map(({ liftIds }) => [liftIds.join(), liftIds])).values()];
}

function measureIn(has: ParsedQuestion['has']): Measure | undefined {
  const named = has('consistent') ? 'sessions' : QUERY_MEASURES.find(measure => has(measure));
  const isLifted =
    has('lifting') &&
    has('how_many', 'more', 'less', 'average', 'per_session', 'per_week', 'per_month');
  if (!named && has('harder') && has('compare')) return 'effort';
  return isLifted && (named ?? 'weight') === 'weight' ? 'volume' : named;
}

function groupingIn(has: ParsedQuestion['has'], text: string): Grouping | undefined {
  const isRanked = has('most', 'least', 'best');
  const isNamed: Record<Grouping, boolean> = {
    lift:
      (has('which_lift') && !has('best')) ||
      /(est|most \w+) part\b/.test(text) ||
      (has('most', 'least') && /\b(lift|exercise)( \?)?$/.test(text) && !has('weight')),
    bell: has('which_bell') && has('most', 'least') && !has('best'),
    weekday: has('weekday'),
    month: has('per_month') || (isRanked && has('month')),
    week: has('per_week') || (isRanked && has('week', 'where_in_program')),
    session: has('per_session') || (isRanked && has('session', 'day')),
  };
  return GROUPINGS.find(grouping => isNamed[grouping]);
}

function sportIn(has: ParsedQuestion['has'], isImplied: boolean): Details['sport'] {
  const [sport, another] = MODALITIES.filter(modality => has(modality));
  if (sport) return another ? 'any' : sport;
  return has('cardio') || isImplied ? 'any' : undefined;
}

/** Takes text that is normalized, with its slips mended. */
export function parseQuestion(
  text: string,
  training: Training,
  last: LastAnswer | null,
): ParsedQuestion {
  const { today, coach } = training;
  const { marked, liftsByMark } = markOwnLifts(text, coach);
  const { familyId, rest: untitled } = takeProgram(marked);
  const { spans, unread, namesSecondOfTwo, rest: undated } = takeSpans(untitled, today, last);
  const { rest, ...amounts } = takeAmounts(undated, coach.profile.unit);

  const terms = withRowAsSport(
    termsOf(rest, liftsByMark, training),
    amounts.distanceM !== undefined || last?.query.sport !== undefined,
  );
  terms.push(...unread.map(text => ({ text, isKnown: false, meanings: [], liftIds: [] })));
  const meanings = new Set(terms.flatMap(term => term.meanings).filter(each => each !== 'number'));
  const has = (...anyOf: string[]): boolean => anyOf.some(meaning => meanings.has(meaning));

  const lifts = liftsIn(terms);
  // Progress is otherwise that of the last few weeks.
  if (spans.length === 0 && has('ever') && has('progress')) {
    spans.push({ kind: 'dates', ...allTimeTo(today) });
  }
  const isCounted = lifts.length > 0 && has('how_many', 'more', 'less') && !has('progress');
  const measure = measureIn(has) ?? (isCounted ? 'reps' : undefined);
  const details = {
    lifts,
    spans,
    ...amounts,
    familyId,
    measure,
    per: groupingIn(has, text),
    sport: sportIn(
      has,
      lifts.length === 0 &&
        !has('which_lift', 'overall') &&
        (isOfCardio(measure) || amounts.distanceM !== undefined),
    ),
    unit: [...UNITS, ...ROAD_UNITS].find(unit => has(unit)),
    goal: GOALS.find(goal => has(`for_${goal}`)),
  };
  for (const [meaning, holds] of Object.entries(DETAIL_MEANINGS)) {
    if (holds({ ...details, text, rest, today })) meanings.add(meaning);
  }
  return { text, terms, details, meanings, has, namesSecondOfTwo };
}

const NAMEABLE = [
  'lifts',
  'spans',
  'measure',
  'per',
  'sport',
  'bellKg',
  'distanceM',
  'unit',
] as const;

export function detailsGiven(details: Details): (keyof Details)[] {
  return NAMEABLE.filter(key => {
    const value = details[key];
    return Array.isArray(value) ? value.length > 0 : value !== undefined;
  });
}
