import { defineConfig } from '@playwright/test';

import { API_PORT, BASE_URL } from '../../e2e/support/settings';
import browserTestConfig, { INBOX_SERVER } from '../../playwright.config';
import { ROOT_DIRECTORY } from '../environment';
import { INSTALLATION } from './installation';

export default defineConfig({
  ...browserTestConfig,
  testDir: '.',
  tsconfig: '../../tsconfig.web.json',
  webServer: [
    {
      name: 'api',
      command: `venv/bin/uvicorn floorturn.asgi:app --port ${API_PORT} 2>&1`,
      url: `${BASE_URL}/health/ready`,
      ...INSTALLATION,
    },
    { name: 'worker', command: 'venv/bin/celery --quiet -A floorturn.worker worker --pool solo', ...INSTALLATION },
    { ...INBOX_SERVER, cwd: ROOT_DIRECTORY },
  ],
});
