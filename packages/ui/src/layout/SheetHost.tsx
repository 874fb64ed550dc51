import { PortalProvider } from '@gorhom/portal';
import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { View } from 'react-native';
import { OpenSheetsContext, SetOpenSheetsContext } from './sheetContext';

/** Draws sheets above its children, and hides those from screen readers while one is open. */
export function SheetHost({ children }: PropsWithChildren): ReactNode {
  const [openIds, setOpenIds] = useState<string[]>([]);
  return (
    <SetOpenSheetsContext value={setOpenIds}>
      <OpenSheetsContext value={openIds}>
        <PortalProvider>
          {/* Otherwise this view exists natively only while hidden, and each sheet re-parents every screen. */}
          <View collapsable={false} className="flex-1" aria-hidden={openIds.length > 0}>
            {children}
          </View>
        </PortalProvider>
      </OpenSheetsContext>
    </SetOpenSheetsContext>
  );
}
