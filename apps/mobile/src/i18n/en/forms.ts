export const forms = {
  leave: {
    title: 'Leave without saving?',
    confirm: 'Leave',
    entry: { text: 'What you entered here will be lost.', cancel: 'Keep editing' },
    count: { text: 'The reps that the camera counted will be lost.', cancel: 'Keep the count' },
    clip: { text: 'This clip will not be saved as a set.', cancel: 'Keep the clip' },
    time: { text: 'What you timed will be lost.', cancel: 'Keep it' },
  },
  whole: 'Enter a whole number from {{min}} to {{max}}.',
  weight: 'Enter a weight from {{min}} to {{max}} {{unit}}.',
  less: '{{label}} down',
  more: '{{label}} up',
} as const;
