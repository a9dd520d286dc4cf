import { ACCESSIBILITY_TOPICS } from '@/domain/travel/accessibility';
import { readAttractionRow, readFestivalRow } from '@/services/providers/tour/destinationRows';

import { serve, tourPage, tourRow } from './support';

describe('sights', () => {
  const sightRow = (fields) => tourRow(1, { contenttypeid: '12', ...fields });
  const photoOf = (fields, address) =>
    readAttractionRow(sightRow(fields), 'sight', { region: 'seoul', address }).item.photo;

  test("keep their titles, and photos on the portal's own address", async () => {
    const { tour, address, requests } = await serve(({ origin }) =>
      tourPage([
        tourRow(1, { contenttypeid: '14', title: '<달> 전시관', firstimage: `${origin}/1.png` }),
      ]),
    );
    expect((await tour.listAttractions('seoul', 'culture')).items).toEqual([
      {
        id: '1',
        type: 'culture',
        regionCode: 'seoul',
        name: '<달> 전시관',
        addressText: '서울 종로구 솔길 1',
        lat: 37.57,
        lng: 126.98,
        photo: { url: `${address}/1.png`, thumbnailUrl: `${address}/1.png`, mayAlter: false },
      },
    ]);
    expect(requests[0].params).toMatchObject({ lDongRegnCd: '11', contentTypeId: '14' });
  });

  test.each([
    ['http://photos.test/1.jpg', 'https://photos.test/1.jpg'],
    ['HTTPS://photos.test/1.JPG', 'https://photos.test/1.JPG'],
    ['http://portal.test.example/1.jpg', 'https://portal.test.example/1.jpg'],
    ['ftp://photos.test/1.jpg', undefined],
    ['javascript:alert(1)', undefined],
    ['', undefined],
  ])('load the photo %j from %j', (firstimage, url) => {
    expect(photoOf({ firstimage }, 'http://portal.test')?.url).toBe(url);
  });

  test.each([
    ['Type1', true],
    ['Type3', false],
    ['', false],
  ])('under the licence %j may be altered: %s', (cpyrhtDivCd, mayAlter) => {
    expect(photoOf({ firstimage: 'https://photos.test/1', cpyrhtDivCd }).mayAlter).toBe(mayAlter);
  });

  test('have details under the field names of their type', async () => {
    const row = {
      contentid: '1',
      overview: '옛 <b>궁</b>',
      usetime: '9시',
      restdateculture: '월요일',
      usetimefestival: '무료',
    };
    const { tour, festivals, requests } = await serve(tourPage([row]));
    expect(await tour.getDescription('1')).toBe('옛 궁');
    expect(await tour.getVisitInfo('1', 'sight')).toEqual({
      hours: '9시',
      closedDays: null,
      phone: null,
    });
    expect(await tour.getVisitInfo('1', 'culture')).toMatchObject({
      hours: null,
      closedDays: '월요일',
    });
    expect(await festivals.getDetails('1')).toMatchObject({ hours: null, price: '무료' });
    expect(requests.map(({ params }) => params.contentTypeId)).toEqual([
      undefined,
      '12',
      '14',
      '15',
    ]);
  });
});

describe('festivals', () => {
  const festivalRow = (id, fields) =>
    tourRow(id, {
      contenttypeid: '15',
      eventstartdate: '20260105',
      eventenddate: '20261231',
      ...fields,
    });
  const read = (fields) => readFestivalRow(festivalRow(1, fields), { region: 'seoul' });

  test('are listed from a day on, without those called off', async () => {
    const rows = ['선택안함', '취소', '행사연기'].map((progresstype, id) =>
      festivalRow(id, { progresstype }),
    );
    const { festivals, requests } = await serve(tourPage(rows));
    expect(await festivals.listFestivals('jeju', '2026-10-10')).toMatchObject({
      items: [{ id: '0', startDate: '2026-01-05', endDate: '2026-12-31' }],
      skippedIds: [],
    });
    expect(requests[0].params).toMatchObject({ eventStartDate: '20261010', lDongRegnCd: '50' });
  });

  test.each([
    '20260305',
    20260305,
    '2026-03-05',
    '2026.03.05',
    '2026. 3. 5.',
    '2026/3/5',
    '2026년 3월 5일',
  ])('read the date %j', (eventstartdate) =>
    expect(read({ eventstartdate }).item.startDate).toBe('2026-03-05'),
  );

  test.each(['20260229', '20261301', '2026111', '05/03/2026', '', undefined, '20270101'])(
    'cannot run from %j to the end of 2026',
    (eventstartdate) => expect(read({ eventstartdate })).toMatchObject({ outcome: 'bad', id: '1' }),
  );

  test.each([
    ['솔공원 일원', '솔공원 일원'],
    ['12-3 솔공원', '솔공원'],
    ['63광장', '63광장'],
    ['', '서울 종로구 솔길 1'],
    ['1', '서울 종로구 솔길 1'],
    ['(솔동)', '서울 종로구 솔길 1 (솔동)'],
    ['지하 2층', '서울 종로구 솔길 1 지하 2층'],
  ])('with the second address line %j are at %s', (addr2, venueText) => {
    expect(read({ addr2 }).item.venueText).toBe(venueText);
  });
});

describe('accessibility text', () => {
  const FIELDS = `parking route publictransport ticketoffice promotion wheelchair exit elevator
    restroom auditorium room handicapetc braileblock helpdog guidehuman audioguide bigprint
    brailepromotion guidesystem blindhandicapetc signguide videoguide hearingroom
    hearinghandicapetc stroller lactationroom babysparechair infantsfamilyetc`.split(/\s+/);

  test('puts each of the 28 fields under its own topic', async () => {
    const row = Object.fromEntries(FIELDS.map((field) => [field, field]));
    const { tour, requests } = await serve(tourPage([{ contentid: '1', ...row }]));
    expect(await tour.getAccessibility('1')).toEqual(
      ACCESSIBILITY_TOPICS.map((topic, index) => ({ topic, text: FIELDS[index] })),
    );
    expect(requests[0].path).toBe('/B551011/KorWithService2/detailWithTour2');
  });

  test('keeps suffixes, and leaves out blank fields', async () => {
    const row = {
      contentid: '1',
      exit: '계단 3칸_어려움<br/>경사로_무장애 편의시설',
      room: '<br/> ',
    };
    const { tour } = await serve(tourPage([row]));
    expect(await tour.getAccessibility('1')).toEqual([
      { topic: 'entrance', text: '계단 3칸_어려움\n경사로_무장애 편의시설' },
    ]);
  });
});
