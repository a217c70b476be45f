/** Starts the development processes: all of them, or those named as arguments. */
import { spawnSync } from 'node:child_process';

import { concurrently } from 'concurrently';

import { getServerProgram, loadEnvironmentFile, SERVER_DIRECTORY } from './environment';

loadEnvironmentFile();
const { API_PORT = '8000', WEB_PORT = '5173', METRO_PORT = '8081', SMTP_PORT = '1025' } = process.env;
const { INBOX_PORT = '1080', API_HOST = '127.0.0.1' } = process.env;
process.env.SMTP_URL ??= `smtp://127.0.0.1:${SMTP_PORT}`;

const PROCESSES = [
  {
    name: 'web',
    address: `http://127.0.0.1:${WEB_PORT}/app/`,
    command: `vite dev dev --config vite.config.mts --port ${WEB_PORT} --logLevel warn`,
    // The font plugin imports TypeScript from app/, which only the bundling config loader supports.
    env: { VITE_CONFIG_NATIVE_IGNORE_WARNING: 'true' },
  },
  {
    name: 'api',
    address: `http://${API_HOST}:${API_PORT}/openapi.json`,
    command: `.venv/bin/uvicorn dev.asgi:app --host ${API_HOST} --port ${API_PORT} --reload --no-access-log --timeout-graceful-shutdown 2`,
    cwd: SERVER_DIRECTORY,
  },
  {
    name: 'worker',
    command: '.venv/bin/celery --quiet -A dev.worker worker --pool solo --loglevel warning',
    cwd: SERVER_DIRECTORY,
  },
  {
    name: 'inbox',
    address: `http://127.0.0.1:${INBOX_PORT}/`,
    command: `maildev --ip 127.0.0.1 --web-ip 127.0.0.1 --smtp ${SMTP_PORT} --web ${INBOX_PORT} --silent`,
  },
  {
    name: 'metro',
    address: `http://127.0.0.1:${METRO_PORT}/`,
    command: `react-native start --port ${METRO_PORT} --no-interactive`,
  },
];

const processNames = PROCESSES.map(({ name }) => name);
const requestedNames = process.argv.length > 2 ? process.argv.slice(2) : processNames;
const unknownName = requestedNames.find((name) => !processNames.includes(name));
if (unknownName) {
  console.error(`Unknown process "${unknownName}"; expected one of: ${processNames.join(', ')}`);
  process.exit(1);
}

const preparation = spawnSync(getServerProgram('python'), ['-m', 'dev.prepare_database'], {
  cwd: SERVER_DIRECTORY,
  stdio: 'inherit',
});
if (preparation.status !== 0) {
  process.exit(1);
}

const requestedProcesses = PROCESSES.filter(({ name }) => requestedNames.includes(name));
console.log('\nStarting Floorturn. Ctrl-C stops all processes.\n');
for (const { name, address } of requestedProcesses.filter((candidate) => candidate.address)) {
  console.log(`  ${name.padEnd(6)} ${address}`);
}
console.log();

concurrently(requestedProcesses, { prefixColors: ['auto'], padPrefix: true }).result.catch(() => {
  process.exitCode = 1;
});
