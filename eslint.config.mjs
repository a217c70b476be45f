import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import tseslint from 'typescript-eslint';

export default defineConfig(
  globalIgnores(['android', 'ios', 'server', 'build', 'dist', 'playwright-report', 'app/api/generated.ts']),
  js.configs.recommended,
  tseslint.configs.recommended,
  { rules: { eqeqeq: ['error', 'smart'], 'no-undef': 'off' } },
  { files: ['*.js', '**/__mocks__/*.js'], rules: { '@typescript-eslint/no-require-imports': 'off' } },
  { files: ['app/**', 'dev/**', 'web/**'], extends: [reactHooks.configs.flat.recommended] },
  {
    files: ['index.js', 'app/**', 'web/**'],
    ignores: ['**/*.test.*', 'app/__tests__/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [{ group: ['**/dev/*', '@/__tests__/*'], message: 'Production code must not import stand-ins.' }] },
      ],
    },
  },
);
