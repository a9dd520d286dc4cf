import { Fragment, memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Polygon } from 'react-native-maps';

import type { RegionCode } from '@/domain/geo/regions';
import type { Language } from '@/domain/language';
import { usePalette } from '@/theme/usePalette';

import type { MapRegion } from '../types';

import { toCoordinate } from './coordinates';
import { ImageMarker } from './ImageMarker';
import { ISLAND_LABELS } from './islandLabels';
import { REGION_LABEL_IMAGES } from './regionLabelImages';
import { REGION_LOOKS } from './regionLook';

interface Props {
  regions: MapRegion[];
  isSpoken: boolean;
  onPress: (code: RegionCode) => void;
}

export const RegionShapes = memo(function RegionShapes({
  regions,
  isSpoken,
  onPress,
}: Props): ReactElement[] {
  const { card } = usePalette();
  const language = useTranslation().i18n.language as Language;

  const islandMarkers = ISLAND_LABELS.map(({ position, anchorX, images }) => (
    <ImageMarker
      key={`${position.lng} ${language}`}
      at={position}
      anchorX={anchorX}
      image={images[language]}
    />
  ));
  const regionShapes = regions.map(({ code, label, polygons }) => (
    <Fragment key={code}>
      {polygons.map(({ outer, holes }, index) => (
        <Polygon
          key={index}
          coordinates={outer.map(toCoordinate)}
          holes={holes.map((hole) => hole.map(toCoordinate))}
          fillColor={REGION_LOOKS[code].fill}
          strokeColor={card}
          strokeWidth={0.75}
          tappable
          onPress={(event) => {
            event.stopPropagation();
            onPress(code);
          }}
        />
      ))}
      <ImageMarker
        key={language}
        at={REGION_LOOKS[code].labelAt}
        anchorX={REGION_LOOKS[code].labelAnchor}
        image={REGION_LABEL_IMAGES[language][code]}
        label={label}
        isSpoken={isSpoken}
        isTappable
        onPress={() => onPress(code)}
      />
    </Fragment>
  ));
  return [...regionShapes, ...islandMarkers];
});
