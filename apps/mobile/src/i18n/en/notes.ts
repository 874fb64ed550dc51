export const notes = {
  session: { add: 'Add a note on this session', title: 'Note on this session' },
  lift: {
    add: 'Add a note on this lift',
    title: 'Note on {{lift}}',
    text: 'It shows each time that you do this lift.',
  },
  label: 'Your note',
  short: 'Note',
  hint: 'Up to {{most}} characters. No group ever sees it.',
  tooLong: 'A note has at most {{most}} characters. Shorten it to save it.',
  remove: {
    open: 'Remove note',
    title: 'Remove this note?',
    text: 'It goes from all your phones.',
    confirm: 'Remove it',
  },
} as const;
