import { PortalProvider } from '@gorhom/portal';
import { useReducer, type PropsWithChildren, type ReactNode } from 'react';
import { View } from 'react-native';
import { CountSheetContext } from './sheetContext';

/** Draws sheets above its children, and hides those from screen readers while one is open. */
export function SheetHost({ children }: PropsWithChildren): ReactNode {
  const [openSheets, count] = useReducer((total: number, change: number) => total + change, 0);
  return (
    <CountSheetContext value={count}>
      <PortalProvider>
        <View className="flex-1" aria-hidden={openSheets > 0}>
          {children}
        </View>
      </PortalProvider>
    </CountSheetContext>
  );
}
