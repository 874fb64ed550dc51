import { fromKg, isWithin, parseDecimal, typedToKg, type Limit, type Unit } from '@rung/domain';
import { z } from 'zod';
import { t } from '@/i18n';

export type TypedNumber = z.ZodType<number, string>;

/** Reads a field's text as a number. One message, which names the limit, covers every fault. */
export function typedNumber(message: string, isAllowed: (value: number) => boolean): TypedNumber {
  return z.string().transform(parseDecimal).pipe(z.number(message).refine(isAllowed, message));
}

export function typedWhole(limit: Limit): TypedNumber {
  return typedNumber(
    t('forms.whole', limit),
    value => Number.isInteger(value) && isWithin(value, limit),
  );
}

/** A weight in the user's unit, as kilograms. */
export function typedWeight(limitKg: Limit, unit: Unit, knownKg: number[]): TypedNumber {
  const limit = {
    min: Math.ceil(fromKg(limitKg.min, unit)),
    max: Math.floor(fromKg(limitKg.max, unit)),
  };
  const message = t('forms.weight', { ...limit, unit });
  return typedNumber(message, value => isWithin(value, limit)).transform(weight =>
    typedToKg(weight, unit, knownKg),
  );
}
