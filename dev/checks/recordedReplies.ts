import assert from 'node:assert/strict';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { basename, join } from 'node:path';

import { createSources } from '@/services/providers/createSources';

import { readDataSet, type Row } from '../data/dataSet';
import { REPLY_CHECKS } from './replies/replyChecks';
import { startReplyServer } from './replies/replyServer';
import { ROW_CHECKS } from './replies/rowChecks';

function rowsOf(body: string): Row[] {
  let rows: Row[] = [];
  JSON.parse(body, (key, value: unknown) => {
    if (/^items?$/.test(key) && Array.isArray(value)) rows = value;
    return value;
  });
  return rows;
}

async function report(name: string, check: () => Promise<void> | string): Promise<void> {
  try {
    console.log(`ok    ${name}${(await check()) ?? ''}`);
  } catch (error) {
    console.error(`FAIL  ${name}\n${String(error)}`);
    process.exitCode = 1;
  }
}

async function checkReplies(folder: string): Promise<void> {
  const files = readdirSync(folder, { recursive: true, encoding: 'utf8' });
  const paths = new Map(
    files.filter((file) => file.endsWith('.json')).map((file) => [basename(file, '.json'), file]),
  );
  let body = '';
  const { address, close } = await startReplyServer((_, response) => response.end(body));

  for (const [name, check] of Object.entries(REPLY_CHECKS)) {
    await report(name, () => {
      const path = paths.get(name);
      assert.ok(path, `There is no ${name}.json under ${folder}.`);
      body = readFileSync(join(folder, path), 'utf8');
      const rows = rowsOf(body);
      // A recording is a few rows of a longer list, and would rightly be refused as incomplete.
      if (rows.length > 0)
        body = body.replace(/"totalCount":\s*\d+/, `"totalCount":${rows.length}`);
      const [row = {}] = rows;
      const sources = createSources({ serviceKey: 'unused', platform: 'node', address });
      return check({ sources, rows, row, id: String(row.contentid) });
    });
  }
  close();

  const unchecked = [...paths.keys()].filter((name) => !(name in REPLY_CHECKS));
  console.log(`Recordings with no check: ${unchecked.join(', ') || 'none'}`);
}

async function checkRows(folder: string): Promise<void> {
  const data = readDataSet(folder);
  for (const [name, check] of Object.entries(ROW_CHECKS)) {
    await report(name, () => {
      const count = check(data);
      assert.ok(count > 0, `There are no such rows in ${folder}.`);
      return ` (${count})`;
    });
  }
}

async function main(folder: string | undefined): Promise<void> {
  if (!folder || !['providers', 'data'].every((name) => existsSync(join(folder, name)))) {
    throw new Error('Usage: npm run check:replies -- DIR, where DIR holds providers/ and data/.');
  }
  await checkReplies(join(folder, 'providers'));
  await checkRows(join(folder, 'data'));
}

main(process.argv[2]).catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
