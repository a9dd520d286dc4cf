import { useMemo } from 'react';

import { contains, type Bounds } from '@/domain/geo/bounds';
import { regionsTouching } from '@/domain/geo/outlines';
import type { RegionCode } from '@/domain/geo/regions';
import { snapToTiles, tilesCovering, type Tile } from '@/domain/geo/tiles';
import { mergePlaces } from '@/domain/places/merge';
import { STORE_SOURCE, TOUR_SOURCE } from '@/domain/places/sourceIds';
import type { Survey } from '@/domain/places/survey';
import { combineLoads, hasLoaded, type LoadState } from '@/hooks/loadState';
import { useServices } from '@/hooks/useServices';

import { useListings } from './useListings';
import { useSavedTiles } from './useSavedTiles';

interface Plan {
  bounds: Bounds;
  /** Null when the view is too wide to search: then only what is saved is shown. */
  tiles: Tile[] | null;
  regions: RegionCode[];
}

export interface Surveyed {
  survey: Survey;
  load: LoadState;
  isTooWide: boolean;
  /** The lists that decide which menus to ask for have all answered or failed. */
  areMenuListsIn: boolean;
}

const NOWHERE: Plan = { bounds: { south: 0, west: 0, north: 0, east: 0 }, tiles: [], regions: [] };

function planFor(view: Bounds | null): Plan {
  if (!view) return NOWHERE;
  const bounds = snapToTiles(view);
  const regions = regionsTouching(bounds);
  return { bounds, regions, tiles: regions.length > 0 ? tilesCovering(view) : [] };
}

/** Every source's places in and around the view, merged. */
export function useSurvey(view: Bounds | null): Surveyed {
  const { resources, sources } = useServices();
  const { bounds, tiles, regions } = useMemo(() => planFor(view), [view]);
  const cityLists = useMemo(
    () => sources.places.cityLists.filter(({ region }) => regions.includes(region)),
    [sources, regions],
  );
  const isTooWide = tiles === null;
  const savedTiles = useSavedTiles(isTooWide ? bounds : null);

  // These two come first in the queue of calls, since they lead to the coloured pins.
  const tour = useListings(
    regions.map((region) => resources.tourRestaurants(region)),
    isTooWide,
  );
  const cities = useListings(
    cityLists.map((city) => resources.cityList(city)),
    isTooWide,
  );
  const stores = useListings(
    (tiles ?? savedTiles).map((tile) => resources.storeTile(tile)),
    isTooWide,
  );

  const places = useMemo(() => {
    const curated = [...tour.lists, ...cities.lists].flatMap(({ items }) =>
      items.filter((place) => contains(bounds, place)),
    );
    return mergePlaces(
      curated,
      stores.lists.flatMap(({ items }) => items),
    );
  }, [bounds, tour.lists, cities.lists, stores.lists]);

  const [hasTour, hasCities, hasStores] = [tour, cities, stores].map(
    ({ load }) => !isTooWide && hasLoaded(load),
  );
  const survey = useMemo(
    (): Survey => ({
      bounds,
      places,
      completeSources: [
        ...(hasTour ? [TOUR_SOURCE] : []),
        ...(hasCities ? cityLists.map(({ region }) => region) : []),
        ...(hasStores ? [STORE_SOURCE] : []),
      ],
      mayList: (sourceId) =>
        [...tour.lists, ...cities.lists, ...stores.lists].some(
          ({ items, skippedIds }) =>
            skippedIds.some((id) => id === null || id === sourceId) ||
            items.some(({ id }) => id === sourceId),
        ),
    }),
    [
      bounds,
      places,
      hasTour,
      hasCities,
      hasStores,
      cityLists,
      tour.lists,
      cities.lists,
      stores.lists,
    ],
  );

  return {
    survey,
    isTooWide,
    load: combineLoads(stores.load, tour.load, cities.load),
    areMenuListsIn: !tour.load.isLoading && !cities.load.isLoading,
  };
}
