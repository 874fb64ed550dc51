import {
  addDays,
  adviseNextProgram,
  countTo,
  datesFrom,
  dayCountOf,
  daysBetween,
  entriesOf,
  FAMILIES,
  getProgram,
  groupBy,
  hasImproved,
  isLighterWeek,
  isTrainingDay,
  LIGHTER_WEEKS,
  liftName,
  mainLiftsOf,
  matchProgram,
  mondayOf,
  phaseOf,
  plural,
  programOf,
  queuedDay,
  scheduledRoutines,
  spellCount,
  type CoachState,
  type Enrollment,
  type LiftId,
  type NextProgram,
  type Program,
  type ProgramDay,
  type Report,
} from '@rung/domain';
import { isInLighterWeek } from '../../findings/circumstances.ts';
import { todaysPlan, type Training } from '../../training.ts';
import {
  compose,
  formatLongDate,
  formatPerformance,
  listLifts,
  listOf,
  type Remark,
} from '../../words.ts';
import { allTimeTo } from '../calendar.ts';
import type { WholeTraining } from '../logbook.ts';
import type { Query } from '../query.ts';
import { nameOfDay } from './dateNames.ts';
import { bullets, type Answerer, type Reply } from './reply.ts';
import { readScope } from './scope.ts';

const WHAT_A_RETEST_IS =
  'The retest repeats your program’s first session, to show how far you have come.';
const LIGHTER_WEEK_RULE = `In a program of ${LIGHTER_WEEKS.minProgramWeeks} weeks or more, one week in ${spellCount(LIGHTER_WEEKS.every)} is a lighter one, or deload, with fewer rounds so that you recover. Keep it even if you feel fresh: it costs no strength.`;
const LEVEL_NAMES = {
  new: 'beginners',
  intermediate: 'intermediate lifters',
  advanced: 'advanced lifters',
};
const MOST_PROGRAMS_LISTED = 6;

const openProgram = ({ id }: Program): Reply['actions'] => [{ kind: 'program', programId: id }];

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
      : 'You have no program running. Pick one in Programs, and your ladders carry over.';
    return { ...compose([text]), actions: [{ kind: 'programs' }] };
  };
}

