import {
  addDays,
  countTo,
  datesFrom,
  dayCountOf,
  daysBetween,
  isLighterWeek,
  isTrainingDay,
  LIGHTER_WEEKS,
  mondayOf,
  phaseOf,
  plural,
  queuedDay,
  scheduledRoutines,
  spellCount,
  type Program,
  type ProgramDay,
} from '@rung/domain';
import { isInLighterWeek } from '../../findings/circumstances.ts';
import { PICK_A_PROGRAM } from '../../reads/brief.ts';
import { todaysPlan, type Training } from '../../training.ts';
import { compose, formatLongDate, listOf } from '../../words.ts';
import type { Query } from '../query.ts';
import { nameOfDay } from './dateNames.ts';
import type { Answerer, Reply } from './reply.ts';

export const WHAT_A_RETEST_IS =
  'The retest repeats your program’s first session, to show how far you have come.';
const LIGHTER_WEEK_RULE = `In a program of ${LIGHTER_WEEKS.minProgramWeeks} weeks or more, one week in ${spellCount(LIGHTER_WEEKS.every)} is a lighter one, or deload, with fewer rounds so that you recover. Keep it even if you feel fresh: it costs no strength.`;

export const openProgram = ({ id }: Program): Reply['actions'] => [
  { kind: 'program', programId: id },
];

/** For an answer that needs a program to be running. */
function inProgram(answer: (day: ProgramDay, training: Training, query: Query) => Reply): Answerer {
  return (query, training) => {
    const { coach } = training;
    if (coach.enrollment) {
      const day = queuedDay(coach.enrollment);
      return { ...answer(day, training, query), actions: openProgram(day.program) };
    }
    const routines = listOf(scheduledRoutines(coach).map(({ name }) => name));
    const text = routines
      ? `You are on your own routines, ${routines}, which have no weeks, focus or retest.`
      : PICK_A_PROGRAM;
    return { ...compose([text]), actions: [{ kind: 'programs' }] };
  };
}

/** "14 sessions from now, on about 5 February" */
export function describeWait(sessions: number, training: Training): string {
  if (sessions === 0) return 'with your next session';
  const { coach, today } = training;
  const { dueDate } = todaysPlan(training);
  const dates = datesFrom(addDays(dueDate, 1), addDays(dueDate, 7 * sessions));
  const date = dates.filter(each => isTrainingDay(coach.profile, each))[sessions - 1] ?? dueDate;
  return `after ${plural(sessions, 'more session')}, on about ${formatLongDate(date, today)} if you miss none`;
}

export const answerProgram = inProgram(({ program, week, index, phase }, training) => {
  const { title, weeks, summary, goal } = program.family;
  return compose(
    [
      `You are in week ${week} of ${weeks} of ${title}, at ${program.daysPerWeek} days a week, with ${index} of its ${dayCountOf(program)} sessions behind you.`,
      `It ends with a retest, which comes ${describeWait(dayCountOf(program) - index, training)}.`,
    ],
    [
      `It is a ${goal} program, and your goal is ${training.coach.profile.goal}.`,
      summary,
      `This week’s focus is “${phase.focus}”.`,
    ],
  );
});

export const answerRetest = inProgram(({ program, index }, training) =>
  compose([
    `Your ${program.family.title} retest comes ${describeWait(dayCountOf(program) - index, training)}.`,
    WHAT_A_RETEST_IS,
    'Come to it rested: it needs no other preparation. Its result picks the program that I suggest next: a step on if most lifts improved, and otherwise a repeat.',
  ]),
);

export const answerWeekFocus = inProgram((day, { today }, { spans: [span] }) => {
  const { family } = day.program;
  const weeksAhead =
    span?.kind === 'dates' ? daysBetween(mondayOf(today), mondayOf(span.to)) / 7 : 0;
  const week = span?.kind === 'program_week' ? span.week : day.week + weeksAhead;
  if (week < 1 || week > family.weeks) {
    return compose([
      `That is outside ${family.title}, which has ${family.weeks} weeks. You are in week ${day.week}.`,
    ]);
  }
  const { focus, purpose } = week === day.week ? day.phase : phaseOf(family, week);
  return compose([
    `The focus of week ${week} of ${family.title} is “${focus}”.`,
    purpose,
    week !== day.week && `You are in week ${day.week}.`,
  ]);
});

export const answerLighterWeek = inProgram(({ program, week, index, isLighter }, training) => {
  const { family, daysPerWeek } = program;
  const coming = countTo(family.weeks).find(each => each > week && isLighterWeek(family, each));
  const last = !isLighter && training.recent.findLast(isInLighterWeek);
  const next = coming
    ? `Your next lighter week is week ${coming}, and you are in week ${week}. It starts ${describeWait((coming - 1) * daysPerWeek - index, training)}.`
    : `${family.title} has no lighter week to come. You are in week ${week} of ${family.weeks}.`;
  return {
    ...compose(
      [isLighter ? `You are in a lighter week now, week ${week} of ${family.title}.` : next],
      [
        last && {
          text: `Your last session of a lighter week was ${nameOfDay(last.date, training.today)}.`,
          cites: [last],
        },
        LIGHTER_WEEK_RULE,
        !isLighter && 'If you feel that you need one sooner, Adapt today lightens a session.',
      ],
    ),
    leadsToAdapting: !isLighter,
  };
});
