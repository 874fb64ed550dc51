import { useLayoutEffect, useRef, type ComponentProps, type ReactNode } from 'react';
import { View } from 'react-native';

/**
 * For a FlashList's `CellRendererComponent`. FlashList throws when it hears the size of a cell that
 * has since left the list (Shopify/flash-list#2291), so only a cell that is still there reports one.
 */
export function ListCell({ onLayout, ...view }: ComponentProps<typeof View>): ReactNode {
  const reportLayout = useRef(onLayout);

  useLayoutEffect(() => {
    reportLayout.current = onLayout;
    return () => {
      reportLayout.current = undefined;
    };
  }, [onLayout]);

  return <View {...view} onLayout={event => reportLayout.current?.(event)} />;
}
