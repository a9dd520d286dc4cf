import { memoize } from '@/domain/memoize';

it.each([null, false, ''])('computes the value %p once per key', (value) => {
  const compute = jest.fn(() => value);
  const getValue = memoize(compute);

  expect([getValue('key'), getValue('key')]).toEqual([value, value]);
  expect(compute).toHaveBeenCalledTimes(1);
});

it('caches each key separately', () => {
  const toUpperCase = memoize((text: string) => text.toUpperCase());

  expect(['a', 'b', 'a'].map(toUpperCase)).toEqual(['A', 'B', 'A']);
});

it('evicts a value after 100,000 other keys', () => {
  const getValue = memoize((key) => ({ key }));
  const initialValue = getValue('first');

  for (let index = 0; index < 100_000; index++) getValue(index);

  expect(getValue('first')).not.toBe(initialValue);
});
