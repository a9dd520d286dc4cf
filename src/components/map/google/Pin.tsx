import { memo, type ReactElement } from 'react';

import { pinImage, pinLayer } from '../pinImages';
import type { MapMarker } from '../types';

import { ImageMarker } from './ImageMarker';

interface Props extends MapMarker {
  isSpoken: boolean;
  onPress: (id: string) => void;
}

/** Takes a marker's fields one by one, so that an equal copy does not draw it again. */
export const Pin = memo(function Pin({ isSpoken, onPress, ...marker }: Props): ReactElement {
  return (
    <ImageMarker
      at={marker}
      image={pinImage(marker)}
      layer={pinLayer(marker)}
      label={marker.label}
      isSpoken={isSpoken}
      onPress={() => onPress(marker.id)}
    />
  );
});
