import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '../content/Text';
import { StepBar } from './StepBar';

type LadderProps = {
  label: string;
  stages: { name: string; steps: number; climbed: number }[];
  /** What waits at the top. */
  prize?: ReactNode;
};

export function Ladder({ label, stages, prize }: LadderProps): ReactNode {
  return (
    <View accessible role="img" aria-label={label} className="flex-row items-center gap-2">
      {stages.map(({ name, steps, climbed }) => (
        <View key={name} className="min-w-14 gap-1" style={{ flex: steps }}>
          <StepBar steps={steps} filled={climbed} />
          <Text variant="caption" tone="quiet" maxFontSizeMultiplier={1.2}>
            {name}
          </Text>
        </View>
      ))}
      {prize}
    </View>
  );
}
