import { z } from 'zod';

import type { Codec } from './types';

// Long lists are stored as one array for each field. That names a field once, and lets one loop
// check a whole column, several times faster on Hermes than a schema for each row or cell.

/** Stores the value as it is. */
export function plain<T>(schema: z.ZodType<T>): Codec<T> {
  return { encode: (value) => value, decode: (stored) => schema.parse(stored) };
}

function cellsOf<T>(isCell: (cell: unknown) => cell is T): z.ZodType<T[]> {
  return z.custom<T[]>((cells) => Array.isArray(cells) && cells.every(isCell));
}

const numberCells = cellsOf((cell) => typeof cell === 'number');

export const texts = plain(cellsOf((cell) => typeof cell === 'string'));
export const numbers = plain(numberCells);
export const numbersOrBlanks = plain(cellsOf((cell) => cell === null || typeof cell === 'number'));

/** For a column of few distinct values: each is stored, and checked, once. */
export function dictionary<T>(valueSchema: z.ZodType<T>): Codec<T[]> {
  const schema = z.tuple([z.array(valueSchema), numberCells]);
  return {
    encode(cells) {
      const values = [...new Set(cells)];
      const positions = new Map(values.map((value, position) => [value, position]));
      return [values, cells.map((cell) => positions.get(cell))];
    },
    decode(stored) {
      const [values, positions] = schema.parse(stored);
      return positions.map((position) => {
        const value = values[position];
        if (value === undefined) throw new RangeError('A cell is not in its dictionary');
        return value;
      });
    },
  };
}

export type Columns<T> = { [Field in keyof T]: Codec<T[Field][]> };

const storedColumns = z.object({
  count: z.int().nonnegative(),
  columns: z.record(z.string(), z.unknown()),
});

export function columnar<T extends object>(codecs: Columns<T>): Codec<T[]> {
  const fields = Object.keys(codecs) as (keyof T & string)[];
  // Copies of one object share its layout, which makes them quick to fill and to read.
  const blankRow = Object.fromEntries(fields.map((field) => [field, null])) as T;
  return {
    encode: (rows) => ({
      count: rows.length,
      columns: Object.fromEntries(
        fields.map((field) => [field, codecs[field].encode(rows.map((row) => row[field]))]),
      ),
    }),
    decode(stored) {
      const { count, columns } = storedColumns.parse(stored);
      let rows: T[] | undefined;
      for (const field of fields) {
        const cells = codecs[field].decode(columns[field]);
        if (cells.length !== count) throw new RangeError('A column has the wrong length');
        rows ??= cells.map(() => ({ ...blankRow }));
        for (let index = 0; index < count; index += 1) rows[index]![field] = cells[index]!;
      }
      return rows ?? [];
    },
  };
}
