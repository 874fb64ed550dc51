import { FlashList, type FlashListProps } from '@shopify/flash-list';
import { useState, type ReactNode } from 'react';
import { ListCell } from './ListCell';

/** At its top, a list draws twice this far below the screen. */
const DRAW_DISTANCE = { atFirst: 20, onceScrolled: 250 };

/** A virtualized list that is read from its top. It draws ahead only once it has been scrolled. */
export function LongList<Item>(props: Omit<FlashListProps<Item>, 'onScroll'>): ReactNode {
  const [drawDistance, setDrawDistance] = useState(DRAW_DISTANCE.atFirst);
  return (
    <FlashList
      drawDistance={drawDistance}
      onScroll={() => setDrawDistance(DRAW_DISTANCE.onceScrolled)}
      CellRendererComponent={ListCell}
      maintainVisibleContentPosition={{ disabled: true }}
      {...props}
    />
  );
}
