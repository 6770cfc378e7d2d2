// The device's number marks and time zone. The app sets them at launch and whenever they change.
export interface Region {
  decimalMark: string;
  groupMark: string;
  timeZone: string;
}

export const region: Region = { decimalMark: '.', groupMark: ',', timeZone: 'UTC' };

export function setRegion(next: Partial<Region>): void {
  Object.assign(region, next);
}
