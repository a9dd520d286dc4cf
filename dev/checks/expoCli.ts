import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';

export const PROJECT_ROOT = resolve(__dirname, '../..');

/** Offline, and blind to .env, so that no real key reaches a scratch folder. */
const ISOLATED = { CI: '1', EXPO_NO_DOTENV: '1', EXPO_NO_TELEMETRY: '1', EXPO_OFFLINE: '1' };

/** Throws with the command's output if it fails. */
export function runExpo(args: string[], cwd: string, env: Record<string, string>): void {
  const { status, stdout, stderr } = spawnSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), ...args],
    { cwd, env: { ...process.env, ...ISOLATED, ...env }, encoding: 'utf8' },
  );
  if (status !== 0) throw new Error(`expo ${args.join(' ')} failed:\n${stdout}${stderr}`);
}

export function inScratchFolder<T>(work: (folder: string) => T): T {
  const folder = mkdtempSync(join(tmpdir(), 'bapgil-'));
  try {
    return work(folder);
  } finally {
    rmSync(folder, { recursive: true, force: true });
  }
}

/** Prints one line for each claim, and fails the command if any is false. */
export function reportClaims(claims: Record<string, boolean>): void {
  for (const [claim, holds] of Object.entries(claims)) {
    console.log(`${holds ? 'ok  ' : 'FAIL'} ${claim}`);
    if (!holds) process.exitCode = 1;
  }
}