/** "14 sessions from now, on about 5 February" */
function describeWait(sessions: number, training: Training): string {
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

function describeProgram({ family, daysPerWeek }: Program, coach: CoachState): string {
  const { title, weeks, goal, level, summary, needsPair, equipment } = family;
  const needs = [needsPair && 'a pair of bells', equipment === 'kb_barbell' && 'a barbell'].find(
    Boolean,
  );
  const lifts = listLifts(coach, mainLiftsOf(family));
  return `${title} is ${weeks} weeks of ${goal} work for ${LEVEL_NAMES[level]}, on your ${daysPerWeek} days a week. ${summary} Its main lifts are ${lifts}. It needs ${needs || 'only one bell'}.`;
}

function programsWith([liftId, ...variants]: LiftId[], coach: CoachState): Reply | undefined {
  if (!liftId) return undefined;
  const lines = FAMILIES.filter(family =>
    mainLiftsOf(family).some(id => id === liftId || variants.includes(id)),
  ).map(
    ({ title, weeks, goal, level }) =>
      `${title}: ${weeks} weeks of ${goal} work for ${LEVEL_NAMES[level]}`,
  );
  const count =
    lines.length > 0 ? `${plural(lines.length, 'program')}, the easiest first:` : 'no program.';
  return {
    ...compose(
      [`${liftName(coach, liftId)} is a main lift in ${count}`],
      [bullets(lines.slice(0, MOST_PROGRAMS_LISTED))],
    ),
    actions: [{ kind: 'programs' }],
  };
}

export const answerAboutProgram: Answerer = (
  { familyId, goal, lifts: [liftIds = []] },
  { coach },
) => {
  const withLift = !familyId && programsWith(liftIds, coach);
  if (withLift) return withLift;

  const { profile } = coach;
  const isNamed = FAMILIES.some(({ id }) => id === familyId);
  const program =
    familyId && isNamed
      ? programOf(familyId, profile.weekdays.length)
      : matchProgram({ ...profile, goal: goal ?? profile.goal });
  const { family } = program;
  return {
    ...compose(
      [!isNamed && `For ${family.goal} at your level, I suggest ${family.title}.`],
      [describeProgram(program, coach)],
    ),
    actions: openProgram(program),
    namedFamilyId: program.family.id,
  };
};

/** The last two, the latest first. */
async function readRetests({ logbook, today }: WholeTraining): Promise<Report[]> {
  const sessions = await logbook.totalsIn(allTimeTo(today));
  const retests = sessions.filter(
    ({ plan }) => plan && plan.dayIndex >= dayCountOf(getProgram(plan.programId)),
  );
  return (await logbook.reportsOf(retests.slice(-2))).reverse();
}

/** What the retest would show, going by each lift's latest full session. */
function retestSoFar({ firstPerformances }: Enrollment, { records }: CoachState): Report['retest'] {
  return entriesOf(firstPerformances).map(([liftId, before]) => ({
    liftId,
    before,
    after: records[liftId]?.recentFull.at(-1) ?? null,
  }));
}

const REASONS: Record<NextProgram['why'], string> = {
  next_level: 'Most of your lifts have improved, so the next level is in reach.',
  new_goal: 'Most of your lifts have improved, and its goal builds on that.',
  repeat: 'No more than half of your lifts have improved, so there is more to gain at this level.',
};

export const answerNextProgram: Answerer = async (query, training) => {
  const { coach } = training;
  const { enrollment, profile } = coach;
  const programId = enrollment?.programId ?? coach.completedProgramId;
  const rows = enrollment
    ? retestSoFar(enrollment, coach)
    : (await readRetests(training))[0]?.retest;
  if (!programId || !rows) return answerAboutProgram(query, training);

  const current = getProgram(programId);
  const { program, why } = adviseNextProgram(profile, current, rows);
  const wait = enrollment && describeWait(dayCountOf(current) - enrollment.nextDayIndex, training);
  return {
    ...compose(
      [
        `After ${current.family.title}, I suggest ${program.family.title}${program === current ? ' again' : ''}${wait ? ', as things stand' : ''}.`,
        REASONS[why],
        wait && `Your retest settles it, and comes ${wait}.`,
      ],
      [describeProgram(program, coach)],
    ),
    actions: openProgram(program),
    namedFamilyId: program.family.id,
  };
};

export const answerRetestResult: Answerer = async (_query, training) => {
  const { coach, today } = training;
  const [report, earlier] = await readRetests(training);
  if (!report?.retest) return compose(['You have not done a retest yet.', WHAT_A_RETEST_IS]);

  const lines = report.retest.map(({ liftId, before, after }) => {
    const [was, is] = [before, after].map(each =>
      each ? formatPerformance(liftId, each, coach.profile.unit) : 'not done',
    );
    return `${liftName(coach, liftId)}: ${was}, then ${is}`;
  });
  const describe = (name: string, each: Report): Remark => {
    const rows = each.retest ?? [];
    const text = `In ${name}, ${nameOfDay(each.date, today)}, you improved in ${rows.filter(hasImproved).length} of ${plural(rows.length, 'lift')}.`;
    return { text, cites: [each] };
  };
  return compose(
    [describe('your last retest', report)],
    [bullets(lines)],
    [earlier && describe('the one before', earlier)],
  );
};

export const answerPastPrograms: Answerer = async (query, training) => {
  const { sessions, name } = await readScope(query, training);
  const enrolled = sessions.flatMap(({ plan, date }) =>
    plan?.enrollmentId ? { ...plan, date } : [],
  );
  const lines = [...groupBy(enrolled, ({ enrollmentId }) => enrollmentId)].flatMap(
    ([id, [first, ...rest]]) => {
      if (!first) return [];
      const last = rest.at(-1) ?? first;
      const program = getProgram(last.programId);
      const [from, to] = [first, last].map(({ date }) => formatLongDate(date, training.today));
      const ending = last.dayIndex >= dayCountOf(program) ? ', completed' : '';
      const state = id === training.coach.enrollment?.id ? ', still running' : ending;
      return `${program.family.title}: ${plural(rest.length + 1, 'session')}, ${from} to ${to}${state}`;
    },
  );
  if (lines.length === 0) return compose([`You trained in no program ${name}.`]);
  return compose(
    [`You trained in ${plural(lines.length, 'program')} ${name}, the latest first:`],
    [bullets(lines.reverse().slice(0, MOST_PROGRAMS_LISTED))],
  );
};
