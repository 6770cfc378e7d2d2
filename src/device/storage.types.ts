// The place where the database is kept, for what cannot be done through SQLite.

export const DATABASE_NAME = 'cheese-log.db';

export interface DeviceStorage {
  /** Before the database is opened. */
  prepare(): Promise<void>;
  /** Remembered apart from the database, where that can be lost while the app stays. */
  heldRecords(): boolean;
  noteRecords(areHeld: boolean): void;
  /** A file that was set aside or, with no name, the database itself. */
  read(setAside?: string): Promise<Uint8Array<ArrayBuffer>>;
  /** Takes the closed database out of the way, under this name. */
  setAside(name: string): Promise<void>;
  listSetAside(): Promise<string[]>;
  deleteSetAside(name: string): Promise<void>;
}
