import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { resolve } from 'node:path';

import { readDataSet } from './data/dataSet';
import { startPortal, type Portal } from './portal/startPortal';
import { createSample } from './sample/createSample';

const DEFAULT_PORT = '8081';
const MAX_PORT = 65_535;
const PORTAL_PORT_OFFSET = 1000;
const STOP_GRACE_MS = 5000;
const PARENT_POLL_INTERVAL_MS = 500;

const EXPO_SETTINGS = {
  BROWSER: 'none',
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  // Keeps Expo from downloading its debugger and announcing itself on the local network.
  EXPO_UNSTABLE_HEADLESS: '1',
};

function parsePort(text: string): number {
  const port = Number(text);
  if (/^\d+$/.test(text) && port >= 1 && port <= MAX_PORT) return port;
  throw new Error(`PORT must be a whole number from 1 to ${MAX_PORT}, not "${text}".`);
}

async function assertFree(port: number): Promise<void> {
  const probe = createServer();
  try {
    await once(probe.listen(port, 'localhost'), 'listening');
  } catch (cause) {
    const { code } = cause as NodeJS.ErrnoException;
    const problem = code === 'EADDRINUSE' ? 'is in use' : `cannot be opened (${code})`;
    throw new Error(`Port ${port} ${problem}. Choose another: PORT=<number> npm run dev`, {
      cause,
    });
  }
  await once(probe.close(), 'close');
}

function openPortal(folder: string, appPort: number): Promise<Portal> {
  const data = folder ? readDataSet(folder) : createSample(new Date());
  // The same port each time where it can be had, because the app caches photo addresses.
  return startPortal({ data, port: appPort + PORTAL_PORT_OFFSET }).catch(() =>
    startPortal({ data }),
  );
}

function onStop(stop: () => void): void {
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, stop);

  // npm forwards SIGTERM to its `sh -c` child only, and dash exits without propagating it.
  const initialParentPid = process.ppid;
  setInterval(() => {
    if (process.ppid !== initialParentPid) stop();
  }, PARENT_POLL_INTERVAL_MS).unref();
}

/** Resolves with an exit code once Expo has gone. */
async function runExpo(port: number, settings: Record<string, string>): Promise<number> {
  const args = ['start', '--web', '--localhost', '--port', String(port), __dirname];
  const expo = spawn(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
    // Without the keyboard Expo leaves Ctrl-C to the terminal, and asks no questions.
    stdio: ['ignore', 'inherit', 'inherit'],
    env: { ...process.env, ...EXPO_SETTINGS, ...settings },
  });
  onStop(() => {
    expo.kill('SIGTERM');
    setTimeout(() => expo.kill('SIGKILL'), STOP_GRACE_MS).unref();
  });
  await once(expo, 'exit');
  return expo.killed ? 0 : (expo.exitCode ?? 1);
}

async function main(): Promise<void> {
  const port = parsePort(process.env.PORT?.trim() || DEFAULT_PORT);
  await assertFree(port);

  // npm runs scripts in the project's root; INIT_CWD is where the command was typed.
  const given = process.env.BAPGIL_DATA;
  const folder = given ? resolve(process.env.INIT_CWD ?? '', given) : '';
  const portal = await openPortal(folder, port);
  console.log(`App:    http://localhost:${port}`);
  console.log(`Portal: ${portal.address} (${folder || 'sample data'})`);
  console.log('Ctrl-C stops both.\n');
  try {
    process.exitCode = await runExpo(port, {
      EXPO_PUBLIC_PORTAL_ADDRESS: portal.address,
      EXPO_PUBLIC_DATA_FOLDER: folder,
    });
  } finally {
    await portal.close();
  }
}

main().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
