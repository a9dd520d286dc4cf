import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { readDataSet } from '../../../dev/data/dataSet';

let folder;
beforeEach(() => {
  folder = mkdtempSync(join(tmpdir(), 'bapgil-data-'));
});
afterEach(() => rmSync(folder, { recursive: true }));

test('reads a file saved with a byte order mark, CRLF and blank lines', () => {
  writeFileSync(
    join(folder, 'dishes.jsonl'),
    '\uFEFF{"foodNm":"김밥"}\r\n\r\n{"foodNm":"라면"}\r\n',
  );
  expect(readDataSet(folder)).toEqual({
    dishes: [{ foodNm: '김밥' }, { foodNm: '라면' }],
    stores: [],
    tour: [],
    barrierFree: [],
    busanFood: [],
  });
});

test.each(['{"bizesNm":', '[{}]', 'null'])('names the file and line of the bad row %s', (line) => {
  writeFileSync(join(folder, 'stores.jsonl'), `{}\n\n${line}\n`);
  expect(() => readDataSet(folder)).toThrow('stores.jsonl, line 3');
});

test('says which files it looked for when there are none', () => {
  expect(() => readDataSet(folder)).toThrow(/No data in .*dishes\.jsonl, stores\.jsonl/);
});
