import { SPELLINGS } from '@/domain/matching/knowledge/spellings';
import { listOf } from '@/domain/matching/words';

/** Variants multiply, so a query made of many such words gets only the nearest. */
const ENOUGH = 24;

const GROUPS = Object.entries(SPELLINGS).map((entry) =>
  listOf(entry.join(' ')).sort((a, b) => b.length - a.length),
);

/** The other ways in which the matcher would accept a folded text: 돈가스 and 돈카츠 for 돈까스. */
export function otherSpellings(folded: string): string[] {
  const texts = new Set([folded]);
  // This visits the texts that it adds, so two words in one query both vary.
  texts.forEach((text) => {
    for (const group of GROUPS) {
      if (texts.size >= ENOUGH) return;
      const found = group.find((spelling) => text.includes(spelling));
      if (found) group.forEach((spelling) => texts.add(text.replace(found, spelling)));
    }
  });
  return [...texts].slice(1);
}
