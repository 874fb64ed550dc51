import {
  datesFrom,
  formatCount,
  formatDistance,
  formatVolume,
  groupBy,
  isTrainingDay,
  plural,
  roundTo,
  sum,
  type Modality,
  type RoadUnit,
  type SessionTotals,
  type Unit,
} from '@rung/domain';
import { weeksIn, within, type Period } from '../periods.ts';
import { hasSets, type Training } from '../training.ts';
import { listOf, spellDuration, SPORTS, type Remark } from '../words.ts';

export function volumeIn(sessions: Pick<SessionTotals, 'volumeKg'>[]): number {
  return sum(sessions.map(({ volumeKg }) => volumeKg));
}

export function describeTotals(sessions: SessionTotals[], { name }: Period, unit: Unit): Remark {
  if (sessions.length === 0) return { text: `You logged no session ${name}.` };
  const reps = sum(sessions.map(session => session.reps));
  const sets = sum(sessions.map(session => session.setCount));
  const seconds = sum(sessions.map(session => session.durationS));
  const lifting =
    sets > 0
      ? `: ${formatCount(reps)} reps in ${formatCount(sets)} sets, for ${formatVolume(volumeIn(sessions), unit)} lifted`
      : '';
  return {
    text: `You did ${plural(sessions.length, 'session')} ${name}, ${spellDuration(seconds)} in all${lifting}.`,
    cites: sessions.slice(-1),
  };
}

function describeSport(modality: Modality, logs: SessionTotals['cardio'], road: RoadUnit): string {
  const seconds = sum(logs.map(log => log.durationS));
  const metres = sum(logs.map(log => log.distanceM ?? 0));
  const distance = metres > 0 ? `, ${formatDistance(modality, metres, road)}` : '';
  return `${spellDuration(seconds)} of ${SPORTS[modality]} (${plural(logs.length, 'outing')}${distance})`;
}

export function describeCardio(
  sessions: SessionTotals[],
  { name }: Period,
  road: RoadUnit,
  only: Modality | null = null,
): Remark {
  const isAsked = ({ modality }: { modality: Modality }): boolean =>
    only === null || modality === only;
  const asked = sessions.flatMap(({ cardio }) => cardio).filter(isAsked);
  const bySport = groupBy(asked, log => log.modality);
  const sports = [...bySport].map(([modality, logs]) => describeSport(modality, logs, road));
  if (sports.length === 0) {
    return { text: `You logged no ${only ? SPORTS[only] : 'cardio'} ${name}.` };
  }
  return {
    text: `You did ${listOf(sports)} ${name}.`,
    cites: sessions.filter(({ cardio }) => cardio.some(isAsked)).slice(-2),
  };
}

/** The planned days of a period, less those trained. Today may still come, and so is left out. */
export function daysShortOfPlan({ totals, coach, today }: Training, period: Period): number {
  const lifted = new Set(
    within(totals, period)
      .filter(hasSets)
      .map(({ date }) => date),
  );
  const began = totals[0]?.date ?? today;
  const from = began > period.from ? began : period.from;
  const planned = datesFrom(from, period.to).filter(
    date => isTrainingDay(coach.profile, date) && (date < today || lifted.has(date)),
  );
  return Math.max(0, planned.length - lifted.size);
}

export function describeConsistency({ totals, coach }: Training, period: Period): Remark {
  const lifted = within(totals, period).filter(hasSets);
  const [first] = lifted;
  if (!first) return { text: `You did not lift ${period.name}.` };

  // Someone who began inside the period is not blamed for the weeks before.
  const from = totals.some(({ date }) => date < period.from) ? period.from : first.date;
  const days = new Set(lifted.map(({ date }) => date)).size;
  const weeks = Math.max(1, weeksIn({ from, to: period.to }));
  const perWeek = roundTo(days / weeks, 1);
  return {
    text: `You lifted on ${plural(days, 'day')} ${period.name}, which is ${perWeek} a week against the ${coach.profile.weekdays.length} you planned.`,
    cites: lifted.slice(-1),
  };
}
