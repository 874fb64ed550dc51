import { Icon, Text } from '@rung/ui';
import type { ReactNode } from 'react';
import { View } from 'react-native';

type TurnMarkProps = {
  /** Counts from 1, and is 0 for something that is not picked. */
  turn: number;
};

/** A tick that also shows the order in which things were picked. */
export function TurnMark({ turn }: TurnMarkProps): ReactNode {
  return (
    <View
      className={`size-7 items-center justify-center rounded-full ${turn > 0 ? 'bg-accent' : ''}`}
    >
      {turn > 0 ? (
        <Text variant="label" tone="on-accent" maxFontSizeMultiplier={1.2}>
          {turn}
        </Text>
      ) : (
        <Icon name="circle" tone="quiet" size={26} />
      )}
    </View>
  );
}
