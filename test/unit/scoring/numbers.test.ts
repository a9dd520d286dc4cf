import { isAtLeast, median, roundHalfUp } from '@/domain/numbers';

describe('roundHalfUp', () => {
  test.each([
    [0, 0],
    [0.5, 1],
    [54.5, 55],
    [74.4999, 74],
    [74.5, 75],
    [100, 100],
  ])('rounds %d to %i', (value, expected) => {
    expect(roundHalfUp(value)).toBe(expected);
  });

  test('rounds up a half that floating-point error left just below .5', () => {
    const inexactHalf = 1.005 * 100;
    expect(inexactHalf).toBeLessThan(100.5);
    expect(roundHalfUp(inexactHalf)).toBe(101);
  });
});

describe('isAtLeast', () => {
  test.each([
    [1.4999, false],
    [1.5, true],
    [1.5001, true],
  ])('compares %d with the threshold 1.5 as %s', (value, expected) => {
    expect(isAtLeast(value, 1.5)).toBe(expected);
  });

  test('accepts a value that floating-point error left just below the threshold', () => {
    const inexactSum = 0.7 + 0.1;
    expect(inexactSum).toBeLessThan(0.8);
    expect(isAtLeast(inexactSum, 0.8)).toBe(true);
  });
});

describe('median', () => {
  test.each([
    ['a single value', [42], 42],
    ['an odd count', [90, 10, 20], 20],
    ['an even count', [80, 10, 71, 90], 75.5],
    ['values whose text order differs from their numeric order', [100, 9, 80], 80],
    ['an empty list', [], NaN],
  ])('of %s', (_description, values, expected) => {
    expect(median(values)).toBe(expected);
  });

  test('does not mutate its input', () => {
    const values = [3, 1, 2];
    median(values);
    expect(values).toEqual([3, 1, 2]);
  });
});
