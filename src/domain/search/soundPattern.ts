/** What a typed spelling can stand for in Revised Romanisation, where `-` starts a syllable. */
const ANYWHERE: Record<string, string> = {
  kk: 'k-?[kg]',
  gg: 'g-?g|k-?[kg]',
  tt: 't-?[td]',
  dd: 'dd|t-?[td]',
  pp: 'p-?[pb]',
  bb: 'bb|p-?[pb]',
  jj: 'jj?',
  ch: 'ch',
  sh: 'sh?',
  oo: 'o-?o|u',
  woo: 'woo|u',
  g: 'g|kk|k\\b',
  d: 'd|tt|t\\b',
  b: 'b|pp|p\\b',
  k: 'kk?',
  t: 'tt?',
  p: 'pp?',
  j: 'jj?',
  s: 'ss?',
  l: '[lr]',
  r: '[lr]',
  u: 'u|eo',
};

/** Older spellings (kimchi, pulgogi, chapchae) use these letters, though not after a vowel. */
const UNVOICED: Record<string, string> = { k: 'g', t: 'd', p: 'b', ch: 'jj?' };

const SPELLING = /woo|kk|gg|tt|dd|pp|bb|jj|ch|sh|oo|./g;

/** Finds lower-case letters and digits, from the start of a syllable, in a `soundKey`. */
export function soundPattern(letters: string): RegExp {
  const spellings: string[] = letters.match(SPELLING) ?? [];
  const patterns = spellings.map((spelling, at) => {
    const voiced = /[aeiou]/.test(spellings[at - 1] ?? '') ? undefined : UNVOICED[spelling];
    return `(?:${ANYWHERE[spelling] ?? spelling}${voiced ? `|${voiced}` : ''})`;
  });
  return new RegExp(`-${patterns.join('-?')}`);
}
