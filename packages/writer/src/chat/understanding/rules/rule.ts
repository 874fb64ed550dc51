import type { Topic } from '../../topics/index.ts';
import type { ParsedQuestion } from '../parsing/parse.ts';
import { wordsIn } from '../text/patterns.ts';

/**
 * When a question has a topic. Patterns read as in a search box: "why lowered|held -sleep" needs the
 * meaning `why`, either `lowered` or `held`, and no `sleep`.
 */
export type TopicRule = {
  topic: Topic;
  /** Any word that is not known may change the question, so these patterns allow none. */
  strict?: string[];
  /** These leave no doubt, whatever story comes with them. */
  loose?: string[];
  /** What else the topic's answer deals with, besides the meanings in its patterns. */
  covers?: string;
};

export function fitsPattern(pattern: string, { meanings }: ParsedQuestion): boolean {
  return pattern
    .split(' ')
    .every(part =>
      part.startsWith('-')
        ? !meanings.has(part.slice(1))
        : part.split('|').some(one => meanings.has(one)),
    );
}

/** The meanings that a pattern looks for. */
export function meaningsIn(pattern: string): string[] {
  return pattern.split(/[ |]/).filter(meaning => !meaning.startsWith('-'));
}

export function meaningsCoveredBy({ strict = [], loose = [], covers = '' }: TopicRule): string[] {
  return [...[...strict, ...loose].flatMap(meaningsIn), ...wordsIn(covers)];
}
