import { SERVER_ENVIRONMENT } from '../../e2e/support/settings';

/** The working directory and the settings of the programs that run.mts has installed. */
export const INSTALLATION = {
  cwd: process.env.INSTALL_DIRECTORY,
  env: { ...SERVER_ENVIRONMENT, WEB_BUILD_DIRECTORY: 'web', MAIL_FROM: 'reports@example.com' },
};
