import { useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useApp } from './useApp';

/** False under reduce motion or low power mode, and until the phone has said which. */
export function useMayMove(): boolean {
  const { watchLowPower } = useApp().services;
  const [isMotionReduced, setIsMotionReduced] = useState(true);
  const [isLowPower, setIsLowPower] = useState(true);

  useEffect(() => watchLowPower(setIsLowPower), [watchLowPower]);

  useEffect(() => {
    void AccessibilityInfo.isReduceMotionEnabled().then(setIsMotionReduced);
    const subscription = AccessibilityInfo.addEventListener(
      'reduceMotionChanged',
      setIsMotionReduced,
    );
    return () => subscription.remove();
  }, []);

  return !isMotionReduced && !isLowPower;
}
