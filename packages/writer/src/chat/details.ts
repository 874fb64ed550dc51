import type { BodyArea, Goal, LiftId, LocalDate, Modality, RoadUnit, Unit } from '@rung/domain';
import type { Dates } from '../calendar.ts';

/** The last `count` sessions up to `to`, once the very last `skip` are passed over. */
type LatestSpan = { kind: 'latest'; count: number; skip: number; to: LocalDate };

/** The part of the history, or of the plan, that a question is about. */
export type QuerySpan =
  | ({ kind: 'dates' } & Dates)
  | LatestSpan
  | { kind: 'first'; from: LocalDate | null }
  | { kind: 'program' }
  | { kind: 'program_week'; week: number };

/** When a question names several, the first of them here is the one that it asks for. */
export const QUERY_MEASURES = [
  'hrv',
  'resting_heart_rate',
  'sleep',
  'readiness',
  'heart_rate',
  'conditioning_load',
  'pace',
  'distance',
  'effort',
  'volume',
  'sessions',
  'reps',
  'sets',
  'weight',
  'time',
] as const;
export type Measure = (typeof QUERY_MEASURES)[number];

export const GROUPINGS = ['bell', 'lift', 'weekday', 'month', 'week', 'session'] as const;
export type Grouping = (typeof GROUPINGS)[number];

/** What a question is about, whatever it asks of it. */
export type Details = {
  /** For each lift that was named, those that it may mean: "squat" is any squat. Likeliest first. */
  lifts: LiftId[][];
  /** None, one, or the two that are compared. */
  spans: QuerySpan[];
  measure?: Measure;
  /** What an average is per, or what the most is sought among. */
  per?: Grouping;
  sport?: Modality | 'any';
  /** The weight of one bell. */
  bellKg?: number;
  distanceM?: number;
  /** The time that the user has. */
  minutes?: number;
  /** Set when the answer is wanted in a unit other than the user's own. */
  unit?: Unit | RoadUnit;
  area?: BodyArea;
  familyId?: string;
  goal?: Goal;
};

export function datesSpan(dates: Dates): QuerySpan {
  return { kind: 'dates', ...dates };
}

export function latestSpan(to: LocalDate, { count = 1, skip = 0 } = {}): QuerySpan {
  return { kind: 'latest', count, skip, to };
}

export function sessionsBefore(span: LatestSpan): QuerySpan {
  return { ...span, skip: span.skip + span.count };
}

export function isOneDay(span: QuerySpan): boolean {
  if (span.kind === 'dates') return span.from === span.to;
  return span.kind === 'first' || (span.kind === 'latest' && span.count === 1);
}

export function isOver(span: QuerySpan, today: LocalDate): boolean {
  return span.kind === 'dates' ? span.to < today : span.kind === 'latest' || span.kind === 'first';
}

const SIGNALS: Measure[] = ['sleep', 'hrv', 'resting_heart_rate', 'readiness'];
export const CARDIO_MEASURES: Measure[] = ['distance', 'pace', 'heart_rate'];

/** A signal belongs to a day, and not to a session. */
export function isSignal(measure: Measure | undefined): boolean {
  return measure !== undefined && SIGNALS.includes(measure);
}

export function isOfCardio(measure: Measure | undefined): boolean {
  return measure !== undefined && CARDIO_MEASURES.includes(measure);
}
