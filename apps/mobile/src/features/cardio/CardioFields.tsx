import { distanceUnitOf, formatPace, paceOf, roadUnitOf } from '@rung/domain';
import { OptionFrame, Text } from '@rung/ui';
import type { ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { Field } from '@/components/forms/Field';
import { useProfile } from '@/hooks/useUserContext';
import { t } from '@/i18n';
import { cardioSchema, type CardioForm } from './useCardioForm';

const EFFORTS = [1, 2, 3, 4, 5, 6, 7, 8, 9, 10] as const;

type CardioFieldsProps = { form: CardioForm };

function wordsFor(effort: number): string {
  if (effort <= 4) return t('cardio.efforts.easy');
  if (effort <= 6) return t('cardio.efforts.steady');
  return effort <= 8 ? t('cardio.efforts.hard') : t('cardio.efforts.allOut');
}

export function CardioFields({ form: { control } }: CardioFieldsProps): ReactNode {
  const road = roadUnitOf(useProfile());
  const modality = useWatch({ control, name: 'modality' });
  const facts = cardioSchema(road).safeParse(useWatch({ control })).data;
  const pace = facts && paceOf(facts, road);
  const { value: rating, onChange: rate } = useController({ control, name: 'effort' }).field;

  return (
    <>
      <View className="flex-row gap-2">
        <Field
          control={control}
          name="minutes"
          label={t('cardio.minutes')}
          keyboardType="decimal-pad"
          className="flex-1"
        />
        <Field
          control={control}
          name="seconds"
          label={t('cardio.seconds')}
          keyboardType="number-pad"
          className="flex-1"
        />
      </View>
      <Field
        control={control}
        name="distance"
        label={t('cardio.distance', { unit: distanceUnitOf(modality, road) })}
        keyboardType="decimal-pad"
        hint={pace ? formatPace(pace) : undefined}
      />
      <View className="gap-1.5">
        <Text variant="label">{t('cardio.effort')}</Text>
        <View className="-m-0.5 flex-row flex-wrap">
          {EFFORTS.map(effort => (
            <View key={effort} className="w-1/5 p-0.5">
              <OptionFrame
                role="radio"
                label={t('sets.effortLabel', { effort, words: wordsFor(effort) })}
                isSelected={effort === rating}
                onPress={() => rate(effort === rating ? null : effort)}
                className="items-center justify-center"
              >
                <Text variant="lead">{effort}</Text>
              </OptionFrame>
            </View>
          ))}
        </View>
        <Text variant="small" tone="quiet">
          {rating === null ? t('cardio.effortScale') : wordsFor(rating)}
        </Text>
      </View>
    </>
  );
}
