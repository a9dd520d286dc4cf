import type { Word, WordKind } from './types';

const INGREDIENTS: WordKind[] = ['meat', 'seafood', 'vegetable'];
const MEAT_SLOT = /([[{])(.*?)[\]}]/;
const EXPLANATION = / \(.*\)/;
const PLURAL = /~e?s/g;
const MAX_STYLES = 2;

const isIngredient = (word: Word | undefined): boolean => !!word && INGREDIENTS.includes(word.kind);
const singular = (english: string): string => english.replace(PLURAL, '');
const says = (text: string, part: string): boolean =>
  ` ${singular(text)} `.includes(` ${singular(part)} `);

export const isDish = ({ kind }: Word): boolean => kind === 'dish' || kind === 'treat';
export const isFlesh = ({ kind }: Word): boolean => kind === 'meat' || kind === 'seafood';

/** Moves the meat that the name states, if any, from the words before into the word's slot. */
function fillMeat({ kind, english }: Word, before: Word[]): Word {
  const slot = MEAT_SLOT.exec(english);
  if (!slot) return { kind, english };
  const kinds = before.map((word) => word.kind);
  const at = kinds.lastIndexOf(slot[1] === '{' && !kinds.includes('meat') ? 'seafood' : 'meat');
  const stated = at < 0 ? undefined : before.splice(at, 1)[0]?.english;
  return { kind, english: english.replace(MEAT_SLOT, singular(stated ?? slot[2] ?? '')).trim() };
}

/** Menus say things twice (한돈 돼지갈비): only the fuller word stays. */
function withoutRepeats(words: Word[]): Word[] {
  return words.filter(
    (word, at) =>
      !words.some(({ english }, other) =>
        english === word.english ? other < at : says(english, word.english),
      ),
  );
}

function list(words: Word[]): string {
  return withoutRepeats(words)
    .map((word, at, all) => {
      if (at === all.length - 1) return word.english;
      const english = word.english.replace(EXPLANATION, '');
      if (!isIngredient(word) || !isIngredient(all[at + 1])) return singular(english);
      return english + (isIngredient(all[at + 2]) ? ',' : ' and');
    })
    .join(' ');
}

function describe(dish: string, before: Word[]): string {
  const bare = dish.replace(EXPLANATION, '');
  let details = list(before.filter(({ english }) => !says(bare, english))).replace(EXPLANATION, '');
  if (says(bare, 'soup')) details = details.replace(/ (?:soup|stew)$/, '');
  if (!details) return dish.replace(/\* | [*+]$/, '');
  if (dish.endsWith('+')) return dish.replace('+', `with ${details}`);
  if (dish.endsWith('*')) return dish.replace('*', details);
  return dish.includes('*') ? dish.replace('*', singular(details)) : `${singular(details)} ${dish}`;
}

/** English for words that end in a dish, or null when they do not say what the dish is. */
export function phrase(words: Word[]): string | null {
  const nouns = words.filter(({ kind }) => kind !== 'style' && kind !== 'filler');
  const head = nouns[nouns.length - 1];
  if (!head || head.kind === 'unknown' || head.kind === 'flavour') return null;
  // An animal in the name of a latte is a mascot or a misreading.
  if (head.kind === 'treat' && nouns.some(isFlesh)) return null;

  let read: Word[] = [];
  for (const [at, noun] of nouns.entries()) {
    if (noun.kind === 'unknown') continue;
    const isLast = at === nouns.length - 1;
    if (noun.kind === 'method' && (read.length === 0 || nouns[at - 1]?.kind === 'unknown')) {
      if (isLast) return null;
      continue;
    }
    const { kind, english } = fillMeat(noun, read);
    if (kind === 'method' || (isDish(noun) && isLast)) {
      read = [{ kind, english: describe(english, read) }];
    } else {
      read.push({ kind, english: isDish(noun) ? describe(english, []) : english });
    }
  }

  const dish = list(read);
  const styles = words.filter(({ kind, english }) => kind === 'style' && !says(dish, english));
  return `${list(withoutRepeats(styles).slice(-MAX_STYLES))} ${dish}`
    .replace(/~/g, '')
    .replace(/ +/g, ' ')
    .replace(/\b(\w+) \1\b/g, '$1')
    .trim();
}
