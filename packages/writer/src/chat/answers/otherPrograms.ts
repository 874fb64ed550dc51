import {
  adviseNextProgram,
  dayCountOf,
  entriesOf,
  FAMILIES,
  getProgram,
  groupBy,
  hasImproved,
  liftName,
  mainLiftsOf,
  matchProgram,
  plural,
  programOf,
  type CoachState,
  type Enrollment,
  type LiftId,
  type NextProgram,
  type Program,
  type Report,
} from '@rung/domain';
import { allTimeTo } from '../../calendar.ts';
import { compose, formatLongDate, formatPerformance, listLifts, type Remark } from '../../words.ts';
import type { WholeTraining } from '../logbook.ts';
import { nameOfDay } from './dateNames.ts';
import { describeWait, openProgram, WHAT_A_RETEST_IS } from './program.ts';
import { bullets, type Answerer, type Reply } from './reply.ts';
import { readScope } from './scope.ts';

const LEVEL_NAMES = {
  new: 'beginners',
  intermediate: 'intermediate lifters',
  advanced: 'advanced lifters',
};
const MOST_PROGRAMS_LISTED = 6;

function describeProgram({ family, daysPerWeek }: Program, coach: CoachState): string {
  const { title, weeks, goal, level, summary, needsPair, needsPullUpBar, equipment } = family;
  const needs = [
    needsPair && 'a pair of bells',
    needsPullUpBar && 'a pull-up bar',
    equipment === 'kb_barbell' && 'a barbell',
  ].find(Boolean);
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
  outgrown: 'Most of your lifts have improved or stayed easy, so a new goal has more to give.',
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
  const programs = [...groupBy(enrolled, ({ enrollmentId }) => enrollmentId)].flatMap(
    ([id, [first, ...rest]]) => {
      if (!first) return [];
      const last = rest.at(-1) ?? first;
      const program = getProgram(last.programId);
      const [from, to] = [first, last].map(({ date }) => formatLongDate(date, training.today));
      const isCompleted = last.dayIndex >= dayCountOf(program);
      const ending = isCompleted ? ', completed' : '';
      const state = id === training.coach.enrollment?.id ? ', still running' : ending;
      const line = `${program.family.title}: ${plural(rest.length + 1, 'session')}, ${from} to ${to}${state}`;
      return { line, isCompleted };
    },
  );
  if (programs.length === 0) return compose([`You trained in no program ${name}.`]);

  const completed = programs.filter(({ isCompleted }) => isCompleted);
  const lines = programs.map(({ line }) => line);
  return compose(
    [
      `You completed ${plural(completed.length, 'program')} ${name}, of ${programs.length} that you trained in. The latest come first:`,
    ],
    [bullets(lines.reverse().slice(0, MOST_PROGRAMS_LISTED))],
  );
};
