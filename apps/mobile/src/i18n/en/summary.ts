export const summary = {
  retest: {
    measure: '{{name}}: {{before}} before, {{after}} now',
    before: 'Before',
    after: 'After',
    best: 'Best set',
    total: 'Total',
    volume: 'Volume',
    title: 'Before and after',
  },
  stats: {
    volume: '{{unit}} lifted',
    reps_one: 'rep',
    reps_other: 'reps',
    sets_one: 'set',
    sets_other: 'sets',
    minutes: 'min',
    load: 'conditioning load',
  },
  startNext: 'What to start next',
  harder: {
    title: 'Ready for the {{lift}}',
    text: 'You would start it at {{dose}}.',
    accept: 'Take it up',
  },
  earned: 'You earned {{load}}',
  addBell: {
    text: 'You have nothing heavier yet. Add a bell of about {{weight}} when you get one.',
    accept: 'Add a bell',
  },
  move: {
    text: 'You would restart at {{scheme}}.',
    bigJump:
      'You would restart at {{scheme}}, but it is a big jump. It is safer to stay for more reps, or to add a {{between}} bell.',
    accept: 'Move to {{load}}',
  },
  proof: '{{lift}}: {{scheme}} at effort {{effort}} or less, twice in a row.',
  stay: 'Stay',
  moreOffers_one: 'One more offer follows.',
  moreOffers_other: '{{count}} more offers follow.',
  logged: '{{what}} logged',
  titles: {
    add: 'You’re moving up',
    hold: 'Same again next time',
    back_off: 'A step back, to climb again',
    retest: 'Program complete',
  },
  nextReasons: {
    next_level: 'Most of your lifts improved, so you are ready for the next level.',
    new_goal: 'Most of your lifts improved. A new goal builds on them.',
    repeat: 'There is more to gain at this level. Start it from where you stand now.',
  },
} as const;
