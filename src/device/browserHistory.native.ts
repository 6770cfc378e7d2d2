// A phone has no address bar: every way out of a screen goes through the navigator.
export const holdPage = (_onBack: () => void) => () => {};

export const afterGoingBack = (next: () => void): void => next();
