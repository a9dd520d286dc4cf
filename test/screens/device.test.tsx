import NetInfo from '@react-native-community/netinfo';
import { fireEvent, screen } from '@testing-library/react-native';
import MapView from 'react-native-maps';

import { SourceFailure } from '@/services/failure';

import { pressButton, pressControl } from './support/actions';
import { advanceTime, FLUSH_MS } from './support/clock';
import { setAppState, setColorScheme, setConnection, setDeviceLanguage } from './support/device';
import { getMap, getPinImages, pressPin } from './support/map';
import { createStorageWithAcceptedNotice, renderApp } from './support/renderApp';
import { CAFE, createSources, SAFE_PLACE } from './support/sources';

const OFFLINE_MESSAGE = 'Offline – showing saved data';
const TILE_TIMEOUT_MS = 10_000;

function createUnreachableSources() {
  const rejectRequest = () => Promise.reject(new SourceFailure('network'));
  return {
    ...createSources(),
    places: {
      listStores: rejectRequest,
      listTourRestaurants: rejectRequest,
      getDetails: rejectRequest,
      cityLists: [],
    },
    nutrition: { getPage: rejectRequest },
  };
}

describe('connectivity', () => {
  test("NetInfo's reachability probe is disabled before the first listener is added", async () => {
    await renderApp();

    const [{ reachabilityShouldRun }] = NetInfo.configure.mock.lastCall;
    expect(reachabilityShouldRun()).toBe(false);
    expect(NetInfo.configure.mock.invocationCallOrder[0]).toBeLessThan(
      NetInfo.addEventListener.mock.invocationCallOrder[0],
    );
  });

  test('an unknown connection state is not offline', async () => {
    await renderApp();
    await setConnection({ isConnected: null, isInternetReachable: null });

    expect(screen.queryByText(OFFLINE_MESSAGE)).not.toBeOnTheScreen();
  });

  test('a resume refreshes the connection state', async () => {
    await renderApp();
    await setAppState('background');
    await setAppState('active');

    expect(NetInfo.refresh).toHaveBeenCalledTimes(1);
  });

  test('an offline launch shows expired cached pins with the offline bar', async () => {
    const storage = createStorageWithAcceptedNotice();
    await renderApp({ storage });
    screen.unmount();
    jest.setSystemTime(new Date('2026-12-25T12:00:00'));

    await renderApp({ storage, sources: createUnreachableSources() });
    await setConnection({ isConnected: false });

    expect(getPinImages()).toHaveProperty(SAFE_PLACE.name, 'safe');
    expect(screen.getByText(OFFLINE_MESSAGE)).toBeOnTheScreen();
  });

  test('Retry loads the places of a source that failed', async () => {
    const sources = createSources();
    const listStores = jest.spyOn(sources.places, 'listStores');
    listStores.mockRejectedValue(new SourceFailure('server'));
    await renderApp({ sources });
    expect(getPinImages()).not.toHaveProperty(CAFE.name);

    listStores.mockRestore();
    await pressButton('Retry');

    expect(getPinImages()).toHaveProperty(CAFE.name);
  });
});

describe('map tiles', () => {
  beforeEach(() => renderApp());

  test('tiles that have not loaded in 10 s raise the offline bar', async () => {
    // renderApp has already advanced the clock by FLUSH_MS.
    await advanceTime(TILE_TIMEOUT_MS - 2 * FLUSH_MS);
    expect(screen.queryByText(OFFLINE_MESSAGE)).not.toBeOnTheScreen();

    await advanceTime(2 * FLUSH_MS);
    expect(screen.getByText(OFFLINE_MESSAGE)).toBeOnTheScreen();
  });

  test('tiles that load after the timeout remove the offline bar', async () => {
    await advanceTime(TILE_TIMEOUT_MS);
    fireEvent(getMap(), 'mapLoaded');

    expect(screen.queryByText(OFFLINE_MESSAGE)).not.toBeOnTheScreen();
  });
});

describe('dark mode', () => {
  function getLandRedChannel() {
    const [landRule] = JSON.parse(getMap().props.customMapStyleString);
    return parseInt(landRule.stylers[0].color.slice(1, 3), 16);
  }

  beforeEach(() => renderApp());

  test('restyles the map without remounting it', async () => {
    const { instance } = screen.UNSAFE_getByType(MapView);
    expect(getLandRedChannel()).toBeGreaterThan(200);

    await setColorScheme('dark');

    expect(getLandRedChannel()).toBeLessThan(50);
    expect(screen.UNSAFE_getByType(MapView).instance).toBe(instance);
  });

  test('recolours the open screen', async () => {
    await pressButton('Settings');
    expect(screen.getByRole('heading', { name: 'Settings' })).toHaveStyle({ color: '#1f2937' });

    await setColorScheme('dark');

    expect(screen.getByRole('heading', { name: 'Settings' })).toHaveStyle({ color: '#f9fafb' });
  });
});

describe('language', () => {
  test('a Korean device gets Korean screen reader labels', async () => {
    setDeviceLanguage('ko');
    await renderApp();
    await pressPin(SAFE_PLACE);

    expect(screen.getByRole('button', { name: SAFE_PLACE.name })).toHaveAccessibleName(
      /80점, 안심/,
    );
  });

  test('an unsupported device language falls back to English', async () => {
    setDeviceLanguage('fr');
    await renderApp();

    expect(screen.getByRole('button', { name: 'My location' })).toBeOnTheScreen();
  });

  test('choosing Korean in Settings applies without a restart', async () => {
    await renderApp();
    await pressButton('Settings');
    await pressControl('radio', '한국어');

    expect(screen.getByRole('heading', { name: '설정' })).toBeOnTheScreen();
  });
});
