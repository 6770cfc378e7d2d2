// A browser's own Back, reload and close go past the navigator's guards, so they are caught here.
// This module must load before the router starts, so that its listener is the first to hear.
import pull from 'lodash/pull';

const holds: { onBack(): void; allowsReload: boolean }[] = [];
let isReturning = false;
let stepsTaken = -1;

// Forward, or a jump from the history menu. A browser too old to say is taken to have gone Back.
window.navigation?.addEventListener('currententrychange', ({ from }) => {
  stepsTaken = (window.navigation.currentEntry?.index ?? 0) - from.index;
});

window.addEventListener('popstate', (event) => {
  if (holds.length === 0 && !isReturning) return;
  // The address has already changed, so the step is undone, unseen by the router.
  event.stopImmediatePropagation();
  isReturning = !isReturning;
  if (isReturning) window.history.go(-stepsTaken);
  else holds.at(-1)?.onBack();
});

window.addEventListener('beforeunload', (event) => {
  if (holds.some((hold) => !hold.allowsReload)) event.preventDefault();
});

/** Until it is released, Back calls `onBack` instead of leaving, and a reload asks first. */
export function holdPage(onBack: () => void, { allowsReload = false } = {}): () => void {
  const hold = { onBack, allowsReload };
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
