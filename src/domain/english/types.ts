/**
 * Korean spellings, separated by spaces, and their English, in which:
 * - `*` is where the words before it go (at the front, if not marked);
 * - a closing `+` puts them after "with" instead;
 * - `[pork]` gives way to a meat that the name states, and `{pork}` to seafood too;
 * - `~s` is a plural ending, dropped before another noun;
 * - `(…)` explains the word, and is dropped when another dish follows.
 */
export type GlossaryTable = Readonly<Record<string, string>>;

/** A `treat` is a drink or a dessert. */
export type WordKind =
  | 'dish'
  | 'treat'
  | 'method'
  | 'meat'
  | 'seafood'
  | 'vegetable'
  | 'flavour'
  | 'style'
  | 'filler'
  | 'unknown';

export interface Word {
  kind: WordKind;
  english: string;
}
