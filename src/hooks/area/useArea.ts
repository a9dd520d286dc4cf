import { useMemo } from 'react';

import { centreOf, contains, type Bounds } from '@/domain/geo/bounds';
import { distanceM, nearestFirst } from '@/domain/geo/distance';
import { isMenuPending } from '@/domain/places/sourceIds';
import type { Place } from '@/domain/places/types';
import { combineLoads, type LoadState } from '@/hooks/loadState';
import { useFoodTableSync, useIsTableRestoring } from '@/hooks/useFoodTable';

import { useMenuLoad, type MenuLoad } from './useMenus';
import { useSurvey } from './useSurvey';
import { useSurveyWithMenus } from './useSurveyWithMenus';

const NO_PLACES: Place[] = [];

export interface Area {
  /** Those on every tile that the view touches, so some lie outside it. */
  places: Place[];
  load: LoadState;
  isTooWide: boolean;
  menus: MenuLoad;
}

/** The places of a view, with menus fetched outwards from its middle, to the radius if given. */
export function useArea(view: Bounds | null, radiusM = Infinity): Area {
  useFoodTableSync();
  const { survey, load, isTooWide, areMenuListsIn } = useSurvey(view);
  const wantingMenus = useMemo(() => {
    if (!view) return [];
    const centre = centreOf(view);
    const inView = survey.places.filter(
      (place) =>
        isMenuPending(place) && contains(view, place) && distanceM(centre, place) <= radiusM,
    );
    return nearestFirst(inView, centre, (place) => place);
  }, [survey.places, view, radiusM]);

  const menus = useMenuLoad(wantingMenus, areMenuListsIn && !isTooWide);
  const { places } = useSurveyWithMenus(survey);
  // Withheld until the cached table is ready, so that each pin is drawn once, in its final colour.
  const isRestoring = useIsTableRestoring();
  return {
    places: isRestoring ? NO_PLACES : places,
    isTooWide,
    menus,
    load: view && !isRestoring ? combineLoads(load, menus.load) : { ...load, isLoading: true },
  };
}
