/** In centimetres, with y as the height above the floor. */
export type Vector = { x: number; y: number };

const DEGREE = Math.PI / 180;

export function at(x: number, y: number): Vector {
  'worklet';
  return { x, y };
}

/** A heading is in degrees: 0 points down, 90 to the right and 180 up. */
export function travel(from: Vector, heading: number, length: number): Vector {
  'worklet';
  const radians = heading * DEGREE;
  return at(from.x + Math.sin(radians) * length, from.y - Math.cos(radians) * length);
}

export function headingOf(from: Vector, to: Vector): number {
  'worklet';
  return Math.atan2(to.x - from.x, from.y - to.y) / DEGREE;
}

export function distance(from: Vector, to: Vector): number {
  'worklet';
  return Math.hypot(to.x - from.x, to.y - from.y);
}

export function between(from: Vector, to: Vector, share: number): Vector {
  'worklet';
  return at(from.x + (to.x - from.x) * share, from.y + (to.y - from.y) * share);
}

/** Where an offset from `origin` lands once it is tilted clockwise. */
export function tilted(origin: Vector, offset: Vector, tilt: number): Vector {
  'worklet';
  return travel(travel(origin, 90 - tilt, offset.x), 180 - tilt, offset.y);
}

/** The angle between two sides of a triangle, which lies flat if its sides cannot meet. */
export function cornerAngle(side: number, otherSide: number, opposite: number): number {
  'worklet';
  const cosine = (side ** 2 + otherSide ** 2 - opposite ** 2) / (2 * side * otherSide);
  return Math.acos(Math.max(-1, Math.min(1, cosine))) / DEGREE;
}
