import { useEffect, useRef, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import MapView, { Circle, PROVIDER_GOOGLE, type LatLng as Coordinate } from 'react-native-maps';
import { useReducedMotion } from 'react-native-reanimated';

import { usePalette } from '@/theme/usePalette';

import { toBounds, toCoordinate, toCorners, toRegion } from './google/coordinates';
import { ImageMarker } from './google/ImageMarker';
import { mapColours } from './google/mapColours';
import { Pin } from './google/Pin';
import { pinUnderTap, type Viewport } from './google/pinUnderTap';
import { RegionShapes } from './google/RegionShapes';
import { tileStyle } from './google/tileStyle';
import { useScreenReader } from './google/useScreenReader';
import { useSteadyHandler } from './google/useSteadyHandler';
import { HIGHLIGHT_IMAGE, POSITION_IMAGE } from './pinImages';
import type { MapViewProps } from './types';

const PLAIN_FLAT_MAP = {
  moveOnMarkerPress: false,
  // `mapPadding` already includes the safe area, which iOS adds to it by default.
  paddingAdjustmentBehavior: 'automatic',
  pitchEnabled: false,
  rotateEnabled: false,
  showsBuildings: false,
  showsCompass: false,
  showsIndoors: false,
  showsMyLocationButton: false,
  toolbarEnabled: false,
  // Android reads this once, so dark mode comes from `customMapStyle`, which it applies live.
  userInterfaceStyle: 'light',
} as const;

interface Tap {
  nativeEvent: { coordinate: Coordinate; action?: string };
}

/** Fills its parent. */
export function GoogleMap(props: MapViewProps): ReactElement | null {
  const { camera, markers = [], highlight, userPosition, regions, circle, isStill } = props;
  const palette = usePalette();
  const colours = mapColours(palette);
  const isSpoken = useScreenReader();
  const isMotionReduced = useReducedMotion();
  const onMarkerPress = useSteadyHandler(props.onMarkerPress);
  const onRegionPress = useSteadyHandler(props.onRegionPress);

  const map = useRef<MapView>(null);
  const viewport = useRef<Viewport>({ view: camera, width: Infinity });
  const [firstCamera] = useState(camera);
  // Android says "ready" again on each return to the screen, which must not undo the user's pan.
  const [isReady, setIsReady] = useState(false);

  useEffect(() => {
    if (!isReady) return;
    const animated = camera !== firstCamera && !isMotionReduced;
    map.current?.fitToCoordinates(toCorners(camera), { animated });
  }, [camera, firstCamera, isMotionReduced, isReady]);

  function handleTap({ nativeEvent: { coordinate, action = 'press' } }: Tap): void {
    // Android reports a tap on an outline to the map as well.
    if (action !== 'press') return;
    const tap = { lat: coordinate.latitude, lng: coordinate.longitude };
    const pin = pinUnderTap(markers, tap, viewport.current);
    if (pin) onMarkerPress(pin.id);
    else props.onBackgroundPress?.();
  }

  // An Android map that is detached before `onMapReady` never draws its children afterwards.
  if (props.isHidden && !isReady) return null;

  return (
    <MapView
      {...PLAIN_FLAT_MAP}
      ref={map}
      provider={PROVIDER_GOOGLE}
      style={StyleSheet.absoluteFill}
      accessibilityLabel={props.label}
      customMapStyle={tileStyle(colours, regions !== undefined)}
      initialRegion={toRegion(firstCamera)}
      // Google fits the camera, places its logo and reports the region inside this padding.
      mapPadding={{ top: 0, right: 0, bottom: 0, left: 0, ...props.padding }}
      scrollEnabled={!isStill}
      zoomEnabled={!isStill}
      onLayout={({ nativeEvent }) => {
        viewport.current.width = nativeEvent.layout.width;
      }}
      onMapReady={() => setIsReady(true)}
      onMapLoaded={() => props.onTilesLoaded?.()}
      onRegionChangeComplete={(region) => {
        // A map with no size yet reports a single point.
        if (region.longitudeDelta === 0) return;
        viewport.current.view = toBounds(region);
        props.onViewChange?.(viewport.current.view);
      }}
      onPress={handleTap}
      onPoiClick={handleTap}
    >
      {regions && <RegionShapes regions={regions} isSpoken={isSpoken} onPress={onRegionPress} />}
      {circle && (
        <Circle
          center={toCoordinate(circle.centre)}
          radius={circle.radiusM}
          fillColor={colours.reach}
          strokeColor={palette.accent.fill}
          strokeWidth={2}
        />
      )}
      {userPosition && <ImageMarker at={userPosition} image={POSITION_IMAGE} />}
      {highlight && <ImageMarker at={highlight} image={HIGHLIGHT_IMAGE} />}
      {markers.map(({ id, lat, lng, kind, isStarred, label }) => (
        <Pin
          // Android can keep a marker's old image, so a new look is a new marker.
          key={`${id} ${kind} ${isStarred}`}
          {...{ id, lat, lng, kind, isStarred, label, isSpoken }}
          onPress={onMarkerPress}
        />
      ))}
    </MapView>
  );
}
