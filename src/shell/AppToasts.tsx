// Keeps the toast off whatever the screen has at its foot: an editor's Save, or a list's button.
import { useSegments } from 'expo-router';

import { useFloatingClearance } from '@/ui/FloatingButton';
import { Toasts } from '@/ui/Toasts';
import { useLayout } from '@/ui/useLayout';

export function AppToasts() {
  const segments: string[] = useSegments();
  const clearance = useFloatingClearance();
  const isDetailAlone = !useLayout().isWide && segments.at(-1) === '[id]';
  return <Toasts isHidden={segments[0] === 'edit'} clearance={isDetailAlone ? 0 : clearance} />;
}
