export const history = {
  changes: {
    gone: 'No target for now',
    new: 'Now {{now}}',
    rest: 'Rest is now {{now}} s, was {{was}} s',
    dose: 'Now {{now}}, was {{was}}',
    takenBack: 'The move to {{load}} is no longer earned, so it is taken back.',
    nextSession: 'Your next session',
    nowDay: 'Now week {{week}}, day {{day}}',
    none: 'Your next targets stay the same',
    decision: 'This session’s decision changed from {{before}} to {{after}}.',
    deleted: 'Session deleted',
    corrected: 'Session corrected',
  },
  thisWeek: 'This week',
  readiness: 'Readiness {{score}}',
  refused:
    'This session is safe on this phone, but the server would not take it. The error reports in Profile say why.',
  title: 'History',
  empty: {
    title: 'No sessions yet',
    text: 'Each session that you finish appears here, by week. Start one from Home.',
  },
  delete: {
    open: 'Delete session',
    title: 'Delete this session?',
    text: 'Everything logged in it goes from all your phones, and your targets are worked out again without it.',
    confirm: 'Delete it',
  },
  gone: 'This session has been deleted',
} as const;
