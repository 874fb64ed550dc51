import { addDays, mondayOf, MOST_DAYS_WITHOUT_BELL } from '@rung/domain';
import { Button } from '@rung/ui';
import { useState, type ReactNode } from 'react';
import { setWithoutBell } from '@/application/withoutBell';
import { DayStepper } from '@/components/DayStepper';
import { Sheet } from '@/components/Sheet';
import { useRunAction } from '@/hooks/useRunAction';
import { useToday } from '@/hooks/useUserContext';
import { t } from '@/i18n';
import { describeNoBell } from '@/i18n/withoutBell';

type NoBellSheetProps = { onClose: () => void };

export function NoBellSheet({ onClose }: NoBellSheetProps): ReactNode {
  const run = useRunAction();
  const today = useToday();
  const nextSunday = addDays(mondayOf(addDays(today, 1)), 6);
  const [until, setUntil] = useState(nextSunday);

  function confirm(): void {
    onClose();
    run(context => setWithoutBell(context, until));
  }

  return (
    <Sheet title={t('plan.noBell.title')} text={t('plan.noBell.text')} onClose={onClose}>
      <DayStepper
        date={until}
        earliest={today}
        latest={addDays(today, MOST_DAYS_WITHOUT_BELL)}
        onChange={setUntil}
      />
      <Button label={describeNoBell(until, today)} onPress={confirm} />
    </Sheet>
  );
}
