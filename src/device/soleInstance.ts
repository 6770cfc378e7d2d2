// Only one browser tab can have the database open. Others wait, and take over when it closes.
const LOCK = 'cheese-log-database';

export function becomeSoleInstance(onWaiting: () => void): Promise<void> {
  return new Promise((resolve, reject) => {
    // A reload briefly overlaps the old page, which is no reason to show a message.
    const patience = setTimeout(onWaiting, 400);
    const holdUntilClosed = () => {
      clearTimeout(patience);
      resolve();
      return new Promise(() => {});
    };
    navigator.locks.request(LOCK, holdUntilClosed).catch(reject);
  });
}
