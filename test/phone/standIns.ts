// Stand-ins for the native packages, built from their types and source. They show that the app
// handles each outcome; they cannot show that a real phone behaves this way.
import { Platform } from 'react-native';

import { sqliteConnection } from '../database';

const fresh = () => ({
  connection: sqliteConnection(),
  locale: { decimalSeparator: '.', digitGroupingSeparator: ',' },
  timeZone: 'UTC',
  disk: new Map<string, Buffer>(),
  shared: [],
  fileToPick: null,
  folderToPick: null,
  permission: { granted: false, canAskAgain: true },
  answerToPrompt: true,
  pending: new Map(),
  /** The pending reminders that will really fire. A force stop on Android clears only these. */
  alarms: new Set(),
  notificationCalls: [],
  failsToSchedule: false,
  tapListeners: new Set<() => void>(),
  launchedBy: null,
  haptics: 0,
});

export const phone = fresh();

export const resetPhone = () => Object.assign(phone, fresh());

export const DATABASE_FILE = 'file:///documents/SQLite/cheese-log.db';

export const sqlite = {
  defaultDatabaseDirectory: '/documents/SQLite',
  openDatabaseAsync: async () => ({
    closeAsync: async () => {},
    execAsync: (sql) => phone.connection.exec(sql),
    prepareAsync: async (sql) => ({
      async executeAsync(params) {
        const rows = await phone.connection.all(sql, params);
        return { getAllAsync: async () => rows };
      },
      finalizeAsync: async () => {},
    }),
  }),
};

class Entry {
  uri: string;

  constructor(...parts) {
    this.uri = parts.map((part) => part.uri ?? part).join('/');
  }

  get exists() {
    return phone.disk.has(this.uri);
  }

  create() {
    if (this.exists) throw new Error(`${this.uri} already exists`);
    phone.disk.set(this.uri, Buffer.alloc(0));
  }

  delete() {
    phone.disk.delete(this.uri);
  }
}

/** Expo Go on Android keeps a project out of the host app's own cache. */
const HOST_CACHE = 'file:///host-cache';

class File extends Entry {
  private read() {
    if (this.uri.startsWith(HOST_CACHE)) throw new Error("Missing 'READ' permission");
    return phone.disk.get(this.uri);
  }

  get size() {
    return this.uri.startsWith('content://provider') ? 0 : this.read().length;
  }

  write(content) {
    phone.disk.set(this.uri, Buffer.from(content));
  }

  async move(destination) {
    destination.write(this.read());
    this.delete();
    if (this.uri === DATABASE_FILE) phone.connection = sqliteConnection();
  }
  async bytes() {
    return new Uint8Array(this.read());
  }
}

class Directory extends Entry {
  static async pickDirectoryAsync() {
    if (!phone.folderToPick) throw new Error('The file picker was cancelled by the user');
    return new Directory(phone.folderToPick);
  }

  list() {
    const inside = [...phone.disk.keys()].filter((uri) => uri.startsWith(`${this.uri}/`));
    return inside.map((uri) => ({ name: uri.split('/').pop() }));
  }

  createFile(name) {
    const file = new File(this, name);
    file.create();
    return file;
  }
}

export const fileSystem = {
  File,
  Directory,
  Paths: { cache: 'file:///cache', document: 'file:///documents' },
};

export const sharing = {
  async shareAsync(uri, options) {
    phone.shared.push({
      name: uri.split('/').pop(),
      text: phone.disk.get(uri).toString(),
      ...options,
    });
  },
};

export const documentPicker = {
  async getDocumentAsync({ copyToCacheDirectory }) {
    if (phone.fileToPick === null) return { canceled: true, assets: null };
    const cache = Platform.OS === 'android' ? HOST_CACHE : fileSystem.Paths.cache;
    const uri = `${copyToCacheDirectory ? cache : 'content://provider'}/picked`;
    phone.disk.set(uri, Buffer.from(phone.fileToPick));
    // Providers really do report no size.
    return { canceled: false, assets: [{ uri, name: 'backup.json', size: 0 }] };
  },
};

export const notifications = {
  AndroidImportance: { DEFAULT: 5 },
  SchedulableTriggerInputTypes: { CALENDAR: 'calendar', DATE: 'date' },
  setNotificationHandler() {},
  setNotificationChannelAsync: async () => void phone.notificationCalls.push('channel'),
  getPermissionsAsync: async () => phone.permission,
  async requestPermissionsAsync() {
    phone.notificationCalls.push('prompt');
    return (phone.permission = { granted: phone.answerToPrompt, canAskAgain: false });
  },
  getAllScheduledNotificationsAsync: async () => [...phone.pending.values()],
  async scheduleNotificationAsync(request) {
    if (phone.failsToSchedule) throw new Error('Too many alarms');
    phone.notificationCalls.push('schedule');
    phone.pending.set(request.identifier, request);
    phone.alarms.add(request.identifier);
  },
  async cancelScheduledNotificationAsync(identifier) {
    phone.notificationCalls.push('cancel');
    phone.pending.delete(identifier);
    phone.alarms.delete(identifier);
  },
  getLastNotificationResponse: () => phone.launchedBy,
  clearLastNotificationResponse: () => void (phone.launchedBy = null),
  addNotificationResponseReceivedListener(listener) {
    phone.tapListeners.add(listener);
    return { remove: () => phone.tapListeners.delete(listener) };
  },
};

export const localization = {
  getLocales: () => [phone.locale],
  getCalendars: () => [{ timeZone: phone.timeZone }],
};

export const haptics = {
  NotificationFeedbackType: { Success: 'success' },
  notificationAsync: async () => void (phone.haptics += 1),
};
