import { useEffect } from 'react';

import { prepareForSearch, type SearchedNames } from '@/domain/search/prepareForSearch';
import { createPause } from '@/services/pause';

/** Long enough for the list to be drawn, and for the rest of its parts to arrive. */
const QUIET_MS = 1200;

/** Spells the names in Latin letters while the screen is idle, so that no keystroke has to. */
export function useSearchPreparation<T>(
  items: T | undefined,
  namesOf: (items: T) => SearchedNames,
): void {
  useEffect(() => {
    if (!items) return;
    const timer = setTimeout(() => void prepareForSearch(namesOf(items), createPause()), QUIET_MS);
    return () => clearTimeout(timer);
  }, [items, namesOf]);
}
