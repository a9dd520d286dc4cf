import NetInfo from '@react-native-community/netinfo';
import { act } from '@testing-library/react-native';
import { useLocales } from 'expo-localization';
import * as Location from 'expo-location';
import { AccessibilityInfo, AppState, DeviceEventEmitter } from 'react-native';

import { flushUpdates } from './clock';
import { SEOUL } from './sources';

async function emitDeviceEvent(eventName, payload) {
  act(() => DeviceEventEmitter.emit(eventName, payload));
  await flushUpdates();
}

export function setLocationPermission(granted) {
  Location.requestForegroundPermissionsAsync.mockResolvedValue({ granted });
  Location.getForegroundPermissionsAsync.mockResolvedValue({ granted });
}

export function setPosition(coords) {
  Location.getCurrentPositionAsync.mockResolvedValue({ coords });
}

export function setDeviceLanguage(languageCode) {
  useLocales.mockReturnValue([{ languageCode }]);
}

export function setConnection(state) {
  return emitDeviceEvent('connectionChanged', state);
}

export function setColorScheme(colorScheme) {
  return emitDeviceEvent('appearanceChanged', { colorScheme });
}

export function setAppState(state) {
  return emitDeviceEvent('appState.change', state);
}

export function pressHardwareBack() {
  return emitDeviceEvent('hardwareBackPress');
}

export function getAnnouncements() {
  return [
    ...AccessibilityInfo.announceForAccessibility.mock.calls,
    ...AccessibilityInfo.announceForAccessibilityWithOptions.mock.calls,
  ].map(([text]) => text.trim());
}

/** An English, light-mode phone at Seoul City Hall, with location permission granted. */
export function resetDevice() {
  setDeviceLanguage('en');
  setLocationPermission(true);
  setPosition(SEOUL);
  Location.hasServicesEnabledAsync.mockResolvedValue(true);
  Location.getLastKnownPositionAsync.mockResolvedValue(null);
  DeviceEventEmitter.emit('appearanceChanged', { colorScheme: 'light' });
  NetInfo.addEventListener.mockImplementation((listener) => {
    const subscription = DeviceEventEmitter.addListener('connectionChanged', listener);
    return () => subscription.remove();
  });
  AppState.addEventListener.mockImplementation((eventName, listener) =>
    DeviceEventEmitter.addListener(`appState.${eventName}`, listener),
  );
}
