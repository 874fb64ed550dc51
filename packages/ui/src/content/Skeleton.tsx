import type { ReactNode } from 'react';
import { View } from 'react-native';

type SkeletonProps = { label: string };

/** Holds the place of a few lines that are on their way. */
export function Skeleton({ label }: SkeletonProps): ReactNode {
  return (
    <View accessible role="progressbar" aria-label={label} className="gap-3 py-2">
      <View className="h-4 rounded-full bg-wash" />
      <View className="h-4 rounded-full bg-wash" />
      <View className="h-4 w-3/5 rounded-full bg-wash" />
    </View>
  );
}
