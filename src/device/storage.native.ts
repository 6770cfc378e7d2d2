// On a phone the database is a plain file, and the system never clears it.
import { Directory, File, Paths } from 'expo-file-system';
import { defaultDatabaseDirectory } from 'expo-sqlite';
import map from 'lodash/map';
import noop from 'lodash/noop';

import { DATABASE_NAME, type DeviceStorage } from './storage.types';

// Not escaped, because expo-sqlite reads this path as a URI too.
const inDatabaseFolder = (name: string) => new File(`file://${defaultDatabaseDirectory}`, name);
const shelf = () => new Directory(Paths.document, 'damaged');

export const storage: DeviceStorage = {
  prepare: async () => {},
  heldRecords: () => false,
  noteRecords: noop,
  read: (name) => (name ? new File(shelf(), name) : inDatabaseFolder(DATABASE_NAME)).bytes(),
  async setAside(name) {
    if (!shelf().exists) shelf().create();
    await inDatabaseFolder(DATABASE_NAME).move(new File(shelf(), name));
  },
  listSetAside: async () => (shelf().exists ? map(shelf().list(), 'name') : []),
  deleteSetAside: async (name) => new File(shelf(), name).delete(),
};
