import { useIsFocused } from '@react-navigation/native';
import { useEffect, useMemo } from 'react';

import { isMenuPending } from '@/domain/places/sourceIds';
import { reviseStars } from '@/domain/places/stars';
import type { Survey } from '@/domain/places/survey';
import { useStars } from '@/hooks/useStars';
import { useAppDispatch } from '@/store/hooks';
import { starsRevised } from '@/store/stars';

import { useMenuJoin, useSavedMenus } from './useMenus';

/** Stars learn only from areas that the user opened anyway, so that no request gives one away. */
function useStarRevision(survey: Survey): void {
  const dispatch = useAppDispatch();
  const stars = useStars();
  // Two screens' surveys can merge a place at their edge differently, and would take turns for ever.
  const isFocused = useIsFocused();
  useEffect(() => {
    const revised = isFocused ? reviseStars(stars, survey) : [];
    if (revised.length > 0) dispatch(starsRevised(revised));
  }, [dispatch, isFocused, stars, survey]);
}

/** The survey with every known menu in its place. The stars in it are brought up to date. */
export function useSurveyWithMenus(bare: Survey): Survey {
  const withMenu = useMenuJoin();
  useSavedMenus(useMemo(() => bare.places.filter(isMenuPending), [bare.places]));
  const places = useMemo(() => bare.places.map(withMenu), [bare.places, withMenu]);
  const survey = useMemo(() => ({ ...bare, places }), [bare, places]);
  useStarRevision(survey);
  return survey;
}
