import { LIMITS } from '@/domain/limits';
import { parseBusanRow } from '@/services/providers/cities/busan';
import { parseStoreRow } from '@/services/providers/stores';
import { parsePlaceDetails } from '@/services/providers/tour/detailRows';
import { parseTourRestaurantRow } from '@/services/providers/tour/restaurantRow';

import { kindOf, serve, storePage, storeRow, TILE, tourPage, tourRow } from './support';

describe('stores', () => {
  test('are asked for by rectangle, food only', async () => {
    const row = storeRow('MA1', { brchNm: '은행점', rdnmAdr: '', lnoAdr: '대전 중구 은행동 1' });
    const { places, requests } = await serve(storePage([row]));
    expect((await places.listStores(TILE)).items).toEqual([
      {
        id: 'store:MA1',
        sourceIds: ['store:MA1'],
        name: '느티나무식당',
        branch: '은행점',
        category: 'restaurant',
        addressText: '대전 중구 은행동 1',
        lat: 36.325,
        lng: 127.425,
        details: null,
      },
    ]);
    expect(requests[0]).toMatchObject({
      path: '/B553077/api/open/sdsc2/storeListInRectangle',
      params: { minx: '127.42', miny: '36.32', maxx: '127.43', maxy: '36.33', indsLclsCd: 'I2' },
    });
  });

  test.each([
    ['I21001', 'bakery'],
    ['I21002', 'bakery'],
    ['I21008', 'cafe'],
    ['I21201', 'cafe'],
    ['I20702', 'restaurant'],
  ])('of industry %s are filed under %s', (indsSclsCd, category) => {
    expect(parseStoreRow(storeRow(1, { indsSclsCd })).category).toBe(category);
  });
});

describe('tourism restaurants', () => {
  test.each([
    ['ios', 'IOS'],
    ['android', 'AND'],
    ['web', 'WEB'],
    ['macos', 'ETC'],
  ])('are asked for on %s with known parameters only', async (platform, MobileOS) => {
    const { places, requests } = await serve(tourPage([]), { platform });
    await places.listTourRestaurants('sejong');
    expect(requests[0].path).toBe('/B551011/KorService2/areaBasedList2');
    expect(requests[0].params).toEqual({
      serviceKey: 'key',
      MobileOS,
      MobileApp: 'Bapgil',
      _type: 'json',
      lDongRegnCd: '36110',
      contentTypeId: '39',
      pageNo: '1',
      numOfRows: '1000',
    });
  });

  test.each([
    ['gwangju', ['tour:1']],
    ['jeonnam', ['tour:2', 'tour:3']],
    ['seoul', ['tour:1', 'tour:2', 'tour:3']],
  ])('are split by district only in the merged region: %s', async (region, ids) => {
    const rows = ['330', '130', ''].map((lDongSignguCd, at) => tourRow(at + 1, { lDongSignguCd }));
    const { places } = await serve(tourPage(rows));
    const { items, skippedIds } = await places.listTourRestaurants(region);
    expect(items.map(({ id }) => id)).toEqual(ids);
    expect(skippedIds).toEqual([]);
  });

  test.each([
    ['솔바람', 'FD010100', 'restaurant'],
    ['솔바람', 'FD030100', 'bakery'],
    ['솔바람', 'FD050200', 'cafe'],
    ['솔바람', 'FD040100', undefined],
    ['솔바람 베이커리 카페', 'FD050100', 'bakery'],
    ['솔바람제빵소', 'FD020400', 'bakery'],
    ['솔바람커피', '', 'cafe'],
    ['카페골목 국수', 'FD010100', 'restaurant'],
    ['형제과메기', 'FD010100', 'restaurant'],
    ['솔바람찐빵만두', 'FD010100', 'restaurant'],
  ])('%s of class %j is %s', (title, lclsSystm3, category) => {
    expect(parseTourRestaurantRow(tourRow(1, { title, lclsSystm3 }))?.category).toBe(category);
  });
});

