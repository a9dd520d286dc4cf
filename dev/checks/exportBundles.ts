import { readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';

import { inScratchFolder, PROJECT_ROOT, runExpo } from './expoCli';

const PLATFORMS = ['ios', 'android'] as const;

export const MAX_BYTECODE_BYTES = 5_500_000;

/** React Native ships no Hermes compiler for Linux on Arm. */
const CAN_COMPILE = process.platform !== 'linux' || process.arch === 'x64';

export interface Bundle {
  platform: (typeof PLATFORMS)[number];
  /** Null where the bytecode cannot be compiled. */
  bytecodeBytes: number | null;
  /** Every module in it, as a path from the project's root such as /src/App.tsx. */
  sources: string[];
}

interface Metadata {
  fileMetadata: Record<Bundle['platform'], { bundle: string }>;
}

function readJson<T>(file: string): T {
  return JSON.parse(readFileSync(file, 'utf8')) as T;
}

/** Builds the production bundles, which takes about a minute. */
export function exportBundles(): Bundle[] {
  return inScratchFolder((scratch) => {
    const folder = join(scratch, 'dist');
    const options = [
      ...PLATFORMS.flatMap((platform) => ['--platform', platform]),
      ...(CAN_COMPILE ? [] : ['--no-bytecode']),
    ];
    runExpo(['export', '--source-maps', '--output-dir', folder, ...options], PROJECT_ROOT, {
      // With no key, code that needs one could be stripped as unreachable.
      EXPO_PUBLIC_DATA_GO_KR_KEY: 'placeholder',
      // Metro caches here. A shared cache could carry that placeholder into a real build.
      TMPDIR: scratch,
    });

    const { fileMetadata } = readJson<Metadata>(join(folder, 'metadata.json'));
    return PLATFORMS.map((platform) => {
      const file = join(folder, fileMetadata[platform].bundle);
      return {
        platform,
        bytecodeBytes: CAN_COMPILE ? statSync(file).size : null,
        sources: readJson<Pick<Bundle, 'sources'>>(`${file}.map`).sources,
      };
    });
  });
}
