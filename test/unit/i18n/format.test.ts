import {
  formatAmount,
  formatBytes,
  formatDay,
  formatDistance,
  formatMoment,
  formatNumber,
} from '@/i18n/format';

test.each([
  [1964, 0, '1,964'],
  [74.5, 0, '75'],
  [1.5, 2, '1.5'],
  [1.005, 2, '1.01'],
  [0.4995, 2, '0.5'],
])('formatNumber of %d with %i decimals is %j', (value, decimals, expected) => {
  expect(formatNumber(value, decimals)).toBe(expected);
});

test.each([
  ['sodiumMg', 2000, '2,000 mg'],
  ['sodiumMg', 2000 / 3, '667 mg'],
  ['sugarsG', 100 / 3, '33.3 g'],
  ['sugarsG', 0, '0 g'],
  ['satFatG', 5, '5 g'],
  ['cholesterolMg', 100, '100 mg'],
  ['energyKcal', 2000 / 3, '667 kcal'],
  ['carbsG', 17.45, '17.5 g'],
  ['servingG', 400, '400 g'],
])('formatAmount of %s %d is %j', (field, value, expected) => {
  expect(formatAmount(field, value)).toBe(expected);
});

test.each([
  [0, '0 m'],
  [704, '700 m'],
  [799, '800 m'],
  [994, '990 m'],
  [995, '1 km'],
  [1250, '1.3 km'],
  [325_000, '325 km'],
])('formatDistance of %i m is %j', (metres, expected) => {
  expect(formatDistance(metres)).toBe(expected);
});

test.each([
  [0, '0 kB'],
  [45_600, '46 kB'],
  [1_000_000, '1 MB'],
  [23_450_000, '23.5 MB'],
])('formatBytes of %i is %j', (byteCount, expected) => {
  expect(formatBytes(byteCount)).toBe(expected);
});

test.each([
  ['en', 'Oct 9, 2026'],
  ['ko', '2026. 10. 9.'],
])('formatDay in %s is %j', (language, expected) => {
  expect(formatDay('2026-10-09', language)).toBe(expected);
});

// The separators and the Korean day period differ between ICU versions.
test.each([
  ['en', /^Oct 9, 2026.+3:05\sPM$/],
  ['ko', /^2026\. 10\. 9\..+3:05$/],
])('formatMoment in %s has the local date and time', (language, expectedPattern) => {
  expect(formatMoment(new Date(2026, 9, 9, 15, 5).getTime(), language)).toMatch(expectedPattern);
});
