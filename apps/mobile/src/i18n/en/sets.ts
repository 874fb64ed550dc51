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
  remove: 'Remove this set',
  easy: 'Easy',
  effortLabel: 'Effort {{effort}}: {{words}}',
  howDidItFeel: 'How did that feel?',
  target: 'Target',
  side: 'Side',
} as const;
