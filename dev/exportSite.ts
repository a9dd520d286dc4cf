import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { PROJECT_ROOT, runExpo } from './checks/expoCli';

/** Builds the dev entry for the portal to serve, into a folder that goes when the process does. */
export function exportSite(): string {
  const folder = mkdtempSync(join(tmpdir(), 'bapgil-site-'));
  process.on('exit', () => rmSync(folder, { recursive: true, force: true }));
  runExpo(['export', '--platform', 'web', '--output-dir', folder, 'dev'], PROJECT_ROOT, {});
  return folder;
}
