import type { TFunction } from 'i18next';

import { spokenScore } from '@/components/score/wording';
import { dotted } from '@/components/ui/wording';
import { LIMITS } from '@/domain/limits';
import type { ScoredDish } from '@/domain/rating/dish';
import { scoreRange, type Menu } from '@/domain/rating/menu';
import type { RatedPlace } from '@/domain/rating/ratePlace';
import type { Concern } from '@/domain/scoring/constants';
import { lowestScore } from '@/domain/scoring/score';
import { formatNumber } from '@/i18n/format';

/** The score, or why there is none. What has not loaded yet is never called "Not scored". */
export function verdict(
  t: TFunction,
  { scores, status }: RatedPlace,
  concerns: readonly Concern[],
): string {
  if (scores) return spokenScore(t, scores, concerns);
  return status === 'menuWaiting' || status === 'tableWaiting'
    ? t(`place.status.${status}`)
    : t('score.notScored');
}

export function hintSentence(t: TFunction, hint: ScoredDish, concerns: readonly Concern[]): string {
  return t('place.hint', { dish: hint.name, score: lowestScore(hint.scores, concerns) });
}

function coverage(t: TFunction, menu: Menu, concerns: readonly Concern[]): string {
  const { low, high } = scoreRange(menu, concerns);
  return dotted(
    t('place.coverage', { scored: menu.scored.length, count: menu.dishes.length }),
    low < high && t('place.range', { low, high }),
  );
}

/** What the score rests on, or what stands in place of a menu, a line each. */
export function basisLines(
  t: TFunction,
  { menu, hint, status }: RatedPlace,
  concerns: readonly Concern[],
): string[] {
  if (menu) {
    const origin = menu.brand
      ? t('place.chainMenu', { brand: menu.brand })
      : t('place.registeredMenu');
    return status === 'tableWaiting' ? [origin] : [origin, coverage(t, menu, concerns)];
  }
  if (hint) return [hintSentence(t, hint, concerns)];
  if (status === 'menuTooLong')
    return [t('place.status.menuTooLong', { limit: formatNumber(LIMITS.menuTextLength) })];
  return status === 'noMenu' ? [t('place.status.noMenu')] : [];
}
