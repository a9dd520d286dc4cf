import './map.css';

import L from 'leaflet';
import {
  useCallback,
  useEffect,
  useMemo,
  useState,
  type CSSProperties,
  type ReactElement,
} from 'react';
import { useTranslation } from 'react-i18next';

import { mapColours } from '@/components/map/google/mapColours';
import { useSteadyHandler } from '@/components/map/google/useSteadyHandler';
import { HIGHLIGHT_IMAGE, POSITION_IMAGE } from '@/components/map/pinImages';
import type { MapViewProps } from '@/components/map/types';
import type { Language } from '@/domain/language';
import { usePalette } from '@/theme/usePalette';

import { createMap } from './createMap';
import { Ground } from './ground';
import { createDecorativeMarker } from './imageMarker';
import { PinLayer } from './pinLayer';
import { regionLayer } from './regionLayer';
import { Viewport } from './viewport';

interface Parts {
  map: L.Map;
  viewport: Viewport;
  ground: Ground;
  pins: PinLayer;
}

function useLayer(map: L.Map | undefined, layer: L.Layer | null | undefined): void {
  useEffect(() => {
    if (!map || !layer) return;
    layer.addTo(map);
    return () => void layer.remove();
  }, [map, layer]);
}

/** Stands in for the Google map in a browser. It fills its parent and asks no host for anything. */
export function BrowserMap(props: MapViewProps): ReactElement {
  const { camera, markers, highlight, userPosition, regions, circle, isStill = false } = props;
  const { top = 0, bottom = 0 } = props.padding ?? {};
  const palette = usePalette();
  const colours = mapColours(palette);
  const language = useTranslation().i18n.language as Language;

  const onViewChange = useSteadyHandler(props.onViewChange);
  const onMarkerPress = useSteadyHandler(props.onMarkerPress);
  const onRegionPress = useSteadyHandler(props.onRegionPress);
  const onBackgroundPress = useSteadyHandler<void>(props.onBackgroundPress);
  const onTilesLoaded = useSteadyHandler<void>(props.onTilesLoaded);

  const [{ map, viewport, ground, pins }, setParts] = useState<Partial<Parts>>({});
  const mount = useCallback(
    (container: HTMLDivElement) => {
      const created = createMap(container, isStill);
      const pinLayer = new PinLayer(created, onMarkerPress);
      created.on('click', (event) => {
        if (!pinLayer.handleClick(event)) onBackgroundPress();
      });
      setParts({
        map: created,
        viewport: new Viewport(created, onViewChange),
        ground: new Ground(created, onTilesLoaded),
        pins: pinLayer,
      });
      return () => void created.remove();
    },
    [isStill, onBackgroundPress, onMarkerPress, onTilesLoaded, onViewChange],
  );

  useEffect(() => viewport?.pad({ top, bottom }), [viewport, top, bottom]);
  useEffect(() => viewport?.show(camera), [viewport, camera]);
  useEffect(() => pins?.show(markers ?? []), [pins, markers]);
  useEffect(() => ground?.restyle({ colours, language }), [ground, colours, language]);

  const outlines = useMemo(
    () =>
      regions && regionLayer(regions, { language, border: palette.card, onPress: onRegionPress }),
    [regions, language, palette, onRegionPress],
  );
  const reach = useMemo(
    () =>
      circle &&
      L.circle(circle.centre, {
        radius: circle.radiusM,
        color: palette.accent.fill,
        weight: 2,
        fillColor: colours.reach,
        fillOpacity: 1,
        interactive: false,
      }),
    [circle, palette, colours],
  );
  const dot = useMemo(
    () => userPosition && createDecorativeMarker(userPosition, POSITION_IMAGE),
    [userPosition],
  );
  const ring = useMemo(
    () => highlight && createDecorativeMarker(highlight, HIGHLIGHT_IMAGE),
    [highlight],
  );
  useLayer(map, outlines);
  useLayer(map, reach);
  useLayer(map, dot);
  useLayer(map, ring);

  const variables = {
    '--focus': palette.text,
    '--label': colours.label,
    '--padding-bottom': `${bottom}px`,
  } as CSSProperties;

  return (
    <div
      ref={mount}
      className="browser-map"
      role="region"
      aria-label={props.label}
      style={variables}
    />
  );
}
