import { glossaryName } from '@/domain/english/glossaryName';
import { memoise } from '@/domain/english/memoise';
import { readWords } from '@/domain/english/readWords';
import { romaniseSyllables } from '@/domain/english/romanise';
import { plainText } from '@/domain/matching/normalise';

const alone = memoise((syllable) => romaniseSyllables(syllable).join(''));

/** A name as spoken, then syllable by syllable: 물냉면 is mullaengmyeon, yet holds naengmyeon. */
export const soundKey = memoise((name) => {
  let spoken = '';
  let spelled = '';
  for (const run of plainText(name)
    .toLowerCase()
    .match(/[가-힣]+|[a-z]+|\d+/g) ?? []) {
    const isHangul = run >= '가';
    spoken += `-${isHangul ? romaniseSyllables(run).join('-') : run}`;
    spelled += `-${isHangul ? run.split('').map(alone).join('-') : run}`;
  }
  return spoken === spelled ? spoken : `${spoken} ${spelled}`;
});

export const signKey = memoise((name) =>
  readWords(plainText(name))
    .filter(({ kind }) => kind === 'dish')
    .map(({ english }) => english)
    .join(' '),
);

export const dishKey = memoise((name) => glossaryName(name, null) ?? '');
