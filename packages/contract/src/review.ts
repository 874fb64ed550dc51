import { z } from 'zod';

const figure = z.object({
  label: z.string(),
  value: z.string(),
  /** The same figure for the period before. Null when there is no like period. */
  before: z.object({ value: z.string(), change: z.enum(['up', 'down', 'level']) }).nullable(),
});

const chart = z.object({
  title: z.string(),
  /** `label` goes on the axis, and `text` says the same as the bar in words. */
  bars: z.array(z.object({ label: z.string(), value: z.number(), text: z.string() })),
});

/** The id is any text, so that a lift from a later release does not cost an app the whole review. */
const liftNote = z.object({ liftId: z.string(), name: z.string(), text: z.string() });

export const review = z.object({
  dates: z.string(),
  /** The dates of the like period before, if the history has one. */
  datesBefore: z.string().nullable(),
  headline: z.string(),
  summary: z.string(),
  figures: z.array(figure),
  chart: chart.nullable(),
  rose: z.array(liftNote),
  stuck: z.array(liftNote),
  oneThing: z.object({ title: z.string(), text: z.string() }),
});

export type Review = z.output<typeof review>;
export type ReviewFigure = z.output<typeof figure>;
export type ReviewChart = z.output<typeof chart>;
export type ReviewedLift = z.output<typeof liftNote>;
