import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { ReactNode } from 'react';

/** A list that has just opened draws twice this far below the screen. The default is 250. */
const DRAW_DISTANCE = 125;

/** A virtualized list that is read from its top. */
export function LongList<Item>(props: FlashListProps<Item>): ReactNode {
  return (
    <FlashList
      drawDistance={DRAW_DISTANCE}
      maintainVisibleContentPosition={{ disabled: true }}
      {...props}
    />
  );
}
