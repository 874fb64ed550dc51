import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';

/** For a screen that is dark at the top in both themes. */
export function LightStatusBar(): ReactNode {
  return useIsFocused() && <StatusBar style="light" />;
}
