import { MODALITIES, type Modality } from '@rung/domain';
import { Chip } from '@rung/ui';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { t } from '@/i18n';

type SportChipsProps = { selected: Modality; onSelect: (modality: Modality) => void };

export function SportChips({ selected, onSelect }: SportChipsProps): ReactNode {
  return (
    <View className="flex-row flex-wrap gap-2">
      {MODALITIES.map(modality => (
        <Chip
          key={modality}
          label={t(`cardio.modalities.${modality}`)}
          isSelected={modality === selected}
          onPress={() => onSelect(modality)}
        />
      ))}
    </View>
  );
}
