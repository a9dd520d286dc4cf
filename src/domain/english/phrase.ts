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

/** Moves the meat that the name states, if any, from the words before into the word's slot. */
function fillMeat({ kind, english }: Word, before: Word[]): Word {
  const slot = MEAT_SLOT.exec(english);
  if (!slot) return { kind, english };
  const fits = (word: Word): boolean =>
    word.kind === 'meat' || (word.kind === 'seafood' && slot[1] === '{');
  const at = before.map(fits).lastIndexOf(true);
  const stated = at < 0 ? undefined : before.splice(at, 1)[0]?.english;
  const meat = stated ?? slot[2] ?? '';
  return { kind, english: english.replace(MEAT_SLOT, singular(meat)).trim() };
}

function list(words: Word[]): string {
  return words
    .map((word, at) => {
      if (!isIngredient(word) || !isIngredient(words[at + 1])) return word.english;
      return word.english + (isIngredient(words[at + 2]) ? ',' : ' and');
    })
    .join(' ');
}

function describe(template: string, before: Word[], isLast: boolean): string {
  const dish = template.replace(' +', '');
  const bare = dish.replace(EXPLANATION, '');
  const details = list(
    before
      .map(({ kind, english }) => ({ kind, english: english.replace(EXPLANATION, '') }))
      .filter(({ english }) => !says(bare, english)),
  );
  if (!details) return dish.replace('*', '').replace(/ +/g, ' ').trim();
  if (dish.endsWith('*')) return dish.replace('*', details);
  if (dish.includes('*')) return dish.replace('*', singular(details));
  return dish !== template && isLast ? `${dish} with ${details}` : `${singular(details)} ${dish}`;
}

/** English for words that end in a dish, or null when they do not say what the dish is. */
export function phrase(words: Word[]): string | null {
  const styles = words.filter(({ kind }) => kind === 'style').map(({ english }) => english);
  const nouns = words.filter(({ kind }) => kind !== 'style' && kind !== 'filler');
  const head = nouns[nouns.length - 1];
  if (!head || head.kind === 'unknown' || head.kind === 'flavour') return null;

  let read: Word[] = [];
  for (const [at, noun] of nouns.entries()) {
    if (noun.kind === 'unknown') continue;
    const isLast = at === nouns.length - 1;
    if (noun.kind === 'method' && (read.length === 0 || nouns[at - 1]?.kind === 'unknown')) {
      if (isLast) return null;
      continue;
    }
    const word = fillMeat(noun, read);
    if (word.kind === 'dish' || word.kind === 'method') {
      read = [{ kind: 'dish', english: describe(word.english, read, isLast) }];
    } else {
      read.push(word);
    }
  }

  const dish = list(read);
  const leading = [...new Set(styles)].filter((style) => !says(dish, style)).slice(-MAX_STYLES);
  return [...leading, dish]
    .join(' ')
    .replace(/~/g, '')
    .replace(/ +/g, ' ')
    .replace(/\b(\w+) \1\b/g, '$1');
}
