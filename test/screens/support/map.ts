import { fireEvent, screen, within } from '@testing-library/react-native';
import { Platform } from 'react-native';
import MapView from 'react-native-maps';

import { flushUpdates } from './clock';

const MAP_LABEL = /^Map of |^음식점 지도$/;

/** The native map of the visible screen. */
export function getMap() {
  return screen.getByLabelText(MAP_LABEL);
}

/** react-native-maps renders no children until the native map emits `mapReady`. */
export function emitMapReady() {
  for (const map of screen.queryAllByLabelText(MAP_LABEL)) fireEvent(map, 'mapReady');
}

/** The image name of each pin by place name, such as `{ 가람식당: 'safe' }`. */
export function getPinImages() {
  const pins = within(getMap()).queryAllByLabelText(/, /);
  return Object.fromEntries(
    pins.map(({ props }) => {
      const [placeName] = props.accessibilityLabel.split(', ');
      const imageSource = JSON.stringify(Platform.OS === 'ios' ? props.icon : props.image);
      const [, imageName] = imageSource.match(/pins\/([\w-]+)\.png/);
      return [placeName, imageName];
    }),
  );
}

export async function pressMapFeature(feature) {
  fireEvent.press(feature, { stopPropagation() {} });
  await flushUpdates();
}

export function pressPin(place) {
  return pressMapFeature(within(getMap()).getByLabelText(place.name, { exact: false }));
}

/** Asserts on the centre of the bounds that the app last sent to the native map. */
export function expectMapCentre({ latitude, longitude }) {
  const [[southWest, northEast]] = MapView.prototype.fitToCoordinates.mock.lastCall;
  expect((southWest.latitude + northEast.latitude) / 2).toBeCloseTo(latitude, 4);
  expect((southWest.longitude + northEast.longitude) / 2).toBeCloseTo(longitude, 4);
}

export async function panMap(centre) {
  const region = { ...centre, latitudeDelta: 0.012, longitudeDelta: 0.01 };
  fireEvent(getMap(), 'regionChangeComplete', { nativeEvent: { region } });
  await flushUpdates();
}
