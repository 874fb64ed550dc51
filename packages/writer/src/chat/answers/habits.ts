import {
  addDays,
  datesFrom,
  entriesOf,
  liftName,
  maxBy,
  mondayOf,
  plural,
  roundTo,
  type LocalDate,
} from '@rung/domain';
import { allTimeTo, dayCount } from '../../calendar.ts';
import { plannedDatesIn } from '../../findings/attendance.ts';
import { compose, formatLongDate, listOf } from '../../words.ts';
import type { WholeTraining } from '../logbook.ts';
import { nameOfDates } from './dateNames.ts';
import { bullets, neverLogged, type Answerer } from './reply.ts';
import { hasSets, lastDays, readScope } from './scope.ts';
import { USUAL_DAYS } from './totals.ts';

const MOST_DATES_LISTED = 5;
const MOST_LIFTS_LISTED = 8;

async function readLiftingDates({ logbook, today }: WholeTraining): Promise<LocalDate[]> {
  const sessions = await logbook.totalsIn(allTimeTo(today));
  return [...new Set(sessions.filter(hasSets).map(({ date }) => date))];
}

/** Answers both how consistent the user was, and how much they missed. */
export const answerAttendance: Answerer = async (query, training) => {
  const { coach, today } = training;
  const scope = await readScope(query, training, query.spans[0] ?? lastDays(USUAL_DAYS, today));
  const dates = await readLiftingDates(training);
  const [began] = dates;
  if (!began || began > scope.to) return compose([`You had not begun lifting ${scope.name}.`]);

  // Nobody is blamed for the days before they began, or for a session that may still come today.
  const from = began > scope.from ? began : scope.from;
  const days = datesFrom(from, scope.to);
  const lifted = new Set(dates.filter(date => date >= scope.from && date <= scope.to));
  const planned = plannedDatesIn({ from, to: scope.to }, training);
  const missed = Math.max(0, planned.length - lifted.size);
  const empty = planned.filter(date => !lifted.has(date));
  const weeksLifted = new Set(dates.map(mondayOf));
  const emptyWeeks = days.filter(
    date => date === mondayOf(date) && date < mondayOf(today) && !weeksLifted.has(date),
  ).length;
  const perWeek = roundTo(lifted.size / Math.max(1, days.length / 7), 1);

  const attendance = {
    text: `You lifted on ${plural(lifted.size, 'day')} ${scope.name}, of ${planned.length} planned, and had ${plural(days.length - lifted.size, 'day')} off. That is ${perWeek} a week, against the ${coach.profile.weekdays.length} that you now plan.`,
    cites: scope.sessions.filter(hasSets).slice(-1),
  };
  const shortfall = `You missed ${missed > 0 ? plural(missed, 'session') : 'no session'} ${scope.name}.`;
  return compose([
    query.topic === 'missed' && shortfall,
    attendance,
    emptyWeeks > 0 && `You had ${plural(emptyWeeks, 'whole week')} with no lifting.`,
    missed > 0 &&
      empty.length <= MOST_DATES_LISTED &&
      `Nothing was lifted on ${listOf(empty.map(date => formatLongDate(date, today)))}.`,
    missed > 0 && 'A missed session is never lost, since your program waits for you.',
  ]);
};

/** Counts weeks, because the plan itself has days off. */
export const answerStreak: Answerer = async (_query, training) => {
  const { today } = training;
  const runs = new Map<LocalDate, number>();
  for (const monday of (await readLiftingDates(training)).map(mondayOf)) {
    runs.set(monday, (runs.get(addDays(monday, -7)) ?? 0) + 1);
  }
  const longest = maxBy([...runs], ([, weeks]) => weeks);
  if (!longest) return compose(['You have no streak yet. Your first session starts one.']);

  // A week that is still going breaks nothing.
  const latestMonday = mondayOf(runs.has(mondayOf(today)) ? today : addDays(today, -7));
  const current = runs.get(latestMonday) ?? 0;
  const [endOfLongest, weeks] = longest;
  return compose([
    current > 0
      ? `You have lifted ${plural(current, 'week')} in a row. That began in the week of ${formatLongDate(addDays(latestMonday, 7 - 7 * current), today)}.`
      : 'You have no streak at present. A session this week starts one.',
    weeks > current
      ? `Your longest streak was ${plural(weeks, 'week')}, up to the week of ${formatLongDate(endOfLongest, today)}.`
      : 'It is your longest streak.',
    'I count weeks, since rest days are part of the plan.',
  ]);
};

export const answerLongestBreak: Answerer = async (query, training) => {
  const { today, coach } = training;
  const scope = await readScope(query, training);
  const dates = await readLiftingDates(training);
  if (dates.length === 0) return neverLogged(coach);

  const gaps = dates
    .map((date, index) => ({ from: addDays(date, 1), to: addDays(dates[index + 1] ?? today, -1) }))
    .filter(({ from, to }) => from <= to && to >= scope.from && from <= scope.to);
  const longest = maxBy(gaps.reverse(), dayCount);
  const latest = gaps.find(gap => dayCount(gap) >= 7);
  if (!longest) return compose([`You had no day off between sessions ${scope.name}.`]);
  const [from, to] = [longest.from, longest.to].map(date => formatLongDate(date, today));
  return {
    ...compose([
      `Your longest break from lifting ${scope.name} was ${plural(dayCount(longest), 'day')}, from ${from} to ${to}.`,
      latest &&
        latest !== longest &&
        `You last had a week or more off ${nameOfDates(latest, today)}.`,
    ]),
    namedDate: longest.from,
  };
};

export const answerNeglected: Answerer = (_query, { coach, today }) => {
  const lines = entriesOf(coach.records)
    .flatMap(([liftId, { recent }]) => recent.slice(-1).map(({ date }) => ({ liftId, date })))
    .filter(({ date }) => date <= addDays(today, -USUAL_DAYS))
    .sort((a, b) => b.date.localeCompare(a.date))
    .map(({ liftId, date }) => `${liftName(coach, liftId)}: ${formatLongDate(date, today)}`);
  if (lines.length === 0) {
    return compose([`No lift of yours has gone ${USUAL_DAYS} days without a set.`]);
  }
  return compose(
    [
      `You have left ${plural(lines.length, 'lift')} alone for ${USUAL_DAYS} days or more. The latest come first:`,
    ],
    [bullets(lines.slice(0, MOST_LIFTS_LISTED))],
  );
};
