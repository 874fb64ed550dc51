import { crop, type Pixels } from './crop.ts';
import { sigmoid, valueAt, type Outputs } from './outputs.ts';
import {
  gapBetween,
  moveTowards,
  pointIn,
  squareAroundBody,
  type FramePoint,
  type Square,
} from './square.ts';

const INPUT = { side: 224, black: -1 };

/** The detector answers once for each anchor. They lie on three grids, listed row by row. */
const GRIDS = [
  { cells: 28, anchorsPerCell: 2 },
  { cells: 14, anchorsPerCell: 2 },
  { cells: 7, anchorsPerCell: 6 },
];

/** An answer is a box around the face and then four points, in input pixels from its anchor. */
const ANSWER = { length: 12, hips: 4, rim: 6 };

const MIN_SCORE = 0.5;
const SAME_PERSON_GAP = 0.2;

type Sighting = { body: Square; score: number };

function readSightings([answers, logits]: Outputs, area: Square): Sighting[] {
  'worklet';
  const sightings: Sighting[] = [];
  let anchor = 0;
  for (const { cells, anchorsPerCell } of GRIDS) {
    for (let inGrid = 0; inGrid < cells * cells * anchorsPerCell; inGrid++, anchor++) {
      const score = sigmoid(valueAt(logits, anchor));
      if (score < MIN_SCORE) continue;
      const cell = Math.floor(inGrid / anchorsPerCell);
      const pointAt = (index: number): FramePoint =>
        pointIn(
          area,
          ((cell % cells) + 0.5) / cells + valueAt(answers, index) / INPUT.side,
          (Math.floor(cell / cells) + 0.5) / cells + valueAt(answers, index + 1) / INPUT.side,
        );
      const start = anchor * ANSWER.length;
      const body = squareAroundBody(pointAt(start + ANSWER.hips), pointAt(start + ANSWER.rim));
      sightings.push({ body, score });
    }
  }
  return sightings;
}

export function detectorInput(pixels: Pixels, area: Square): Float32Array<ArrayBuffer> {
  'worklet';
  return crop(pixels, area, INPUT);
}

/** Several anchors see each person, so their sightings are averaged by score. */
export function decodePeople(outputs: Outputs, area: Square): Square[] {
  'worklet';
  const people: Sighting[] = [];
  for (const sighting of readSightings(outputs, area).sort((a, b) => b.score - a.score)) {
    const known = people.find(({ body }) => gapBetween(body, sighting.body) < SAME_PERSON_GAP);
    if (known) {
      known.score += sighting.score;
      known.body = moveTowards(known.body, sighting.body, sighting.score / known.score);
    } else {
      people.push(sighting);
    }
  }
  return people.map(({ body }) => body);
}
