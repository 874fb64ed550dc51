import { distanceUnitOf, METRES_IN, type Pace } from '../cardio/pace.ts';
import type { LiftId } from '../catalogue/ids.ts';
import { LIFTS } from '../catalogue/lifts.ts';
import type { Dose, Modality } from '../history/session.ts';
import { roundTo } from '../numbers.ts';
import { formatWeight, fromKg, type Unit } from '../units.ts';

export function plural(count: number, noun: string): string {
  return `${count} ${noun}${count === 1 ? '' : 's'}`;
}

export function capitalize(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

function isTimed(liftId: LiftId): boolean {
  return LIFTS[liftId].measure === 'seconds';
}

/** "8 reps" or "30 s". */
export function formatAmount(liftId: LiftId, amount: number): string {
  return isTimed(liftId) ? `${amount} s` : plural(amount, 'rep');
}

/** "16 kg", or "2 × 16 kg" for a pair. */
export function formatLoad(liftId: LiftId, loadKg: number, unit: Unit): string {
  return LIFTS[liftId].needsPair
    ? `2 × ${formatWeight(loadKg / 2, unit)}`
    : formatWeight(loadKg, unit);
}

type Scheme = Pick<Dose, 'rounds' | 'reps'>;

/** "3 × 8" or "2 × 30 s". */
export function formatScheme(liftId: LiftId, { rounds, reps }: Scheme): string {
  return `${rounds} × ${reps}${isTimed(liftId) ? ' s' : ''}`;
}

/** "3 rounds of 8" or "2 rounds of 30 s". */
export function spellScheme(liftId: LiftId, { rounds, reps }: Scheme): string {
  return `${plural(rounds, 'round')} of ${reps}${isTimed(liftId) ? ' s' : ''}`;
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

/** "4:05", or "1:04:05" from an hour. */
export function formatClock(seconds: number): string {
  const twoDigits = (value: number): string => String(value).padStart(2, '0');
  const hours = Math.floor(seconds / 3600);
  const minutes = Math.floor(seconds / 60) % 60;
  return `${hours > 0 ? `${hours}:${twoDigits(minutes)}` : minutes}:${twoDigits(seconds % 60)}`;
}

export function formatDistance(modality: Modality, metres: number, unit: Unit): string {
  const name = distanceUnitOf(modality, unit);
  return `${name === 'm' ? formatCount(metres) : roundTo(metres / METRES_IN[name], 2)} ${name}`;
}

export function formatPace(pace: Pace): string {
  return pace.kind === 'speed'
    ? `${roundTo(pace.value, 1)} ${pace.unit}`
    : `${formatClock(pace.seconds)} per ${pace.per}`;
}
