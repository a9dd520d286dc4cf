import { existsSync } from 'node:fs';
import { join } from 'node:path';

import { readJsonLines } from './jsonLines';

/** Under the provider's field names. A missing key stands for the provider's "". */
export type Row = Record<string, unknown>;

export interface DataSet {
  dishes: Row[];
  stores: Row[];
  /** One row for each `contentid`, with its list and detail fields together. */
  tour: Row[];
  barrierFree: Row[];
  busanFood: Row[];
}

const FILES: Record<keyof DataSet, string> = {
  dishes: 'dishes.jsonl',
  stores: 'stores.jsonl',
  tour: 'tour.jsonl',
  barrierFree: 'barrier-free.jsonl',
  busanFood: 'busan-food.jsonl',
};

/** A missing file is an empty list, as long as one of them is there. */
export function readDataSet(folder: string): DataSet {
  const names = Object.values(FILES);
  const present = names.filter((name) => existsSync(join(folder, name)));
  if (present.length === 0) {
    throw new Error(`No data in ${folder}: expected a folder with any of ${names.join(', ')}.`);
  }
  const read = (name: string): Row[] =>
    present.includes(name) ? readJsonLines(join(folder, name)) : [];
  return {
    dishes: read(FILES.dishes),
    stores: read(FILES.stores),
    tour: read(FILES.tour),
    barrierFree: read(FILES.barrierFree),
    busanFood: read(FILES.busanFood),
  };
}
