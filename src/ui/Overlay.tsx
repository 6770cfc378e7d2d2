// A layer over the whole window. In a browser, Modal holds the focus inside and closes on Escape.
import { type ReactNode, useEffect, useState } from 'react';
import { Modal } from 'react-native';

export interface OverlayProps {
  label: string;
  onDismiss(): void;
  children: ReactNode;
}

export function Overlay({ label, onDismiss, children }: OverlayProps) {
  // Noted before the first field takes the focus, which is too late for Modal's own record.
  const [opener] = useState(() => document.activeElement as HTMLElement | null);
  useEffect(() => () => opener?.focus({ preventScroll: true }), [opener]);
  return (
    <Modal transparent aria-label={label} onRequestClose={onDismiss}>
      {children}
    </Modal>
  );
}
