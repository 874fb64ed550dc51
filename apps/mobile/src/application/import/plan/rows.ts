import {
  isWithin,
  liftOf,
  LIMITS,
  METRES_IN,
  MODALITIES,
  typedToKg,
  type Lift,
  type LiftId,
  type Modality,
  type Unit,
} from '@rung/domain';
import type { Destination, FileRow, RowFault } from '@/types/import';

const ALL_MODALITIES = new Set<Destination>(MODALITIES);

export function isCardio(destination: Destination): destination is Modality {
  return ALL_MODALITIES.has(destination);
}

export function measureOfRow({ reps, seconds, distance }: FileRow): Lift['measure'] {
  return !reps && (seconds !== null || distance !== 0) ? 'seconds' : 'reps';
}

/** A lift is counted in reps or in seconds, so a name that has rows of both becomes two lifts. */
export function mappingKeyOf(row: FileRow): string {
  return `${measureOfRow(row)} ${row.destination ?? row.name.toLowerCase()}`;
}

/** The key that Rung's own rows of this lift have. */
export function mappingKeyOfLift(liftId: LiftId): string {
  return `${liftOf(liftId).measure} ${liftId}`;
}

/** `unit` is for a row that names none. */
export function loadKgOf(row: FileRow, unit: Unit): number {
  return typedToKg(row.weight, row.unit ?? unit, []);
}

/** Someone who lifts in pounds runs in miles. */
export function distanceMOf({ distance, distanceUnit }: FileRow, unit: Unit): number | null {
  const metres = METRES_IN[distanceUnit ?? (unit === 'kg' ? 'km' : 'mi')];
  return Math.round(distance * metres) || null;
}

type Limited = Extract<RowFault, { value: number }>['kind'];

function outside(kind: Limited, value: number | null): RowFault | null {
  return value === null || isWithin(value, LIMITS[kind]) ? null : { kind, value };
}

function faultOfCardio(row: FileRow, unit: Unit): RowFault | null {
  return outside('cardioSeconds', row.seconds ?? 0) ?? outside('distanceM', distanceMOf(row, unit));
}

function faultOfSet(row: FileRow, unit: Unit): RowFault | null {
  const { reps, seconds, weight } = row;
  if (!isWithin(loadKgOf(row, unit), LIMITS.loadKg)) {
    return { kind: 'load', weight, unit: row.unit ?? unit };
  }
  if (!reps) return outside('holdSeconds', seconds);
  return Number.isInteger(reps) ? outside('reps', reps) : { kind: 'reps', value: reps };
}

/** Why a row cannot be stored as it is, if it cannot. */
export function faultOf(row: FileRow, destination: Destination, unit: Unit): RowFault | null {
  const { name, reps, seconds, distance, effort } = row;
  if (!reps && seconds === null && distance !== 0) return { kind: 'only_distance' };
  if (reps === null && seconds === null) return { kind: 'empty' };
  if (name === '') return { kind: 'no_name' };

  const fault = isCardio(destination) ? faultOfCardio(row, unit) : faultOfSet(row, unit);
  return fault ?? outside('effort', effort);
}
