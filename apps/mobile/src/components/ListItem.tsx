import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

type ListItemProps = PropsWithChildren<{ index: number; count: number }>;

/** One row of a virtualized list. Together they look like a `List`. */
export function ListItem({ index, count, children }: ListItemProps): ReactNode {
  const top = index === 0 ? 'rounded-t-card' : '';
  const bottom = index === count - 1 ? 'rounded-b-card' : '';
  return (
    <View className={`mx-gutter overflow-hidden bg-card ${top} ${bottom}`}>
      {index > 0 && <View className="mx-4 h-px bg-wash" />}
      {children}
    </View>
  );
}
