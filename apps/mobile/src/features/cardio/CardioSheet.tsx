import { Button } from '@rung/ui';
import type { PropsWithChildren, ReactNode } from 'react';
import { Sheet } from '@/components/Sheet';
import { t } from '@/i18n';
import { CardioFields } from './CardioFields';
import { useCardioForm, type CardioFacts } from './useCardioForm';

type CardioSheetProps = PropsWithChildren<{
  initial: CardioFacts;
  onSave: (facts: CardioFacts) => void;
  onClose: () => void;
}>;

export function CardioSheet({ initial, onSave, onClose, children }: CardioSheetProps): ReactNode {
  const form = useCardioForm(initial);
  return (
    <Sheet title={t(`cardio.modalities.${initial.modality}`)} onClose={onClose}>
      <CardioFields form={form} />
      <Button
        label={t('common.save')}
        onPress={() => void form.handleSubmit(facts => onSave(facts))()}
      />
      {children}
    </Sheet>
  );
}
