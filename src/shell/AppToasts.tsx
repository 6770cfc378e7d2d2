// Keeps the toast off whatever the screen has at its foot: an editor's Save, or a list's button.
import { useSegments } from 'expo-router';

import { useFloatingClearance } from '@/ui/FloatingButton';
import { Toasts } from '@/ui/Toasts';
import { useLayout } from '@/ui/useLayout';

export function AppToasts() {
  const segments: string[] = useSegments();
  const clearance = useFloatingClearance();
  const { isWide, isShort } = useLayout();
  const screen = segments.at(-1);
  const isFootClear = screen !== 'trials' && (isShort || (!isWide && screen === '[id]'));
  return <Toasts isHidden={segments[0] === 'edit'} clearance={isFootClear ? 0 : clearance} />;
}
