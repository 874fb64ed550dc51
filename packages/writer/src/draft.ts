import type { CoachText } from '@rung/contract';

/** The writer's text, which the server may have a model reword. Only `content` is sent to the app. */
export type Draft = {
  content: CoachText;
  /** What is said about pain is never given to a model. */
  isAboutPain: boolean;
};
