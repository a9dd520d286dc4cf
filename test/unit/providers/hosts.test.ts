import { fetchReply } from '@/services/portal/transport';
import { createSources } from '@/services/providers/createSources';

import { FIRST_PAGE, NO_DATA, TILE } from './support';

// Nothing is sent: these are the real hosts.
jest.mock('@/services/portal/transport', () => ({ fetchReply: jest.fn() }));

test("by default, calls go to the portal's two https hosts and get ten seconds", async () => {
  fetchReply.mockResolvedValue({ status: 200, body: JSON.stringify(NO_DATA) });
  const { places, nutrition, tour } = createSources({ serviceKey: 'key', platform: 'android' });
  await nutrition.getPage(FIRST_PAGE);
  await places.listStores(TILE);
  await places.getDetails('1');
  await tour.getAccessibility('1');

  expect(fetchReply.mock.calls.map(([url, timeoutMs]) => [new URL(url).origin, timeoutMs])).toEqual(
    [['https://api.data.go.kr', 10_000], ...Array(3).fill(['https://apis.data.go.kr', 10_000])],
  );
});
