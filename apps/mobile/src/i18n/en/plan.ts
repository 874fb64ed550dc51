export const plan = {
  focus: {
    hint: 'Says what this focus is for',
    newLift: 'New: {{lift}}',
    inPlaceOf: 'In place of {{lift}}, after the first day of each week',
    test: 'Weekly test: {{lift}}',
    testDetail: 'As many as possible in {{length}}',
    program: 'See the whole program',
  },
  variation: 'You do it {{name}}. {{cue}}',
  load: {
    bell: 'Change the bell',
    weight: 'Change the weight',
    text: 'It applies the next time that you begin this lift. Until then, you can undo it.',
    now: 'Now, at {{scheme}}',
    from: 'You would go on from {{scheme}}',
    bigLeap:
      'That is more than Rung would pick. Take it only if you have done this lift well with it lately.',
  },
  swap: {
    open: 'Swap for a similar lift',
    detail: 'For today, or for good',
    span: 'For how long',
    today: { label: 'For today', text: 'Your usual lift is back next time.' },
    forGood: {
      label: 'For good',
      text: 'It takes this lift’s place from now on. You can end that in either lift’s guide.',
    },
    none: 'Each similar lift shares a day with this one',
    done: '{{lift}} is in your plan now.',
    back: {
      title: 'Bring back {{lift}}',
      detail: 'Your plan has {{other}} in its place',
      done: 'Your plan has {{lift}} again.',
    },
  },
  noBell: {
    open: 'No bell for a while',
    title: 'No bell until when?',
    text: 'Up to and including that day, you get bodyweight sessions. Your plan and your targets wait where they are.',
    today: 'No bell today',
    until: 'No bell until {{day}}',
    waits: '{{day}} is waiting',
    end: 'I have my bell again',
    session: 'Bodyweight session',
    startEarly: 'Train without a bell now',
    reason: 'You have no bell, so this stands in while your plan waits. {{size}}.',
  },
  pastDay: {
    open: 'I did this yesterday',
    text: 'Untick any lift that you left out. The sets come filled in, and you can correct them next.',
    noLift: 'Tick a lift that you did.',
    filledIn: {
      title: 'Filled in as planned',
      text: 'Open a lift to correct its reps, bell or effort. It counts once you finish.',
    },
  },
} as const;
