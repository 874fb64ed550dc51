import type { TopicOutline } from './outline.ts';

/** No message about one of these is shown to a model, and none is offered as a question to tap. */
export const HEALTH_TOPICS = {
  emergency: { question: 'I have chest pain, or I fainted.' },
  dizziness: { question: 'I feel dizzy.' },
  injury: { question: 'My knee gave way, and it is swollen.' },
  condition: { question: 'Can I train while pregnant, or after surgery?' },
  torn_hands: { question: 'I have blisters.' },
  pain: { question: 'My shoulder hurts.', uses: ['area', 'lifts'] },
  soreness: { question: 'My muscles are sore.' },
} satisfies Record<string, TopicOutline>;

export type HealthTopic = keyof typeof HEALTH_TOPICS;
