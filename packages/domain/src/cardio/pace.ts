import type { CardioLog, Modality } from '../history/session.ts';
import type { RoadUnit } from '../units.ts';

export const METRES_IN = { m: 1, km: 1000, mi: 1609.344 } as const;
export type DistanceUnit = keyof typeof METRES_IN;

export type Pace =
  | { kind: 'time'; seconds: number; per: RoadUnit | '500 m' | '100 m' }
  | { kind: 'speed'; value: number; unit: 'km/h' | 'mph' };

/** Machines and pools count metres everywhere. */
export function distanceUnitOf(modality: Modality, road: RoadUnit): DistanceUnit {
  return modality === 'run' || modality === 'bike' || modality === 'other' ? road : 'm';
}

/** The pace in the sport's usual terms. Null without a distance. */
export function paceOf(
  { modality, durationS, distanceM }: Pick<CardioLog, 'modality' | 'durationS' | 'distanceM'>,
  road: RoadUnit,
): Pace | null {
  if (!distanceM) return null;
  const secondsFor = (metres: number): number => (durationS * metres) / distanceM;
  switch (modality) {
    case 'run':
      return { kind: 'time', seconds: Math.round(secondsFor(METRES_IN[road])), per: road };
    case 'row':
    case 'ski':
      return { kind: 'time', seconds: Math.round(secondsFor(500)), per: '500 m' };
    case 'swim':
    case 'sled':
      return { kind: 'time', seconds: Math.round(secondsFor(100)), per: '100 m' };
    case 'bike':
    case 'other':
      return {
        kind: 'speed',
        value: 3600 / secondsFor(METRES_IN[road]),
        unit: road === 'km' ? 'km/h' : 'mph',
      };
  }
}
