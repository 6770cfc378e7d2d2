import { listReadings } from '@/db/climate';
import { entriesOf, type Log } from '@/frames/detail/log';
import { formatInstant } from '@/lib/days';
import { describeReading } from '@/lib/figures';

export const readingLog: Log = {
  name: 'readings',
  owners: ['cave'],
  opens: { editor: 'reading' },
  entries: entriesOf(listReadings, (reading) => ({
    label: formatInstant(reading.at),
    figure: describeReading(reading),
  })),
};
