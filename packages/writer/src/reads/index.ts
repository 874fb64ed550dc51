import { LONG_READ_SESSIONS, type CoachText, type ReadKind } from '@rung/contract';
import {
  addDays,
  directionOf,
  formatVolume,
  isDecided,
  lowerCaseName,
  plural,
  roadUnitOf,
  type Direction,
  type LocalDate,
  type Report,
} from '@rung/domain';
import type { Draft } from '../draft.ts';
import { concernsIn } from '../findings/concerns.ts';
import { describeBiggestGains, gainsOver } from '../findings/gains.ts';
import { oneThingAfterPeriod, oneThingForToday } from '../findings/oneThing.ts';
import { describeCardio, describeConsistency, describeTotals, volumeIn } from '../findings/sums.ts';
import { describeNextSession, describeReadiness } from '../findings/today.ts';
import { lastDays, within, type Period } from '../periods.ts';
import { plannedTargets, type Training } from '../training.ts';
import { compose, formatDose, formatLongDate, listOf, type Remark } from '../words.ts';
import { writeSessionRead } from './session.ts';

const REVIEW_DAYS = { weekly: 7, monthly: 30 };
const NOTABLE_PERCENT = 5;
const DECISION_VERBS: Record<Direction, string> = {
  moved_up: 'moved up',
  at_top: 'stayed at the top of a ladder',
  on_plan: 'met a lighter target',
  hold: 'held',
  back_off: 'backed off',
};

/** The dates whose totals a read needs: its own period, and the one before to compare with. */
export function periodOfRead(kind: ReadKind, today: LocalDate): Period {
  if (kind === 'weekly' || kind === 'monthly') return lastDays(2 * REVIEW_DAYS[kind], today);
  return lastDays(1, today);
}

function describeLifts(reports: Report[], { coach }: Training): (Remark | string)[] {
  const decisions = reports.flatMap(({ lifts }) =>
    lifts.filter(isDecided).map(({ outcome }) => directionOf(outcome)),
  );
  if (decisions.length === 0) return [];
  const tallies = Object.entries(DECISION_VERBS)
    .map(([kind, verb]) => ({
      verb,
      times: decisions.filter(decision => decision === kind).length,
    }))
    .filter(({ times }) => times > 0)
    .map(({ verb, times }) => (times === 1 ? `${verb} once` : `${verb} ${times} times`));
  return [`Your lifts ${listOf(tallies)}.`, ...describeBiggestGains(gainsOver(reports), coach)];
}

function describeChange(now: number, before: number, days: number): string | null {
  if (before === 0 || now === 0) return null;
  const percent = Math.round((100 * (now - before)) / before);
  if (Math.abs(percent) < NOTABLE_PERCENT) return `That is level with the ${days} days before.`;
  return `That is ${Math.abs(percent)}% ${percent > 0 ? 'more' : 'less'} volume than in the ${days} days before.`;
}

function writeReview(training: Training, days: number): CoachText {
  const { today, totals, recent } = training;
  const { unit } = training.coach.profile;
  const period = lastDays(days, today);
  const sessions = within(totals, period);
  const before = within(totals, lastDays(days, addDays(today, -days)));
  if (sessions.length === 0) {
    return compose([describeTotals(sessions, period, unit), describeNextSession(training)]);
  }

  return compose(
    [
      describeTotals(sessions, period, unit),
      describeChange(volumeIn(sessions), volumeIn(before), days),
      days > REVIEW_DAYS.weekly &&
        describeConsistency(training, { ...period, name: 'in that time' }),
      sessions.some(({ cardio }) => cardio.length > 0) &&
        describeCardio(
          sessions,
          { ...period, name: 'as well' },
          roadUnitOf(training.coach.profile),
        ),
    ],
    describeLifts(within(recent, period), training),
    concernsIn(training),
    [oneThingAfterPeriod(training, period)],
  );
}

function writeLongRead(training: Training, first: Report, reports: Report[]): CoachText {
  return compose(
    [
      {
        text: `Since ${formatLongDate(first.date, training.today)} you have done ${plural(reports.length, 'session')} and lifted ${formatVolume(volumeIn(reports), training.coach.profile.unit)}.`,
        cites: [first],
      },
      ...describeLifts(reports, training),
    ],
    concernsIn(training),
    [oneThingAfterPeriod(training, lastDays(REVIEW_DAYS.monthly, training.today))],
  );
}

function writeBrief(training: Training): CoachText {
  const { coach } = training;
  const targets = plannedTargets(training);
  const [opener] = targets;
  return compose(
    [
      describeNextSession(training),
      opener &&
        `It opens with the ${lowerCaseName(coach, opener.liftId)} at ${formatDose(opener.liftId, opener, coach.profile.unit)}.`,
      describeReadiness(training),
    ],
    [opener && oneThingForToday(training, targets)],
  );
}

function composeRead(kind: ReadKind, training: Training): CoachText {
  if (kind === 'brief') return writeBrief(training);
  const reports = training.recent.slice(-LONG_READ_SESSIONS);
  const [first] = reports;
  const last = reports.at(-1);
  if (!first || !last) {
    return compose([
      'There is nothing to read until your first session.',
      describeNextSession(training),
    ]);
  }

  if (kind === 'session') return writeSessionRead(training, last);
  if (kind === 'last30') return writeLongRead(training, first, reports);
  return writeReview(training, REVIEW_DAYS[kind]);
}

export function writeRead(kind: ReadKind, training: Training): Draft {
  return { content: composeRead(kind, training), isAboutPain: false };
}
