import { clamp, formatWeight, fromKg, type Unit } from '@rung/domain';
import { Bell, Icon, OptionFrame } from '@rung/ui';
import type { ReactNode } from 'react';
import { View } from 'react-native';

type BellGridProps = {
  weightsKg: number[];
  selectedKg: number[];
  unit: Unit;
  onToggle: (kg: number) => void;
};

export function BellGrid({ weightsKg, selectedKg, unit, onToggle }: BellGridProps): ReactNode {
  return (
    <View className="-m-1 flex-row flex-wrap">
      {weightsKg.map(kg => (
        <View key={kg} className="w-1/3 p-1">
          <OptionFrame
            role="checkbox"
            label={formatWeight(kg, unit)}
            isSelected={selectedKg.includes(kg)}
            onPress={() => onToggle(kg)}
            className="h-28 items-center justify-end pb-3"
          >
            <Bell
              kg={kg}
              label={String(fromKg(kg, unit))}
              height={clamp(26 * Math.cbrt(kg), 44, 84)}
            />
            {selectedKg.includes(kg) && (
              <View className="absolute top-2 right-2">
                <Icon name="circle-check" tone="accent" />
              </View>
            )}
          </OptionFrame>
        </View>
      ))}
    </View>
  );
}
