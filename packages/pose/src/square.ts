/** In pixels from the picture's top left. */
export type FramePoint = { x: number; y: number };

/** A part of the picture: its centre and side in pixels, and its clockwise tilt in radians. */
export type Square = FramePoint & { side: number; tilt: number };

/** The landmark model was trained with this much room around the body. */
const MARGIN = 1.25;

/** Both models describe a body by its hips and by a point past the head, on a circle around it. */
export function squareAroundBody(hips: FramePoint, rim: FramePoint): Square {
  'worklet';
  const right = rim.x - hips.x;
  const up = hips.y - rim.y;
  return {
    x: hips.x,
    y: hips.y,
    side: 2 * Math.hypot(right, up) * MARGIN,
    tilt: Math.atan2(right, up),
  };
}

/** `across` and `down` are shares of the square's side, from its own top left. */
export function pointIn(square: Square, across: number, down: number): FramePoint {
  'worklet';
  const cos = Math.cos(square.tilt) * square.side;
  const sin = Math.sin(square.tilt) * square.side;
  return {
    x: square.x + (across - 0.5) * cos - (down - 0.5) * sin,
    y: square.y + (across - 0.5) * sin + (down - 0.5) * cos,
  };
}

/** How unlike two squares are in place and size. At 1 they are a whole side apart. */
export function gapBetween(one: Square, other: Square): number {
  'worklet';
  const apart = Math.hypot(one.x - other.x, one.y - other.y, (one.side - other.side) / 2);
  return apart / ((one.side + other.side) / 2);
}

export function moveTowards(from: Square, to: Square, share: number): Square {
  'worklet';
  return {
    x: from.x + (to.x - from.x) * share,
    y: from.y + (to.y - from.y) * share,
    side: from.side + (to.side - from.side) * share,
    tilt: from.tilt + (to.tilt - from.tilt) * share,
  };
}
