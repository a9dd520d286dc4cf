import L from 'leaflet';

import { ISLAND_LABELS } from '@/components/map/google/islandLabels';
import { REGION_LABEL_IMAGES } from '@/components/map/google/regionLabelImages';
import { REGION_LOOKS } from '@/components/map/google/regionLook';
import type { MapRegion } from '@/components/map/types';
import type { RegionCode } from '@/domain/geo/regions';
import type { Language } from '@/domain/language';

import { createDecorativeMarker, imageButton, imageIcon } from './imageMarker';

interface Options {
  language: Language;
  border: string;
  onPress: (code: RegionCode) => void;
}

/** An outline takes clicks, and its label is the region's one button. */
export function regionLayer(regions: MapRegion[], { language, border, onPress }: Options): L.Layer {
  const islandMarkers = ISLAND_LABELS.map(({ position, anchorX, images }) =>
    createDecorativeMarker(position, images[language], anchorX),
  );
  const regionShapes = regions.flatMap(({ code, label, polygons }) => {
    const { fill, labelAt, labelAnchor } = REGION_LOOKS[code];
    const outline = L.polygon(
      polygons.map(({ outer, holes }) => [outer, ...holes]),
      {
        color: border,
        weight: 0.75,
        fillColor: fill,
        fillOpacity: 1,
        smoothFactor: 0.4,
        bubblingMouseEvents: false,
      },
    ).on('click', () => onPress(code));
    const name = imageButton(labelAt, {
      icon: imageIcon(REGION_LABEL_IMAGES[language][code], labelAnchor),
      label,
      data: { region: code },
      onPress: () => onPress(code),
    });
    return [outline, name];
  });
  return L.layerGroup([...regionShapes, ...islandMarkers]);
}
