import {
  capitalize,
  formatVolume,
  nameInSentence,
  roundTo,
  spellCount,
  type CoachState,
  type Report,
} from '@rung/domain';
import { isInLighterWeek, reasonsToAdapt, wasAdapted } from '../../findings/circumstances.ts';
import { daysLifted, isLifting, judgedSessionsIn } from '../../findings/liftSessions.ts';
import { isRestart } from '../../findings/rises.ts';
import { hasBackedOff } from '../../findings/stuck.ts';
import { biggestChange, NOTABLE_PERCENT, percentChange, volumeIn } from '../../findings/volume.ts';
import { nameLifts, type Part } from '../../words.ts';
import type { Reviewed } from './span.ts';

const REASONS_GIVEN = 2;
/** One day in twenty explains nothing. */
const NOTABLE_PERCENT_OF_DAYS = 8;

/** The kinds of session that are smaller on purpose, and what to say of some. */
const SMALLER_SESSIONS = [
  { isOne: isInLighterWeek, describe: () => 'in a lighter week that Rung planned' },
  { isOne: wasAdapted, describe: (reports: Report[]) => `adapted to ${reasonsToAdapt(reports)}` },
  {
    isOne: (report: Report) => isLifting(report) && report.volumeKg === 0 && !wasAdapted(report),
    describe: () => 'bodyweight work, which adds no volume',
  },
];

/** The kinds of which the span with less volume had more. `noun` is what its sessions are called. */
function describeSmallerSessions(lower: Report[], higher: Report[], noun: string): string[] {
  return SMALLER_SESSIONS.flatMap(({ isOne, describe }) => {
    const found = lower.filter(isOne);
    if (found.length <= higher.filter(isOne).length) return [];
    const subject =
      found.length === 1 ? `one ${noun} was` : `${spellCount(found.length)} ${noun}s were`;
    return `${capitalize(subject)} ${describe(found)}.`;
  });
}

function describeDays(lower: Report[], higher: Report[], comparative: 'fewer' | 'more'): Part {
  const gap = daysLifted(higher) - daysLifted(lower);
  if (100 * gap < NOTABLE_PERCENT_OF_DAYS * daysLifted(higher)) return null;
  return `You had ${spellCount(gap)} ${comparative} lifting ${gap === 1 ? 'day' : 'days'}.`;
}

function describeNewProgram(before: Report[], now: Report[]): Part {
  const programIds = new Set([...before, ...now].flatMap(({ plan }) => plan?.programId ?? []));
  return programIds.size > 1 && 'You changed program along the way, so the sessions differ.';
}

function reasonsForLess(
  coach: CoachState,
  { reports, rises, comeback }: Reviewed,
  before: Report[],
): Part[] {
  const restartedIds = rises.filter(isRestart).map(({ liftId }) => liftId);
  const backedOffIds = new Set(
    judgedSessionsIn(reports)
      .filter(hasBackedOff)
      .map(({ liftId }) => liftId)
      .filter(liftId => !restartedIds.includes(liftId)),
  );
  return [
    ...describeSmallerSessions(reports, before, 'session'),
    comeback && `You were away from lifting for ${comeback.daysAway} days.`,
    !comeback && describeDays(reports, before, 'fewer'),
    describeNewProgram(before, reports),
    restartedIds.length > 0 &&
      `${capitalize(nameLifts(coach, restartedIds))} moved on to harder work, which starts with fewer reps.`,
    backedOffIds.size > 0 && `${capitalize(nameLifts(coach, [...backedOffIds]))} backed off.`,
  ];
}

function reasonsForMore({ reports }: Reviewed, before: Report[]): Part[] {
  return [
    ...describeSmallerSessions(before, reports, 'earlier session'),
    describeDays(before, reports, 'more'),
    describeNewProgram(before, reports),
  ];
}

function describeBiggestChange(coach: CoachState, before: Report[], now: Report[]): Part {
  const lift = biggestChange(before, now);
  if (!lift) return null;
  const { unit } = coach.profile;
  return `The biggest change was in ${nameInSentence(coach, lift.liftId)}, from ${formatVolume(lift.beforeKg, unit)} to ${formatVolume(lift.nowKg, unit)}.`;
}

function describeChange(percent: number, beforeName: string): string {
  if (percent > 100) {
    return `Your volume was ${roundTo(1 + percent / 100, 1)} times that of ${beforeName}.`;
  }
  return `You lifted ${Math.abs(percent)}% ${percent > 0 ? 'more' : 'less'} than in ${beforeName}.`;
}

/** How the volume compares with the span before, and why. `beforeName` is like "the week before". */
export function explainVolume(coach: CoachState, reviewed: Reviewed, beforeName: string): Part[] {
  const { reports } = reviewed;
  const before = reviewed.before?.reports ?? [];
  if (volumeIn(reports) === 0) return describeSmallerSessions(reports, [], 'session');
  if (volumeIn(before) === 0) return describeSmallerSessions(before, [], 'earlier session');

  const percent = percentChange(volumeIn(before), volumeIn(reports));
  if (Math.abs(percent) < NOTABLE_PERCENT) return [`You lifted about as much as in ${beforeName}.`];

  const candidates =
    percent < 0 ? reasonsForLess(coach, reviewed, before) : reasonsForMore(reviewed, before);
  const reasons = candidates.filter(Boolean).slice(0, REASONS_GIVEN);
  return [
    describeChange(percent, beforeName),
    ...(reasons.length > 0 ? reasons : [describeBiggestChange(coach, before, reports)]),
  ];
}
