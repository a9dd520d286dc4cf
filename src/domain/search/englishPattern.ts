/** Other words for what the glossary says. */
const SYNONYMS = new Map([
  ['arugula', 'rocket'],
  ['bbq', 'barbecue'],
  ['boba', 'bubble'],
  ['chili', 'chilli'],
  ['donkatsu', 'cutlet'],
  ['donut', 'doughnut'],
  ['eggplant', 'aubergine'],
  ['hamburger', 'burger'],
  ['katsu', 'cutlet'],
  ['lasagna', 'lasagne'],
  ['pho', 'rice noodle soup'],
  ['prawn', 'shrimp'],
  ['ramen', 'ramyeon'],
  ['scallion', 'spring onion'],
  ['shrimp', 'prawn'],
  ['tonkatsu', 'cutlet'],
  ['topokki', 'tteokbokki'],
  ['yogurt', 'yoghurt'],
  ['zucchini', 'courgette'],
]);
const SYNONYM_FROM_LETTERS = 4;

/** Finds the start of an English word, or all of its singular. "hotpot" finds "hot pot". */
export function englishPattern(word: string): RegExp {
  const spaced = (text: string): string => text.split('').join('[ -]?');
  const singulars = /..s$/.test(word)
    ? [word.slice(0, -1), word.replace(/es$/, ''), word.replace(/ies$/, 'y')]
    : [];
  const synonyms = [...SYNONYMS].filter(
    ([other]) =>
      [word, ...singulars].includes(other) ||
      (word.length >= SYNONYM_FROM_LETTERS && other.startsWith(word)),
  );
  const forms = [
    spaced(word),
    ...singulars.map((singular) => `${spaced(singular)}\\b`),
    ...synonyms.map(([, glossaryWord]) => glossaryWord),
  ];
  return new RegExp(`\\b(?:${forms.join('|')})`, 'i');
}
