import { zodResolver } from '@hookform/resolvers/zod';
import { liftOf, repStepOf, REST_STEP_S, type LiftId, type Ranges } from '@rung/domain';
import { Button, Text } from '@rung/ui';
import type { PropsWithChildren, ReactNode } from 'react';
import { useForm, type Control } from 'react-hook-form';
import { View } from 'react-native';
import { StepperField, stepsOf, type StepFrom } from '@/components/forms/StepperField';
import { t } from '@/i18n';
import { fieldsOf, limitsOf, typedLadder, type LadderFields } from './ladderFields';

const INTERVAL_STEP_S = 5;

function FieldGroup({ title, children }: PropsWithChildren<{ title: string }>): ReactNode {
  return (
    <View className="gap-1.5">
      <Text variant="label" aria-hidden>
        {title}
      </Text>
      <View className="flex-row flex-wrap gap-2">{children}</View>
    </View>
  );
}

type RangeFieldsProps = {
  control: Control<LadderFields, unknown, Ranges>;
  name: 'reps' | 'rounds';
  title: string;
  stepFrom: StepFrom;
};

function RangeFields({ name, title, ...field }: RangeFieldsProps): ReactNode {
  return (
    <FieldGroup title={title}>
      <StepperField
        {...field}
        name={`${name}.start`}
        label={t('routines.ladder.fromLabel', { what: title })}
        unit={t('routines.ladder.from')}
      />
      <StepperField
        {...field}
        name={`${name}.top`}
        label={t('routines.ladder.upToLabel', { what: title })}
        unit={t('routines.ladder.upTo')}
      />
    </FieldGroup>
  );
}

type LadderFormProps = { liftId: LiftId; ranges: Ranges; onSave: (ranges: Ranges) => void };

export function LadderForm({ liftId, ranges, onSave }: LadderFormProps): ReactNode {
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(typedLadder(liftId, ranges)),
    defaultValues: fieldsOf(ranges),
  });
  const limits = limitsOf(liftId, ranges);
  const kind = ranges.format?.kind ?? 'sets';
  const isLadder = kind === 'rep_ladder';

  return (
    <>
      {kind === 'max_reps' ? (
        <FieldGroup title={t('routines.ladder.headings.timing')}>
          <StepperField
            control={control}
            name="time"
            label={t('routines.ladder.minutes.label')}
            unit={t('routines.ladder.minutes.unit')}
            stepFrom={stepsOf(1, limits.time)}
          />
        </FieldGroup>
      ) : (
        <>
          <RangeFields
            control={control}
            name="reps"
            title={t(`routines.ladder.headings.${isLadder ? 'rungs' : liftOf(liftId).measure}`)}
            stepFrom={stepsOf(repStepOf(liftId), limits.reps)}
          />
          <RangeFields
            control={control}
            name="rounds"
            title={t(`routines.ladder.headings.${isLadder ? 'ladders' : 'rounds'}`)}
            stepFrom={stepsOf(1, limits.rounds)}
          />
        </>
      )}
      {kind !== 'max_reps' && kind !== 'on_the_minute' && (
        <FieldGroup title={t('routines.ladder.headings.timing')}>
          {kind === 'intervals' && (
            <StepperField
              control={control}
              name="time"
              label={t('routines.ladder.work.label')}
              unit={t('routines.ladder.work.unit')}
              stepFrom={stepsOf(INTERVAL_STEP_S, limits.time)}
            />
          )}
          <StepperField
            control={control}
            name="restS"
            label={t('routines.ladder.rest.label')}
            unit={t('routines.ladder.rest.unit')}
            stepFrom={stepsOf(kind === 'intervals' ? INTERVAL_STEP_S : REST_STEP_S, limits.restS)}
          />
        </FieldGroup>
      )}
      <Text variant="small" tone="quiet">
        {t(`routines.ladder.how.${kind}`)}
      </Text>
      <Button
        label={t('common.done')}
        onPress={() => void handleSubmit(saved => onSave(saved))()}
      />
    </>
  );
}
