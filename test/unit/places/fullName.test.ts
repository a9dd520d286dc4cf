import { fullName } from '@/domain/places/fullName';

import { createPlace } from '../support/places';

test.each([
  ['구름커피', '', '구름커피'],
  ['구름커피', '은행점', '구름커피 은행점'],
  ['구름커피 은행점', '은행점', '구름커피 은행점'],
  ['구름커피은행점', '은행점', '구름커피은행점'],
])('the name %j with the branch %j is %j', (name, branch, expected) => {
  expect(fullName(createPlace(name, { branch }))).toBe(expected);
});
