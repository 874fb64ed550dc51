import { useFormState } from 'react-hook-form';
import { Button } from '@rung/ui';
import type { PropsWithChildren, ReactNode } from 'react';
import type { CardioFacts } from '@/application/cardio/log';
import { Sheet } from '@/components/Sheet';
import { t } from '@/i18n';
import { CardioFields } from './CardioFields';
import { SportPicker } from './SportPicker';
import { useCardioForm } from './useCardioForm';

type CardioSheetProps = PropsWithChildren<{
  initial: CardioFacts;
  dateField?: ReactNode;
  hasChanges?: boolean;
  onSave: (facts: CardioFacts) => void;
  onClose: () => void;
}>;

export function CardioSheet({
  initial,
  dateField,
  hasChanges = false,
  onSave,
  onClose,
  children,
}: CardioSheetProps): ReactNode {
  const form = useCardioForm(initial);
  const { isDirty } = useFormState({ control: form.control });
  return (
    <Sheet title={t('home.cardio')} hasChanges={hasChanges || isDirty} onClose={onClose}>
      <SportPicker form={form} />
      {dateField}
      <CardioFields form={form} />
      <Button
        label={t('common.save')}
        onPress={() => void form.handleSubmit(facts => onSave(facts))()}
      />
      {children}
    </Sheet>
  );
}
