import { distanceM } from '@/domain/geo/distance';
import { foldText } from '@/domain/matching/normalise';

import type { Place } from './types';

/** Sources put one shop at its door, its building or its lot. */
export const SAME_PLACE_M = 100;
/** A name that only begins or ends like another needs to be closer. */
const SIMILAR_NAME_M = 40;
const MIN_SHARED_START = 3;
/** Longer than 칼국수 or 해장국, in which the names of unrelated neighbours end. */
const MIN_SHARED_END = 5;
/** Store listings often hold only part of the name, which suffices at the same entrance. */
const PARTIAL_NAME_M = 10;
const MIN_PARTIAL_NAME_LENGTH = 2;
/** Names that describe a type of shop and so identify none. */
const GENERIC_NAME = /^(카페|커피|식당|분식|치킨|김밥|국수|칼국수|국밥|해장국|베이커리|본점)$/;

const COMPANY_WORDS = /주식회사|유한회사|합자회사|농업회사법인|영농조합법인|㈜/g;
const BRACKETED = /\([^()]*\)|\[[^[\]]*\]/g;
const BRANCH = /\s+\S+점$|본점$/;
const PUNCTUATION = /[!-/:-@[-`{-~·ㆍ‘’]/g;

const coreNames = new WeakMap<Place, string[]>();

/** With and without its last word, since one source may write the branch and another not. */
function coreNamesOf(place: Place): string[] {
  let names = coreNames.get(place);
  if (!names) {
    const strip = (name: string): string =>
      foldText(name).replace(COMPANY_WORDS, '').replace(BRACKETED, '').replace(PUNCTUATION, '');
    const name = place.name.trim();
    names = [strip(name), strip(name.replace(BRANCH, ''))].filter(Boolean);
    coreNames.set(place, names);
  }
  return names;
}

/** The largest distance at which names `a` and `b` denote one place, or -1 if they never do. */
function getMaxMatchDistanceM(a: string, b: string): number {
  if (a === b) return SAME_PLACE_M;
  const [short, long] = a.length < b.length ? [a, b] : [b, a];
  const isAlike =
    (short.length >= MIN_SHARED_START && long.startsWith(short)) ||
    (short.length >= MIN_SHARED_END && long.endsWith(short));
  if (isAlike) return SIMILAR_NAME_M;
  const isPartialName =
    short.length >= MIN_PARTIAL_NAME_LENGTH && long.includes(short) && !GENERIC_NAME.test(short);
  return isPartialName ? PARTIAL_NAME_M : -1;
}

/** The candidate that is, by name and distance, the same real place: the likest, then the nearest. */
export function findNamesake<T extends Place>(place: Place, candidates: readonly T[]): T | null {
  let best: { candidate: T; reach: number; metres: number } | null = null;
  for (const candidate of candidates) {
    const metres = distanceM(place, candidate);
    if (metres > SAME_PLACE_M) continue;
    let reach = -1;
    for (const ours of coreNamesOf(place)) {
      for (const theirs of coreNamesOf(candidate))
        reach = Math.max(reach, getMaxMatchDistanceM(ours, theirs));
    }
    if (metres > reach) continue;
    if (!best || reach > best.reach || (reach === best.reach && metres < best.metres)) {
      best = { candidate, reach, metres };
    }
  }
  return best?.candidate ?? null;
}

export function sharesId(a: Place, b: Place): boolean {
  return a.sourceIds.some((id) => b.sourceIds.includes(id));
}
