// Follows the system's setting while the app runs.
import { useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

// Shared, so that a sheet knows the answer on its very first frame.
let lastKnown = false;

export function useReducedMotion(): boolean {
  const [isReduced, setIsReduced] = useState(lastKnown);
  useEffect(() => {
    const adopt = (value: boolean) => setIsReduced((lastKnown = value));
    void AccessibilityInfo.isReduceMotionEnabled().then(adopt);
    const subscription = AccessibilityInfo.addEventListener('reduceMotionChanged', adopt);
    return () => subscription?.remove();
  }, []);
  return isReduced;
}
