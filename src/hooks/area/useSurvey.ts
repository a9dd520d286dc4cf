import { useMemo } from 'react';

import type { Bounds } from '@/domain/geo/bounds';
import { regionsTouching } from '@/domain/geo/outlines';
import type { RegionCode } from '@/domain/geo/regions';
import { snapToTiles, tilesCovering, type Tile } from '@/domain/geo/tiles';
import { createSurvey, type Survey } from '@/domain/places/survey';
import { combineLoads, type LoadState } from '@/hooks/loadState';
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
  const cityLists = sources.places.cityLists.filter(({ region }) => regions.includes(region));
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

  const survey = useMemo(
    () => createSurvey(bounds, { tour: tour.given, cities: cities.given, stores: stores.given }),
    [bounds, tour.given, cities.given, stores.given],
  );
  return {
    survey,
    isTooWide,
    load: combineLoads(stores.load, tour.load, cities.load),
    areMenuListsIn: !tour.load.isLoading && !cities.load.isLoading,
  };
}
