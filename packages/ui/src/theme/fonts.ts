import { Archivo_800ExtraBold } from '@expo-google-fonts/archivo/800ExtraBold';
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { useFonts } from 'expo-font';
import { useEffect } from 'react';

export const BODY_FONT = 'Inter-Regular';

/** True once text can be drawn. If the fonts fail to load, the system's are better than none. */
export function useFontsReady(onError: (error: Error) => void): boolean {
  const [areLoaded, error] = useFonts({
    [BODY_FONT]: Inter_400Regular,
    'Inter-SemiBold': Inter_600SemiBold,
    'Archivo-ExtraBold': Archivo_800ExtraBold,
  });
  useEffect(() => {
    if (error) onError(error);
  }, [error, onError]);
  return areLoaded || error !== null;
}
