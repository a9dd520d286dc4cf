import { useMemo } from 'react';

import { boundsAround } from '@/domain/geo/bounds';
import { SAME_PLACE_M } from '@/domain/places/samePlace';
import { isMenuPending } from '@/domain/places/sourceIds';
import { lookUp, type Survey } from '@/domain/places/survey';
import type { Place } from '@/domain/places/types';
import type { RatedPlace } from '@/domain/rating/ratePlace';

import { useMenuJoin, useMenuLoad } from './area/useMenus';
import { useSurvey } from './area/useSurvey';
import { useSurveyWithMenus } from './area/useSurveyWithMenus';
import { combineLoads, type LoadState } from './loadState';
import { useFoodTableSync, useRater } from './useFoodTable';

function currentOr(copy: Place, survey: Survey): Place {
  const found = lookUp(copy, survey);
  return typeof found === 'string' ? copy : found;
}

/** Shows the copy at once, and today's record of the place as soon as its area has loaded. */
export function usePlace(copy: Place): { rated: RatedPlace; load: LoadState } {
  useFoodTableSync();
  const rate = useRater();
  const withMenu = useMenuJoin();
  const { survey, load } = useSurvey(useMemo(() => boundsAround(copy, SAME_PLACE_M), [copy]));

  const wantingMenu = useMemo(() => {
    // The copy's own menu is set aside, so that a star is refreshed exactly as any place is.
    const listed = lookUp({ ...copy, details: null }, survey);
    return [typeof listed === 'string' ? copy : listed].filter(isMenuPending);
  }, [copy, survey]);
  const menu = useMenuLoad(wantingMenu, true);

  const surveyWithMenus = useSurveyWithMenus(survey);
  const place = useMemo(() => currentOr(copy, surveyWithMenus), [copy, surveyWithMenus]);
  // The copy stands in for the lists, so nothing is missing when they are.
  return {
    rated: rate(withMenu(place)),
    load: { ...combineLoads(menu.load, load), missing: 'none' },
  };
}
