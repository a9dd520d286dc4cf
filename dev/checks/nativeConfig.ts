import { cpSync, existsSync, readFileSync, symlinkSync } from 'node:fs';
import { join } from 'node:path';

import { inScratchFolder, PROJECT_ROOT, reportClaims, runExpo } from './expoCli';
import { androidClaims, iosClaims, MAPS_KEYS, type ReadFile } from './nativeClaims';

function prebuild(folder: string, keys: Record<string, string>): void {
  for (const entry of ['package.json', 'app.config.ts', 'assets/brand']) {
    cpSync(join(PROJECT_ROOT, entry), join(folder, entry), { recursive: true });
  }
  symlinkSync(join(PROJECT_ROOT, 'node_modules'), join(folder, 'node_modules'));
  runExpo(['prebuild', '--no-install'], folder, keys);
}

function refusesWithout(key: string): boolean {
  try {
    inScratchFolder((folder) => prebuild(folder, { ...MAPS_KEYS, [key]: '' }));
    return false;
  } catch (error) {
    return String(error).includes(`${key} is not set`);
  }
}

inScratchFolder((folder) => {
  prebuild(folder, MAPS_KEYS);
  const read: ReadFile = (path) => {
    const file = join(folder, path);
    return existsSync(file) ? readFileSync(file, 'utf8').replace(/>\s+</g, '><') : '';
  };
  reportClaims({ ...androidClaims(read), ...iosClaims(read) });
});

for (const key of Object.keys(MAPS_KEYS)) {
  reportClaims({ [`prebuild refuses without ${key}`]: refusesWithout(key) });
}
