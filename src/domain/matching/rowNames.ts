import { memoize } from '@/domain/memoize';

import { FAMILY_ENDINGS } from './knowledge/productFamilies';
import { ROW_NAMES } from './knowledge/rows';
import { dishKey } from './normalise';
import { listOf } from './words';

const SPECIAL_NAMES = new Map(Object.entries(ROW_NAMES));
const EXTRA_ENDINGS = new Map(
  Object.entries(FAMILY_ENDINGS).map(([family, words]) => [family, listOf(words)]),
);
const BRACKETS = /\(([^()]*)\)/;

/** What the table files a row under: 국밥 for 국밥_순대국밥. */
export function familyOf(foodName: string): string {
  const end = foodName.indexOf('_');
  return end < 0 ? foodName : foodName.slice(0, end);
}

/** 닭볶음(닭갈비) and 리소토/리조또 each hold two names. The bracketed one is the commoner. */
export const familyNames = memoize((family: string): string[] => {
  const special = SPECIAL_NAMES.get(family);
  if (special) return listOf(special);
  if (!family.includes('(') && !family.includes('/')) return [dishKey(family)];
  const names = [BRACKETS.exec(family)?.[1] ?? '', ...family.replace(BRACKETS, '').split('/')];
  return names.map(dishKey).filter(Boolean);
});

/** How names in a family end, besides in the family's own name: 아메리카노 is a 커피. */
export function extraEndings(family: string): string[] {
  return EXTRA_ENDINGS.get(family) ?? [];
}

/** Says a shared part once: 도토리묵 and 묵무침 make 도토리묵무침, 순대국밥 and 국밥 make 순대국밥. */
function joinName(detail: string, head: string): string {
  for (let shared = head.length; shared > 0; shared--) {
    if (detail.endsWith(head.slice(0, shared))) return detail + head.slice(shared);
  }
  return detail + head;
}

/** What people call a row. They say the detail first: 게장_간장 is 간장게장. */
export function rowNames(foodName: string): string[] {
  const special = SPECIAL_NAMES.get(foodName.replaceAll(' ', ''));
  if (special) return listOf(special);

  const family = familyOf(foodName);
  const heads = familyNames(family);
  if (family === foodName) return heads;
  const detail = dishKey(foodName.slice(family.length + 1));
  if (extraEndings(family).some((ending) => detail.endsWith(ending))) return [detail];
  return heads.map((head) => joinName(detail, head));
}
