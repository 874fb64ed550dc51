import type { LiftId } from '@rung/domain';
import type { LastAnswer, Understanding } from '../../query.ts';
import { isAboutHistory, usesDetail, type Topic } from '../../topics/index.ts';
import type { Meaning, ParsedQuestion } from '../parsing/parse.ts';
import { termOf, type Term } from '../parsing/terms.ts';

/** What "it" stands for after an answer that was about no lift. */
const SUBJECT_OF: Partial<Record<Topic, Meaning[]>> = {
  readiness: ['readiness'],
  about_readiness: ['readiness'],
  about_hrv: ['hrv'],
  about_volume: ['volume'],
  about_zones: ['zones'],
  conditioning_target: ['conditioning_load', 'target'],
  about_conditioning: ['conditioning_load', 'target'],
  program: ['program'],
  past_programs: ['program'],
  next_program: ['program_name'],
  about_program: ['program_name'],
  lighter_week: ['lighter_week'],
  retest: ['retest'],
  retest_result: ['retest'],
  my_goal: ['my_goal'],
  warm_up: ['warm_up'],
  streak: ['streak'],
};

/** The lift that the last answer singled out, or else those that its question named. */
export function liftsOf({ query, namedLift }: LastAnswer): LiftId[][] {
  return query.lifts.length < 2 && namedLift ? [[namedLift]] : query.lifts;
}

/** What the "it" of a question stands for, as terms to read beside its own. */
export function referentsOf({ has, text }: ParsedQuestion, last: LastAnswer): Term[] {
  if (!has('it')) return [];
  const meanings = SUBJECT_OF[last.query.topic];
  if (meanings) return [termOf('it', { meanings })];
  // "Is that a lot?" is about what the answer said, and not about its lift.
  if (/\bis that\b/.test(text)) return [];

  const lifts = liftsOf(last).map(liftIds => termOf('it', { meanings: ['lift'], liftIds }));
  // "Can I swap it for lunges?" names only the second of two lifts.
  if (has('lift')) {
    return has('swap', 'differ', 'compare') && !has('lifts', 'span') ? lifts.slice(0, 1) : [];
  }
  return has('sport', 'signal', 'overall', 'which_lift') ? [] : lifts;
}

function isFigure(topic: Topic): boolean {
  return isAboutHistory(topic) && usesDetail(topic, 'measure');
}

/** "When did I last get one?" and a bare "how far?" leave their subject to the last answer. */
function lacksSubject({ has, terms }: ParsedQuestion): boolean {
  const namesSport = terms.some(({ meanings }) => meanings.includes('sport'));
  if (namesSport || has('my', 'lift', 'signal')) return false;
  if (has('it')) return true;
  const isBare = has('open_question') && terms.length <= 2;
  return (isBare || (has('how_many') && !has('measure'))) && !has('span', 'ever');
}

/** After an answer that gave no figure, that subject may be nothing that a query can look up. */
export function unlessItIsLost(
  understanding: Understanding,
  question: ParsedQuestion,
  last: LastAnswer,
): Understanding {
  if (understanding.kind === 'unclear' || !lacksSubject(question)) return understanding;
  const { query } = understanding;
  const isLost = isFigure(query.topic) && !isFigure(last.query.topic);
  return isLost ? { kind: 'unclear', words: [], guess: query } : understanding;
}
