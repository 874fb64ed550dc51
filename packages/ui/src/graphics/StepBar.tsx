import type { ReactNode } from 'react';
import { View } from 'react-native';

type StepBarProps = { steps: number; filled: number };

export function StepBar({ steps, filled }: StepBarProps): ReactNode {
  return (
    <View className="flex-row gap-1">
      {Array.from({ length: steps }, (_, index) => (
        <View
          key={index}
          className={`h-2 flex-1 rounded-full ${index < filled ? 'bg-accent' : 'bg-wash'}`}
        />
      ))}
    </View>
  );
}
