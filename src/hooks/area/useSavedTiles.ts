import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { centreOf, overlaps, type Bounds } from '@/domain/geo/bounds';
import { nearestFirst } from '@/domain/geo/distance';
import { MAX_TILES_PER_SEARCH, tileOfKey, type Tile } from '@/domain/geo/tiles';
import { useServices } from '@/hooks/useServices';
import { STORE_TILE_PREFIX } from '@/services/resources';

/** Keeps a city-wide view about as quick as a street, however much is saved. */
const MAX_SAVED_TILES = 2 * MAX_TILES_PER_SEARCH;

/** The tiles already on the device that lie nearest the middle of a view too wide to search. */
export function useSavedTiles(wideView: Bounds | null): Tile[] {
  const { cache } = useServices();
  const { data: keys } = useQuery({
    queryKey: ['savedTiles'],
    queryFn: () => cache.keys(STORE_TILE_PREFIX),
    enabled: wideView !== null,
  });
  return useMemo(() => {
    if (!wideView || !keys) return [];
    const inView = keys
      .map((key) => tileOfKey(key.slice(STORE_TILE_PREFIX.length)))
      .filter(({ bounds }) => overlaps(bounds, wideView));
    return nearestFirst(inView, centreOf(wideView), ({ bounds }) => centreOf(bounds)).slice(
      0,
      MAX_SAVED_TILES,
    );
  }, [keys, wideView]);
}
