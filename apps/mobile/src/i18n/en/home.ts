export const home = {
  titles: {
    rest_day: 'Rest day',
    done: 'Done for today',
  },
  dayStates: {
    trained: 'trained',
    planned: 'training day',
    free: 'rest day',
  },
  advice: {
    resume: {
      title: 'Finish what you started',
      reason: 'You have a session open, and its sets are saved.',
    },
    done: {
      title: 'Rest',
      reason: 'You have lifted today. You get stronger in the time between sessions.',
    },
    no_bell_suits: {
      title: 'No bell suits {{day}}',
      reason:
        'None of your bells is a safe start for its lifts. Change the routine, or add a bell in Profile.',
    },
    nothing_left: {
      title: 'Rest',
      reason:
        'With the changes that you accepted, no lift of your next session is left. It will wait.',
    },
    ease_back: {
      title: 'Ease back in',
      reason:
        'After a break it is safer to start lower and climb again. {{day}} is made easier for that. {{size}}.',
    },
    run_down: {
      title: 'Rest',
      reason:
        'You are run down, and your session will wait. If you do train, no target goes up. {{day}} is next. {{size}}.',
    },
    adapted: {
      title: '{{day}}, adapted',
      reason: 'It is your next session, with the changes that you accepted. {{size}}.',
    },
    no_program: {
      title: '{{day}}',
      reason:
        'You have no program running, so here is one session that fits your goal. It moves your ladders as usual. {{size}}.',
    },
    training_day: {
      title: '{{day}}',
      reason: 'It is next in your program, and today is a day for it. {{size}}.',
    },
    first_session: {
      title: '{{day}}',
      reason: 'Today is not one of your days, but a new program can begin on any. {{size}}.',
    },
    recovery_day: {
      title: '{{minutes}} minutes of easy cardio',
      reason: 'You lifted yesterday. Easy movement, slow enough to chat, helps you recover.',
    },
    rest_day: {
      title: 'Rest',
      reason:
        'Today is not one of your days. You did not lift yesterday, so you could do {{day}} early. {{size}}.',
    },
  },
  actions: {
    resume: { main: 'Resume session', alternative: 'Resume session' },
    session: { main: 'Start it', alternative: 'Train anyway' },
    full_session: { main: 'Start it', alternative: 'Go on where I left off' },
    cardio: { main: 'Start cardio', alternative: 'Do easy cardio instead' },
    rest: { main: 'I’ll rest', alternative: 'Rest instead' },
  },
  weighed: {
    trainingDay: 'One of your days',
    otherDay: 'Not one of your days',
    lastLifted_zero: 'Lifted today',
    lastLifted_one: 'Lifted yesterday',
    lastLifted_other: 'Lifted {{count}} days ago',
    neverLifted: 'No lifting yet',
    noScore: 'No readiness score',
  },
  cardio: 'Cardio',
  cardioDetail: 'Log it, or time it live',
  offPlan: 'Train off the plan',
  offPlanDetail: 'Any lift, today or on a past day',
  completed: '{{title}}, complete',
  noProgram: 'No program yet',
  chooseNext: 'Choose what to climb next',
  routine: 'Your routine',
  nextRoutine: 'It is your next routine, and today is a day for it. {{size}}.',
  thenRoutine: 'Then {{name}}',
  todaysLifts: 'Today’s lifts',
  nextLifts: 'Next session’s lifts',
  lighter: 'This week has one round fewer in each lift, so that you recover.',
  slowerGrowth:
    'Your targets have risen fast. Some lifts go light, so that your week grows by no more than {{percent}}%.',
  easyDay: 'This is a short, easy day. Add {{minutes}} minutes of easy cardio if you like.',
  skip: {
    open: 'Skip this session',
    title: 'Skip {{day}}?',
    routine:
      'The routine after it comes next, and your targets stay as they are. If you only miss a day, it waits for you.',
    retest: 'This ends the program without its before and after.',
    text: 'It will not come back, and your targets stay as they are. If you only miss a day, the session waits for you.',
    confirm: 'Skip it',
  },
  unfinished: 'You have an unfinished session',
  savedSets_one: '{{count}} set is saved.',
  savedSets_other: '{{count}} sets are saved.',
  resume: 'Resume session',
  pickProgram: 'Pick your next program',
  carriesOver: 'Your bells and your place on each ladder carry over.',
  browse: 'Browse programs',
  retestText: 'The lifts of your first day, to see how far you have come.',
  startRetest: 'Start retest',
  start: 'Start session',
  next: 'Next is {{day}}',
  startEarly: 'Start it now',
  ask: 'Ask what to train today',
  easeBack: {
    title: 'Welcome back',
    lighter:
      'You last lifted {{daysAway}} days ago. Today restarts each ladder, with a lighter bell where you have one.',
    restart:
      'You last lifted {{daysAway}} days ago. Today restarts each ladder with the same bells.',
    accept: 'Ease back in',
  },
  adapted: {
    waits: 'Your session waits for the next day that you train.',
  },
} as const;
