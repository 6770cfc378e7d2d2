// A browser's own Back, reload and close go past the navigator's guards, so they are caught here.
// This module must load before the router starts, so that its listener is the first to hear.
let onHeldBack: (() => void) | null = null;
let isReturning = false;

window.addEventListener('popstate', (event) => {
  if (!onHeldBack) return;
  // The address has already changed, so it is stepped forward again, unseen by the router.
  event.stopImmediatePropagation();
  isReturning = !isReturning;
  if (isReturning) window.history.forward();
  else onHeldBack();
});

window.addEventListener('beforeunload', (event) => {
  if (onHeldBack) event.preventDefault();
});

/** Until it is released, Back calls `onBack` instead of leaving, and a reload asks first. */
export function holdPage(onBack: () => void): () => void {
  onHeldBack = onBack;
  isReturning = false;
  return () => void (onHeldBack = null);
}
