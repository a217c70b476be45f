import path from 'node:path';

import { loadEnvironmentFile, ROOT_DIRECTORY } from '../../scripts/environment';

export { SERVER_DIRECTORY } from '../../scripts/environment';

loadEnvironmentFile();

function replacePath(url: string, newPath: string): string {
  return Object.assign(new URL(url), { pathname: newPath }).href;
}

const { DATABASE_URL = 'postgresql://localhost/floorturn_dev', REDIS_URL = 'redis://127.0.0.1:6379/0' } = process.env;

/** When set, the tests use the processes and the database of a running `npm run dev`. */
const externalBaseUrl = process.env.E2E_BASE_URL;

export const API_PORT = Number(process.env.E2E_PORT ?? 8910);
export const SMTP_PORT = API_PORT + 1;
export const INBOX_PORT = externalBaseUrl ? Number(process.env.INBOX_PORT ?? 1080) : API_PORT + 2;
export const BASE_URL = externalBaseUrl ?? `http://127.0.0.1:${API_PORT}`;

/** The address of maildev's REST API: `GET /email` lists the received messages. */
export const INBOX_URL = `http://127.0.0.1:${INBOX_PORT}`;

export const SERVER_ENVIRONMENT = {
  DATABASE_URL: externalBaseUrl
    ? DATABASE_URL
    : (process.env.E2E_DATABASE_URL ?? replacePath(DATABASE_URL, '/floorturn_e2e')),
  REDIS_URL: process.env.E2E_REDIS_URL ?? replacePath(REDIS_URL, '/15'),
  SMTP_URL: `smtp://127.0.0.1:${SMTP_PORT}`,
  JWT_SECRET: 'browser-tests-only-0f3a9c71d54e48b2a6c1e7905bd2',
  WEB_BUILD_DIRECTORY: path.join(ROOT_DIRECTORY, 'dist'),
};
