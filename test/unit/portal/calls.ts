import { DEV_SERVICE_KEY } from '../../../dev/portal/key';
import { startPortal } from '../../../dev/portal/startPortal';
import { createSample } from '../../../dev/sample/createSample';

export const SAMPLE = createSample(new Date(2026, 9, 10));
export const PALACE = SAMPLE.tour.find((row) => row.title === '경복궁');

const TOUR = { _type: 'json', MobileOS: 'ETC', MobileApp: 'Bapgil' };
const DETAIL = { ...TOUR, contentId: PALACE.contentid };
const tourPage = ({ response: { body } }) => ({ ...body, rows: body.items.item ?? [] });

/** A good call to each operation, and where its reply keeps the rows. */
export const CALLS = {
  dishes: {
    path: '/openapi/tn_pubr_public_nutri_food_info_api',
    params: { type: 'json' },
    read: ({ body }) => ({ ...body, rows: body?.items.item ?? [] }),
  },
  stores: {
    path: '/B553077/api/open/sdsc2/storeListInRectangle',
    params: { type: 'json', minx: 126.97, miny: 37.56, maxx: 126.98, maxy: 37.57 },
    read: ({ body }) => ({ ...body, rows: body.items ?? [] }),
  },
  area: { path: '/B551011/KorService2/areaBasedList2', params: TOUR, read: tourPage },
  festivals: {
    path: '/B551011/KorService2/searchFestival2',
    params: { ...TOUR, eventStartDate: '20261010' },
    read: tourPage,
  },
  common: { path: '/B551011/KorService2/detailCommon2', params: DETAIL, read: tourPage },
  intro: {
    path: '/B551011/KorService2/detailIntro2',
    params: { ...DETAIL, contentTypeId: 12 },
    read: tourPage,
  },
  access: { path: '/B551011/KorWithService2/detailWithTour2', params: DETAIL, read: tourPage },
  busan: {
    path: '/6260000/FoodService/getFoodKr',
    params: { resultType: 'json' },
    read: ({ getFoodKr }) => ({ ...getFoodKr, rows: getFoodKr.item }),
  },
};
export const EVERY_CALL = Object.keys(CALLS);
export const LISTS = ['dishes', 'stores', 'area', 'festivals', 'busan'];

export async function openPortal(options = {}) {
  const portal = await startPortal({ data: SAMPLE, ...options });

  /** A parameter set to undefined is left out. */
  function call(name, params = {}, init = {}) {
    const all = Object.entries({ serviceKey: DEV_SERVICE_KEY, ...CALLS[name].params, ...params });
    const query = new URLSearchParams(all.filter(([, value]) => value !== undefined));
    return fetch(`${portal.address}${CALLS[name].path}?${query}`, init);
  }
  const text = async (name, params) => (await call(name, params)).text();
  const json = async (name, params) => JSON.parse(await text(name, params));
  const page = async (name, params) => CALLS[name].read(await json(name, params));
  return { ...portal, call, text, json, page };
}
