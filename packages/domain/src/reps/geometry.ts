/** In pixels, with `y` growing downward. */
export type Point = { x: number; y: number };

const DEGREES_PER_RADIAN = 180 / Math.PI;

/** Zero when either end is hidden. */
export function distance(from: Point | null, to: Point | null): number {
  return from && to ? Math.hypot(to.x - from.x, to.y - from.y) : 0;
}

/** The one that is seen, when the other is hidden. */
export function midpoint([left, right]: [Point | null, Point | null]): Point | null {
  if (!left || !right) return left ?? right;
  return { x: (left.x + right.x) / 2, y: (left.y + right.y) / 2 };
}

/** Degrees from straight up, to either side. */
export function tilt(base: Point, tip: Point): number {
  return Math.atan2(Math.abs(tip.x - base.x), base.y - tip.y) * DEGREES_PER_RADIAN;
}

/** Degrees from a straight limb. */
export function bend(root: Point | null, joint: Point | null, tip: Point | null): number | null {
  if (!root || !joint || !tip) return null;
  const upper = Math.atan2(joint.y - root.y, joint.x - root.x);
  const lower = Math.atan2(tip.y - joint.y, tip.x - joint.x);
  const turn = Math.abs(upper - lower) * DEGREES_PER_RADIAN;
  return Math.min(turn, 360 - turn);
}

/** Null when either is hidden. */
export function difference(value: number | null, other: number | null): number | null {
  return value === null || other === null ? null : value - other;
}
