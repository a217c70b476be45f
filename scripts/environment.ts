import { existsSync } from 'node:fs';
import path from 'node:path';

export const ROOT_DIRECTORY = path.resolve(__dirname, '..');
export const SERVER_DIRECTORY = path.join(ROOT_DIRECTORY, 'server');

/** Loads server/.env, which the server reads too, if there is one. Variables that are already set win. */
export function loadEnvironmentFile(): void {
  const filePath = path.join(SERVER_DIRECTORY, '.env');
  if (existsSync(filePath)) {
    process.loadEnvFile(filePath);
  }
}

/** Returns the path of a program in the server's virtual environment, or exits with the install command. */
export function getServerProgram(name: string): string {
  const programPath = path.join(SERVER_DIRECTORY, '.venv/bin', name);
  if (!existsSync(programPath)) {
    console.error(
      `server/.venv/bin/${name} is missing. Run: ` +
        'python3 -m venv server/.venv && server/.venv/bin/pip install -r server/requirements-dev.txt',
    );
    process.exit(1);
  }
  return programPath;
}
