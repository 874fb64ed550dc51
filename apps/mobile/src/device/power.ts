import { addLowPowerModeListener, isLowPowerModeEnabledAsync } from 'expo-battery';
import type { Watch } from '@/ports/phone';

export const watchLowPower: Watch<boolean> = listener => {
  const subscription = addLowPowerModeListener(({ lowPowerMode }) => listener(lowPowerMode));
  void isLowPowerModeEnabledAsync().then(listener);
  return () => subscription.remove();
};
