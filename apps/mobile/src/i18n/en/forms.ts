export const forms = {
  leave: {
    title: 'Leave without saving?',
    text: 'What you entered here will be lost.',
    confirm: 'Leave',
    cancel: 'Keep editing',
  },
  whole: 'Enter a whole number from {{min}} to {{max}}.',
  weight: 'Enter a weight from {{min}} to {{max}} {{unit}}.',
  less: '{{label}} down',
  more: '{{label}} up',
} as const;
