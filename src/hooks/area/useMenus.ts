import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useCallback, useEffect, useMemo, useRef, useSyncExternalStore } from 'react';

import { contentIdOf } from '@/domain/places/sourceIds';
import type { Place } from '@/domain/places/types';
import { loadStateOf, type LoadState } from '@/hooks/loadState';
import { useServices } from '@/hooks/useServices';
import { MENUS_PER_BATCH } from '@/services/menuShelf';

const placesWithMenus = new WeakMap<Place, Place>();

/** Gives a place its menu, if that has loaded. The result keeps its identity, and so its rating. */
export function useMenuJoin(): (place: Place) => Place {
  const { menus } = useServices();
  const menusById = useSyncExternalStore(menus.subscribe, menus.getState);
  return useCallback(
    (place) => {
      const details = place.details ? null : menusById.get(contentIdOf(place) ?? '')?.value;
      if (!details) return place;
      const known = placesWithMenus.get(place);
      const joined = known?.details === details ? known : { ...place, details };
      placesWithMenus.set(place, joined);
      return joined;
    },
    [menusById],
  );
}

function idsOf(places: readonly Place[]): string[] {
  return places.flatMap((place) => contentIdOf(place) ?? []);
}

/** Brings in the menus that are saved on the device. */
export function useSavedMenus(places: readonly Place[]): void {
  const { menus } = useServices();
  useEffect(() => void menus.restore(idsOf(places)), [menus, places]);
}

export interface MenuLoad {
  load: LoadState;
  /** How many of the places' menus are missing or due for a refresh. */
  dueCount: number;
  loadMore: () => void;
}

/** Fetches one batch of menus, from the start of the list, and further batches on demand. */
export function useMenuLoad(places: readonly Place[], isReady: boolean): MenuLoad {
  const { menus } = useServices();
  const ids = useMemo(() => idsOf(places), [places]);
  const idsWantingMore = useRef<string[] | null>(null);

  const query = useQuery({
    queryKey: ['menus', ids.join()],
    queryFn: async ({ signal }) => {
      await menus.restore(ids);
      // A view whose first batch is saved has been seen, and costs nothing to see again.
      const isWanted =
        idsWantingMore.current === ids || ids.slice(0, MENUS_PER_BATCH).some(menus.isDue);
      if (isWanted) await menus.fetchBatch(ids, signal);
      idsWantingMore.current = null;
      return null;
    },
    enabled: useIsFocused() && isReady && ids.length > 0,
    gcTime: 0,
  });

  const dueCount = ids.filter(menus.isDue).length;
  const load = loadStateOf(isReady && dueCount > 0 ? [query] : []);
  const areAllCached = ids.every((id) => menus.getState().has(id));
  return {
    load: areAllCached ? { ...load, missing: 'none' } : load,
    dueCount,
    loadMore: () => {
      idsWantingMore.current = ids;
      void query.refetch();
    },
  };
}
