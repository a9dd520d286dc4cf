import { useMemo, useState } from 'react';

import { centreOf, contains } from '@/domain/geo/bounds';
import {
  filterPlaces,
  NO_FILTER,
  searchedNames,
  searchPlaces,
  type PlaceFilter,
} from '@/domain/nearby/filter';
import type { Viewpoint } from '@/domain/nearby/placeLists';
import type { RatedPlace } from '@/domain/rating/ratePlace';
import { useArea, type Area } from '@/hooks/area/useArea';
import { useConcerns } from '@/hooks/useConcerns';
import { useSearch, type SearchState } from '@/hooks/useSearch';
import { useSearchPreparation } from '@/hooks/useSearchPreparation';
import { useIsStarred } from '@/hooks/useStars';
import { useWarmedRater } from '@/hooks/useWarmedRater';

import { useMapCamera, type MapCamera } from './useMapCamera';

export interface Nearby extends SearchState {
  map: MapCamera;
  area: Area;
  filter: PlaceFilter;
  setFilter: (filter: PlaceFilter) => void;
  showAll: () => void;
  inView: RatedPlace[];
  /** Those in view that pass the search and the chips. */
  shown: RatedPlace[];
  viewpoint: Viewpoint;
  /** With no position, distances are from the middle of the map. */
  isFromCentre: boolean;
}

/** Each step is remembered apart, so that a chip or a keystroke repeats only its own. */
export function useNearby(mapAspect: number): Nearby {
  const map = useMapCamera(mapAspect);
  const area = useArea(map.searched);
  const [filter, setFilter] = useState(NO_FILTER);
  const { query, setQuery, search } = useSearch();
  const isStarred = useIsStarred();
  const concerns = useConcerns();

  const { view } = map;
  const placesInView = useMemo(
    () => area.places.filter((place) => contains(view, place)),
    [area.places, view],
  );
  const rate = useWarmedRater(placesInView);
  const inView = useMemo(() => placesInView.map(rate), [placesInView, rate]);
  useSearchPreparation(inView, searchedNames);
  const found = useMemo(() => searchPlaces(inView, search), [inView, search]);
  const shown = useMemo(() => filterPlaces(found, filter, isStarred), [found, filter, isStarred]);

  const position = map.whereabouts?.position;
  const viewpoint = useMemo(
    () => ({ from: position ?? centreOf(view), concerns }),
    [position, view, concerns],
  );
  const showAll = (): void => {
    setFilter(NO_FILTER);
    setQuery('');
  };
  return {
    map,
    area,
    filter,
    setFilter,
    query,
    setQuery,
    search,
    showAll,
    inView,
    shown,
    viewpoint,
    isFromCentre: !position,
  };
}
