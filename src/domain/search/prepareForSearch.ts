import { glossaryName } from '@/domain/english/glossaryName';
import type { Pause } from '@/domain/matching/types';

import { signKey, soundKey } from './searchKeys';

export interface SearchedNames {
  /** Those for `matchesName`. */
  names: readonly string[];
  /** Those for `matchesDish`: menu names and matched dish names alike. */
  dishNames: readonly string[];
}

/** Does in slices what the first Latin keystroke would do at once. Results are the same without. */
export async function prepareForSearch(
  { names, dishNames }: SearchedNames,
  pause: Pause,
): Promise<void> {
  for (const name of names) {
    soundKey(name);
    signKey(name);
    await pause();
  }
  for (const name of dishNames) {
    soundKey(name);
    glossaryName(name, null);
    await pause();
  }
}
