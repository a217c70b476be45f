/** Writes server/openapi.json and app/api/generated.ts. With --check, fails if either is out of date instead. */
import { execFileSync } from 'node:child_process';
import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { generateEndpoints } from '@rtk-query/codegen-openapi';
import { format, resolveConfig } from 'prettier';

import { getServerProgram, ROOT_DIRECTORY, SERVER_DIRECTORY } from './environment';

const SCHEMA_PATH = path.join(SERVER_DIRECTORY, 'openapi.json');
const CLIENT_PATH = path.join(ROOT_DIRECTORY, 'app/api/generated.ts');

function updateFile(filePath: string, content: string): void {
  if (!process.argv.includes('--check')) {
    writeFileSync(filePath, content);
  } else if (readFileSync(filePath, 'utf8') !== content) {
    console.error(`${path.relative(ROOT_DIRECTORY, filePath)} is out of date. Run: npm run generate:api`);
    process.exit(1);
  }
}

const schema = execFileSync(getServerProgram('python'), ['-m', 'dev.export_openapi'], {
  cwd: SERVER_DIRECTORY,
  encoding: 'utf8',
});
updateFile(SCHEMA_PATH, schema);

const client = await generateEndpoints({
  schemaFile: SCHEMA_PATH,
  apiFile: './baseApi',
  apiImport: 'baseApi',
  exportName: 'api',
  hooks: { queries: true, lazyQueries: true, mutations: true },
  tag: true,
  encodePathParams: true,
  useUnknown: true,
  mergeReadWriteOnly: true,
});
const header = '// Generated from server/openapi.json by `npm run generate:api`. Do not edit.\n';
updateFile(
  CLIENT_PATH,
  await format(header + client, { ...(await resolveConfig(CLIENT_PATH)), filepath: CLIENT_PATH }),
);
