import { roundTo } from './numbers.ts';

export const UNITS = ['kg', 'lb'] as const;
export type Unit = (typeof UNITS)[number];

/** What runs and rides are measured in. */
export const ROAD_UNITS = ['km', 'mi'] as const;
export type RoadUnit = (typeof ROAD_UNITS)[number];

const KG_PER_UNIT: Record<Unit, number> = { kg: 1, lb: 0.45359237 };

export function toKg(weight: number, unit: Unit): number {
  return roundTo(weight * KG_PER_UNIT[unit], 2);
}

/** Pounds keep one decimal, which hides the rounding that storing them as kilograms cost. */
export function fromKg(kg: number, unit: Unit): number {
  return roundTo(kg / KG_PER_UNIT[unit], unit === 'kg' ? 2 : 1);
}

/**
 * A weight that the user typed, as kilograms. One that reads the same as a known weight is that
 * weight, and so is one that reads as a round number of kilograms: 35.3 lb is 16 kg, not 16.01.
 */
export function typedToKg(weight: number, unit: Unit, knownKg: number[]): number {
  const exactKg = toKg(weight, unit);
  const roundKg = Math.round(exactKg * 2) / 2;
  return [...knownKg, roundKg].find(kg => fromKg(kg, unit) === fromKg(exactKg, unit)) ?? exactKg;
}

export function formatWeight(kg: number, unit: Unit): string {
  return `${fromKg(kg, unit)} ${unit}`;
}
