// A browser's own Back, reload and close go past the navigator's guards, so they are caught here.
// This module must load before the router starts, so that its listener is the first to hear.
import pull from 'lodash/pull';

const holds: { onBack(): void }[] = [];
let isReturning = false;

window.addEventListener('popstate', (event) => {
  if (holds.length === 0 && !isReturning) return;
  // The address has already changed, so it is stepped forward again, unseen by the router.
  event.stopImmediatePropagation();
  isReturning = !isReturning;
  if (isReturning) window.history.forward();
  else holds.at(-1)?.onBack();
});

window.addEventListener('beforeunload', (event) => {
  if (holds.length > 0) event.preventDefault();
});

/** Until it is released, Back calls `onBack` instead of leaving, and a reload asks first. */
export function holdPage(onBack: () => void): () => void {
  const hold = { onBack };
  holds.push(hold);
  return () => void pull(holds, hold);
}

/** A push made before the browser has stepped back would overwrite the entry that it returns to. */
export function afterGoingBack(next: () => void): void {
  const proceed = () => {
    clearTimeout(noEntryToReturnTo);
    window.removeEventListener('popstate', proceed);
    setTimeout(next);
  };
  const noEntryToReturnTo = setTimeout(proceed, 200);
  window.addEventListener('popstate', proceed);
}
