// Guards for typed text against a browser's own Back, reload and close.
/** The address has already changed by the time the app can object, so it is stepped forward again. */
export const undoBrowserBack = (): void => window.history.forward();

export function warnBeforeUnload(): () => void {
  const object = (event: BeforeUnloadEvent) => event.preventDefault();
  window.addEventListener('beforeunload', object);
  return () => window.removeEventListener('beforeunload', object);
}
