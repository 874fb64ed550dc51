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
  next_program: ['program_name'],
  about_program: ['program_name'],
  lighter_week: ['lighter_week'],
  retest: ['retest'],
  retest_result: ['retest'],
  my_goal: ['my_goal'],
  warm_up: ['warm_up'],
  streak: ['streak'],
};

/** The lifts that the last question named, or else the one that its answer singled out. */
export function liftsOf({ query, namedLift }: LastAnswer): LiftId[][] {
  return query.lifts.length === 0 && namedLift ? [[namedLift]] : query.lifts;
}

/** What the "it" of a question stands for, as terms to read beside its own. */
export function referentsOf({ has }: ParsedQuestion, last: LastAnswer): Term[] {
  if (!has('it')) return [];
  const meanings = SUBJECT_OF[last.query.topic];
  if (meanings) return [termOf('it', { meanings })];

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

/** In "when did I last get one?", "one" may stand for something that no query can look up. */
export function unlessItIsLost(
  understanding: Understanding,
  { has }: ParsedQuestion,
  last: LastAnswer,
): Understanding {
  if (understanding.kind === 'unclear' || !has('it') || has('my', 'lift', 'sport', 'signal')) {
    return understanding;
  }
  const { query } = understanding;
  const isLost = isFigure(query.topic) && !isFigure(last.query.topic);
  return isLost ? { kind: 'unclear', words: [], guess: query } : understanding;
}
