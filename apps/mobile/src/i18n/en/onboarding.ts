import { LIMITS } from '@rung/domain';

export const onboarding = {
  level: {
    title: 'How well do you know kettlebells?',
    text: 'It decides your lifts and the bell you start with.',
  },
  goal: {
    title: 'What is your goal?',
    text: 'Pick the one that matters most. You can change it later.',
  },
  weekdays: {
    title: 'Which days can you train?',
    text: `Pick ${LIMITS.weekdays.min} to ${LIMITS.weekdays.max}. If you miss one, that session waits for you.`,
  },
  bells: {
    title: 'Which bells do you own?',
    text: 'One is enough. Your plan uses only these.',
  },
  knownBells: {
    title: 'What do you lift well?',
    text: 'Pick the heaviest bell that you handle with good form today. Your lifts start there.',
    notSure: 'Not sure',
    lifts: {
      press: { name: 'Press', detail: '5 strict reps with each arm' },
      squat: { name: 'Squat', detail: '8 deep reps, with the bell at your chest' },
      swing: { name: 'Swing', detail: '10 crisp reps with both hands' },
    },
  },
  recovery: {
    title: 'Should Rung follow your recovery?',
    text: 'Both are optional. With your sleep and heart rate, it holds your targets on days when you are run down.',
  },
  plan: {
    title: 'Here is your plan',
    text: 'It adjusts after every session.',
  },
  goalReasons: {
    strength: 'Few reps and long rests, so that each set is strong.',
    hypertrophy: 'More reps and slow lowering, which builds muscle.',
    power: 'Short, fast sets while you are fresh.',
    density: 'Linked lifts and many short rounds.',
    conditioning: 'Long sets and short rests, for your heart and lungs.',
    skill: 'Technical lifts, practised far from failure.',
  },
  levelReasons: {
    new: 'You learn the basic lifts first, with no swings for two weeks.',
    intermediate: 'One-arm lifts and swings from the first week.',
    advanced: 'The hardest lifts, with more rounds and heavier bells.',
  },
  dayReasons: {
    '2': 'Two full-body sessions a week.',
    '3': 'Three full-body sessions a week.',
    '4': 'Three full-body sessions and one short, easy one.',
    '5': 'Three full-body sessions and two short, easy ones.',
  },
  why: 'Why this one',
  ladder: {
    title: 'One step at a time',
    text: 'Each good session adds a rep, then a round, then trims your rest, until you earn a heavier bell.',
  },
  firstSession: 'Your first session',
  step: 'Step {{step}} of {{steps}}',
  begin: 'Start my plan',
} as const;
