// In a browser, expo-sqlite keeps the database in a pool of files with random names, each starting
// with a header that holds its real one. It has no call to read a damaged file or to refill the
// pool, so this follows its web/wa-sqlite/AccessHandlePoolVFS.js. e2e/damage.spec.ts holds it to that.
import { deleteDatabaseAsync } from 'expo-sqlite';
import noop from 'lodash/noop';
import times from 'lodash/times';

import { newId } from './ids';
import { DATABASE_NAME, type DeviceStorage } from './storage.types';

const POOL = { folder: 'expo-sqlite', size: 6, headerBytes: 4096 };
const SHELF = 'damaged';
const HELD_RECORDS = 'cheese-log held records';

const folder = async (name: string) =>
  (await navigator.storage.getDirectory()).getDirectoryHandle(name, { create: true });

const fileIn = async (folderName: string, name: string) =>
  (await folder(folderName)).getFileHandle(name, { create: true });

async function namesIn(folderName: string): Promise<string[]> {
  const names = [];
  for await (const name of (await folder(folderName)).keys()) names.push(name);
  return names;
}

async function databaseContent(): Promise<Blob> {
  for (const name of await namesIn(POOL.folder)) {
    const file = await (await fileIn(POOL.folder, name)).getFile();
    const header = await file.slice(0, POOL.headerBytes).text();
    if (header.startsWith(`/${DATABASE_NAME}\0`)) return file.slice(POOL.headerBytes);
  }
  throw new Error(`${DATABASE_NAME} was not found`);
}

export const storage: DeviceStorage = {
  async prepare() {
    // Unless it is asked not to, a browser that runs short of space may clear a site's storage.
    navigator.storage.persist().catch(console.warn);
    // A first launch with full storage leaves the pool too small for a journal, for good.
    const missing = POOL.size - (await namesIn(POOL.folder)).length;
    await Promise.all(times(missing, () => fileIn(POOL.folder, newId())));
  },
  heldRecords: () => localStorage.getItem(HELD_RECORDS) === 'true',
  noteRecords: (areHeld) => localStorage.setItem(HELD_RECORDS, String(areHeld)),
  async read(name) {
    const content = name ? await (await fileIn(SHELF, name)).getFile() : await databaseContent();
    return new Uint8Array(await content.arrayBuffer());
  },
  async setAside(name) {
    const content = await this.read();
    try {
      const copy = await (await fileIn(SHELF, name)).createWritable();
      await copy.write(content);
      await copy.close();
    } catch (error) {
      await this.deleteSetAside(name).catch(noop);
      throw error;
    }
    await deleteDatabaseAsync(DATABASE_NAME);
  },
  listSetAside: () => namesIn(SHELF),
  deleteSetAside: async (name) => (await folder(SHELF)).removeEntry(name),
};
