import { DAYS_TO_EASE_BACK, EFFORT_TO_ADD, USUAL_SLEEP_HOURS } from '@rung/domain';
import type { FixedTopic } from './outline.ts';

export const ADVICE_TOPICS = {
  breathing: {
    question: 'How should I breathe?',
    paragraphs: [
      'Breathe in and brace before the hard part of a rep, and breathe out as you pass it. In a swing, clean or snatch, that is in on the way down and sharply out as your hips snap. In a hold, a carry or a get-up, keep taking short breaths.',
    ],
  },
  low_ceiling: {
    question: 'What if my ceiling is low?',
    paragraphs: [
      'Take no bell overhead unless it clears the ceiling by a hand’s length, with your arm straight. Swap a snatch for a high pull, a clean or a swing, and a press for a floor press or a push-up. Each lift’s guide has the swap.',
    ],
    action: { kind: 'home' },
  },
  big_jump: {
    question: 'What if the next bell is a big jump?',
    paragraphs: [
      'When the next bell is a big jump, I also offer a harder form of the lift with the bell you have, such as a pause or a slow lowering. Take that first. The heavier bell then starts with fewer reps and rounds, and if it proves too much, you go back to where you were.',
    ],
  },
  winded: {
    question: 'What if I get winded?',
    paragraphs: [
      'Being winded after a hard set is normal. Rest until you can speak a whole sentence, and rate the set as it felt, so that the target waits for you. Easy cardio on other days builds the wind for it.',
      'Breathlessness that does not settle with rest, or comes with chest pain or faintness, is different: stop, and call emergency services.',
    ],
  },
  cool_down: {
    question: 'Should I stretch afterwards?',
    paragraphs: [
      'No cool-down or stretching is prescribed. Walk about until your breathing settles. If stretching feels good, do it after the session or on a rest day: hips, hamstrings and shoulders take most of the work.',
    ],
  },
  about_recovery: {
    question: 'How can I recover better?',
    paragraphs: [
      `Sleep does most for recovery: ${USUAL_SLEEP_HOURS} hours or more, at regular times. After that, keep your rest days easy, and end your sets at effort ${EFFORT_TO_ADD} or less. One low day means little, so go by the week.`,
    ],
    action: { kind: 'readiness' },
  },
  illness: {
    question: 'Should I train with a cold?',
    paragraphs: [
      'Rest while you are ill. Never train with a fever, a chesty cough or aching all over, and see a doctor if it is severe or lasts. With only a light head cold, easy movement is fine.',
      `Your program waits, so no session is lost. After ${DAYS_TO_EASE_BACK} days away I offer to ease you back in.`,
    ],
  },
  motivation: {
    question: 'What if I have no motivation?',
    paragraphs: [
      'Motivation comes and goes for everyone. Make the start small: do the warm-up and the first lift, and then decide. A short session still counts, and a missed day loses nothing, because your program waits.',
      'If it has been like this for weeks, try fewer days or another program.',
    ],
    action: { kind: 'home' },
  },
  extra_work: {
    question: 'Can I add extra sets?',
    paragraphs: [
      'You can add sets, or any other lift with Train off the plan on Home. They count in your volume and your bests. Only the prescribed sets decide the next target, so do those first, and stop while your form is good.',
    ],
    action: { kind: 'home' },
  },
  order: {
    question: 'Can I do the lifts in another order?',
    paragraphs: [
      'You can do a session’s lifts in any order. The plan puts the main and the most technical ones first, while you are fresh, so keep those early when you can.',
    ],
  },
  results: {
    question: 'How long until I see results?',
    paragraphs: [
      'Kettlebells build strength, muscle and wind, as long as the work keeps growing. Expect your reps to climb within weeks, a heavier bell within a program, and visible change over months, which depends on food and sleep too.',
    ],
  },
  lifts_for_area: {
    question: 'Which lifts work which muscles?',
    paragraphs: [
      'For glutes and hamstrings: swings, deadlifts and bridges. For thighs: squats and lunges. For shoulders and triceps: presses. For the chest: floor presses and push-ups. For the back and biceps: rows and pull-ups. For the core: carries, planks and get-ups.',
    ],
  },
  gear: {
    question: 'Which shoes should I wear?',
    paragraphs: [
      'Lift barefoot or in flat, firm shoes, on a floor that does not slip. Soft running shoes tip you forward. You need no belt.',
      'Any bell with a smooth handle and a flat base will do, whether cast iron, competition or adjustable. I cannot recommend a brand.',
    ],
  },
  other_equipment: {
    question: 'Can I use a dumbbell?',
    paragraphs: [
      'A dumbbell of about the same weight does well for squats, presses, rows, deadlifts, carries and get-ups. Swing one only with a sure grip, and leave cleans and snatches for a bell. Log the sets as usual, with the weight that you used. A lighter weight than planned holds the target where it is.',
    ],
    action: { kind: 'no_bell' },
  },
  time_of_day: {
    question: 'What time of day should I train?',
    paragraphs: [
      'Any time of day works, so pick the one that you can keep to. Warm up a little longer in the morning, and leave a couple of hours between a hard session and bed.',
    ],
  },
  food: {
    question: 'What should I eat?',
    paragraphs: [
      'I cannot advise on food, drink or supplements, and I do not count calories: I know only your training. A dietitian or your doctor can help with that.',
    ],
  },
  body_weight: {
    question: 'Will I lose weight?',
    paragraphs: [
      'I do not track your body weight, so I cannot tell you that. Training keeps muscle and uses energy, but weight depends mostly on food, where a dietitian or your doctor can help.',
    ],
  },
  other_people: {
    question: 'How do I compare with other people?',
    paragraphs: [
      'I know only your own training, so I cannot compare you with anyone else. A group has a weekly leaderboard of the sessions that its members share.',
    ],
    action: { kind: 'groups' },
  },
  elsewhere: {
    question: 'What is the weather like?',
    paragraphs: ['That is outside what I know. I answer questions about your training.'],
  },
  abilities: {
    question: 'What can you do?',
    paragraphs: [
      'I am Rung’s automatic coach, and I answer from your own sessions. Ask about any session, lift or period, why a target changed, what comes next, or what to do when something is in the way.',
    ],
  },
  misunderstood: {
    question: 'That is not what I asked',
    paragraphs: [
      'I am sorry. Ask again, with the lift and the period that you mean. If a figure is off, open the session that I cited and correct it there.',
    ],
  },
  thanks: { question: 'Thanks', paragraphs: ['Glad to help.'] },
} satisfies Record<string, FixedTopic>;
