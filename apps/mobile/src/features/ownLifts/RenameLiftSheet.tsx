import { zodResolver } from '@hookform/resolvers/zod';
import { liftName, type OwnLiftId } from '@rung/domain';
import { Button } from '@rung/ui';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { changeOwnLift } from '@/application/ownLifts';
import { Field } from '@/components/forms/Field';
import { Sheet } from '@/components/Sheet';
import { useRunAction } from '@/hooks/useRunAction';
import { useCoachState } from '@/hooks/useUserContext';
import { t } from '@/i18n';
import { unusedLiftName } from './nameSchema';

type RenameLiftSheetProps = { liftId: OwnLiftId; onClose: () => void };

export function RenameLiftSheet({ liftId, onClose }: RenameLiftSheetProps): ReactNode {
  const run = useRunAction();
  const coach = useCoachState();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(z.object({ name: unusedLiftName(coach, liftId) })),
    defaultValues: { name: liftName(coach, liftId) },
  });
  const submit = handleSubmit(({ name }) =>
    run(context => {
      changeOwnLift(context, liftId, { name });
      onClose();
    }),
  );

  return (
    <Sheet title={t('ownLifts.rename')} onClose={onClose}>
      <Field control={control} name="name" label={t('ownLifts.form.name')} />
      <Button label={t('common.save')} onPress={() => void submit()} />
    </Sheet>
  );
}
