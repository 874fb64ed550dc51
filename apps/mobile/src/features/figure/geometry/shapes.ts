import { at, distance, headingOf, tilted, travel, type Vector } from './point';
import type { Block } from './pose';
import { RADIUS } from './proportions';

// Solid shapes all run clockwise, so that those which share a path merge where they overlap.

function coordinates({ x, y }: Vector): string {
  'worklet';
  return `${Math.round(x * 100) / 100} ${Math.round(-y * 100) / 100}`;
}

function arcTo(point: Vector, radius: number): string {
  'worklet';
  return `A${radius} ${radius} 0 0 1 ${coordinates(point)}`;
}

export function disc(centre: Vector, radius: number): string {
  'worklet';
  const quarters = [270, 180, 90, 0].map(heading => arcTo(travel(centre, heading, radius), radius));
  return `M${coordinates(travel(centre, 0, radius))}${quarters.join('')}Z`;
}

/** Two discs and all that lies between them. */
export function taper(from: Vector, fromRadius: number, to: Vector, toRadius: number): string {
  'worklet';
  const length = distance(from, to);
  if (length <= Math.abs(fromRadius - toRadius)) return disc(from, fromRadius) + disc(to, toRadius);

  const heading = headingOf(from, to);
  const spread = (Math.acos((fromRadius - toRadius) / length) * 180) / Math.PI;
  return [
    `M${coordinates(travel(to, heading + spread, toRadius))}`,
    arcTo(travel(to, heading, toRadius), toRadius),
    arcTo(travel(to, heading - spread, toRadius), toRadius),
    `L${coordinates(travel(from, heading - spread, fromRadius))}`,
    arcTo(travel(from, heading + 180, fromRadius), fromRadius),
    arcTo(travel(from, heading + spread, fromRadius), fromRadius),
    'Z',
  ].join('');
}

export function roundedBlock(
  { left, right, top, bottom }: Required<Block>,
  radius: number,
): string {
  return [
    `M${coordinates(at(left, top - radius))}${arcTo(at(left + radius, top), radius)}`,
    `L${coordinates(at(right - radius, top))}${arcTo(at(right, top - radius), radius)}`,
    `L${coordinates(at(right, bottom + radius))}${arcTo(at(right - radius, bottom), radius)}`,
    `L${coordinates(at(left + radius, bottom))}${arcTo(at(left, bottom + radius), radius)}Z`,
  ].join('');
}

/** A patch that covers the opening in a bell's handle. */
export function handleOpening(handle: Vector, heading: number): string {
  'worklet';
  return taper(
    tilted(handle, at(-4.5, -4), -heading),
    3.6,
    tilted(handle, at(4.5, -4), -heading),
    3.6,
  );
}

export function kettlebell(handle: Vector, heading: number): string {
  'worklet';
  const point = (x: number, y: number): string => coordinates(tilted(handle, at(x, y), -heading));
  const ball = `A${RADIUS.bell} ${RADIUS.bell} 0 0 1 `;
  const outline = [
    `M${point(-9, -10)}L${point(-10.4, -3.6)}Q${point(-11.4, 2.6)} ${point(-5, 2.6)}`,
    `L${point(5, 2.6)}Q${point(11.4, 2.6)} ${point(10.4, -3.6)}L${point(9, -10)}`,
    `${ball}${point(6, -28.4)}L${point(-6, -28.4)}${ball}${point(-9, -10)}Z`,
  ];
  const opening = [
    `M${point(-5, -7)}Q${point(0, -5.2)} ${point(5, -7)}L${point(5.8, -3.4)}Q${point(6, -2)} ${point(4.4, -2)}`,
    `L${point(-4.4, -2)}Q${point(-6, -2)} ${point(-5.8, -3.4)}Z`,
  ];
  return outline.join('') + opening.join('');
}
