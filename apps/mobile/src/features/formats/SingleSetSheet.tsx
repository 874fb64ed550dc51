import { zodResolver } from '@hookform/resolvers/zod';
import { movementsOf, type LiftId } from '@rung/domain';
import { Button } from '@rung/ui';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { typedWhole } from '@/components/forms/typedNumbers';
import { Sheet } from '@/components/Sheet';
import { t } from '@/i18n';
import { AmountField, amountLimitOf } from './AmountField';

type SingleSetSheetProps = {
  title: string;
  liftId: LiftId;
  amounts: number[];
  onSave: (amounts: number[]) => void;
  onClose: () => void;
};

/** A missed set is logged with no reps, so that the coach sees it and the later sets keep their places. */
export function SingleSetSheet({
  title,
  liftId,
  amounts,
  onSave,
  onClose,
}: SingleSetSheetProps): ReactNode {
  const { control, handleSubmit } = useForm({
    mode: 'onChange',
    resolver: zodResolver(z.object({ amounts: z.array(typedWhole(amountLimitOf(liftId))) })),
    defaultValues: { amounts: amounts.map(String) },
  });

  function save(changed: number[]): void {
    onSave(changed);
    onClose();
  }

  return (
    <Sheet title={title} onClose={onClose}>
      {movementsOf(liftId).map((movement, index) => (
        <AmountField
          key={movement}
          control={control}
          name={`amounts.${index}`}
          liftId={liftId}
          movement={movement}
        />
      ))}
      <Button
        label={t('formats.confirm.markMissed')}
        variant="secondary"
        onPress={() => save(amounts.map(() => 0))}
      />
      <Button
        label={t('common.save')}
        onPress={() => void handleSubmit(typed => save(typed.amounts))()}
      />
    </Sheet>
  );
}
