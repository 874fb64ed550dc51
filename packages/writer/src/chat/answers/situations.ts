import {
  adapt,
  addDays,
  DAYS_PER_WEEK,
  DAYS_TO_EASE_BACK,
  DAYS_TO_GO_LIGHTER,
  EASY_CARDIO_MINUTES,
  estimatedSeconds,
  groupBy,
  mondayOf,
  MOST_DAYS_WITHOUT_BELL,
  nameInSentence,
  NO_ADAPTATION,
  planWarmUp,
  plural,
  targetsWithoutBell,
  TIRED_PERCENT,
  type CoachState,
  type Target,
} from '@rung/domain';
import dayjs from 'dayjs';
import { readinessToday, todaysPlan, type Training } from '../../training.ts';
import { compose, formatSet, listOf, spellDuration, type Part } from '../../words.ts';
import { formatDay, nameOfDay } from './dateNames.ts';
import type { Answerer } from './reply.ts';
import { listTargets } from './today.ts';

const LEVEL_NAMES = { new: 'new to bells', intermediate: 'intermediate', advanced: 'advanced' };

function describeDays({ coach, today }: Training): string {
  const { weekdays } = coach.profile;
  const names = weekdays
    .toSorted()
    .map(day => dayjs(addDays(mondayOf(today), day - 1)).format('dddd'));
  return `You train ${plural(weekdays.length, 'day')} a week: ${listOf(names)}.`;
}

export const answerMyDays: Answerer = (_query, training) => ({
  ...compose([
    describeDays(training),
    `In Profile you can pick any ${Math.min(...DAYS_PER_WEEK)} to ${Math.max(...DAYS_PER_WEEK)} days. Every program has a version for each number, and you keep your targets.`,
  ]),
  actions: [{ kind: 'profile' }],
});

export const answerMyGoal: Answerer = (_query, { coach: { profile } }) => ({
  ...compose([
    `Your goal is ${profile.goal}, and your level is ${LEVEL_NAMES[profile.level]}.`,
    'Change either in Profile, and I offer the program that fits.',
  ]),
  actions: [{ kind: 'profile' }],
});

export const answerRestDays: Answerer = (_query, training) =>
  compose(
    [
      'You get stronger between sessions, so keep your rest days.',
      describeDays(training),
      `That is enough, and no program asks for more than ${Math.max(...DAYS_PER_WEEK)}. Lifting two days running is fine now and then if you feel recovered, but once a day is plenty.`,
    ],
    [
      `On a rest day, do nothing, walk, stretch, or do ${EASY_CARDIO_MINUTES} minutes of easy cardio.`,
    ],
  );

export const answerMoveDay: Answerer = (_query, training) => ({
  ...compose(
    [
      'Missing or moving a day loses nothing. Your sessions are a queue, so the next one waits with the same targets, and you can start it from Home on any day. Do not double up to catch up.',
    ],
    [`Your next session is due ${nameOfDay(todaysPlan(training).dueDate, training.today)}.`],
  ),
  actions: [{ kind: 'home' }],
});

export const answerAfterBreak: Answerer = (_query, training) => {
  const { lastLiftingDate } = training.coach;
  const { afterBreak } = todaysPlan(training);
  const now = afterBreak
    ? `so your next session eases you back in${afterBreak.goLighter ? ', with a lighter bell where you have one' : ''}`
    : 'so for now your targets stand';
  return {
    ...compose(
      [
        'After a break you go on from where you stopped, with nothing to make up. Strength keeps well for a few weeks, and comes back faster than it was built.',
        `After ${DAYS_TO_EASE_BACK} days away I restart each ladder with the same bells, and after ${DAYS_TO_GO_LIGHTER} days with lighter ones.`,
      ],
      [lastLiftingDate && `You last lifted ${nameOfDay(lastLiftingDate, training.today)}, ${now}.`],
    ),
    actions: [{ kind: 'home' }],
  };
};

export const answerTravel: Answerer = (_query, { coach }) => ({
  ...compose(
    [
      `Away from your bell, you can do bodyweight sessions for up to ${MOST_DAYS_WITHOUT_BELL} days while your program waits. They need only a floor, a wall and a chair. The first would be:`,
    ],
    [listTargets(targetsWithoutBell(coach), coach)],
    [
      `If you can take a bell, list only that one in Bells, and your sessions fit it. Resting is fine too. After ${DAYS_TO_EASE_BACK} days without a bell, I ease you back in.`,
    ],
  ),
  actions: [{ kind: 'no_bell' }],
});

function describeTrimmed(targets: Target[], minutes: number, coach: CoachState): Part[][] {
  const time = spellDuration(estimatedSeconds(targets));
  if (estimatedSeconds(targets) <= minutes * 60) {
    return [
      [`Your session fits in ${plural(minutes, 'minute')} as it is. It takes about ${time}.`],
    ];
  }
  const trimmed = adapt(targets, { ...NO_ADAPTATION, minutes });
  if (trimmed.length === 0) {
    return [[`Not one round fits in ${plural(minutes, 'minute')}, so let the session wait.`]];
  }
  return [
    [
      `For ${plural(minutes, 'minute')}, your session of about ${time} comes down to this. Your full targets come back afterwards.`,
    ],
    [listTargets(trimmed, coach)],
  ];
}

export const answerShortTime: Answerer = ({ minutes }, training) => {
  const { targets } = todaysPlan(training);
  if (minutes && targets.length > 0) {
    return {
      ...compose(...describeTrimmed(targets, minutes, training.coach)),
      leadsToAdapting: true,
    };
  }
  return {
    ...compose([
      'Adapt today trims your session to the minutes that you have, by taking out rounds. A short session still counts, and your full targets come back afterwards.',
      targets.length > 0 &&
        `As it stands, it takes about ${spellDuration(estimatedSeconds(targets))}.`,
    ]),
    leadsToAdapting: true,
  };
};

export const answerTired: Answerer = (_query, training) => {
  const { score } = readinessToday(training);
  const { dueDate } = todaysPlan(training);
  return {
    ...compose(
      [
        `When you are tired or short of sleep, go lighter or rest. Adapt today cuts the session to ${TIRED_PERCENT}% of its reps, and if you rest, it waits for you.`,
      ],
      [
        score !== null && `Your readiness is ${score}, but how you feel counts for more.`,
        dueDate > training.today &&
          `Your next session is not due until ${formatDay(dueDate, training.today)}.`,
      ],
    ),
    leadsToAdapting: true,
  };
};

export const answerWarmUp: Answerer = (_query, training) => {
  const { coach } = training;
  const { targets, adaptation } = todaysPlan(training);
  const { drills, rampUps, seconds } = planWarmUp(targets, coach, adaptation);
  const sets = [...groupBy(rampUps, ({ liftId }) => liftId)].map(([liftId, ofLift]) => {
    const steps = ofLift.map(({ reps, loadKg }) =>
      formatSet(liftId, { amount: reps, loadKg }, coach.profile.unit),
    );
    return `${nameInSentence(coach, liftId)} (${steps.join(', then ')})`;
  });
  return compose([
    'Every session opens with a short warm-up, chosen for its lifts, and it is worth doing. Its sets count in your volume, and never in a decision.',
    drills.length > 0 &&
      `Your next takes about ${spellDuration(seconds)}: ${listOf(drills.map(drill => drill.replaceAll('-', ' ')))}.`,
    sets.length > 0 && `It then ramps up with ${listOf(sets)}.`,
  ]);
};
