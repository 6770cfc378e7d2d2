// Files on a phone. They pass through the cache folder, and leave only by the person's own share
// sheet or into a folder that they pick.
import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import once from 'lodash/once';
import { Dimensions, Platform } from 'react-native';

import { type Files, MEDIA_TYPES } from './files.types';
import { newId } from './ids';

/** Emptied once for each launch: a receiving app may read a shared file some time later. */
const outbox = once(() => {
  const directory = new Directory(Paths.cache, 'outbox');
  if (directory.exists) directory.delete();
  return directory;
});

async function pickFolder(): Promise<Directory | null> {
  try {
    return await Directory.pickDirectoryAsync();
  } catch (error) {
    if (/cancelled/i.test(String(error))) return null;
    throw error;
  }
}

/** iOS refuses to create a file whose name is taken, and nothing there may be overwritten. */
function unusedName(name: string, taken: Set<string>): string {
  let candidate = name;
  for (let copy = 2; taken.has(candidate); copy += 1) {
    candidate = name.replace(/\.\w+$/, ` (${copy})$&`);
  }
  return candidate;
}

export const files: Files = {
  write(name, kind, content) {
    const folder = new Directory(outbox(), newId());
    folder.create({ intermediates: true });
    const file = new File(folder, name);
    file.create();
    file.write(content);
    return { name, kind, uri: file.uri };
  },

  share({ name, kind, uri }) {
    // An iPad shows the sheet as a popover, which needs a point to hang from.
    const { width, height } = Dimensions.get('window');
    const anchor = { x: width / 2, y: height / 2, width: 1, height: 1 };
    return shareAsync(uri, { ...MEDIA_TYPES[kind], dialogTitle: name, anchor });
  },

  async saveToFolder(outgoing) {
    const folder = await pickFolder();
    if (!folder) return false;
    const taken = new Set(folder.list().map((entry) => entry.name));
    for (const { name, kind, uri } of outgoing) {
      folder
        .createFile(unusedName(name, taken), MEDIA_TYPES[kind].mimeType)
        .write(await new File(uri).bytes());
    }
    return true;
  },

  async pick(read) {
    // In Expo Go, Android's picker copies to a cache that the file system may not read. Its own
    // address for the file can always be read, so no copy is made there.
    const isCopy = Platform.OS !== 'android';
    // Providers mislabel JSON, so any type is allowed.
    const { assets } = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: isCopy });
    const [asset] = assets ?? [];
    if (!asset) return null;
    const file = new File(asset.uri);
    try {
      return await read({ name: asset.name, size: file.size, bytes: () => file.bytes() });
    } finally {
      if (isCopy && file.exists) file.delete();
    }
  },
};
