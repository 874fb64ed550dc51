import type { Details } from '../details.ts';
import type { TopicOutline } from './outline.ts';

const ungrouped: (keyof Details)[] = [
  'lifts',
  'spans',
  'measure',
  'sport',
  'bellKg',
  'distanceM',
  'unit',
];
const uses: (keyof Details)[] = [...ungrouped, 'per'];

/** What happened. `{when}` stands for the spans, if there are any. */
export const HISTORY_TOPICS = {
  session: { question: 'What did I do {when}?', ofLift: 'How was my {lift} {when}?', uses },
  total: {
    question: 'How much did I lift {when}?',
    ofLift: 'How many {lift} reps did I do {when}?',
    uses,
  },
  average: {
    question: 'What is my average volume {when}?',
    ofLift: 'How many {lift} reps do I average {when}?',
    uses,
  },
  compare: { question: 'Compare {when}', ofLift: 'Compare my {lift} {when}', uses: ungrouped },
  trend: {
    question: 'Is my volume going up {when}?',
    ofLift: 'Is my {lift} volume going up {when}?',
    uses: ungrouped,
  },
  most: {
    question: 'What was my biggest session {when}?',
    ofLift: 'What are my most {lift} reps in a session {when}?',
    uses,
  },
  least: { question: 'Which week had my lowest volume {when}?', uses },
  best: {
    question: 'What are my best lifts {when}?',
    ofLift: 'What is my best {lift} {when}?',
    uses,
  },
  first: { question: 'When was my first session?', ofLift: 'When was my first {lift}?', uses },
  last: { question: 'When did I last train?', ofLift: 'When was my last {lift}?', uses },
  progress: {
    question: 'How are my lifts progressing {when}?',
    ofLift: 'How is my {lift} progressing {when}?',
    uses: ['lifts', 'spans', 'measure', 'sport', 'unit'],
  },
  estimate: {
    question: 'What is my estimated max in all lifts?',
    ofLift: 'What is my estimated {lift} max?',
    uses: ['lifts', 'unit'],
  },
  bell_history: {
    question: 'When did I last move up a bell in any lift?',
    ofLift: 'When did my {lift} last move up a bell?',
    uses: ['lifts', 'unit'],
  },
  zones: { question: 'How much time did I spend in each zone {when}?', uses: ['spans', 'sport'] },
  consistency: { question: 'How consistent was I {when}?', uses: ['spans'] },
  missed: { question: 'How many sessions have I missed {when}?', uses: ['spans'] },
  neglected: { question: 'Which lifts have I not done in a while?' },
  streak: { question: 'What is my streak?' },
  longest_break: { question: 'What was my longest break {when}?', uses: ['spans'] },
  balance: {
    question: 'Are my left and right even in all lifts?',
    ofLift: 'Is my {lift} even on left and right?',
    uses: ['lifts'],
  },
  sleep_effect: { question: 'Does my sleep affect my training?' },
  past_programs: { question: 'Which programs have I done {when}?', uses: ['spans'] },
  retest_result: { question: 'How did my retest go?' },
} satisfies Record<string, TopicOutline>;
