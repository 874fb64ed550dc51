import { useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useAppContext } from './useAppContext';

/** False under reduce motion or low power mode, and until the phone has said which. */
export function useCanAnimate(): boolean {
  const { watchLowPower, reportError } = useAppContext().services;
  const [isMotionReduced, setIsMotionReduced] = useState(true);
  const [isLowPower, setIsLowPower] = useState(true);

  useEffect(() => watchLowPower(setIsLowPower), [watchLowPower]);

  useEffect(() => {
    AccessibilityInfo.isReduceMotionEnabled().then(setIsMotionReduced, reportError);
    const subscription = AccessibilityInfo.addEventListener(
      'reduceMotionChanged',
      setIsMotionReduced,
    );
    return () => subscription.remove();
  }, [reportError]);

  return !isMotionReduced && !isLowPower;
}
