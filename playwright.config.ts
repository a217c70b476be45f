import { existsSync } from 'node:fs';

import { defineConfig, type PlaywrightTestConfig } from '@playwright/test';

import {
  API_PORT,
  BASE_URL,
  INBOX_PORT,
  SERVER_DIRECTORY,
  SERVER_ENVIRONMENT,
  SMTP_PORT,
} from './e2e/support/settings';

const SYSTEM_CHROMIUM_PATHS = (process.env.PATH ?? '')
  .split(':')
  .flatMap((directory) => [`${directory}/chromium`, `${directory}/chromium-browser`]);

const serverOptions = { cwd: SERVER_DIRECTORY, env: SERVER_ENVIRONMENT, timeout: 120_000 };

export const INBOX_SERVER = {
  name: 'inbox',
  command: `npx maildev --ip 127.0.0.1 --web-ip 127.0.0.1 --smtp ${SMTP_PORT} --web ${INBOX_PORT} --silent`,
  port: INBOX_PORT,
};

export function createApiServer(dataOption: '--demo-data' | '--no-demo-data') {
  return {
    name: 'api',
    command:
      `.venv/bin/python -m dev.prepare_database --reset ${dataOption} && ` +
      `.venv/bin/uvicorn dev.asgi:app --port ${API_PORT} --log-level warning`,
    url: `${BASE_URL}/health/ready`,
    ...serverOptions,
  };
}

const WEB_SERVERS: PlaywrightTestConfig['webServer'] = [
  createApiServer('--no-demo-data'),
  INBOX_SERVER,
  {
    name: 'worker',
    command: '.venv/bin/celery --quiet -A dev.worker worker --pool solo --loglevel error',
    ...serverOptions,
  },
];

export default defineConfig({
  testDir: 'e2e',
  tsconfig: 'tsconfig.web.json',
  forbidOnly: !!process.env.CI,
  workers: process.env.CI ? 2 : 1,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    baseURL: BASE_URL,
    viewport: { width: 390, height: 844 },
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    // Without a system Chromium, Playwright uses the one from `npx playwright install chromium`.
    launchOptions: { executablePath: process.env.CHROMIUM_PATH ?? SYSTEM_CHROMIUM_PATHS.find(existsSync) },
  },
  webServer: process.env.E2E_BASE_URL ? undefined : WEB_SERVERS,
});
