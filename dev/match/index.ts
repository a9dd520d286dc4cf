import { join } from 'node:path';
import { text } from 'node:stream/consumers';
import { parseArgs } from 'node:util';

import { buildMatcher } from '@/domain/matching/buildMatcher';

import { readDataSet } from '../data/dataSet';
import { readJsonLines } from '../data/jsonLines';
import { parseFoods } from '../data/parseRecords';
import { answer } from './answer';
import { coverage } from './coverage';
import { parseQuestions } from './questions';

const USAGE = 'Usage: npm run -s match -- --data DIR [--coverage] < questions.jsonl';

async function run(): Promise<string[]> {
  const { values } = parseArgs({
    options: { data: { type: 'string' }, coverage: { type: 'boolean' } },
  });
  if (!values.data) throw new Error(USAGE);

  const tablePath = join(values.data, 'dishes.jsonl');
  const foods = parseFoods({ dishes: readJsonLines(tablePath) });
  if (foods.length === 0) throw new Error(`${tablePath} has no usable rows.`);
  const matcher = await buildMatcher(foods, async () => {});

  if (values.coverage) return coverage(matcher, readDataSet(values.data));
  const questions = parseQuestions(await text(process.stdin));
  return questions.map((question) => JSON.stringify(answer(matcher, question)));
}

run().then(
  (lines) => lines.forEach((line) => console.log(line)),
  (error: Error) => {
    console.error(error.message);
    process.exitCode = 1;
  },
);
