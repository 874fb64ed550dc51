import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '../content/Text';

type SectionProps = PropsWithChildren<{ title: string; aside?: string }>;

export function Section({ title, aside, children }: SectionProps): ReactNode {
  return (
    <View className="gap-2 pt-2">
      <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
        <Text role="heading" variant="lead" className="shrink">
          {title}
        </Text>
        {aside !== undefined && (
          <Text variant="small" tone="quiet">
            {aside}
          </Text>
        )}
      </View>
      {children}
    </View>
  );
}
