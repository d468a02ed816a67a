import { existsSync } from 'node:fs';
import path from 'node:path';

/** In order of preference: the headless shell needs far less CPU than the full browser. */
const CHROMIUM_COMMANDS = [
  'chromium-headless-shell',
  'chromium',
  'chromium-browser',
  'google-chrome',
];

export const API_PORT = process.env.E2E_API_PORT ?? '8090';
export const APP_PORT = process.env.E2E_APP_PORT ?? '8091';
/** The second server that `emptyServer` starts. */
export const EMPTY_API_PORT = String(Number(API_PORT) + 2);
export const API_URL = `http://127.0.0.1:${API_PORT}`;
export const APP_URL = `http://localhost:${APP_PORT}`;

/** With E2E_REUSE_SERVERS=1, a server that already answers on its port is used as it is. */
export const REUSES_SERVERS = process.env.E2E_REUSE_SERVERS === '1';

// The tests drop their database, so they take only the PostgreSQL server from DATABASE_URL.
const databaseUrl = new URL(process.env.DATABASE_URL ?? 'postgresql://localhost:5432');
databaseUrl.pathname = `auvolant_e2e_${API_PORT}`;
export const DATABASE_URL = databaseUrl.toString();

export function findChromium(): string {
  const directories = (process.env.PATH ?? '').split(path.delimiter);
  const candidatePaths = CHROMIUM_COMMANDS.flatMap((command) =>
    directories.map((directory) => path.join(directory, command)),
  );
  const executablePath = process.env.CHROMIUM_PATH ?? candidatePaths.find(existsSync);
  if (!executablePath) {
    throw new Error('Chromium is not on PATH: install it, or set CHROMIUM_PATH');
  }
  return executablePath;
}
