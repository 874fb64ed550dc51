import type { Topic } from '../../topics/index.ts';

/**
 * A question has a rule's topic when its meanings fit the pattern. Patterns read as in a search box:
 * "why lowered|held -sleep" needs `why`, either `lowered` or `held`, and no `sleep`.
 */
export type TopicRule = {
  topic: Topic;
  needs: string[][];
  forbids: string[];
  allowsOtherWords: boolean;
};

function rule(topic: Topic, pattern: string, allowsOtherWords: boolean): TopicRule {
  const terms = pattern.split(/\s+/);
  return {
    topic,
    needs: terms.filter(term => !term.startsWith('-')).map(term => term.split('|')),
    forbids: terms.filter(term => term.startsWith('-')).map(term => term.slice(1)),
    allowsOtherWords,
  };
}

/** Any word that is left over may change the question, so chat asks back. */
export function strict(topic: Topic, pattern: string): TopicRule {
  return rule(topic, pattern, false);
}

/** The pattern leaves no doubt, whatever story comes with it. */
export function loose(topic: Topic, pattern: string): TopicRule {
  return rule(topic, pattern, true);
}

export function fits({ needs, forbids }: TopicRule, meanings: Set<string>): boolean {
  const has = (meaning: string): boolean => meanings.has(meaning);
  return needs.every(choices => choices.some(has)) && !forbids.some(has);
}
