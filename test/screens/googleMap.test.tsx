import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { createInstance } from 'i18next';
import { I18nextProvider } from 'react-i18next';
import { AccessibilityInfo, Platform } from 'react-native';
import MapView, { Circle, Marker, Polygon } from 'react-native-maps';

import { GoogleMap } from '@/components/map/GoogleMap';
import { REGION_OUTLINES } from '@/domain/geo/outlines';
import { darkPalette, lightPalette } from '@/theme/palette';
import { PaletteContext } from '@/theme/usePalette';

const camera = { south: 37.5, west: 126.75, north: 37.75, east: 127.25 };
const region = { latitude: 37.625, longitude: 127, latitudeDelta: 0.25, longitudeDelta: 0.5 };
const stew = { id: 'a', lat: 37.6, lng: 127, kind: 'safe', isStarred: false, label: 'Stew house' };
const cafe = { ...stew, id: 'b', lng: 127.03, kind: 'unscored', label: 'Corner café' };
const regions = REGION_OUTLINES.map((outline) => ({ ...outline, label: outline.code }));

const i18n = createInstance();
const nativeMap = () => screen.getByLabelText('Map');
const tileRules = () => JSON.parse(nativeMap().props.customMapStyleString);
const tapAt = (longitude, action = 'press') =>
  fireEvent.press(nativeMap(), {
    nativeEvent: { action, coordinate: { latitude: 37.6, longitude } },
  });

function imageOf(label) {
  const { icon, image } = screen.getByLabelText(label).props;
  return JSON.stringify(Platform.OS === 'ios' ? icon : image);
}

function showMap(first = {}) {
  const element = ({ palette = lightPalette, ...props }) => (
    <I18nextProvider i18n={i18n}>
      <PaletteContext.Provider value={palette}>
        <GoogleMap label="Map" camera={camera} {...props} />
      </PaletteContext.Provider>
    </I18nextProvider>
  );
  render(element(first));
  fireEvent(nativeMap(), 'layout', { nativeEvent: { layout: { width: 400, height: 800 } } });
  fireEvent(nativeMap(), 'mapReady');
  return (changes) => screen.rerender(element({ ...first, ...changes }));
}

let fit;
beforeEach(async () => {
  await i18n.init({ lng: 'en', resources: {} });
  fit = jest.spyOn(MapView.prototype, 'fitToCoordinates').mockClear();
});

describe('pins', () => {
  test('every kind, starred or not, has an image of its own and no child view', () => {
    const bands = ['safe', 'moderate', 'caution'];
    const kinds = [...bands, ...bands.map((band) => `hint-${band}`), 'unscored', 'waiting'];
    const markers = kinds.flatMap((kind) => [
      { ...stew, kind, id: kind, label: kind },
      { ...stew, kind, id: `${kind}*`, label: `${kind}-starred`, isStarred: true },
    ]);
    showMap({ markers });

    for (const { label } of markers) {
      expect(imageOf(label)).toContain(`pins/${label}.png`);
      expect(screen.getByLabelText(label).children).toEqual([]);
    }
  });

  test('a new band replaces its marker, and equal copies of the others are not drawn again', () => {
    const update = showMap({ markers: [stew, cafe], onMarkerPress: () => {} });
    const before = screen.UNSAFE_getAllByType(Marker).map(({ instance }) => instance);
    const draw = jest.spyOn(Marker.prototype, 'render');

    update({ markers: [{ ...stew, kind: 'caution' }, { ...cafe }], onMarkerPress: () => {} });

    expect(imageOf('Stew house')).toContain('pins/caution.png');
    expect(draw).toHaveBeenCalledTimes(1);
    expect(before.includes(draw.mock.contexts[0])).toBe(false);
  });

  test('a press reaches the newest handler and does not bubble to the map', () => {
    const onMarkerPress = jest.fn();
    const stopPropagation = jest.fn();
    showMap({ markers: [stew, cafe], onMarkerPress: () => {} })({ onMarkerPress });

    fireEvent.press(screen.getByLabelText('Corner café'), { stopPropagation });

    expect(onMarkerPress.mock.calls).toEqual([['b']]);
    expect(stopPropagation).toHaveBeenCalled();
  });

  test('a tap within 22 points goes to the nearest pin, and one beyond to the background', () => {
    const presses = [];
    showMap({
      markers: [stew, cafe],
      onMarkerPress: (id) => presses.push(id),
      onBackgroundPress: () => presses.push('background'),
    });
    const degreesPerPoint = 0.5 / 400;

    for (const points of [-23, -21, 11, 13]) tapAt(stew.lng + points * degreesPerPoint);

    expect(presses).toEqual(['background', 'a', 'a', 'b']);
  });

  test('a pin has a title, and so a callout, only for a screen reader', async () => {
    showMap({ markers: [stew] });
    expect(screen.getByLabelText('Stew house').props.title).toBeUndefined();
    expect(screen.getByLabelText('Stew house').props.tappable).toBe(false);

    AccessibilityInfo.isScreenReaderEnabled.mockResolvedValueOnce(true);
    showMap({ markers: [stew] });
    await act(async () => {});
    expect(screen.getByLabelText('Stew house').props).toMatchObject({
      title: 'Stew house',
      tappable: true,
    });
  });
});

