import type { TopicOutline } from './outline.ts';

function aboutLifts(
  question: string,
  ofLift: string,
  ...others: NonNullable<TopicOutline['uses']>
): TopicOutline {
  return { question, ofLift, uses: ['lifts', ...others] };
}

/** What comes next, why, and what to do when something is in the way. */
export const COACHING_TOPICS = {
  stall: aboutLifts('Is any lift stuck?', 'Is my {lift} stuck?'),
  what_to_work_on: { question: 'What should I work on?' },
  decision: aboutLifts(
    'What did you decide for each lift {when}?',
    'Why did my {lift} target change {when}?',
    'spans',
  ),
  why_back_off: aboutLifts('Why did any lift back off?', 'Why did my {lift} back off?', 'spans'),
  why_hold: aboutLifts('Why was any lift held?', 'Why was my {lift} held?', 'spans'),
  why_add: aboutLifts('Why did any lift go up?', 'Why did my {lift} go up?', 'spans'),
  why_weight: aboutLifts('Why are my lifts at these weights?', 'Why is my {lift} at this weight?'),
  why_today: { question: 'Why is today’s session as it is?' },
  next_bell: aboutLifts(
    'Which lift is closest to a heavier bell?',
    'When does my {lift} get a heavier bell?',
    'bellKg',
  ),
  buy_bell: { question: 'Which bell should I buy next?' },
  too_easy: aboutLifts('What if my lifts feel too easy?', 'What if my {lift} feels too easy?'),
  too_hard: aboutLifts('What if my lifts feel too hard?', 'What if my {lift} feels too hard?'),
  target: aboutLifts(
    'What is the next target for each lift?',
    'What is my next {lift} target?',
    'unit',
  ),
  rest_between_sets: { question: 'How long should I rest between sets?', uses: ['lifts'] },
  next_session: { question: 'What is my next session?', uses: ['spans', 'lifts'] },
  should_train: { question: 'Should I train today?', uses: ['spans'] },
  week_plan: { question: 'What is planned this week?', uses: ['spans'] },
  readiness: { question: 'What is my readiness today?', uses: ['spans', 'measure'] },
  conditioning_target: { question: 'What is my conditioning target?', uses: ['spans'] },
  about_zones: { question: 'What do the heart rate zones mean?' },
  cardio_advice: { question: 'Should I do cardio before or after lifting?' },
  program: { question: 'Where am I in my program?' },
  week_focus: { question: 'What is this week’s focus?', uses: ['spans'] },
  lighter_week: { question: 'When is my next lighter week?' },
  retest: { question: 'When is my retest?' },
  next_program: { question: 'Which program should I do next?', uses: ['goal', 'familyId'] },
  about_program: {
    question: 'Which program is best for building muscle?',
    uses: ['familyId', 'goal', 'lifts'],
  },
  my_bells: { question: 'Which bells do I own?', uses: ['unit'] },
  conversion: { question: 'What is 24 kg in pounds?', uses: ['bellKg', 'unit'] },
  my_days: { question: 'Which days do I train?' },
  my_goal: { question: 'What is my goal?' },
  rest_days: { question: 'What should I do on rest days?' },
  swap: aboutLifts('Can I swap any lift?', 'What can I swap my {lift} for?', 'spans'),
  travel: { question: 'What can I do with no kettlebell?' },
  after_break: { question: 'How do I come back after a break?' },
  move_day: { question: 'What if I miss a day?' },
  short_time: { question: 'What if I am short of time?', uses: ['minutes'] },
  tired: { question: 'What if I slept badly?' },
  overtraining: { question: 'Am I training too much?' },
  warm_up: { question: 'How should I warm up?' },
  technique: aboutLifts('Can I have technique tips?', 'Any tips for my {lift}?'),
  difference: { question: 'How do the swing and the snatch differ?', uses: ['lifts'] },
  purpose: aboutLifts('Which muscles does the swing work?', 'Which muscles does my {lift} work?'),
  variants: aboutLifts('What comes after the swing?', 'What comes after my {lift}?'),
  grip: aboutLifts('What if my grip gives out?', 'What if my {lift} grip gives out?'),
  banging: aboutLifts('Why does the bell bang my forearm?', 'Why does my {lift} bang my forearm?'),
} satisfies Record<string, TopicOutline>;
