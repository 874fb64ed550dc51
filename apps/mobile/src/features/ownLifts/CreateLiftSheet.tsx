import { zodResolver } from '@hookform/resolvers/zod';
import { guessKind, IMPLEMENTS, MEASURES, PATTERNS, type Lift, type OwnLiftId } from '@rung/domain';
import { Button, FieldError } from '@rung/ui';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { createOwnLift } from '@/application/ownLifts';
import { Field } from '@/components/forms/Field';
import { Sheet } from '@/components/Sheet';
import { useRunAction } from '@/hooks/useRunAction';
import { useCoachState } from '@/hooks/useUserContext';
import { t } from '@/i18n';
import { ChipsField } from './ChipsField';
import { unusedLiftName } from './nameSchema';

const SIDE_COUNTS = [1, 2] as const;

const kindSchema = z.object({
  pattern: z.enum(PATTERNS),
  implement: z.enum(IMPLEMENTS),
  sides: z.literal(SIDE_COUNTS),
  measure: z.enum(MEASURES),
});

type CreateLiftSheetProps = {
  initialName?: string;
  /** Given when the user has no choice of it. */
  measure?: Lift['measure'];
  onCreated: (liftId: OwnLiftId) => void;
  onClose: () => void;
};

export function CreateLiftSheet({
  initialName = '',
  measure,
  onCreated,
  onClose,
}: CreateLiftSheetProps): ReactNode {
  const run = useRunAction();
  const coach = useCoachState();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(kindSchema.extend({ name: unusedLiftName(coach) })),
    defaultValues: { name: initialName, ...guessKind(initialName), ...(measure && { measure }) },
  });
  const submit = handleSubmit(({ name, ...kind }) =>
    run(context => {
      const liftId = createOwnLift(context, name, kind);
      onClose();
      onCreated(liftId);
    }),
  );

  return (
    <Sheet
      title={t('ownLifts.form.title')}
      text={t('ownLifts.form.onlyNameChanges')}
      onClose={onClose}
    >
      <Field control={control} name="name" label={t('ownLifts.form.name')} />
      <ChipsField
        control={control}
        name="pattern"
        label={t('ownLifts.form.pattern')}
        hint={t('ownLifts.form.patternHint')}
        values={PATTERNS}
        labelOf={pattern => t(`lift.patterns.${pattern}`)}
      />
      <ChipsField
        control={control}
        name="implement"
        label={t('ownLifts.form.implement')}
        values={IMPLEMENTS}
        labelOf={implement => t(`ownLifts.implements.${implement}`)}
      />
      <ChipsField
        control={control}
        name="sides"
        label={t('ownLifts.form.sides')}
        values={SIDE_COUNTS}
        labelOf={sides => t(`ownLifts.sides.${sides}`)}
      />
      {!measure && (
        <ChipsField
          control={control}
          name="measure"
          label={t('ownLifts.form.measure')}
          values={MEASURES}
          labelOf={option => t(`ownLifts.measures.${option}`)}
        />
      )}
      {/* The name and its error may have scrolled out of sight. */}
      <FieldError message={formState.errors.name && t('ownLifts.form.checkName')} />
      <Button label={t('ownLifts.form.submit')} onPress={() => void submit()} />
    </Sheet>
  );
}
