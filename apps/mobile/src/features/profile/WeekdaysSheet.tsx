import { isWithin, LIMITS, type Weekday } from '@rung/domain';
import { Button, FieldError } from '@rung/ui';
import { dequal } from 'dequal/lite';
import { useState, type ReactNode } from 'react';
import { Sheet } from '@/components/Sheet';
import { t } from '@/i18n';
import { WeekdayPicker } from './WeekdayPicker';

type WeekdaysSheetProps = {
  initial: Weekday[];
  onSave: (weekdays: Weekday[]) => void;
  onClose: () => void;
};

export function WeekdaysSheet({ initial, onSave, onClose }: WeekdaysSheetProps): ReactNode {
  const [weekdays, setWeekdays] = useState(initial);
  const isValid = isWithin(weekdays.length, LIMITS.weekdays);
  return (
    <Sheet title={t('profile.weekdays')} hasChanges={!dequal(weekdays, initial)} onClose={onClose}>
      <WeekdayPicker weekdays={weekdays} onChange={setWeekdays} />
      {!isValid && <FieldError message={t('profile.badWeekdays', LIMITS.weekdays)} />}
      <Button label={t('common.save')} isDisabled={!isValid} onPress={() => onSave(weekdays)} />
    </Sheet>
  );
}
