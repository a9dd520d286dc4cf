import { execFileSync } from 'node:child_process';

const SCRIPT_PATH = require.resolve('./printLocalDates.ts');
/** One day after daylight saving time ends in Los Angeles. */
const END_DATE = '2026-11-02';

function getLocalDates(timeZone, timestamp) {
  const output = execFileSync(
    process.execPath,
    ['--import', 'tsx', SCRIPT_PATH, timestamp, END_DATE],
    {
      env: { ...process.env, TZ: timeZone },
      encoding: 'utf8',
    },
  );
  return JSON.parse(output);
}

test.each([
  ['Asia/Seoul', '2026-10-31T15:30:00Z', '2026-11-01', 1],
  ['America/Los_Angeles', '2026-10-31T03:00:00Z', '2026-10-30', 3],
])('festival dates use calendar days in %s', (timeZone, timestamp, today, daysLeft) => {
  expect(getLocalDates(timeZone, timestamp)).toEqual({
    today,
    daysLeft,
    formattedEndDate: 'Nov 2, 2026',
  });
});
