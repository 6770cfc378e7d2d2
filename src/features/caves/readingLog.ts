import { listReadings } from '@/db/climate';
import { entriesOf, type Log } from '@/frames/detail/log';
import { formatInstant } from '@/lib/days';
import { describeReading } from '@/lib/figures';

export const readingLog = {
  name: 'readings',
  owners: ['cave'],
  opens: { editor: 'reading' },
  ...entriesOf(listReadings, (reading) => ({
    label: formatInstant(reading.at),
    figure: describeReading(reading),
  })),
} satisfies Log;
