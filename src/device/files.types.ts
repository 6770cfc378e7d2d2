import type { PickedFile } from '@/lib/backup/read';

export const MEDIA_TYPES = {
  json: { mimeType: 'application/json', UTI: 'public.json' },
  db: { mimeType: 'application/octet-stream', UTI: 'public.data' },
  csv: { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' },
  txt: { mimeType: 'text/plain', UTI: 'public.plain-text' },
};

export type FileKind = keyof typeof MEDIA_TYPES;

/** A file that has been written and is ready to leave the app. */
export interface OutgoingFile {
  name: string;
  kind: FileKind;
  uri: string;
}

export interface Files {
  write(name: string, kind: FileKind, content: string | Uint8Array<ArrayBuffer>): OutgoingFile;
  /** Resolves on a cancel too, so it never shows that the file was kept. */
  share(file: OutgoingFile): Promise<void>;
  /** Resolves to false if no folder was chosen. Absent where there are no folders. */
  saveToFolder?(files: OutgoingFile[]): Promise<boolean>;
  /** Hands the chosen file to `read`. Resolves to null if none was chosen. */
  pick<Result>(read: (file: PickedFile) => Promise<Result>): Promise<Result | null>;
}
