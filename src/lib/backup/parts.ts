// Gathering the files of a numbered set, in any order. A lone file is a set of one.
import range from 'lodash/range';
import sortBy from 'lodash/sortBy';

import { t } from '@/i18n';

import { listed } from '../figures';
import { Refusal } from './format';
import type { BackupFile } from './read';

export function addPart(chosen: BackupFile[], file: BackupFile): BackupFile[] {
  const [first] = chosen;
  if (first && (first.exportedAt !== file.exportedAt || first.part.of !== file.part.of)) {
    throw new Refusal(t('backup.refusals.otherExport', { name: file.name, first: first.name }));
  }
  if (chosen.some(({ part }) => part.index === file.part.index)) {
    throw new Refusal(t('backup.refusals.samePart', { name: file.name, index: file.part.index }));
  }
  return sortBy([...chosen, file], ({ part }) => part.index);
}

export const missingParts = (chosen: BackupFile[]): number[] =>
  range(1, (chosen[0]?.part.of ?? 1) + 1).filter(
    (index) => !chosen.some(({ part }) => part.index === index)
  );

export const describeMissing = (missing: number[]): string =>
  t('backup.missingParts', { count: missing.length, parts: listed(missing.map(String)) });
