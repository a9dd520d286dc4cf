import assert from 'node:assert/strict';

import { KOREA_BOUNDS } from '@/domain/geo/bounds';
import type { FailureKind } from '@/services/failure';
import type { Sources } from '@/services/sources';

import type { Row } from '../../data/dataSet';
import { assertEveryWordKept, assertListed, assertSameWords } from './expectations';

interface Recording {
  /** Real sources whose every call is answered with the recording. */
  sources: Sources;
  rows: Row[];
  /** The first row, and its content id. */
  row: Row;
  id: string;
}
type ReplyCheck = (recording: Recording) => Promise<void>;

const FIRST_PAGE = { page: 1, pageSize: 500 };
const DAY = '2026-01-01';

function failsAs(kind: FailureKind): ReplyCheck {
  return async ({ sources: { places, nutrition, tour, festivals } }) => {
    const calls = [
      nutrition.getPage(FIRST_PAGE),
      places.listStores(KOREA_BOUNDS),
      places.getDetails('1'),
      tour.getAccessibility('1'),
      festivals.listFestivals('seoul', DAY),
      ...places.cityLists.map((city) => city.list()),
    ];
    await Promise.all(calls.map((call) => assert.rejects(call, { kind })));
  };
}

const tourismList: ReplyCheck = async ({ sources: { places, tour }, rows }) => {
  const lists = [
    { type: '39', prefix: 'tour:', listing: await places.listTourRestaurants('gangwon') },
    { type: '12', prefix: '', listing: await tour.listAttractions('gangwon', 'sight') },
    { type: '14', prefix: '', listing: await tour.listAttractions('gangwon', 'culture') },
  ];
  assert.ok(lists.some(({ listing }) => listing.items.length > 0));
  for (const { type, prefix, listing } of lists) {
    const ofType = rows.filter((row) => row.contenttypeid === type);
    if (ofType.length + listing.items.length > 0) assertListed(listing.items, ofType, prefix);
    assert.deepEqual(listing.skippedIds, []);
  }
};

const accessibility: ReplyCheck = async ({ sources, row, id }) => {
  const notes = await sources.tour.getAccessibility(id);
  assertEveryWordKept(notes, row);
  assertSameWords(notes.find(({ topic }) => topic === 'entrance')?.text, row.exit);
};

/** By file name. */
export const REPLY_CHECKS: Record<string, ReplyCheck> = {
  'gateway-05-timeout': failsAs('slow'),
  'gateway-30-key-not-registered': failsAs('keyRefused'),
  'gateway-key-not-registered': failsAs('keyRefused'),
  error_gateway_05_timeout: failsAs('slow'),
  error_gateway_30_key: failsAs('keyRefused'),
  error_flat_11_missing_parameter: failsAs('rejected'),
  quoted_error_gateway_22_quota: failsAs('quota'),

  'standard-03-nodata': async ({ sources }) => {
    const page = await sources.nutrition.getPage(FIRST_PAGE);
    assert.deepEqual(page, { foods: [], rowCount: 0, totalCount: 0 });
  },
  // The right envelope around rows that are not dishes.
  'standard-envelope-from-parking-dataset': ({ sources }) =>
    assert.rejects(sources.nutrition.getPage(FIRST_PAGE), { kind: 'unreadable' }),

  'stores-nodata': async ({ sources }) => {
    assert.deepEqual(await sources.places.listStores(KOREA_BOUNDS), { items: [], skippedIds: [] });
  },
  // Recorded with a filter for cafés.
  'stores-storeListInRadius': async ({ sources, rows }) => {
    const { items } = await sources.places.listStores(KOREA_BOUNDS);
    assertListed(items, rows, 'store:');
    assert.deepEqual(
      items.map(({ category, branch, addressText }) => [category, branch, addressText]),
      rows.map((row) => ['cafe', row.brchNm, row.rdnmAdr]),
    );
  },
  'busan-getFoodKr': async ({ sources, rows }) => {
    const busan = sources.places.cityLists.find(({ region }) => region === 'busan');
    assert.ok(busan);
    const { items } = await busan.list();
    assertListed(items, rows, 'busan:');
    items.forEach(({ details }, index) => {
      assertSameWords(details?.menuText, rows[index]?.RPRSNTV_MENU);
      assertSameWords(details?.hours, rows[index]?.USAGE_DAY_WEEK_AND_TIME);
    });
  },

  quoted_empty_result: async ({ sources: { places, tour } }) => {
    assert.deepEqual(await places.listTourRestaurants('seoul'), { items: [], skippedIds: [] });
    assert.equal((await places.getDetails('1')).menuText, '');
    assert.deepEqual(await tour.getAccessibility('1'), []);
  },
  // It counts rows that it does not hold, so it must not pass for an empty region.
  quoted_page_past_end: ({ sources }) =>
    assert.rejects(sources.places.listTourRestaurants('seoul'), { kind: 'incomplete' }),
  areaBasedList2_gangneung: tourismList,
  // The app does not call these three, but their rows are those of the list that it does call.
  locationBasedList2: tourismList,
  searchKeyword2: tourismList,
  searchKeyword2_2025: tourismList,
  searchFestival2_one_row: async ({ sources, rows, row }) => {
    const { items } = await sources.festivals.listFestivals('gangwon', DAY);
    assertListed(items, rows);
    assert.equal(items[0]?.startDate.replaceAll('-', ''), row.eventstartdate);
    assert.equal(items[0]?.endDate.replaceAll('-', ''), row.eventenddate);
    assert.deepEqual(items[0]?.photo, {
      url: row.firstimage,
      thumbnailUrl: row.firstimage2,
      mayAlter: row.cpyrhtDivCd === 'Type1',
    });
  },
  detailCommon2_39_no_legacy_codes: async ({ sources, row, id }) => {
    assertSameWords(await sources.tour.getDescription(id), row.overview);
  },
  detailIntro2_39: async ({ sources, row, id }) => {
    assert.deepEqual(await sources.places.getDetails(id), {
      menuText: `${row.firstmenu}\n${row.treatmenu}`,
      hours: row.opentimefood,
      closedDays: row.restdatefood,
      phone: row.infocenterfood,
    });
  },
  detailIntro2_12: async ({ sources, row, id }) => {
    assert.deepEqual(await sources.tour.getVisitInfo(id, 'sight'), {
      hours: row.usetime,
      closedDays: row.restdate,
      phone: row.infocenter,
    });
  },
  detailIntro2_15: async ({ sources, row, id }) => {
    assert.deepEqual(await sources.festivals.getDetails(id), {
      venueText: row.eventplace,
      hours: row.playtime,
      price: row.usetimefestival,
      phone: row.sponsor1tel,
    });
  },
  KorWith_detailWithTour2: accessibility,
  KorWith_detailWithTour2_older_layout: accessibility,
};
