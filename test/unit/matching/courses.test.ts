import { BAKED, chainRow, matcherOf } from './table';

test.each([
  { servingG: 119, expectedCourse: 'sweet' },
  { servingG: 120, expectedCourse: 'meal' },
  // 100 is the table's placeholder for an unknown weight.
  { servingG: 100, expectedCourse: 'meal' },
])(
  'a sandwich row of $servingG g has the course $expectedCourse',
  async ({ servingG, expectedCourse }) => {
    const matcher = await matcherOf([
      chainRow('솔밭커피', '샌드위치_햄 샌드위치', BAKED, servingG),
    ]);

    const [product] = matcher.chainMenu('솔밭커피');

    expect(product.match.course).toBe(expectedCourse);
  },
);
