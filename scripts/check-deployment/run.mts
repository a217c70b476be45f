/** Installs the server's wheel and the web build in dist/ outside the checkout, and runs a visit on them. */
import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { SERVER_ENVIRONMENT } from '../../e2e/support/settings';
import { getServerProgram, ROOT_DIRECTORY, SERVER_DIRECTORY } from '../environment';

const installDirectory = mkdtempSync(path.join(tmpdir(), 'floorturn-deployment-'));

function runProgram(program: string, programArguments: string[], cwd = installDirectory): void {
  const env = { ...process.env, ...SERVER_ENVIRONMENT, INSTALL_DIRECTORY: installDirectory };
  execFileSync(program, programArguments, { cwd, env, stdio: 'inherit' });
}

function installRelease(): void {
  const python = getServerProgram('python');
  runProgram(python, ['-m', 'build', '--quiet', '--wheel', '--outdir', 'wheels', SERVER_DIRECTORY]);
  const wheelPaths = readdirSync(path.join(installDirectory, 'wheels')).map((name) => `wheels/${name}`);
  runProgram(python, ['-m', 'venv', 'venv']);
  runProgram('venv/bin/pip', ['install', '--quiet', '-r', `${SERVER_DIRECTORY}/requirements.txt`, ...wheelPaths]);
  cpSync(path.join(ROOT_DIRECTORY, 'dist'), path.join(installDirectory, 'web'), { recursive: true });
}

function requireNoDevCode(): void {
  const script = 'import importlib.util as util; assert not util.find_spec("dev"), "The wheel includes server/dev"';
  runProgram('venv/bin/python', ['-c', script]);

  const accountsPath = path.join(ROOT_DIRECTORY, 'dev/accounts.json');
  const { password } = JSON.parse(readFileSync(accountsPath, 'utf8')) as { password: string };
  const assetDirectory = path.join(installDirectory, 'web/assets');
  for (const name of readdirSync(assetDirectory)) {
    if (readFileSync(path.join(assetDirectory, name)).includes(password)) {
      throw new Error(`The web build includes the password of dev/accounts.json in ${name}`);
    }
  }
}

function createEmptyDatabase(): void {
  const script = `
import os
from dev.databases import create_database_if_missing, drop_database
drop_database(os.environ["DATABASE_URL"])
create_database_if_missing(os.environ["DATABASE_URL"])`;
  runProgram(getServerProgram('python'), ['-c', script], SERVER_DIRECTORY);
}

if (process.env.E2E_BASE_URL) {
  // With it, SERVER_ENVIRONMENT names the development database, which this check would drop.
  throw new Error('E2E_BASE_URL must not be set for the deployment check');
}
try {
  installRelease();
  requireNoDevCode();
  createEmptyDatabase();
  runProgram('venv/bin/floorturn', ['migrate']);
  runProgram('npx', ['playwright', 'test', '--config', import.meta.dirname], ROOT_DIRECTORY);
} finally {
  rmSync(installDirectory, { recursive: true });
}
