import { LIMITS, type ReadinessDay } from '@rung/domain';
import { z } from 'zod';
import {
  editable,
  instant,
  listUpTo,
  localDate,
  numberWithin,
  plainText,
  score,
} from './values.ts';

const MOST_SOURCES = 12;

const source = plainText(255);
const sleep = z.object({ value: numberWithin(LIMITS.sleepHours), source });
const hrv = z.object({ value: numberWithin(LIMITS.hrvMs), source });
const restingHeartRate = z.object({ value: numberWithin(LIMITS.heartRate), source });

export const readinessDay = editable({
  date: localDate,
  sleep: sleep.nullable(),
  hrv: hrv.nullable(),
  restingHeartRate: restingHeartRate.nullable(),
  health: z
    .object({
      period: z.object({ start: instant, end: instant }),
      sleep: listUpTo(MOST_SOURCES, sleep),
      hrv: listUpTo(MOST_SOURCES, hrv),
      restingHeartRate: listUpTo(MOST_SOURCES, restingHeartRate),
    })
    .optional(),
  score: score.nullable(),
}) satisfies z.ZodType<ReadinessDay>;
