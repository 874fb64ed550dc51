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
      action: 'Resume session',
    },
    rest_done: {
      title: 'Rest',
      reason: 'You have trained today. You get stronger in the time between sessions.',
      action: 'I’ll rest',
    },
    program_day: {
      title: '{{day}}',
      reason: 'It is next in your program, and today is a day for it. {{size}}.',
      action: 'Start it',
    },
    rest_tired: {
      title: 'Rest',
      reason:
        'Your readiness is {{score}} and today is not one of your days. Recover, and your session will wait.',
      action: 'I’ll rest',
    },
    train_early: {
      title: '{{day}}',
      reason:
        'Today is not one of your days, but you did not lift yesterday, so you can do your next session early. {{size}}.',
      action: 'Start it',
    },
    one_off: {
      title: '{{day}}',
      reason:
        'You have no program running, so here is one session that fits your goal. It moves your ladders as usual. {{size}}.',
      action: 'Start it',
    },
    easy_cardio: {
      title: '{{minutes}} minutes of easy cardio',
      reason: 'You lifted yesterday. Easy movement, slow enough to chat, helps you recover.',
      action: 'Start cardio',
    },
  },
  cardio: 'Cardio',
  cardioDetail: 'Log it, or time it live',
  offPlan: 'Train off the plan',
  offPlanDetail: 'Any lift, today or on a past day',
  completed: '{{title}}, complete',
  noProgram: 'No program yet',
  chooseNext: 'Choose what to climb next',
  todaysLifts: 'Today’s lifts',
  nextLifts: 'Next session’s lifts',
  lighter: 'This week has one round fewer in each lift, so that you recover.',
  easyDay: 'This is a short, easy day. Add {{minutes}} minutes of easy cardio if you like.',
  skip: {
    open: 'Skip this session',
    title: 'Skip {{day}}?',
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
  next: 'Next: {{day}}',
  startEarly: 'Start it now',
  ask: 'Ask what to train today',
  easeBack: {
    title: 'Welcome back',
    lighter:
      'You last lifted {{daysAway}} days ago. You can restart each ladder one bell lighter, or go on where you left off.',
    restart:
      'You last lifted {{daysAway}} days ago. You can restart each ladder with the same bells, or go on where you left off.',
    accept: 'Ease back in',
  },
  adapted: {
    waits: 'Your session waits for the next day that you train.',
    sleep: 'You slept badly, so today is {{percent}}% of the reps.',
    readiness: 'Your readiness is {{score}}, so today is {{percent}}% of the reps.',
    pain: 'Lifts that load where it hurts are left out.',
    time: 'It is trimmed to fit {{minutes}} minutes.',
    undo: 'Undo',
  },
} as const;
