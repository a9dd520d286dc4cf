import type { Category } from '@/domain/places/types';
import { MAX_SCORE } from '@/domain/scoring/constants';
import { scoreDish } from '@/domain/scoring/score';

import { lowestBy } from './collections';
import { asSimilar, type DishBook } from './dishBook';
import { ALCOHOL } from './knowledge/dishKinds';
import { CLOSING_WORDS, SET_WORDS } from './knowledge/menuWords';
import { dishKey } from './normalise';
import { withoutPortions } from './portionWords';
import { readDish } from './readDish';
import type { DishMatch } from './types';
import { anyOf, endingsOf, setOf } from './words';

const SETS = setOf(SET_WORDS);
const CLOSINGS = setOf(CLOSING_WORDS);
const ALCOHOLIC = anyOf(ALCOHOL);
const BRACKETED = /[([{<【][^()[\]{}<>【】]*(?:[)\]}>】]|$)/g;
const JOINER = /[+&]/;
const LIST_MARK = /[/,&]/;
/** As in 돈가스 B or 초밥세트2. */
const MENU_MARK = /^[a-z\d]$/;

function canLead({ course }: DishMatch): boolean {
  return course === 'meal' || course === 'sweet';
}

/** Takes off closing words such as 정식 until a dish is left. */
function readPart(
  book: DishBook,
  part: string,
  category: Category,
  note: string,
): DishMatch | null {
  const match = readDish(book, part, category, note);
  if (match && match.course !== 'side') return match;
  const closing = endingsOf(part).find(
    (ending) => SETS.has(ending) || CLOSINGS.has(ending) || MENU_MARK.test(ending),
  );
  if (closing === undefined || closing === part) return match;
  const main = readPart(book, part.slice(0, -closing.length), category, note);
  if (!SETS.has(closing)) return match ?? main;
  // 보리밥정식 is a table full of dishes, and the rice says nothing about them.
  return main && canLead(main) ? asSimilar(main) : match;
}

/** A combination is at least as heavy as its heaviest part, so that part stands for it. */
function readParts(book: DishBook, text: string, category: Category, note = ''): DishMatch | null {
  if (!JOINER.test(text)) return readPart(book, dishKey(text), category, note);

  const parts = text.split(JOINER).map(dishKey).filter(Boolean);
  const matches = parts.flatMap((part) => readPart(book, part, category, note) ?? []);
  const isWhollyKnown = matches.length === parts.length;
  const mains = isWhollyKnown ? matches : matches.filter(canLead);
  const [heaviest] = lowestBy(mains, ({ food }) => scoreDish(food)?.general ?? MAX_SCORE);
  return asSimilar(heaviest ?? null);
}

/** A fancy name may be explained in brackets: 황제탕(갈비탕). */
function readNote(book: DishBook, note: string, category: Category): DishMatch | null {
  const match = LIST_MARK.test(note) ? null : readParts(book, note, category);
  return match?.course === 'side' ? null : asSimilar(match);
}

function readName(book: DishBook, menuName: string, category: Category): DishMatch | null {
  const text = withoutPortions(menuName);
  const note = text.match(BRACKETED)?.join(' ');
  // What looks like a size or a note can belong to the name: 소 불고기, (바지락)칼국수.
  const exact = note || text !== menuName ? book(dishKey(menuName)) : null;
  if (exact?.closeness === 'same') return exact;
  if (!note) return readParts(book, text, category);
  return (
    readParts(book, text.replace(BRACKETED, ' '), category, dishKey(note)) ??
    readNote(book, note, category)
  );
}

export function matchMenuName(
  book: DishBook,
  menuName: string,
  category: Category,
): DishMatch | null {
  const match = readName(book, menuName, category);
  return match?.course === 'drink' && ALCOHOLIC.test(dishKey(menuName)) ? null : match;
}
