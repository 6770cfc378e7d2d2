// Export, import and the previous workspace.
export const backup = {
  title: 'Backup',
  exportTitle: 'Keep a backup',
  exportWhy:
    'The app keeps your records only on this device. Export them now and then, and keep the file somewhere else.',
  export: 'Export backup',
  toFolder: 'Save to folder',
  inFolder_one: 'Written to the folder',
  inFolder_other: '{{count}} files written to the folder',
  notExported: 'Not exported',
  isSet: 'This backup is a set of {{count}} files. Export every part: a restore needs them all.',
  setIsOld:
    'Your records have changed since that set was written. Export again for an up-to-date one.',
  exportPart: 'Export part {{index}}',
  importTitle: 'Restore from a file',
  importWhy:
    'You see what would change before anything does, and a copy of what is here now is kept.',
  import: 'Import backup',
  noRecords: 'no records',
  progress: {
    exporting: 'Writing the backup…',
    checking: 'Checking the file…',
    comparing: 'Comparing with this workspace…',
    restoring: 'Restoring…',
  },

  previewTitle: 'Restore preview',
  noFile: { title: 'No file chosen', message: 'Choose a backup to see what it would change.' },
  refusals: {
    tooLarge:
      'This file is too large: {{bytes, number}} bytes. The limit is 16 MB, which is {{limit, number}} bytes.',
    empty: 'This file is empty, so it is not JSON. Choose the backup file itself.',
    notText:
      'This file is not JSON in UTF-8 text. Choose the backup file itself; if you edited it, save it as UTF-8.',
    notJson: 'This file is not JSON. It may have been cut short, or be another kind of file.',
    notOurs: 'This file is not a backup from this app.',
    flooded: 'This file is over the record limits: it holds more entries than any backup can.',
    newerSchema:
      'This backup has schema {{schema}}, from a newer version of the app. Update the app to restore it; this version reads schema 1.',
    otherSchema: 'This backup’s schema is {{schema}}, and must be the number 1.',
    noSchema: 'This backup has no schema. The app reads only schema 1.',
    envelope: 'The details at the top of this backup are damaged.',
    overLimit:
      'This file is over a record limit: it has {{found, number}} {{entity}}, and the limit is {{limit, number}}.',
    missingList:
      'This backup has no list for: {{names}}. Restoring it would erase those records unseen.',
    records: 'This backup cannot be restored, because of these records:',
    otherExport:
      '“{{name}}” is from a different export than “{{first}}”. Choose a part of the same set.',
    samePart: '“{{name}}” is part {{index}}, which you have already chosen.',
  },
  problemLine: '{{entity}} · {{id}} · {{field}}: {{problem}}',
  position: 'record {{number, number}}',
  moreProblems: 'There are more problems than these 20.',
  untouched: 'Your workspace has not been changed.',
  missingParts_one: 'This set is incomplete: part {{parts}} is still missing.',
  missingParts_other: 'This set is incomplete: parts {{parts}} are still missing.',
  chosenParts: 'Chosen so far',
  part: 'Part {{index}} of {{of}}',
  nextPart: 'Choose next part',

  loss: {
    file: 'this file',
    copy: 'this copy',
    none: 'Nothing here would be removed or changed',
    removed_one: '{{records}} here is not in {{source}}',
    removed_other: '{{records}} here are not in {{source}}',
    changed_one: '{{records}} here is different in {{source}}',
    changed_other: '{{records}} here are different in {{source}}',
    kept: 'Everything here now will be kept in Previous workspace.',
  },
  olderFile: 'This file is older than the latest change here, made on {{changed}}.',
  olderCopy: 'This copy is older than the latest change here, made on {{changed}}.',
  unknown: 'This version does not know these, so they are not restored: {{names}}.',
  table: {
    records: 'Records',
    now: 'Now',
    file: 'File',
    copy: 'Copy',
    change: 'Change',
    same: 'same',
    removed: '{{count, number}} removed',
    changed: '{{count, number}} changed',
    added: '{{count, number}} added',
  },
  schema: 'Schema {{schema}}',
  exported: 'exported {{time}}',
  taken: 'kept {{time}}',
  drop: {
    holds:
      'Only one previous workspace is kept, so this restore drops the earlier copy. That copy holds {{records}} found neither here nor in this file.',
    unreadable:
      'Only one previous workspace is kept, so this restore drops the earlier copy. That copy is damaged, and may hold records found nowhere else.',
    tick: 'Discard that copy',
    required: 'Tick “Discard that copy” first.',
  },
  word: 'REPLACE',
  typeWord: 'Type {{word}} to confirm',
  replace: 'Replace current workspace',
  stale:
    'The workspace changed after the last preview, so nothing was replaced. Here is a fresh preview.',
  failed: 'The restore failed. Your workspace and its earlier copy are unchanged. {{reason}}',

  restored: 'Restored',
  replaced: 'The workspace was replaced',
  broughtIn: 'The restore brought in {{records}}.',
  wayBack: 'What was here before ({{records}}) is kept. Restore it to go back.',
  finish: 'Finish',

  copy: {
    title: 'Previous workspace',
    explanation: 'None yet. Before any restore, a copy of the workspace is kept here.',
    none: 'There is no previous workspace.',
    damaged: 'The previous workspace is damaged, and cannot be restored.',
    holds: 'Kept before the last restore. It holds {{contents}}.',
    browse: 'Look through it',
    restore: 'Restore this copy',
    export: 'Export this copy',
    toFolder: 'Save copy to folder',
    delete: 'Delete this copy',
    deleteTitle: 'Delete the previous workspace?',
    deleteMessage:
      'It holds {{contents}}. Your current workspace stays as it is. This cannot be undone.',
    differs: 'How it differs from the workspace now, and so what restoring it would change:',
    makes: 'Makes in this copy',
    noMakes: 'None.',
    standing: { onlyHere: 'Only in this copy', edited: 'Different in the workspace now' },
  },
} as const;
