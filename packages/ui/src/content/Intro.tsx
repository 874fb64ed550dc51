import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from './Text';

type IntroProps = { title: string; text?: string; action?: ReactNode };

/** The large title that a screen opens with. */
export function Intro({ title, text, action }: IntroProps): ReactNode {
  return (
    <View className="gap-2 pb-1">
      <View className="flex-row flex-wrap items-center gap-3">
        <Text role="heading" variant="title" className="grow">
          {title}
        </Text>
        {action}
      </View>
      {text !== undefined && <Text tone="quiet">{text}</Text>}
    </View>
  );
}
