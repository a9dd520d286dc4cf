import { TABLES } from './glossary/tables';
import { isFlesh } from './phrase';
import type { Word } from './types';

const UNKNOWN: Word = { kind: 'unknown', english: '' };
const COST = { word: 2, syllable: 3, unknown: 5 };
/** Other short words turn up by chance inside names: the 소 of 소문난 is not beef. */
const UNMISTAKABLE = '닭꿩빵떡';

interface Piece {
  word: Word;
  start: number;
  end: number;
  /** Of the best reading of the text up to `end`. */
  cost: number;
}

let endings: Map<string, Word | null> | undefined;

/** Every word, and null for each shorter ending of one, so that a look-up knows when to stop. */
function indexEndings(): Map<string, Word | null> {
  const index = new Map<string, Word | null>();
  for (const [kind, table] of TABLES) {
    for (const [spellings, english] of Object.entries(table)) {
      for (const korean of spellings.split(' ')) {
        index.set(korean, { kind, english });
        for (let at = 1; at < korean.length && !index.has(korean.slice(at)); at++) {
          index.set(korean.slice(at), null);
        }
      }
    }
  }
  return index;
}

/** The reading that explains the most in the fewest words: 해물 + 냉면, not 해 + 물냉면. */
function cut(text: string, breaks: number[]): Piece[] {
  endings ??= indexEndings();
  const bestTo: (Piece | undefined)[] = [undefined];
  for (let end = 1; end <= text.length; end++) {
    const skipped = (bestTo[end - 1]?.cost ?? 0) + COST.unknown;
    let best: Piece = { word: UNKNOWN, start: end - 1, end, cost: skipped };
    for (let start = end - 1; start >= 0; start--) {
      const word = endings.get(text.slice(start, end));
      if (word === undefined) break;
      const cost = (bestTo[start]?.cost ?? 0) + (end - start > 1 ? COST.word : COST.syllable);
      if (!word || cost > best.cost) continue;
      const straddles = !breaks.includes(start) && breaks.some((at) => at > start && at < end);
      if (!straddles) best = { word, start, end, cost };
    }
    bestTo.push(best);
  }
  const pieces: Piece[] = [];
  for (let piece = bestTo[text.length]; piece; piece = bestTo[piece.start]) pieces.push(piece);
  return pieces.reverse();
}

/** The glossary's words in the Hangul of a text, in order, with what lies between as unknown. */
export function readWords(text: string): Word[] {
  const breaks = [0];
  let hangul = '';
  for (const run of text.match(/[가-힣]+/g) ?? []) {
    hangul += run;
    breaks.push(hangul.length);
  }
  return cut(hangul, breaks).map(({ word, start, end }, at, pieces) => {
    const follows = pieces[at - 1]?.word === UNKNOWN && !breaks.includes(start);
    const precedes = pieces[at + 1]?.word === UNKNOWN && !breaks.includes(end);
    const isChance =
      end - start === 1
        ? (follows || precedes) && !UNMISTAKABLE.includes(hangul.charAt(start))
        : end - start === 2 && precedes && (follows || !isFlesh(word));
    return isChance ? UNKNOWN : word;
  });
}
