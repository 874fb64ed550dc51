import { DefaultTheme, NavigationContainer, type InitialState } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { SheetHost, useColor } from '@rung/ui';
import type { PropsWithChildren, ReactNode } from 'react';
import { ErrorBoundary } from '@/components/ErrorBoundary';
import type { Routes } from '@/routes';

export const Stack = createNativeStackNavigator<Routes>();

type NavigatorProps = PropsWithChildren<{ initialState?: InitialState }>;

/** A stack of screens, with sheets drawn above it. */
export function Navigator({ initialState, children }: NavigatorProps): ReactNode {
  const background = useColor('page') ?? DefaultTheme.colors.background;
  return (
    <NavigationContainer
      initialState={initialState}
      theme={{ ...DefaultTheme, colors: { ...DefaultTheme.colors, background } }}
    >
      <SheetHost>
        <Stack.Navigator
          screenOptions={{ headerShown: false }}
          screenLayout={({ children: screen }) => <ErrorBoundary>{screen}</ErrorBoundary>}
        >
          {children}
        </Stack.Navigator>
      </SheetHost>
    </NavigationContainer>
  );
}
