import {
  bellKgOf,
  formatCount,
  formatDistance,
  formatEffort,
  formatPace,
  formatVolume,
  formatWeight,
  groupBy,
  isTimed,
  maxBy,
  mean,
  paceOf,
  readingsOf,
  roadUnitOf,
  roundTo,
  sleepHoursOf,
  sum,
  valuesFrom,
  type Modality,
  type Profile,
  type SessionTotals,
  type SignalName,
} from '@rung/domain';
import { spellDuration } from '../../words.ts';
import type { Measure } from '../details.ts';
import type { Query } from '../query.ts';
import { liftingOrElseAll, narrow, type Scope } from './scope.ts';

type MeasureDefinition = {
  name: string;
  /** Null when nothing in the scope was measured so. */
  read: (scope: Scope) => number | null;
  format: (value: number, profile: Profile, scope: Scope) => string;
  /** A sum grows with the length of a period, and the others do not. */
  kind: 'sum' | 'mean' | 'peak';
};

const SMALL_COUNT = 20;

function counted(value: number, noun: string): string {
  const count = value < SMALL_COUNT ? roundTo(value, 1) : formatCount(value);
  return `${count} ${noun}${count === 1 ? '' : 's'}`;
}

function sumOf(valueOf: (session: SessionTotals) => number): MeasureDefinition['read'] {
  return ({ sessions }) => sum(sessions.map(valueOf));
}

function logsIn({ sessions }: Scope): SessionTotals['cardio'] {
  return sessions.flatMap(({ cardio }) => cardio);
}

export function commonestSport(scope: Scope): Modality | undefined {
  return maxBy([...groupBy(logsIn(scope), log => log.modality)], ([, logs]) => logs.length)?.[0];
}

function isAllTimed({ sessions }: Scope): boolean {
  const loads = sessions.flatMap(session => session.loads);
  return loads.length > 0 && loads.every(({ exerciseId }) => isTimed(exerciseId));
}

/** Readings of the heart compare only within one source, so this takes the commonest. */
function meanReading(signal: SignalName): MeasureDefinition['read'] {
  return ({ days }) => {
    const readings = days.flatMap(day => readingsOf(day, signal));
    const [source] =
      maxBy([...groupBy(readings, each => each.source)], ([, all]) => all.length) ?? [];
    return source === undefined ? null : mean(valuesFrom(days, signal, source));
  };
}

const inBeats = (bpm: number): string => `${Math.round(bpm)} bpm`;

export const MEASURES: Record<Measure, MeasureDefinition> = {
  sessions: {
    name: 'session count',
    kind: 'sum',
    read: ({ sessions }) => sessions.length,
    format: value => counted(value, 'session'),
  },
  volume: {
    name: 'volume',
    kind: 'sum',
    read: sumOf(({ volumeKg }) => volumeKg),
    format: (kg, { unit }) => formatVolume(kg, unit),
  },
  reps: {
    name: 'rep count',
    kind: 'sum',
    read: scope =>
      isAllTimed(scope)
        ? sum(scope.sessions.flatMap(({ loads }) => loads.map(({ amount }) => amount)))
        : sum(scope.sessions.map(({ reps }) => reps)),
    format: (value, _, scope) => counted(value, isAllTimed(scope) ? 'second' : 'rep'),
  },
  sets: {
    name: 'set count',
    kind: 'sum',
    read: sumOf(({ setCount }) => setCount),
    format: value => counted(value, 'set'),
  },
  time: {
    name: 'training time',
    kind: 'sum',
    read: sumOf(({ durationS }) => durationS),
    format: seconds => spellDuration(seconds),
  },
  conditioning_load: {
    name: 'conditioning load',
    kind: 'sum',
    read: sumOf(({ conditioningLoad }) => conditioningLoad),
    format: value => formatCount(value),
  },
  distance: {
    name: 'distance',
    kind: 'sum',
    read: scope => sum(logsIn(scope).map(({ distanceM }) => distanceM ?? 0)),
    format: (metres, profile) => formatDistance('run', metres, roadUnitOf(profile)),
  },
  weight: {
    name: 'heaviest weight',
    kind: 'peak',
    read({ sessions }) {
      const done = sessions.flatMap(({ loads }) => loads).filter(({ amount }) => amount > 0);
      const weights = done.map(({ exerciseId, loadKg }) => bellKgOf(exerciseId, loadKg));
      return maxBy(weights, kg => kg) || null;
    },
    format: (kg, { unit }) => formatWeight(kg, unit),
  },
  effort: {
    name: 'effort',
    kind: 'mean',
    read: ({ sessions }) => mean(liftingOrElseAll(sessions).flatMap(({ effort }) => effort ?? [])),
    format: effort => formatEffort(effort),
  },
  // In metres a second, so that more is faster. Only one sport at a time has a pace.
  pace: {
    name: 'pace',
    kind: 'mean',
    read(scope) {
      const logs = logsIn(scope).filter(({ distanceM }) => distanceM);
      const seconds = sum(logs.map(({ durationS }) => durationS));
      return seconds > 0 ? sum(logs.map(({ distanceM }) => distanceM ?? 0)) / seconds : null;
    },
    format(speed, profile, scope) {
      const log = { modality: commonestSport(scope) ?? 'run', durationS: 1, distanceM: speed };
      const pace = paceOf(log, roadUnitOf(profile));
      return pace ? formatPace(pace) : '';
    },
  },
  heart_rate: {
    name: 'heart rate',
    kind: 'mean',
    read: scope => mean(logsIn(scope).flatMap(({ averageHeartRate }) => averageHeartRate ?? [])),
    format: inBeats,
  },
  sleep: {
    name: 'sleep',
    kind: 'mean',
    read: ({ days }) => mean(days.flatMap(day => sleepHoursOf(day) ?? [])),
    format: hours => counted(hours, 'hour'),
  },
  hrv: {
    name: 'heart rate variability',
    kind: 'mean',
    read: meanReading('hrv'),
    format: ms => `${Math.round(ms)} ms`,
  },
  resting_heart_rate: {
    name: 'resting heart rate',
    kind: 'mean',
    read: meanReading('restingHeartRate'),
    format: inBeats,
  },
  readiness: {
    name: 'readiness',
    kind: 'mean',
    read: ({ days }) => mean(days.flatMap(({ score }) => score ?? [])),
    format: score => formatCount(score),
  },
};

/** What is measured when the question does not say. */
export function measureOf({ measure, lifts, sport }: Query): Measure {
  if (measure) return measure;
  if (sport) return sport === 'any' ? 'time' : 'distance';
  return lifts.length > 0 ? 'reps' : 'volume';
}

/** The work that a figure comes from. A heaviest weight belongs only to the lifts that reached it. */
export function workBehind(measure: Measure, scope: Scope): SessionTotals[] {
  const bellKg = measure === 'weight' ? MEASURES.weight.read(scope) : null;
  return bellKg === null ? scope.sessions : narrow(scope.sessions, { lifts: [], bellKg });
}
