import type { FixedTopic } from './outline.ts';

export const APP_TOPICS = {
  logging: {
    question: 'How do I log a session?',
    paragraphs: [
      'I cannot log from chat. On Home, Start session logs today’s plan, Train off the plan takes any lift, today or on a past day, and Cardio takes a run, a row or any other sport. Sleep goes in on the readiness card.',
    ],
    action: { kind: 'home' },
  },
  finding: {
    question: 'Where do I see my history?',
    paragraphs: [
      'Progress has your charts, each lift’s trend and your History, where every session opens in full.',
    ],
    action: { kind: 'progress' },
  },
  editing: {
    question: 'How do I correct a set?',
    paragraphs: [
      'Open the session in History, and tap a set to correct or remove it. The whole session can be deleted there too. Your targets are then worked out again.',
    ],
    action: { kind: 'history' },
  },
  change_program: {
    question: 'How do I change my program?',
    paragraphs: [
      'You can change or restart your program at any time: open one in Programs and start it. Your history, your bells and your place on each ladder carry over. Only the retest of the one that you leave is lost.',
    ],
    action: { kind: 'programs' },
  },
  own_lifts: {
    question: 'Can I create my own lift?',
    paragraphs: [
      'I know nothing of a lift that is not in Rung, until you add it. Search for it under Train off the plan on Home, and choose Create this lift. I can then answer for it like any other.',
    ],
    action: { kind: 'home' },
  },
  camera: {
    question: 'How does the camera count reps?',
    paragraphs: [
      'In a session, choose Camera to have squats, presses, rows, swings and snatches counted, or Video to have a filmed set scored rep by rep. Prop the phone so that your whole body is in view, in good light. You can correct the count before you save.',
      'I cannot see a video from chat. Its scores are with its session.',
    ],
  },
  devices: {
    question: 'Can I connect a watch or a monitor?',
    paragraphs: [
      'Rung reads sleep, heart rate variability and resting heart rate from Apple Health or Health Connect, so any watch or ring that writes there works. A Bluetooth heart rate monitor gives live zones. Both are set up in Profile, and neither is needed.',
    ],
    action: { kind: 'profile' },
  },
  units: {
    question: 'How do I switch to pounds?',
    paragraphs: [
      'Profile switches between kg and lb, and between km and miles. Your history follows.',
    ],
    action: { kind: 'profile' },
  },
  reminders: {
    question: 'How do I set a reminder?',
    paragraphs: ['Reminders for your training days are set in Profile, and so are the sounds.'],
    action: { kind: 'profile' },
  },
  groups: {
    question: 'How do groups work?',
    paragraphs: [
      'Create a group in Groups, or join one with its code. Members see only the sessions that you share, and the leaderboard there adds up their volume each week. I cannot see your groups from chat.',
    ],
    action: { kind: 'groups' },
  },
  offline: {
    question: 'Does Rung work offline?',
    paragraphs: [
      'Training, logging and the camera all work offline, and sync when you reconnect. Chat, reviews, groups and filmed sets need a connection.',
    ],
  },
  export: {
    question: 'How do I export my data?',
    paragraphs: ['Profile exports your whole history, as CSV for a spreadsheet or as JSON.'],
    action: { kind: 'profile' },
  },
  import: {
    question: 'Can I import my history?',
    paragraphs: ['Profile imports a history from Strong, Hevy or Rung’s own export.'],
    action: { kind: 'profile' },
  },
  subscription: {
    question: 'How do I manage my subscription?',
    paragraphs: [
      'Your app store handles the subscription, with its price, cancelling and refunds. Profile shows when it renews, and leads there. Programs, progression and your history stay free.',
    ],
    action: { kind: 'profile' },
  },
  account: {
    question: 'How do I change my password?',
    paragraphs: [
      'Your password, signing out and deleting your account are at the foot of Profile. Sign in on another phone, and your history comes with you.',
    ],
    action: { kind: 'profile' },
  },
} satisfies Record<string, FixedTopic>;
