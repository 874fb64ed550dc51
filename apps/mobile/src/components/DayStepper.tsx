import { addDays, type LocalDate } from '@rung/domain';
import type { ReactNode } from 'react';
import { useToday } from '@/hooks/useUserContext';
import { t } from '@/i18n';
import { formatDay } from '@/i18n/format';
import { ArrowStepper } from './ArrowStepper';

type DayStepperProps = {
  date: LocalDate;
  earliest?: LocalDate;
  /** Left out, it is today. */
  latest?: LocalDate;
  onChange: (date: LocalDate) => void;
};

export function DayStepper({ date, earliest, latest, onChange }: DayStepperProps): ReactNode {
  const today = useToday();
  return (
    <ArrowStepper
      value={formatDay(date, today)}
      previous={{
        label: t('common.dayBefore'),
        isDisabled: earliest !== undefined && date <= earliest,
      }}
      next={{ label: t('common.dayAfter'), isDisabled: date >= (latest ?? today) }}
      onStep={direction => onChange(addDays(date, direction))}
    />
  );
}
