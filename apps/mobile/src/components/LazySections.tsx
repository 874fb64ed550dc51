import {
  Children,
  isValidElement,
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
} from 'react';
import { View } from 'react-native';
import { LongList } from './LongList';

function keyOf({ key }: ReactElement): string {
  return String(key);
}

/**
 * Draws its first two children, and each other one only when it is about to scroll into view. It
 * goes in a `Screen` with `hasOwnScroll`. A child that may draw nothing would leave a gap, so put
 * it in a fragment with one that does.
 */
export function LazySections({ children }: PropsWithChildren): ReactNode {
  return (
    <LongList
      data={Children.toArray(children).filter(isValidElement)}
      keyExtractor={keyOf}
      // With a type of its own, a section is never recycled for another, and keeps its state.
      getItemType={keyOf}
      renderItem={({ item }) => <View className="gap-3 px-gutter pt-3">{item}</View>}
      ListFooterComponent={<View className="h-6" />}
    />
  );
}
