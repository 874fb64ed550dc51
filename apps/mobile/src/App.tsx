import '../global.css';

import { DoubleTapGuard, PaletteProvider, useFontsReady } from '@rung/ui';
import { StatusBar } from 'expo-status-bar';
import { useState, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { createAppContext } from '@/application/openApp';
import { NoticeBar } from '@/components/NoticeBar';
import { AppContextProvider } from '@/hooks/useAppContext';
import { Root } from '@/navigation/Root';
import type { Services } from '@/ports/services';

type AppProps = { services: Services };

export function App({ services }: AppProps): ReactNode {
  const [context] = useState(() => createAppContext(services));
  if (!useFontsReady(services.reportError)) return null;

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <AppContextProvider value={context}>
          <StatusBar style="auto" />
          <PaletteProvider>
            <DoubleTapGuard>
              <Root />
              <NoticeBar />
            </DoubleTapGuard>
          </PaletteProvider>
        </AppContextProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
