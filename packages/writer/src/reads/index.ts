import type { CoachText, ReadKind } from '@rung/contract';
import {
  addDays,
  formatVolume,
  isDecided,
  nextDay,
  plural,
  prescribe,
  type LocalDate,
  type Report,
} from '@rung/domain';
import type { Draft } from '../draft.ts';
import { concernsIn } from '../findings/concerns.ts';
import { describeGain, gainsOver } from '../findings/gains.ts';
import { oneThingAfterPeriod, oneThingForToday } from '../findings/oneThing.ts';
import { describeCardio, describeConsistency, describeTotals, volumeIn } from '../findings/sums.ts';
import { describeNextSession, describeReadiness } from '../findings/today.ts';
import { lastDays, within, type Period } from '../periods.ts';
import type { Training } from '../training.ts';
import { compose, formatDate, formatDose, listOf, nameOf, type Remark } from '../words.ts';
import { readSession } from './session.ts';

const REVIEW_DAYS = { weekly: 7, monthly: 30 };
const LONG_READ_SESSIONS = 30;
const NOTABLE_PERCENT = 5;

/** The dates whose totals a read needs: its own period, and the one before to compare with. */
export function periodOfRead(kind: ReadKind, today: LocalDate): Period {
  return lastDays(kind === 'weekly' || kind === 'monthly' ? 2 * REVIEW_DAYS[kind] : 1, today);
}

function describeLifts(reports: Report[], { coach }: Training): (Remark | string)[] {
  const decisions = reports.flatMap(({ lifts }) =>
    lifts.filter(isDecided).map(({ outcome }) => outcome.decision),
  );
  if (decisions.length === 0) return [];
  const tallies = Object.entries({ add: 'moved up', hold: 'held', back_off: 'backed off' }).flatMap(
    ([wanted, verb]) => {
      const times = decisions.filter(decision => decision === wanted).length;
      return times === 0 ? [] : `${verb} ${times === 1 ? 'once' : `${times} times`}`;
    },
  );
  return [
    `Your lifts ${listOf(tallies)}.`,
    ...gainsOver(reports)
      .slice(0, 2)
      .map(gain => describeGain(gain, coach.profile.unit)),
  ];
}

function describeChange(now: number, before: number, days: number): string | null {
  if (before === 0 || now === 0) return null;
  const percent = Math.round((100 * (now - before)) / before);
  if (Math.abs(percent) < NOTABLE_PERCENT) return `That is level with the ${days} days before.`;
  return `That is ${Math.abs(percent)}% ${percent > 0 ? 'more' : 'less'} volume than in the ${days} days before.`;
}

function review(training: Training, days: number): CoachText {
  const {
    today,
    totals,
    recent,
    coach: {
      profile: { unit },
    },
  } = training;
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
      days > 7 && describeConsistency(training, { ...period, name: 'in that time' }),
      sessions.some(({ cardio }) => cardio.length > 0) &&
        describeCardio(sessions, { ...period, name: 'as well' }, unit),
    ],
    describeLifts(within(recent, period), training),
    concernsIn(training),
    [oneThingAfterPeriod(training, period)],
  );
}

function longRead(training: Training, first: Report, reports: Report[]): CoachText {
  return compose(
    [
      {
        text: `Since ${formatDate(first.date, training.today)} you have done ${plural(reports.length, 'session')} and lifted ${formatVolume(volumeIn(reports), training.coach.profile.unit)}.`,
        cites: [first],
      },
      ...describeLifts(reports, training),
    ],
    concernsIn(training),
    [oneThingAfterPeriod(training, lastDays(REVIEW_DAYS.monthly, training.today))],
  );
}

function brief(training: Training): CoachText {
  const { coach } = training;
  const targets = coach.enrollment ? prescribe(coach, nextDay(coach)) : [];
  const [opener] = targets;
  return compose(
    [
      describeNextSession(training),
      opener &&
        `It opens with the ${nameOf(opener.liftId)} at ${formatDose(opener.liftId, opener, coach.profile.unit)}.`,
      describeReadiness(training),
    ],
    [opener && oneThingForToday(training, targets)],
  );
}

function composeRead(kind: ReadKind, training: Training): CoachText {
  if (kind === 'brief') return brief(training);
  const reports = training.recent.slice(-LONG_READ_SESSIONS);
  const [first] = reports;
  const last = reports.at(-1);
  if (!first || !last) {
    return compose([
      'There is nothing to read until your first session.',
      describeNextSession(training),
    ]);
  }

  if (kind === 'session') return readSession(training, last);
  return kind === 'last30'
    ? longRead(training, first, reports)
    : review(training, REVIEW_DAYS[kind]);
}

export function writeRead(kind: ReadKind, training: Training): Draft {
  return { content: composeRead(kind, training), isAboutPain: false };
}
