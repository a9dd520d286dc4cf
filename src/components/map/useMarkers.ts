import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { hintSentence, verdict } from '@/components/place/wording';
import { spoken } from '@/components/ui/wording';
import type { Bounds } from '@/domain/geo/bounds';
import { groupIntoPins, pinKindOf, type Pin } from '@/domain/nearby/pins';
import { memoize } from '@/domain/memoize';
import type { RatedPlace } from '@/domain/rating/ratePlace';
import { useConcerns } from '@/hooks/useConcerns';
import { useIsStarred } from '@/hooks/useStars';

import type { MapMarker } from './types';

/** A marker's id is that of the place that leads its pin. */
export function useMarkers(
  places: readonly RatedPlace[],
  view: Bounds,
): { pins: Pin[]; markers: MapMarker[] } {
  const { t } = useTranslation();
  const concerns = useConcerns();
  const isStarred = useIsStarred();
  const pins = useMemo(() => groupIntoPins(places, view, isStarred), [places, view, isStarred]);
  // Translation is most of a marker's cost, and filters keep showing the same places.
  const getPlaceLabel = useMemo(
    () =>
      memoize((rated: RatedPlace) =>
        spoken(
          rated.place.name,
          t(`place.category.${rated.place.category}`),
          verdict(t, rated, concerns),
          rated.hint && hintSentence(t, rated.hint, concerns),
        ),
      ),
    [concerns, t],
  );
  const getOthersLabel = useMemo(() => memoize((count: number) => t('map.others', { count })), [t]);
  const markers = useMemo(
    () =>
      pins.map(({ lead, places: { length } }): MapMarker => {
        const { id, lat, lng } = lead.place;
        const label = spoken(getPlaceLabel(lead), length > 1 && getOthersLabel(length - 1));
        return {
          id,
          lat,
          lng,
          label,
          kind: pinKindOf(lead, concerns),
          isStarred: isStarred(lead.place),
        };
      }),
    [pins, concerns, isStarred, getPlaceLabel, getOthersLabel],
  );
  return { pins, markers };
}
