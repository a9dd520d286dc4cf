import { daysLeft, localDay, runningFestivals } from '@/domain/travel/festivals';

const TODAY = '2026-10-10';

describe('runningFestivals', () => {
  test.each([
    ['runs from yesterday to tomorrow', '2026-10-09', '2026-10-11'],
    ['starts today', TODAY, '2026-10-12'],
    ['ends today', '2026-10-01', TODAY],
    ['runs only today', TODAY, TODAY],
    ['started last year and ends next year', '2025-12-01', '2027-01-31'],
  ])('includes a festival that %s', (_description, startDate, endDate) => {
    expect(runningFestivals([{ startDate, endDate }], TODAY)).toEqual([{ startDate, endDate }]);
  });

  test.each([
    ['ended last week', '2026-09-28', '2026-10-03'],
    ['ended yesterday', '2026-10-01', '2026-10-09'],
    ['starts tomorrow', '2026-10-11', '2026-10-12'],
    ['ran on the same days last year', '2025-10-09', '2025-10-11'],
  ])('excludes a festival that %s', (_description, startDate, endDate) => {
    expect(runningFestivals([{ startDate, endDate }], TODAY)).toEqual([]);
  });

  test('sorts by end date ascending', () => {
    const festivals = ['2027-01-02', TODAY, '2026-11-01'].map((endDate) => ({
      startDate: '2026-10-01',
      endDate,
    }));
    const endDates = runningFestivals(festivals, TODAY).map(({ endDate }) => endDate);
    expect(endDates).toEqual([TODAY, '2026-11-01', '2027-01-02']);
  });
});

test.each([
  ['2026-10-09', -1],
  [TODAY, 0],
  ['2026-10-11', 1],
  ['2027-01-01', 83],
])('daysLeft until %s is %i', (endDate, expected) => {
  expect(daysLeft({ endDate }, TODAY)).toBe(expected);
});

describe('localDay', () => {
  test('pads the month and the day', () => {
    expect(localDay(new Date(2026, 0, 5, 12))).toBe('2026-01-05');
  });

  test('changes at local midnight', () => {
    expect(localDay(new Date(2026, 11, 31, 23, 59, 59, 999))).toBe('2026-12-31');
    expect(localDay(new Date(2027, 0, 1))).toBe('2027-01-01');
  });
});
