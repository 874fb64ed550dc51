import type { CoachText } from '@rung/contract';
import {
  formatAmount,
  formatAmounts,
  formatDayAndMonth,
  formatDistance,
  formatEffort,
  formatLoad,
  formatPace,
  formatScheme,
  guideToVariation,
  nameInSentence,
  paceOf,
  plural,
  roundTo,
  spellCount,
  type BestSet,
  type CoachState,
  type Dose,
  type LiftId,
  type LocalDate,
  type Modality,
  type Performance,
  type RoadUnit,
  type SessionTotals,
  type Unit,
} from '@rung/domain';

type Citation = CoachText['citations'][number];

/** A sentence or two, with the sessions that it rests on. */
export type Remark = { text: string; cites?: Citation[] };

export type Part = Remark | string | null | undefined | false;

const MAX_CITATIONS = 4;

export const SPORTS: Record<Modality, string> = {
  run: 'running',
  row: 'rowing',
  bike: 'cycling',
  ski: 'skiing',
  swim: 'swimming',
  sled: 'sled work',
  other: 'other cardio',
};

function toRemarks(parts: Part[]): Remark[] {
  return parts.flatMap(part => {
    if (!part) return [];
    return typeof part === 'string' ? [{ text: part }] : [part];
  });
}

/** Each argument is a paragraph. Parts that have nothing to say are left out. */
export function compose(...paragraphs: Part[][]): CoachText {
  const remarks = paragraphs.map(toRemarks).filter(parts => parts.length > 0);
  const cited = remarks.flat().flatMap(({ cites = [] }) => cites);
  const citations = new Map(cited.map(({ sessionId, date }) => [sessionId, { sessionId, date }]));
  return {
    text: remarks.map(parts => parts.map(({ text }) => text).join(' ')).join('\n\n'),
    citations: [...citations.values()]
      .slice(0, MAX_CITATIONS)
      .sort((a, b) => a.date.localeCompare(b.date)),
    leadsToAdapting: false,
  };
}

const lists = new Intl.ListFormat('en-GB');

export function listOf(items: string[]): string {
  return lists.format(items);
}

/** "the press and the deadlift" */
export function listLifts(coach: CoachState, liftIds: LiftId[]): string {
  return listOf(liftIds.map(liftId => nameInSentence(coach, liftId)));
}

/** "one lift" or "three lifts" */
export function countLifts(count: number): string {
  return `${spellCount(count)} ${count === 1 ? 'lift' : 'lifts'}`;
}

/** One or two lifts by name, and more by their number. */
export function nameLifts(coach: CoachState, liftIds: LiftId[]): string {
  return liftIds.length > 2 ? countLifts(liftIds.length) : listLifts(coach, liftIds);
}

/** "25 minutes" or "2.5 hours". */
export function spellDuration(seconds: number): string {
  const minutes = Math.round(seconds / 60);
  return minutes < 120 ? plural(minutes, 'minute') : `${roundTo(minutes / 60, 1)} hours`;
}

export function formatLongDate(date: LocalDate, today: LocalDate): string {
  return formatDayAndMonth(date, today, 'long');
}

type Resistance = Pick<Dose, 'loadKg' | 'variation'>;

/** "3 × 8" becomes "3 × 8 with 16 kg (with a pause)". */
export function withLoad(
  liftId: LiftId,
  work: string,
  { loadKg, variation }: Resistance,
  unit: Unit,
): string {
  const loaded = loadKg > 0 ? `${work} with ${formatLoad(liftId, loadKg, unit)}` : work;
  const guide = guideToVariation(liftId, variation);
  return guide ? `${loaded} (${guide.name})` : loaded;
}

export function formatDose(liftId: LiftId, target: Dose, unit: Unit): string {
  return withLoad(liftId, formatScheme(liftId, target), target, unit);
}

export function formatSet(liftId: LiftId, set: BestSet, unit: Unit): string {
  return withLoad(liftId, formatAmount(liftId, set.amount), set, unit);
}

export function formatPerformance(liftId: LiftId, performance: Performance, unit: Unit): string {
  return withLoad(liftId, formatAmounts(liftId, performance), performance, unit);
}

/** " at effort 7", or nothing for sets that were not rated. */
export function atEffort({ effort }: Performance, lead = 'at effort'): string {
  return effort === null ? '' : ` ${lead} ${formatEffort(effort)}`;
}

/** "30 minutes for 5 km, at 6:00 per km" */
export function formatCardio(log: SessionTotals['cardio'][number], road: RoadUnit): string {
  const pace = paceOf(log, road);
  if (!pace || !log.distanceM) return spellDuration(log.durationS);
  return `${spellDuration(log.durationS)} for ${formatDistance(log.modality, log.distanceM, road)}, at ${formatPace(pace)}`;
}
