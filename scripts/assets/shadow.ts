import { EXERCISE_IDS } from '@rung/domain';
import { mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { z } from 'zod';
import { draw, type Layer } from '@/features/figure/geometry/drawing';
import { boundsOf } from '@/features/figure/geometry/framing';
import {
  at,
  between,
  headingOf,
  tilted,
  travel,
  type Vector,
} from '@/features/figure/geometry/point';
import type { FullPose } from '@/features/figure/geometry/pose';
import { disc, taper } from '@/features/figure/geometry/shapes';
import { skeletonOf, type Joints } from '@/features/figure/geometry/skeleton';
import { durationOf, poseAt } from '@/features/figure/geometry/timeline';
import { MOVEMENTS } from '@/features/figure/movements';

// Draws the figure of a lift's guide as a mask for its shadow, one SVG a frame. imagery.sh runs it.

const FRAMES = 120;
const FRAMES_PER_SECOND = 30;
/** The rest of the wall is left for the phone's status bar. */
const SHARE_OF_WALL = 0.82;
const SOLID: Layer[] = ['farLimbs', 'loadBehind', 'body', 'headAndArms', 'loadInFront'];

const pixels = z.coerce.number();
const [exerciseId, facing, width, height, feetX, feetY, folder] = z
  .tuple([
    z.enum(EXERCISE_IDS),
    z.enum(['left', 'right']),
    pixels,
    pixels,
    pixels,
    pixels,
    z.string(),
  ])
  .parse(process.argv.slice(2));

const movement = MOVEMENTS[exerciseId];
const scale = (feetY * SHARE_OF_WALL) / boundsOf(movement).top;

function calfOf({ middle: knee, end: ankle }: Joints): string {
  const belly = travel(between(knee, ankle, 0.33), headingOf(knee, ankle) - 90, 1.6);
  return taper(knee, 5, belly, 6.6) + taper(belly, 6.6, ankle, 3);
}

/** A nose, tied-up hair, glutes and calves, without which the shadow is a mannequin's. */
function curvesOf(pose: FullPose): string[] {
  const { head, hip, nearLeg } = skeletonOf(pose);
  const onHead = (x: number, y: number): Vector => tilted(head, at(x, y), pose.lean + pose.nod);
  return [
    taper(onHead(7, 1), 2.6, onHead(10.6, -3.6), 1.3),
    disc(onHead(-10.5, 7), 5),
    taper(tilted(hip, at(-3, 0), pose.lean), 11.6, nearLeg.middle, 4),
    calfOf(nearLeg),
  ];
}

function frameAt(seconds: number): string {
  const pose = poseAt(movement.keyframes, seconds % durationOf(movement.keyframes));
  const drawing = draw(pose, movement.load);
  const paths = [...curvesOf(pose), ...SOLID.flatMap(layer => drawing[layer] ?? [])];
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">
    <rect width="100%" height="100%"/>
    <g fill="#f2f2f2" transform="translate(${feetX} ${feetY}) scale(${facing === 'left' ? -scale : scale} ${scale})">
      ${paths.map(path => `<path d="${path}"/>`).join('')}
    </g>
  </svg>`;
}

mkdirSync(folder, { recursive: true });
for (let frame = 0; frame < FRAMES; frame += 1) {
  writeFileSync(join(folder, `${frame}.svg`), frameAt(frame / FRAMES_PER_SECOND));
}
