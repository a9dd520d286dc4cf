import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MapFrame } from '@/components/map/MapFrame';
import type { MapMarker } from '@/components/map/types';
import { useMarkers } from '@/components/map/useMarkers';
import { boundsAround } from '@/domain/geo/bounds';
import { pinOfPlace } from '@/domain/nearby/pins';
import type { RatedPlace } from '@/domain/rating/ratePlace';
import type { Destination } from '@/domain/travel/types';
import { WALKING_DISTANCE_M } from '@/domain/travel/walking';
import { useAppNavigation } from '@/navigation/routes';

const MARGIN = 1.12;

export function WalkingMap({
  destination,
  places,
}: {
  destination: Destination;
  places: RatedPlace[];
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const camera = useMemo(
    () => boundsAround(destination, WALKING_DISTANCE_M * MARGIN),
    [destination],
  );
  const circle = useMemo(
    () => ({ centre: destination, radiusM: WALKING_DISTANCE_M }),
    [destination],
  );
  const { pins, markers } = useMarkers(places, camera);
  const withCentre = useMemo((): MapMarker[] => {
    const { id, lat, lng, name } = destination;
    return [...markers, { id, lat, lng, label: name, kind: 'destination', isStarred: false }];
  }, [markers, destination]);

  const open = (id: string): void => {
    const pin = pinOfPlace(pins, id);
    if (pin) navigation.navigate('Place', { place: pin.lead.place });
  };
  return (
    <MapFrame
      aspectRatio={1}
      label={t('travel.walkMapLabel')}
      camera={camera}
      circle={circle}
      markers={withCentre}
      onMarkerPress={open}
    />
  );
}
