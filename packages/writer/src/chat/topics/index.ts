import type { Details } from '../details.ts';
import { ADVICE_TOPICS } from './advice.ts';
import { APP_TOPICS } from './app.ts';
import { COACHING_TOPICS } from './coaching.ts';
import { HEALTH_TOPICS } from './health.ts';
import { HISTORY_TOPICS } from './history.ts';
import type { TopicOutline } from './outline.ts';
import { TERM_TOPICS } from './terms.ts';

export const FIXED_TOPICS = { ...TERM_TOPICS, ...ADVICE_TOPICS, ...APP_TOPICS };

const OUTLINES = { ...HISTORY_TOPICS, ...COACHING_TOPICS, ...FIXED_TOPICS, ...HEALTH_TOPICS };

export type Topic = keyof typeof OUTLINES;

export const TOPICS: Record<Topic, TopicOutline> = OUTLINES;

export function isTopic(name: string): name is Topic {
  return Object.hasOwn(TOPICS, name);
}

export function isFixed(topic: Topic): topic is keyof typeof FIXED_TOPICS {
  return topic in FIXED_TOPICS;
}

export function isAboutHistory(topic: Topic): boolean {
  return topic in HISTORY_TOPICS;
}

export function isAboutHealth(topic: Topic): boolean {
  return topic in HEALTH_TOPICS;
}

export function usesDetail(topic: Topic, detail: keyof Details): boolean {
  return TOPICS[topic].uses?.includes(detail) ?? false;
}
