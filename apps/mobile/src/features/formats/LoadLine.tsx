import { liftOf, type LiftId } from '@rung/domain';
import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import type { BoundTo } from '@/components/forms/Field';
import { LoadField } from '@/features/sets/LoadField';
import { t } from '@/i18n';
import { FieldLine } from './FieldLine';

type LoadLineProps<Values extends FieldValues, Parsed> = BoundTo<Values, Parsed> & {
  liftId: LiftId;
};

/** Draws nothing for a bodyweight lift. */
export function LoadLine<Values extends FieldValues, Parsed>(
  field: LoadLineProps<Values, Parsed>,
): ReactNode {
  if (liftOf(field.liftId).loadClass === 'bodyweight') return null;
  return (
    <FieldLine name={t('sets.load')}>
      <LoadField {...field} />
    </FieldLine>
  );
}
