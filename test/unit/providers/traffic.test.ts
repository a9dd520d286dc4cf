import {
  FIRST_PAGE,
  gatewayError,
  kindOf,
  NO_DATA,
  serve,
  sleep,
  storePage,
  storeRow,
  TILE,
  withStatus,
} from './support';

const times = (count, call) => Array.from({ length: count }, (_, index) => call(String(index)));

/** Holds every reply back until `release` is called. */
async function serveHeld(body = NO_DATA) {
  let release;
  const held = new Promise((resolve) => (release = () => resolve(body)));
  const served = await serve(() => held);
  const settleAt = async (count) => {
    while (served.requests.length < count) await sleep(5);
    // Time for a call too many to arrive.
    await sleep(50);
    expect(served.requests).toHaveLength(count);
  };
  return { ...served, release, settleAt };
}

describe('calls at once', () => {
  test('are six at most, across all sources', async () => {
    const { places, nutrition, tour, requests, release, settleAt } = await serveHeld();
    const calls = [
      ...times(4, () => places.listStores(TILE)),
      ...times(4, () => nutrition.getPage(FIRST_PAGE)),
      ...times(4, (id) => tour.getAccessibility(id)),
    ];
    await settleAt(6);
    release();
    await Promise.all(calls);
    expect(requests).toHaveLength(12);
  });

  test('leave room for a list behind thirty menus', async () => {
    const { places, requests, release, settleAt } = await serveHeld();
    const menus = times(30, (id) => places.getDetails(id));
    await settleAt(3);
    const list = places.listStores(TILE);
    await settleAt(4);
    expect(requests[3].path).toMatch(/storeListInRectangle$/);
    release();
    await Promise.all([...menus, list]);
  });

  test('do not count their wait in the queue against the timeout', async () => {
    const answer = ({ path }) => (path.includes('openapi') ? NO_DATA : undefined);
    const { places, nutrition } = await serve(answer, { timeoutMs: 1500 });
    const hung = times(6, () => kindOf(places.listStores(TILE)));
    expect(await kindOf(nutrition.getPage(FIRST_PAGE))).toBe('no failure');
    expect(await Promise.all(hung)).toEqual(times(6, () => 'slow'));
  });
});

describe('aborting', () => {
  test.each([
    ['lists', 6, (places, signal) => places.listStores(TILE, signal)],
    ['menus', 3, (places, signal) => places.getDetails('1', signal)],
  ])('drops the %s that wait, and completes those sent', async (_, sent, call) => {
    const { places, requests, release, settleAt } = await serveHeld();
    const controller = new AbortController();
    const kinds = times(10, () => kindOf(call(places, controller.signal)));
    await settleAt(sent);
    controller.abort();
    release();
    expect(await Promise.all(kinds)).toEqual(
      times(10, (index) => (index < sent ? 'no failure' : 'incomplete')),
    );
    expect(requests).toHaveLength(sent);
  });

  test('between pages gives no partial list', async () => {
    const { places, requests, release, settleAt } = await serveHeld(storePage([storeRow(1)], 2));
    const controller = new AbortController();
    const kind = kindOf(places.listStores(TILE, controller.signal));
    await settleAt(1);
    controller.abort();
    release();
    expect(await kind).toBe('incomplete');
    expect(requests).toHaveLength(1);
  });
});

describe('a busy service', () => {
  test('is asked again', async () => {
    const answers = [withStatus(429, 'API rate limit exceeded'), () => storePage([storeRow(1)])];
    const { places } = await serve((...call) => answers.shift()(...call));
    expect((await places.listStores(TILE)).items).toHaveLength(1);
  });

  test('is given up after three tries', async () => {
    const { places, requests } = await serve(withStatus(429, gatewayError('23')));
    expect(await kindOf(places.listStores(TILE))).toBe('busy');
    expect(requests).toHaveLength(3);
  });
});

describe('a refusal', () => {
  test.each([
    ['22', 'quota'],
    ['30', 'keyRefused'],
  ])('with code %s stops waiting and later calls until it is forgotten', async (code, kind) => {
    let body = gatewayError(code);
    const { places, tour, requests, forgetRefusals } = await serve(() => body);
    const kinds = await Promise.all(times(30, (id) => kindOf(places.getDetails(id))));
    expect(kinds).toEqual(times(30, () => kind));
    body = NO_DATA;
    expect(await kindOf(tour.listAttractions('jeju', 'sight'))).toBe(kind);
    expect(requests).toHaveLength(3);

    forgetRefusals();
    expect(await kindOf(places.getDetails('1'))).toBe('no failure');
  });

  test('by the barrier-free service leaves the others alone', async () => {
    const { places, nutrition, tour } = await serve(({ path }) =>
      path.includes('KorWithService2') ? gatewayError('30') : NO_DATA,
    );
    expect(await kindOf(tour.getAccessibility('1'))).toBe('keyRefused');
    const others = [
      tour.getDescription('1'),
      places.listStores(TILE),
      nutrition.getPage(FIRST_PAGE),
    ];
    expect(await Promise.all(others.map(kindOf))).toEqual(times(3, () => 'no failure'));
  });

  test.each([
    ['for quota ends', '22', 2],
    ['of the key does not end', '30', 1],
  ])('%s at midnight in Korea', async (_, code, requestsAfter) => {
    const { places, requests } = await serve(gatewayError(code));
    const callAt = (time) => {
      jest.spyOn(Date, 'now').mockReturnValue(Date.parse(time));
      return kindOf(places.listStores(TILE));
    };
    await callAt('2026-10-10T08:00:00+09:00');
    await callAt('2026-10-10T23:59:59+09:00');
    expect(requests).toHaveLength(1);
    await callAt('2026-10-11T00:00:00+09:00');
    expect(requests).toHaveLength(requestsAfter);
  });

  test('is not what a server error is', async () => {
    const bodies = [gatewayError('99'), NO_DATA];
    const { places } = await serve(() => bodies.shift());
    expect(await kindOf(places.listStores(TILE))).toBe('server');
    expect(await kindOf(places.listStores(TILE))).toBe('no failure');
  });
});
