import type { ReactElement } from 'react';
import { Platform, type ImageRequireSource } from 'react-native';
import { Marker } from 'react-native-maps';

import type { LatLng } from '@/domain/geo/distance';

import { toCoordinate } from './coordinates';

interface Props {
  at: LatLng;
  image: ImageRequireSource;
  layer?: number;
  anchorX?: number;
  label?: string;
  /** Google speaks only a marker's title, and a title opens a callout, so others get none. */
  isSpoken?: boolean;
  /** iOS only. When false, a tap falls through to whatever lies under the marker. */
  isTappable?: boolean;
  onPress?: () => void;
}

export function ImageMarker({
  at,
  image,
  layer = 0,
  anchorX = 0.5,
  label,
  isSpoken = false,
  isTappable = isSpoken,
  onPress,
}: Props): ReactElement {
  return (
    <Marker
      // On iOS `image` wraps the bitmap in a view, and Android has no `icon`.
      {...(Platform.OS === 'ios' ? { icon: image } : { image })}
      coordinate={toCoordinate(at)}
      anchor={{ x: anchorX, y: 0.5 }}
      zIndex={layer}
      accessibilityLabel={label}
      title={isSpoken ? label : undefined}
      tappable={isTappable}
      tracksViewChanges={false}
      stopPropagation
      onPress={onPress}
    />
  );
}
