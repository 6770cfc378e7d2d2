// Only one browser tab can have the database open. Others wait, and take over when it closes.
import once from 'lodash/once';

const LOCK = 'cheese-log-database';

export const becomeSoleInstance = once((onWaiting: () => void): Promise<void> => {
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
});
