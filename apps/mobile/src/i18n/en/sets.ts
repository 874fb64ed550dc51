export const sets = {
  labels: {
    reps: 'Reps',
    seconds: 'Seconds',
  },
  units: {
    reps: 'reps',
    seconds: 'seconds',
  },
  sides: {
    both: 'Both sides',
    left: 'Left',
    right: 'Right',
  },
  efforts: {
    reps: {
      '6': 'Four reps left',
      '7': 'Three reps left',
      '8': 'Two reps left',
      '9': 'One rep left',
      '10': 'Nothing left',
    },
    speed: {
      '6': 'Fast and smooth',
      '7': 'Still crisp',
      '8': 'Starting to slow',
      '9': 'Slowing badly',
      '10': 'Nothing left',
    },
    hold: {
      '6': 'Steady throughout',
      '7': 'Still crisp',
      '8': 'Starting to shake',
      '9': 'Form slipping badly',
      '10': 'Nothing left',
    },
  },
  asWarmUp: 'It was a warm-up',
  inAll: '{{unit}} in all',
  load: 'Load',
  remove: {
    set: {
      open: 'Remove this set',
      title: 'Remove this set?',
      last: 'This set is all that it holds, so the session goes too, from all your phones and from any group.',
    },
    cardio: {
      open: 'Remove this cardio',
      title: 'Remove this cardio?',
      last: 'This cardio is all that it holds, so the session goes too, from all your phones and from any group.',
    },
    confirm: 'Remove it',
  },
  notLogged: 'Not logged. Tap to log it',
  unknownBell: {
    title: '{{load}} is not among your bells',
    none: 'Was that without a bell?',
    text: 'Rung only prescribes bells that you own.',
    add: 'Add it to my bells',
    once: 'Only this time',
    correct: 'Correct it',
  },
  easy: 'Easy',
  effortLabel: 'Effort {{effort}}: {{words}}',
  howDidItFeel: 'How did that feel?',
  target: 'Target',
  side: 'Side',
} as const;
