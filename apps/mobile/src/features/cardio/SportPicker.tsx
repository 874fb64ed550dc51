import { distanceUnitOf, roadUnitOf, type Modality } from '@rung/domain';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useProfile } from '@/hooks/useUserContext';
import { SportChips } from './SportChips';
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

  return <SportChips selected={modality} onSelect={pick} />;
}
