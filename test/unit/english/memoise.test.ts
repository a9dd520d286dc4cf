import { memoise } from '@/domain/english/memoise';

it('remembers an answer, null included, until very many others have been asked', () => {
  let computed = 0;
  const ask = memoise((text) => {
    if (text === 'first') computed++;
    return null;
  });
  ask('first');
  ask('first');
  expect(computed).toBe(1);

  for (let other = 0; other < 100_000; other++) ask(String(other));
  ask('first');
  expect(computed).toBe(2);
});
