import { isDish, phrase } from '@/domain/english/phrase';
import { readWords } from '@/domain/english/readWords';
import { romaniseSyllables } from '@/domain/english/romanise';
import { plainText } from '@/domain/matching/normalise';
import { memoize } from '@/domain/memoize';

const RUN = /[가-힣]+|[a-z]+|\d+/g;

/** Guidebooks add these to a name: "Gyeongbokgung Palace". */
const KINDS_OF_SIGHT = Object.entries({
  beach: /해수욕장|해변/,
  festival: /축제|페스티벌/,
  market: /시장/,
  museum: /박물관|미술관/,
  palace: /궁(?![가-힣])/,
  park: /공원/,
  temple: /^[가-힣]{2,3}사(?![가-힣])/,
  tower: /타워/,
  village: /마을/,
});

const alone = memoize((syllable: string) => romaniseSyllables(syllable).join(''));

/** A name as spoken, then syllable by syllable: 물냉면 is mullaengmyeon, yet holds naengmyeon. */
export const soundKey = memoize((name: string) => {
  const spoken = [''];
  const spelled = [' '];
  for (const run of plainText(name).toLowerCase().match(RUN) ?? []) {
    const isHangul = run >= '가';
    spoken.push(isHangul ? romaniseSyllables(run).join('-') : run);
    spelled.push(isHangul ? run.split('').map(alone).join('-') : run);
  }
  return spoken.concat(spelled).join('-');
});

/** English for the dishes and the kind of sight that a sign names. */
export const signKey = memoize((name: string) => {
  const plain = plainText(name);
  const dishes = readWords(plain).flatMap((word, at, words) =>
    isDish(word) ? [phrase(words.slice(0, at + 1)) ?? phrase([word])] : [],
  );
  const kinds = KINDS_OF_SIGHT.filter((kind) => kind[1].test(plain));
  return [...dishes, ...kinds.map(([english]) => english)].join(', ');
});
