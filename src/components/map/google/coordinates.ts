import type { LatLng as Coordinate, Region } from 'react-native-maps';

import { centreOf, type Bounds } from '@/domain/geo/bounds';
import type { LatLng } from '@/domain/geo/distance';

export function toCoordinate({ lat, lng }: LatLng): Coordinate {
  return { latitude: lat, longitude: lng };
}

export function toCorners({ south, west, north, east }: Bounds): Coordinate[] {
  return [
    { latitude: south, longitude: west },
    { latitude: north, longitude: east },
  ];
}

export function toRegion(bounds: Bounds): Region {
  return {
    ...toCoordinate(centreOf(bounds)),
    latitudeDelta: bounds.north - bounds.south,
    longitudeDelta: bounds.east - bounds.west,
  };
}

export function toBounds({ latitude, longitude, latitudeDelta, longitudeDelta }: Region): Bounds {
  return {
    south: latitude - latitudeDelta / 2,
    west: longitude - longitudeDelta / 2,
    north: latitude + latitudeDelta / 2,
    east: longitude + longitudeDelta / 2,
  };
}
