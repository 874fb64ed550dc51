import dayjs from 'dayjs';
import type { LocalDate } from '../calendar.ts';
import { distanceUnitOf, METRES_IN, type Pace } from '../cardio/pace.ts';
import type { LiftId } from '../catalogue/ids.ts';
import { liftOf } from '../catalogue/lifts.ts';
import type { Modality } from '../history/session.ts';
import { roundTo } from '../numbers.ts';
import { formatWeight, fromKg, type RoadUnit, type Unit } from '../units.ts';

export function plural(count: number, noun: string): string {
  return `${count} ${noun}${count === 1 ? '' : 's'}`;
}

const COUNT_WORDS = ['one', 'two', 'three', 'four', 'five', 'six', 'seven', 'eight', 'nine'];

/** "three", and digits from 10. */
export function spellCount(count: number): string {
  return COUNT_WORDS[count - 1] ?? String(count);
}

export function spellTimes(count: number): string {
  return ['once', 'twice'][count - 1] ?? `${count} times`;
}

export function capitalize(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

export function isTimed(liftId: LiftId): boolean {
  return liftOf(liftId).measure === 'seconds';
}

/** "8 reps" or "30 s". */
export function formatAmount(liftId: LiftId, amount: number): string {
  return isTimed(liftId) ? `${amount} s` : plural(amount, 'rep');
}

/** "16 kg", or "2 × 16 kg" for a pair. */
export function formatLoad(liftId: LiftId, loadKg: number, unit: Unit): string {
  return liftOf(liftId).needsPair
    ? `2 × ${formatWeight(loadKg / 2, unit)}`
    : formatWeight(loadKg, unit);
}

export function formatEffort(effort: number): string {
  return String(roundTo(effort, 1));
}

const wholeNumbers = new Intl.NumberFormat('en', { maximumFractionDigits: 0 });

export function formatCount(value: number): string {
  return wholeNumbers.format(value);
}

export function formatVolume(kg: number, unit: Unit): string {
  return `${formatCount(fromKg(kg, unit))} ${unit}`;
}

const DAY_AND_MONTH = { short: 'D MMM', long: 'D MMMM' };

/** "4 Jan" or "4 January", with the year when it is not this one. */
export function formatDayAndMonth(
  date: LocalDate,
  today: LocalDate,
  style: 'short' | 'long',
): string {
  const isThisYear = date.slice(0, 4) === today.slice(0, 4);
  return dayjs(date).format(isThisYear ? DAY_AND_MONTH[style] : `${DAY_AND_MONTH[style]} YYYY`);
}

/** "4:05", or "1:04:05" from an hour. */
export function formatClock(seconds: number): string {
  const twoDigits = (value: number): string => String(value).padStart(2, '0');
  const hours = Math.floor(seconds / 3600);
  const minutes = Math.floor(seconds / 60) % 60;
  return `${hours > 0 ? `${hours}:${twoDigits(minutes)}` : minutes}:${twoDigits(seconds % 60)}`;
}

export function formatDistance(modality: Modality, metres: number, road: RoadUnit): string {
  const name = distanceUnitOf(modality, road);
  return `${name === 'm' ? formatCount(metres) : roundTo(metres / METRES_IN[name], 2)} ${name}`;
}

export function formatPace(pace: Pace): string {
  return pace.kind === 'speed'
    ? `${roundTo(pace.value, 1)} ${pace.unit}`
    : `${formatClock(pace.seconds)} per ${pace.per}`;
}
