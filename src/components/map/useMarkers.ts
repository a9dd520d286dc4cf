import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { hintSentence, verdict } from '@/components/place/wording';
import { spoken } from '@/components/ui/wording';
import type { Bounds } from '@/domain/geo/bounds';
import { groupIntoPins, pinKindOf, type Pin } from '@/domain/nearby/pins';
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
  const markers = useMemo(
    () =>
      pins.map(({ lead, places: { length } }): MapMarker => {
        const { id, lat, lng, name, category } = lead.place;
        const label = spoken(
          name,
          t(`place.category.${category}`),
          verdict(t, lead, concerns),
          lead.hint && hintSentence(t, lead.hint, concerns),
          length > 1 && t('map.others', { count: length - 1 }),
        );
        return {
          id,
          lat,
          lng,
          label,
          kind: pinKindOf(lead, concerns),
          isStarred: isStarred(lead.place),
        };
      }),
    [pins, concerns, isStarred, t],
  );
  return { pins, markers };
}
