// A layer over the whole window. In a browser it is a modal <dialog>, which makes the rest of the
// page inert and gives the focus back afterwards.
import type { KeyboardEvent, ReactNode } from 'react';

export interface OverlayProps {
  label: string;
  onDismiss(): void;
  children: ReactNode;
}

const TAB_STOPS = ':is(button, input, textarea, [tabindex]):not([tabindex="-1"], :disabled)';

const fullWindow = {
  display: 'flex',
  flexDirection: 'column',
  width: '100%',
  height: '100%',
  maxWidth: 'none',
  maxHeight: 'none',
  margin: 0,
  padding: 0,
  border: 0,
  outline: 0,
  overflow: 'hidden',
  background: 'none',
} as const;

/** As the first child's ref, this opens the dialog before any field in it asks for the focus. */
function openAround(marker: HTMLElement | null) {
  const dialog = marker?.closest('dialog');
  dialog?.showModal();
  return () => dialog?.close();
}

export function Overlay({ label, onDismiss, children }: OverlayProps) {
  const onKey = (event: KeyboardEvent<HTMLDialogElement>) => {
    const target = event.target as HTMLElement;
    if (target.closest('dialog') !== event.currentTarget) return;
    if (event.key === 'Escape') {
      event.preventDefault();
      onDismiss();
    }
    if (event.key !== 'Tab') return;

    // Past either end, the focus would leave for the browser's own controls.
    const stops = [...event.currentTarget.querySelectorAll<HTMLElement>(TAB_STOPS)];
    if (event.shiftKey) stops.reverse();
    if (target !== stops.at(-1) && target !== event.currentTarget) return;
    event.preventDefault();
    stops[0]?.focus();
  };

  return (
    <dialog
      aria-label={label}
      style={fullWindow}
      onKeyDownCapture={onKey}
      onCancel={(event) => {
        event.preventDefault();
        event.stopPropagation();
        onDismiss();
      }}
    >
      <span ref={openAround} />
      {children}
    </dialog>
  );
}
