import { fireEvent, screen } from '@testing-library/react-native';
import * as Location from 'expo-location';
import * as SplashScreen from 'expo-splash-screen';
import { Linking } from 'react-native';

import { GoogleMap } from '@/components/map/GoogleMap';

import { createMemoryStorage } from '../support/memoryStorage';
import { pressButton } from './support/actions';
import { advanceTime, flushUpdates } from './support/clock';
import { setAppState, setLocationPermission, setPosition } from './support/device';
import { expectMapCentre, getMap, getPinImages } from './support/map';
import { renderApp } from './support/renderApp';
import { BUSAN, SAFE_PLACE, SEOUL } from './support/sources';

const createPendingPromise = () => new Promise(() => {});

describe('first launch', () => {
  test('a build without a service key shows a plain message', async () => {
    await renderApp({ sources: null });

    expect(screen.getByText('This build has no data key')).toBeOnTheScreen();
    expect(SplashScreen.hide).toHaveBeenCalled();
  });

  test('the splash screen stays until the settings are read', async () => {
    const storage = { ...createMemoryStorage(), getItem: createPendingPromise };
    await renderApp({ storage });

    expect(SplashScreen.hide).not.toHaveBeenCalled();
  });

  test('the notice is shown before any location request', async () => {
    await renderApp({ storage: createMemoryStorage() });

    expect(screen.getByText('Not medical advice')).toBeOnTheScreen();
    expect(Location.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
  });

  test('Continue opens the Map and requests location permission', async () => {
    await renderApp({ storage: createMemoryStorage() });
    await pressButton('Continue');

    expect(getMap()).toBeOnTheScreen();
    expect(Location.requestForegroundPermissionsAsync).toHaveBeenCalledTimes(1);
  });

  test('the next launch skips an accepted notice', async () => {
    const storage = createMemoryStorage();
    await renderApp({ storage });
    await pressButton('Continue');
    screen.unmount();

    await renderApp({ storage });

    expect(getMap()).toBeOnTheScreen();
  });

  // On Android, a native map that is detached before it is ready never draws its markers.
  test('a map that is covered before it is ready is unmounted', async () => {
    await renderApp({ storage: createMemoryStorage() });
    // Unlike pressButton, this emits no mapReady event.
    fireEvent.press(screen.getByRole('button', { name: 'Continue' }));
    await flushUpdates();
    const map = getMap();

    await pressButton('Settings');

    expect(map).not.toBeOnTheScreen();
  });
});

describe('location', () => {
  test("granted permission centres the map on the user's position", async () => {
    setPosition(BUSAN);
    await renderApp();

    expectMapCentre(BUSAN);
    expect(screen.queryByText(/pan to search/)).not.toBeOnTheScreen();
  });

  test('denied permission centres the map on Seoul and shows a banner', async () => {
    setPosition(BUSAN);
    setLocationPermission(false);
    await renderApp();

    expectMapCentre(SEOUL);
    expect(screen.getByText('Location off – pan to search')).toBeOnTheScreen();
  });

  test('a position outside Korea centres the map on Seoul and says why', async () => {
    setPosition({ latitude: 48.8566, longitude: 2.3522 });
    await renderApp();

    expectMapCentre(SEOUL);
    expect(screen.getByText(/You are outside Korea/)).toBeOnTheScreen();
  });

  test('a position request that never resolves times out and loads Seoul', async () => {
    Location.getCurrentPositionAsync.mockImplementation(createPendingPromise);
    await renderApp();
    await advanceTime(8000);

    expect(screen.getByText('Location not found – pan to search')).toBeOnTheScreen();
    expect(getPinImages()).toHaveProperty(SAFE_PLACE.name, 'safe');
  });

  test('"My location" without permission offers the system settings', async () => {
    setLocationPermission(false);
    await renderApp();
    await pressButton('My location');
    await pressButton('Open');

    expect(Linking.openSettings).toHaveBeenCalledTimes(1);
  });

  test('permission granted in the system settings moves the map on resume', async () => {
    setPosition(BUSAN);
    setLocationPermission(false);
    await renderApp();

    await setAppState('background');
    setLocationPermission(true);
    await setAppState('active');

    expectMapCentre(BUSAN);
  });

  // On Android, closing a system dialog is itself a resume, so a dialog here would loop.
  test('a resume opens no system dialog', async () => {
    await renderApp();
    await setAppState('background');
    await setAppState('active');

    expect(Location.requestForegroundPermissionsAsync).toHaveBeenCalledTimes(1);
    expect(Location.getCurrentPositionAsync).toHaveBeenLastCalledWith(
      expect.objectContaining({ mayShowUserSettingsDialog: false }),
    );
  });
});

describe('the error boundary', () => {
  const MapView = jest.fn();

  beforeEach(async () => {
    MapView.mockImplementation(() => {
      throw new Error('MapView failed to render');
    });
    await renderApp({ MapView });
    // React logs every error that a boundary catches.
    console.error.mockClear();
  });

  test('shows a message after a render error', () => {
    expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
  });

  test('hides the splash screen when the first screen throws', () => {
    expect(SplashScreen.hide).toHaveBeenCalled();
  });

  test('"Start again" reopens the Map', async () => {
    MapView.mockImplementation((props) => <GoogleMap {...props} />);
    await pressButton('Start again');

    expect(getPinImages()).toHaveProperty(SAFE_PLACE.name, 'safe');
  });
});
