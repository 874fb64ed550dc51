import { fromKg, isWithin, parseDecimal, toKg, type Limit, type Unit } from '@rung/domain';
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

/**
 * A weight in the user's unit, as kilograms. One that reads the same as a known weight is that
 * weight, so that 16 kg shown as 35.3 lb does not come back as 16.01 kg.
 */
export function typedWeight(limitKg: Limit, unit: Unit, knownKg: number[]): TypedNumber {
  const limit = {
    min: Math.ceil(fromKg(limitKg.min, unit)),
    max: Math.floor(fromKg(limitKg.max, unit)),
  };
  const message = t('forms.weight', { ...limit, unit });
  return typedNumber(message, value => isWithin(value, limit)).transform(
    weight => knownKg.find(kg => fromKg(kg, unit) === weight) ?? toKg(weight, unit),
  );
}
