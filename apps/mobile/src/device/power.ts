import { addLowPowerModeListener, isLowPowerModeEnabledAsync } from 'expo-battery';
import type { ReportError } from '@/ports/errors';
import type { Unsubscribe } from '@/ports/phone';

export function watchLowPower(
  listener: (isLowPower: boolean) => void,
  reportError: ReportError,
): Unsubscribe {
  const subscription = addLowPowerModeListener(({ lowPowerMode }) => listener(lowPowerMode));
  isLowPowerModeEnabledAsync().then(listener, reportError);
  return () => subscription.remove();
}