describe('a registered menu', () => {
  const intro = {
    contentid: '7',
    firstmenu: '곰탕',
    treatmenu: '수육<br>냉면 등',
    opentimefood: '9~21',
  };

  test('joins its two fields', async () => {
    const { places, requests } = await serve(tourPage([intro]));
    expect(await places.getDetails('7')).toEqual({
      menuText: '곰탕\n수육\n냉면 등',
      hours: '9~21',
      closedDays: null,
      phone: null,
    });
    expect(requests[0].params).toMatchObject({ contentId: '7', contentTypeId: '39' });
  });

  test('is empty when the service has no record', async () => {
    const { places } = await serve(tourPage([]));
    expect(await places.getDetails('7')).toMatchObject({ menuText: '', hours: null });
  });

  test.each([
    ["another place's record", tourPage([{ ...intro, contentid: '8' }]), 'unreadable'],
    ['a damaged record', tourPage([{ ...intro, firstmenu: {} }]), 'unreadable'],
    ['a record that is counted but absent', tourPage([], 1), 'incomplete'],
  ])('is not taken from %s', async (_, body, kind) => {
    const { places } = await serve(body);
    expect(await kindOf(places.getDetails('7'))).toBe(kind);
  });

  test.each([
    [LIMITS.menuTextLength, LIMITS.menuTextLength],
    [LIMITS.menuTextLength * 3, LIMITS.menuTextLength + 1],
  ])('of %d characters keeps %d', (length, kept) => {
    expect(parsePlaceDetails({ treatmenu: '밥'.repeat(length) }).menuText).toHaveLength(kept);
  });
});

describe("Busan's list", () => {
  const row = (fields) => ({ UC_SEQ: 5, MAIN_TITLE: '갈매기', LAT: 35.1, LNG: 129.03, ...fields });
  const page = (item, totalCount, code = '00') => ({
    getFoodKr: { header: { code }, item, totalCount },
  });

  test('brings its menus along', async () => {
    const full = row({
      ADDR1: '부산진구 물길 2',
      RPRSNTV_MENU: '밀면 ￦9,000\r\n만두\n',
      CNTCT_TEL: '051',
    });
    const { places, requests } = await serve(page([full, row({ UC_SEQ: 6, LNG: 35.1 })], 2));
    const [busan] = places.cityLists;
    expect(busan.region).toBe('busan');
    expect(await busan.list()).toMatchObject({
      items: [
        {
          id: 'busan:5',
          addressText: '부산 부산진구 물길 2',
          details: { menuText: '밀면 ￦9,000\n만두', hours: null, phone: '051' },
        },
      ],
      skippedIds: ['busan:6'],
    });
    expect(requests[0]).toMatchObject({
      path: '/6260000/FoodService/getFoodKr',
      params: { resultType: 'json' },
    });
  });

  test('reads a lone row, "no data" and an error in its own envelope', async () => {
    const bodies = [page(row(), 1), page(undefined, undefined, '03'), page([], 0, '99')];
    const [busan] = (await serve(() => bodies.shift())).places.cityLists;
    expect((await busan.list()).items).toHaveLength(1);
    expect((await busan.list()).items).toEqual([]);
    expect(await kindOf(busan.list())).toBe('server');
  });

  test.each([
    ['갈매기커피', '소금빵', 'cafe'],
    ['갈매기과자점', '아메리카노', 'bakery'],
    ['갈매기', '카페라떼 ￦5,000, 스콘', 'cafe'],
    ['갈매기', '크루아상, 아메리카노', 'bakery'],
    ['갈매기', '선물세트, 마들렌, 식빵', 'bakery'],
    ['갈매기', '돈가스, 마늘빵, 커피', 'restaurant'],
    ['갈매기', '밀푀유나베, 육회 타르타르', 'restaurant'],
    ['갈매기', '', 'restaurant'],
  ])('files %s, serving %j, under %s', (MAIN_TITLE, RPRSNTV_MENU, category) => {
    expect(parseBusanRow(row({ MAIN_TITLE, RPRSNTV_MENU })).category).toBe(category);
  });
});
