import { zodResolver } from '@hookform/resolvers/zod';
import {
  distanceUnitOf,
  formatCount,
  isWithin,
  LIMITS,
  METRES_IN,
  MODALITIES,
  parseDecimal,
  roadUnitOf,
  roundTo,
  withAsciiDigits,
  type DistanceUnit,
  type Modality,
  type RoadUnit,
} from '@rung/domain';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { z } from 'zod';
import type { CardioFacts } from '@/application/cardio/log';
import { useProfile } from '@/hooks/useUserContext';
import { t } from '@/i18n';

type Typed = {
  modality: Modality;
  minutes: string;
  seconds: string;
  distance: string;
  effort: number | null;
};
export type CardioForm = UseFormReturn<Typed, unknown, CardioFacts>;

/** NaN for anything but a number from 0 up, which then fails every limit. */
function readAmount(text: string): number {
  const value = text.trim() === '' ? 0 : parseDecimal(text);
  return value === null || value < 0 ? NaN : value;
}

function readMetres(text: string, unit: DistanceUnit): number | null {
  const plain = withAsciiDigits(text).trim();
  if (plain === '') return null;
  // Nobody rows "2,000" to mean two metres.
  const hasThousands = unit === 'm' && /^\d{1,3}([.,٬ ]\d{3})+$/.test(plain);
  return Math.round(readAmount(hasThousands ? plain.replace(/\D/g, '') : plain) * METRES_IN[unit]);
}

function writeMetres(metres: number, unit: DistanceUnit): string {
  return String(roundTo(metres / METRES_IN[unit], 3));
}

/** The same distance in another unit. Text that is no distance in the first stays as it was typed. */
export function convertTypedDistance(text: string, from: DistanceUnit, to: DistanceUnit): string {
  const metres = readMetres(text, from);
  const isDistance = metres !== null && isWithin(metres, LIMITS.distanceM);
  return isDistance && from !== to ? writeMetres(metres, to) : text;
}

/** A distance that reads the same as `loggedM` is that distance, which miles can miss by a metre. */
export function cardioSchema(
  road: RoadUnit,
  loggedM?: number | null,
): z.ZodType<CardioFacts, Typed> {
  return z
    .object({
      modality: z.enum(MODALITIES),
      minutes: z.string(),
      seconds: z.string(),
      distance: z.string(),
      effort: z.number().nullable(),
    })
    .transform(({ modality, minutes, seconds, distance, effort }, context) => {
      const distanceUnit = distanceUnitOf(modality, road);
      const durationS = Math.round(readAmount(minutes) * 60 + readAmount(seconds));
      const isAsLogged = loggedM && distance === writeMetres(loggedM, distanceUnit);
      const distanceM = isAsLogged ? loggedM : readMetres(distance, distanceUnit);

      if (!isWithin(durationS, LIMITS.cardioSeconds)) {
        context.addIssue({ code: 'custom', path: ['minutes'], message: t('cardio.badDuration') });
      }
      if (distanceM !== null && !isWithin(distanceM, LIMITS.distanceM)) {
        const max = formatCount(LIMITS.distanceM.max / METRES_IN[distanceUnit]);
        const message = t('cardio.badDistance', { max });
        context.addIssue({ code: 'custom', path: ['distance'], message });
      }
      return { modality, durationS, distanceM, effort };
    });
}

export function useCardioForm({
  modality = 'run',
  durationS,
  distanceM,
  effort = null,
}: Partial<CardioFacts>): CardioForm {
  const road = roadUnitOf(useProfile());
  return useForm({
    resolver: zodResolver(cardioSchema(road, distanceM)),
    defaultValues: {
      modality,
      minutes: durationS ? String(Math.floor(durationS / 60)) : '',
      seconds: durationS ? String(durationS % 60) : '',
      distance: distanceM ? writeMetres(distanceM, distanceUnitOf(modality, road)) : '',
      effort,
    },
  });
}
