// In a browser, text follows the default font size in its settings, as it follows the system's on
// a phone. React Native for Web does not: it sets sizes in pixels and reports a scale of 1.
import once from 'lodash/once';
import { useSyncExternalStore } from 'react';
import type { TextStyle } from 'react-native';

const USUAL_REM = 16;

/** `type`, growing with the person's text size up to `mostScale` times. */
export function scalable(type: TextStyle, mostScale?: number): TextStyle {
  const scaled = (size?: number) => {
    if (size === undefined) return undefined;
    const rems = `${size / USUAL_REM}rem`;
    return (mostScale ? `min(${rems}, ${size * mostScale}px)` : rems) as unknown as number;
  };
  return { ...type, fontSize: scaled(type.fontSize), lineHeight: scaled(type.lineHeight) };
}

const readScale = () => parseFloat(getComputedStyle(document.documentElement).fontSize) / USUAL_REM;

// No event tells of a change to the setting, but a box of 1 rem changes size with it.
const setting = once(() => {
  let scale = readScale();
  const listeners = new Set<() => void>();
  const box = document.body.appendChild(document.createElement('div'));
  box.style.cssText = 'position: fixed; width: 1rem';
  new ResizeObserver(() => {
    scale = readScale();
    listeners.forEach((listener) => listener());
  }).observe(box);
  return {
    read: () => scale,
    subscribe(listener: () => void) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
});

export const useFontScale = (): number => useSyncExternalStore(setting().subscribe, setting().read);
