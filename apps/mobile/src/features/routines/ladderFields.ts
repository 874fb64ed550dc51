import {
  formatLimitsOf,
  ladderLimitsOf,
  repStepOf,
  restRangeFrom,
  type Format,
  type LiftId,
  type Limit,
  type Range,
  type Ranges,
} from '@rung/domain';
import { z } from 'zod';
import { typedWhole } from '@/components/forms/typedNumbers';
import { t } from '@/i18n';

type TypedRange = Record<keyof Range, string>;

/** `time` is an interval's seconds of work, or a test's minutes. Other formats have none. */
export type LadderFields = { reps: TypedRange; rounds: TypedRange; restS: string; time?: string };

export function limitsOf(liftId: LiftId, { format }: Ranges): Record<keyof LadderFields, Limit> {
  const time =
    format?.kind === 'max_reps'
      ? formatLimitsOf('max_reps').minutes
      : formatLimitsOf('intervals').workS;
  return { ...ladderLimitsOf(liftId, format), time };
}

export function fieldsOf({ reps, rounds, restS, format }: Ranges): LadderFields {
  return {
    reps: { start: String(reps.start), top: String(reps.top) },
    rounds: { start: String(rounds.start), top: String(rounds.top) },
    restS: String(restS.start),
    ...(format?.kind === 'intervals' && { time: String(format.workS) }),
    ...(format?.kind === 'max_reps' && { time: String(Math.round(format.seconds / 60)) }),
  };
}

function typedRange(limit: Limit, step: number): z.ZodType<Range, TypedRange> {
  const end = typedWhole(limit).refine(
    value => value % step === 0,
    t('routines.ladder.steps', { step }),
  );
  return z.object({ start: end, top: end }).refine(({ start, top }) => start <= top, {
    path: ['top'],
    error: t('routines.ladder.belowStart'),
  });
}

function withTime(format: Format, time: number | undefined): Format {
  if (time === undefined) return format;
  return format.kind === 'max_reps'
    ? { kind: 'max_reps', seconds: time * 60 }
    : { kind: 'intervals', workS: time };
}

/** Reads the fields as a change to `ranges`, whose format stays. */
export function typedLadder(liftId: LiftId, ranges: Ranges): z.ZodType<Ranges, LadderFields> {
  const limits = limitsOf(liftId, ranges);
  return z
    .object({
      reps: typedRange(limits.reps, repStepOf(liftId)),
      rounds: typedRange(limits.rounds, 1),
      restS: typedWhole(limits.restS),
      time: typedWhole(limits.time).optional(),
    })
    .transform(({ reps, rounds, restS, time }) => ({
      reps,
      rounds,
      restS: restS === ranges.restS.start ? ranges.restS : restRangeFrom(restS),
      ...(ranges.format && { format: withTime(ranges.format, time) }),
    }));
}
