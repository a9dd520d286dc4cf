import { parseArgs } from 'node:util';

import { glossaryName } from '@/domain/english/glossaryName';
import { groupBy } from '@/domain/matching/collections';

import { readDataSet } from '../data/dataSet';
import { listMatchedEntries, type Entry } from './entries';

const USAGE = 'Usage: npm run -s glossary -- --data DIR';
const TARGET_PERCENT = 85;
const GAPS_SHOWN = 15;

/** Prints the share of entries that have a glossary name, and returns it as a percentage. */
function report(label: string, entries: Entry[]): number {
  const gaps = entries.filter(({ menuName, dishName }) => !glossaryName(menuName, dishName));
  const named = entries.length - gaps.length;
  const percent = entries.length && (100 * named) / entries.length;
  console.log(`${label}: ${named} of ${entries.length} named (${percent.toFixed(1)}%)`);
  [...groupBy(gaps, ({ menuName }) => menuName)]
    .sort(([, a], [, b]) => b.length - a.length)
    .slice(0, GAPS_SHOWN)
    .forEach(([name, { length }]) => console.log(`${String(length).padStart(6)}  ${name}`));
  return percent;
}

async function run(): Promise<void> {
  const { values } = parseArgs({ options: { data: { type: 'string' } } });
  if (!values.data) throw new Error(USAGE);

  const { menus, chains, table } = await listMatchedEntries(readDataSet(values.data));
  if (menus.length === 0) throw new Error(`No menu in ${values.data} matches its dish table.`);
  const percent = report('Matched menu entries', menus);
  report('Chain products', chains);
  report('Other dishes in the table', table);
  if (percent < TARGET_PERCENT) {
    throw new Error(`The glossary names under ${TARGET_PERCENT}% of the matched menu entries.`);
  }
}

run().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
