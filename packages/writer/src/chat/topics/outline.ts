import type { ChatAction } from '@rung/contract';
import type { Details } from '../details.ts';

export type TopicOutline = {
  /** The plainest way to ask. It is offered to tap, and tells a model what the topic is. */
  question: string;
  /** The same, of one lift. */
  ofLift?: string;
  /** The details that its answer takes into account. */
  uses?: (keyof Details)[];
};

/** A topic whose answer is the same for everyone. */
export type FixedTopic = TopicOutline & { paragraphs: string[]; action?: ChatAction };
