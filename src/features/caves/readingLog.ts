import { listReadings } from '@/db/climate';
import { formatInstant } from '@/lib/days';

import { entriesOf, type Log } from '../records/log';
import { describeReading } from './describeClimate';

export const readingLog: Log = {
  name: 'readings',
  owners: ['cave'],
  opens: { editor: 'reading' },
  entries: entriesOf(listReadings, (reading) => ({
    label: formatInstant(reading.at),
    figure: describeReading(reading),
  })),
};
