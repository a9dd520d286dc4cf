import { focusManager, onlineManager } from '@tanstack/react-query';
import { render } from '@testing-library/react-native';
import MapView from 'react-native-maps';

import { App } from '@/App';
import { GoogleMap } from '@/components/map/GoogleMap';

import { createMemoryStorage } from '../../support/memoryStorage';
import { flushUpdates } from './clock';
import { resetDevice } from './device';
import { emitMapReady } from './map';
import { createSources, START_TIME } from './sources';

beforeEach(() => {
  jest.useFakeTimers({ now: START_TIME });
  jest.clearAllMocks();
  jest.spyOn(MapView.prototype, 'fitToCoordinates');
  jest.spyOn(console, 'error').mockImplementation(() => {});
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  resetDevice();
  // These singletons outlive the app instance of the previous test.
  onlineManager.setOnline(true);
  focusManager.setFocused(undefined);
});

// Any console error or warning fails the test, act() warnings included.
afterEach(() => {
  expect(console.error).not.toHaveBeenCalled();
  expect(console.warn).not.toHaveBeenCalled();
});

export function createStorageWithAcceptedNotice() {
  const preferences = { noticeAcceptedAt: START_TIME.toISOString(), language: null };
  return createMemoryStorage({ entries: { 'preferences.v1': JSON.stringify(preferences) } });
}

/** Renders the whole app with the real Google map component. By default it opens on the Map. */
export async function renderApp(props = {}) {
  render(
    <App
      sources={createSources()}
      storage={createStorageWithAcceptedNotice()}
      MapView={GoogleMap}
      {...props}
    />,
  );
  await flushUpdates();
  emitMapReady();
}