describe('the view', () => {
  test('fits the camera when ready and for each new object, but not on coming back', () => {
    const update = showMap({ padding: { top: 120, bottom: 90 } });
    const corners = [
      { latitude: 37.5, longitude: 126.75 },
      { latitude: 37.75, longitude: 127.25 },
    ];
    expect(nativeMap().props.mapPadding).toEqual({ top: 120, right: 0, bottom: 90, left: 0 });

    fireEvent(nativeMap(), 'mapReady');
    update({ markers: [stew] });
    expect(fit.mock.calls).toEqual([[corners, { animated: false }]]);

    update({ camera: { ...camera } });
    expect(fit).toHaveBeenLastCalledWith(corners, { animated: true });
  });

  test('reports loaded tiles, and each view that has a size', () => {
    const handlers = { onViewChange: jest.fn(), onTilesLoaded: jest.fn() };
    showMap(handlers);
    expect(handlers.onTilesLoaded).not.toHaveBeenCalled();

    const point = { ...region, latitudeDelta: 0, longitudeDelta: 0 };
    fireEvent(nativeMap(), 'regionChangeComplete', { nativeEvent: { region: point } });
    fireEvent(nativeMap(), 'regionChangeComplete', { nativeEvent: { region } });
    fireEvent(nativeMap(), 'mapLoaded');

    expect(handlers.onViewChange.mock.calls).toEqual([[camera]]);
    expect(handlers.onTilesLoaded).toHaveBeenCalledTimes(1);
  });

  test("dark mode restyles the live map, and Google's shops stay hidden", () => {
    const update = showMap();
    const { instance, props } = screen.UNSAFE_getByType(MapView);
    const landRed = () => parseInt(tileRules()[0].stylers[0].color.slice(1, 3), 16);
    expect(props.provider).toBe('google');
    expect(landRed()).toBeGreaterThan(200);

    update({ palette: darkPalette });

    expect(landRed()).toBeLessThan(50);
    expect(screen.UNSAFE_getByType(MapView).instance).toBe(instance);
    expect(tileRules()).toContainEqual({
      featureType: 'poi.business',
      stylers: [{ visibility: 'off' }],
    });
  });

  test('a still map draws its circle and takes no gestures', () => {
    showMap({ isStill: true, circle: { centre: stew, radiusM: 800 } });

    expect(nativeMap().props).toMatchObject({ scrollEnabled: false, zoomEnabled: false });
    expect(screen.UNSAFE_getByType(Circle).props).toMatchObject({
      center: { latitude: 37.6, longitude: 127 },
      radius: 800,
    });
  });
});

describe('regions', () => {
  test('all 17 open from their outlines and their labels, and never as background', () => {
    const handlers = { onRegionPress: jest.fn(), onBackgroundPress: jest.fn() };
    showMap({ regions, ...handlers });

    for (const outline of screen.UNSAFE_getAllByType(Polygon)) {
      expect(outline.props.tappable).toBe(true);
      fireEvent.press(outline, { stopPropagation() {} });
    }
    expect(new Set(handlers.onRegionPress.mock.calls.flat()).size).toBe(17);

    for (const { code } of regions) {
      fireEvent.press(screen.getByLabelText(code), { stopPropagation() {} });
      expect(handlers.onRegionPress).toHaveBeenLastCalledWith(code);
    }
    tapAt(127, 'polygon-press');
    expect(handlers.onBackgroundPress).not.toHaveBeenCalled();
  });

  test('South Jeolla leaves a hole for Gwangju', () => {
    showMap({ regions: regions.filter(({ code }) => code === 'jeonnam') });

    const rim = screen.UNSAFE_getAllByType(Polygon).flatMap(({ props }) => props.holes.flat());
    expect(rim).toContainEqual({
      latitude: expect.closeTo(35.1, 1),
      longitude: expect.closeTo(126.8, 1),
    });
  });

  test("labels follow the app's language", async () => {
    showMap({ regions });
    for (const language of ['ko', 'en']) {
      await act(() => i18n.changeLanguage(language));
      for (const { code } of regions) expect(imageOf(code)).toContain(`${language}/${code}.png`);
    }
  });
});
