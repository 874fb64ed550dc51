import { distanceUnitOf, MODALITIES, roadUnitOf, type Modality } from '@rung/domain';
import { Chip } from '@rung/ui';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';
import { useProfile } from '@/hooks/useUserContext';
import { t } from '@/i18n';
import { convertTypedDistance, type CardioForm } from './useCardioForm';

type SportPickerProps = { form: CardioForm };

export function SportPicker({ form: { control } }: SportPickerProps): ReactNode {
  const road = roadUnitOf(useProfile());
  const { value: modality, onChange: setModality } = useController({
    control,
    name: 'modality',
  }).field;
  const { value: distance, onChange: setDistance } = useController({
    control,
    name: 'distance',
  }).field;

  function pick(picked: Modality): void {
    setModality(picked);
    setDistance(
      convertTypedDistance(distance, distanceUnitOf(modality, road), distanceUnitOf(picked, road)),
    );
  }

  return (
    <View className="flex-row flex-wrap gap-2">
      {MODALITIES.map(option => (
        <Chip
          key={option}
          label={t(`cardio.modalities.${option}`)}
          isSelected={option === modality}
          onPress={() => pick(option)}
        />
      ))}
    </View>
  );
}
