// Runs in a child process of timeZones.test.ts, because Jest cannot change TZ in its own process.
import { daysLeft, localDay } from '@/domain/travel/festivals';
import { formatDay } from '@/i18n/format';

const [timestamp, endDate] = process.argv.slice(2);
const today = localDay(new Date(timestamp));

process.stdout.write(
  JSON.stringify({
    today,
    daysLeft: daysLeft({ endDate }, today),
    formattedEndDate: formatDay(endDate, 'en'),
  }),
);
