import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { promisify } from 'node:util';

import { expect, type Page } from '@playwright/test';

import { API_URL, DATABASE_URL, EMPTY_API_PORT } from './environment';
import { test as appTest } from './fixtures';

const START_TIMEOUT_MS = 90_000;
const POETRY_ARGUMENTS = ['-C', 'server', 'run'];
const SERVER_ENVIRONMENT = {
  ...process.env,
  DATABASE_URL: `${DATABASE_URL}_empty`,
  PORT: EMPTY_API_PORT,
  DEV_HOST: '127.0.0.1',
  DEV_SEED: 'operator',
};

export interface EmptyServer {
  apiUrl: string;
  /** Opens the app, signed out, on a device of its own that talks to this server. */
  openApp(): Promise<Page>;
  /** Runs a command of the server's environment on this server's database. */
  runCommand(...command: string[]): Promise<unknown>;
}

function runCommand(...command: string[]): Promise<unknown> {
  return promisify(execFile)('poetry', [...POETRY_ARGUMENTS, ...command], {
    env: SERVER_ENVIRONMENT,
  });
}

/** Adds `emptyServer`: a second dev server whose new database holds only the operator. */
export const test = appTest.extend<{ emptyServer: EmptyServer }>({
  emptyServer: [
    async ({ openApp }, provideFixture) => {
      const apiUrl = `http://127.0.0.1:${EMPTY_API_PORT}`;
      const pages: Page[] = [];
      await runCommand('python', '-m', 'dev.drop_database');
      const server = spawn('poetry', [...POETRY_ARGUMENTS, 'python', '-m', 'dev'], {
        env: SERVER_ENVIRONMENT,
        stdio: ['ignore', 'ignore', 'inherit'],
      });
      const exit = once(server, 'exit');

      async function openAppOnServer(): Promise<Page> {
        const page = await openApp();
        pages.push(page);
        // The bundle holds the port of the main server.
        await page.route(
          ({ port }) => port === new URL(API_URL).port,
          (route) => {
            const url = new URL(route.request().url());
            url.port = EMPTY_API_PORT;
            return route.continue({ url: url.toString() });
          },
        );
        return page;
      }

      try {
        await expect(() => fetch(`${apiUrl}/health`)).toPass({ timeout: START_TIMEOUT_MS });
        await provideFixture({ apiUrl, openApp: openAppOnServer, runCommand });
      } finally {
        await Promise.all(pages.map((page) => page.close()));
        server.kill();
        await exit;
      }
    },
    { timeout: 2 * START_TIMEOUT_MS },
  ],
});
