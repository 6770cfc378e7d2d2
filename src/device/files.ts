// Files in a browser: the picker's File comes in, and a download goes out.
import { getDocumentAsync } from 'expo-document-picker';

import { type Files, MEDIA_TYPES } from './files.types';

export const files: Files = {
  write(name, kind, content) {
    const blob = new Blob([content], { type: MEDIA_TYPES[kind].mimeType });
    return { name, kind, uri: URL.createObjectURL(blob) };
  },

  async share({ name, uri }) {
    Object.assign(document.createElement('a'), { href: uri, download: name }).click();
  },

  async pick(read) {
    const { assets } = await getDocumentAsync({ type: '*/*', base64: false });
    const file = assets?.[0]?.file;
    if (!file) return null;
    const bytes = async () => new Uint8Array(await file.arrayBuffer());
    return read({ name: file.name, size: file.size, bytes });
  },
};
