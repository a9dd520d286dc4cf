/** Words with a space between them: how the tables in knowledge/ keep a list on one line. */
export type Words = string;
export type WordTable = Readonly<Record<string, Words>>;

export function listOf(words: Words): string[] {
  return words.trim().split(/\s+/);
}

export function setOf(words: Words): Set<string> {
  return new Set(listOf(words));
}

/** From each listed word to the key that it is listed under. */
export function keysByWord(table: WordTable): Map<string, string> {
  const keys = new Map<string, string>();
  for (const [key, words] of Object.entries(table)) {
    for (const word of listOf(words)) keys.set(word, key);
  }
  return keys;
}

export function anyOf(words: Words, flags?: string): RegExp {
  const longestFirst = listOf(words).sort((a, b) => b.length - a.length);
  return new RegExp(longestFirst.join('|'), flags);
}

/** No dish name is longer, so longer endings are never looked up. */
const LONGEST_ENDING = 16;

/** The text itself, then its endings from the longest down. */
export function endingsOf(text: string): string[] {
  const endings = [text];
  for (let start = Math.max(1, text.length - LONGEST_ENDING); start < text.length; start++) {
    endings.push(text.slice(start));
  }
  return endings;
}

export interface FoundWord {
  word: string;
  start: number;
  end: number;
}

/** A small integer for two characters. Pairs that share one only cost a wasted look-up. */
function pairAt(text: string, index: number): number {
  return (text.charCodeAt(index) << 14) ^ text.charCodeAt(index + 1);
}

/** Finds words of two characters or more, the longest at each position. They may overlap. */
export function createWordFinder(known: ReadonlySet<string>): (text: string) => FoundWord[] {
  const longestByOpening = new Map<number, number>();
  known.forEach((word) => {
    const opening = pairAt(word, 0);
    longestByOpening.set(opening, Math.max(word.length, longestByOpening.get(opening) ?? 0));
  });

  return (text) => {
    const found: FoundWord[] = [];
    for (let start = 0; start < text.length - 1; start++) {
      const longest = longestByOpening.get(pairAt(text, start));
      if (longest === undefined) continue;
      for (let end = Math.min(start + longest, text.length); end > start + 1; end--) {
        const word = text.slice(start, end);
        if (!known.has(word)) continue;
        found.push({ word, start, end });
        break;
      }
    }
    return found;
  };
}
