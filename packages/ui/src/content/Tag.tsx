import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from './Text';

type TagProps = { label: string; isAccented?: boolean };

export function Tag({ label, isAccented }: TagProps): ReactNode {
  return (
    <View
      className={`max-w-full rounded-control px-3 py-1.5 ${isAccented ? 'bg-tint' : 'bg-wash'}`}
    >
      <Text variant="tag" tone={isAccented ? 'accent' : 'strong'}>
        {label}
      </Text>
    </View>
  );
}
