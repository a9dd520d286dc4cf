import { LIMITS } from '@/domain/limits';
import { foldText, plainText } from '@/domain/matching/normalise';

import { dishKey, signKey, soundKey } from './searchKeys';
import { soundPattern } from './soundPattern';
import { writtenPattern } from './writtenPattern';

export interface Search {
  /** For places, sights and festivals. */
  matchesName(name: string): boolean;
  matchesDish(menuName: string, matchedDishName: string | null): boolean;
}

/** Compiles the query once, to be tried on thousands of names. Null for a blank query. */
export function createSearch(query: string): Search | null {
  const plain = plainText(query).trim().slice(0, LIMITS.searchLength).toLowerCase();
  if (!plain) return null;
  const written = new RegExp(writtenPattern(foldText(plain)), 'i');
  const words = /^[a-z\d\s'’,()&-]+$/.test(plain) ? plain.match(/[a-z\d]+/g) : null;
  if (!words) {
    return {
      matchesName: (name) => written.test(name),
      matchesDish: (name, matched) => written.test(name) || (!!matched && written.test(matched)),
    };
  }
  const sound = soundPattern(words.join(''));
  const english = words.map((word) => new RegExp(`\\b${word.replace(/(...)s$/, '$1')}`, 'i'));
  const means = (key: string): boolean => english.every((word) => word.test(key));
  const isDish = (name: string): boolean => sound.test(soundKey(name)) || means(dishKey(name));
  return {
    matchesName: (name) => written.test(name) || sound.test(soundKey(name)) || means(signKey(name)),
    matchesDish: (name, matched) =>
      written.test(name) || isDish(name) || (!!matched && isDish(matched)),
  };
}
