import { LIMITS } from '@/domain/limits';
import { parseFoodRow } from '@/services/providers/nutritionRow';

import { FIRST_PAGE, foodRow, kindOf, NO_DATA, serve } from './support';

describe('a dish row', () => {
  test('is converted to its own weight, with zero apart from blank and no float noise', () => {
    expect(parseFoodRow(foodRow())).toEqual({
      id: 'D1',
      foodName: '찌개_두부',
      servingG: 350,
      energyKcal: 210,
      sodiumMg: 1400,
      sugarsG: 3.85,
      satFatG: 0,
      cholesterolMg: null,
      carbsG: 15.225,
      origin: 'restaurantAnalysed',
      group: '찌개 및 전골류',
      brand: null,
    });
  });

  test('loses no digit', () => {
    expect(parseFoodRow(foodRow({ foodSize: '12.34', sugar: '0.01' })).sugarsG).toBe(0.001234);
  });

  test.each([
    ['530ml', 530, 2120],
    ['545.2', 545.2, 2180.8],
    ['1000m', 1000, 4000],
    ['1105.', 1105, 4420],
    ['1,000.000 mL', 1000, 4000],
    [250, 250, 1000],
    ['', 100, 400],
    [undefined, 100, 400],
    ['0g', 100, 400],
    ['1인분', 100, 400],
  ])('with the weight %j is for %d g', (foodSize, servingG, sodiumMg) => {
    expect(parseFoodRow(foodRow({ foodSize }))).toMatchObject({ servingG, sodiumMg });
  });

  test.each([
    ['1,200.5', 1200.5],
    [' 12 ', 12],
    [0, 0],
    [' ', null],
    ['-', null],
    [null, null],
    [undefined, null],
  ])('reads the amount %j as %j', (nat, sodiumMg) => {
    expect(parseFoodRow(foodRow({ foodSize: '100g', nat })).sodiumMg).toBe(sodiumMg);
  });

  test('keeps a brand, and allows a new origin', () => {
    const food = parseFoodRow(foodRow({ restNm: '솔커피', foodOriginCd: '9' }));
    expect(food).toMatchObject({ brand: '솔커피', origin: 'unknown' });
    expect(parseFoodRow(foodRow({ restNm: '' })).brand).toBeNull();
  });

  test.each([
    { foodCd: '' },
    { foodNm: undefined },
    { nat: '-5' },
    { nat: 'much' },
    { sugar: '1,5' },
    { nat: [] },
  ])('is bad with %p', (fields) => expect(parseFoodRow(foodRow(fields))).toBeNull());
});

describe('a page of the table', () => {
  const header = { resultCode: '00' };
  const page = (item, totalCount) => ({ header, body: { items: { item }, totalCount } });
  const rows = [foodRow(), foodRow({ foodCd: '' })];

  test.each([
    ['current', page(rows, 900)],
    ['older', { response: { header, body: { items: rows, totalCount: '900' } } }],
  ])('is read in the %s envelope, counting its bad row', async (_, body) => {
    const { nutrition } = await serve(body);
    expect(await nutrition.getPage(FIRST_PAGE)).toMatchObject({
      foods: [{ id: 'D1' }],
      rowCount: 2,
      totalCount: 900,
    });
  });

  test('is asked for by origin only when one is given', async () => {
    const { nutrition, requests } = await serve(NO_DATA);
    const empty = await nutrition.getPage({
      page: 2,
      pageSize: 300,
      origin: 'restaurantCalculated',
    });
    await nutrition.getPage(FIRST_PAGE);
    expect(empty).toEqual({ foods: [], rowCount: 0, totalCount: 0 });
    expect(requests[0]).toMatchObject({
      path: '/openapi/tn_pubr_public_nutri_food_info_api',
      params: { type: 'json', pageNo: '2', numOfRows: '300', foodOriginCd: '4' },
    });
    expect(requests[1].params).not.toHaveProperty('foodOriginCd');
  });

  test.each([
    ['unreadable', page([{}, { name: 'car park' }], 2)],
    ['tooLarge', page([foodRow()], LIMITS.tablePages * FIRST_PAGE.pageSize + 1)],
  ])('can be %s', async (kind, body) => {
    const { nutrition } = await serve(body);
    expect(await kindOf(nutrition.getPage(FIRST_PAGE))).toBe(kind);
  });
});
