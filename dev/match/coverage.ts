import type { Matcher } from '@/domain/matching/types';
import { mergePlaces } from '@/domain/places/merge';
import { sourceOf, STORE_SOURCE } from '@/domain/places/sourceIds';
import { createRater } from '@/domain/rating/ratePlace';

import type { DataSet } from '../data/dataSet';
import { parseCuratedPlaces, parseStores } from '../data/parseRecords';

function share(label: string, part: number, whole: number): string {
  return `${label}: ${part} of ${whole} (${(whole && (100 * part) / whole).toFixed(1)}%)`;
}

/** How much of a data set the app has something to say about. */
export function coverage(matcher: Matcher, data: DataSet): string[] {
  const rate = createRater(matcher, true);
  const withMenus = parseCuratedPlaces(data).filter(({ details }) => details?.menuText);
  const stores = parseStores(data);
  const listed = mergePlaces(withMenus, stores)
    .filter(({ sourceIds }) => sourceIds.some((id) => sourceOf(id) === STORE_SOURCE))
    .map(rate);
  const scored = listed.filter(({ scores }) => scores).length;
  const hinted = listed.filter(({ hint }) => hint).length;
  return [
    share(
      'Places with a registered menu that get a score',
      withMenus.filter((place) => rate(place).scores).length,
      withMenus.length,
    ),
    share('Listed places that get a score', scored, listed.length),
    share('Listed places that get a score or a hint', scored + hinted, listed.length),
  ];
}
