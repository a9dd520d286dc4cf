import { readFileSync } from 'node:fs';

import { z } from 'zod';

const rowSchema = z.record(z.string(), z.unknown());

export function readJsonLines(path: string): Record<string, unknown>[] {
  return readFileSync(path, 'utf8')
    .split('\n')
    .flatMap((line, index) => {
      // trim() also takes off a carriage return and a byte order mark.
      const json = line.trim();
      if (json === '') return [];
      try {
        return [rowSchema.parse(JSON.parse(json))];
      } catch (cause) {
        throw new Error(`${path}, line ${index + 1}: expected one JSON object.`, { cause });
      }
    });
}
