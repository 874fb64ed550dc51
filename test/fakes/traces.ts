import type { CountedMovement, Trace } from '@rung/domain';
import { z } from 'zod';
import press from '../fixtures/traces/press.json';
import row from '../fixtures/traces/row.json';
import snatch from '../fixtures/traces/snatch.json';
import squat from '../fixtures/traces/squat.json';
import swing from '../fixtures/traces/swing.json';

const number = z.number();
const trace = z.object({
  width: number,
  height: number,
  frames: z.array(z.object({ t: number, keypoints: z.array(z.tuple([number, number, number])) })),
});

export const TRACES: Record<CountedMovement, Trace> = {
  press: trace.parse(press),
  row: trace.parse(row),
  snatch: trace.parse(snatch),
  squat: trace.parse(squat),
  swing: trace.parse(swing),
};
