// A phone runs one instance of an app, so there is never anything to wait for.
export const becomeSoleInstance = (_onWaiting: () => void): Promise<void> => Promise.resolve();
