import { addDays, type LocalDate } from '@rung/domain';
import { IconButton, Text } from '@rung/ui';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useToday } from '@/hooks/useUserContext';
import { t } from '@/i18n';
import { formatDay } from '@/i18n/format';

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
    <View className="flex-row items-center rounded-full bg-sunken p-1">
      <IconButton
        isRepeatable
        icon="chevron-left"
        label={t('common.dayBefore')}
        isDisabled={earliest !== undefined && date <= earliest}
        onPress={() => onChange(addDays(date, -1))}
      />
      <Text variant="emphasis" className="flex-1 text-center" aria-live="polite">
        {formatDay(date, today)}
      </Text>
      <IconButton
        isRepeatable
        icon="chevron-right"
        label={t('common.dayAfter')}
        isDisabled={date >= (latest ?? today)}
        onPress={() => onChange(addDays(date, 1))}
      />
    </View>
  );
}
