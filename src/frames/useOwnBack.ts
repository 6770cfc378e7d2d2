// For a screen with a step inside it: while that is open, every kind of Back closes only the step.
import { useIsFocused } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useEffect, useEffectEvent } from 'react';

import { holdPage } from '@/device/browserHistory';

export function useOwnBack(isOpen: boolean, close: () => void): void {
  const isHeld = useIsFocused() && isOpen;
  const onBack = useEffectEvent(close);
  usePreventRemove(isHeld, close);
  useEffect(
    () => (isHeld ? holdPage(() => onBack(), { allowsReload: true }) : undefined),
    [isHeld]
  );
}
