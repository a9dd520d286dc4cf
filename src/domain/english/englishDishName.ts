import { glossaryName } from './glossaryName';
import { romanise } from './romanise';

/** The glossary's name for a dish, else its romanisation. Null for a name without Hangul. */
export function englishDishName(menuName: string, matchedDishName: string | null): string | null {
  const romanised = romanise(menuName);
  return romanised === null ? null : (glossaryName(menuName, matchedDishName) ?? romanised);
}
