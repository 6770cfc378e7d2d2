export const ENGLISH = { decimalMark: '.', groupMark: ',', timeZone: 'UTC' };
export const GERMAN = { decimalMark: ',', groupMark: '.', timeZone: 'UTC' };
export const FRENCH = { decimalMark: ',', groupMark: '\u202F', timeZone: 'UTC' };
