import type { TFunction } from 'i18next';

import { dotted } from '@/components/ui/wording';
import type { DishMatch } from '@/domain/matching/types';
import { isSnack } from '@/domain/rating/dish';
import { holdsForMedian, isSnackMenu, menuFlags, type Menu } from '@/domain/rating/menu';
import type { Concern } from '@/domain/scoring/constants';
import { flagsFor, type Flag } from '@/domain/scoring/flags';
import { shownScore, type Scores } from '@/domain/scoring/score';

/** Something that has to be read together with a score. */
export interface Caveat {
  text: string;
  kind: Flag['kind'] | 'note';
}

function flagCaveat(t: TFunction, flag: Flag): Caveat {
  const text =
    flag.kind === 'high'
      ? dotted(t(`score.high.${flag.nutrient}`), t('score.ofADay', { percent: flag.percentOfDay }))
      : t('score.unknown', { nutrient: t(`score.nutrient.${flag.nutrient}`) });
  return { text, kind: flag.kind };
}

function notes(t: TFunction, applies: { snack: boolean; tableSalt: boolean }): Caveat[] {
  return (['snack', 'tableSalt'] as const)
    .filter((note) => applies[note])
    .map((note) => ({ text: t(`score.${note}`), kind: 'note' }));
}

export function dishCaveats(
  t: TFunction,
  match: DishMatch,
  concerns: readonly Concern[],
): Caveat[] {
  return [
    ...flagsFor(match.food, concerns, isSnack(match)).map((flag) => flagCaveat(t, flag)),
    ...notes(t, { snack: isSnack(match), tableSalt: match.isSaltedAtTable }),
  ];
}

export function menuCaveats(
  t: TFunction,
  menu: Menu | null,
  concerns: readonly Concern[],
): Caveat[] {
  if (!menu?.scores) return [];
  const tableSalt = holdsForMedian(menu, (match) => match.isSaltedAtTable);
  return [
    ...menuFlags(menu, concerns).map((flag) => flagCaveat(t, flag)),
    ...notes(t, { snack: isSnackMenu(menu), tableSalt }),
  ];
}

export function spokenScore(t: TFunction, scores: Scores, concerns: readonly Concern[]): string {
  const { score, band } = shownScore(scores, concerns);
  return t('score.spoken', { score, band: t(`score.band.${band}`) });
}

/** Which concern gave the score that is shown. */
export function concernLabel(t: TFunction, scores: Scores, concerns: readonly Concern[]): string {
  const [first = '', second] = shownScore(scores, concerns).lowest.map((concern) =>
    t(`score.concern.${concern}`),
  );
  if (concerns.length === 1) return first;
  return second ? t('score.lowestTie', { first, second }) : t('score.lowest', { concern: first });
}

export function concernNames(t: TFunction, concerns: readonly Concern[]): string {
  return concerns.map((concern) => t(`score.concern.${concern}`)).join(' + ');
}
