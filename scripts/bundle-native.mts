/** Builds both release bundles into build/native, rejects any that includes dev/, and compiles them with Hermes. */
import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { loadEnvironmentFile, ROOT_DIRECTORY } from './environment';

const HERMES_DIRECTORY = process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin';
const HERMES_COMPILER = path.join(ROOT_DIRECTORY, 'node_modules/hermes-compiler/hermesc', HERMES_DIRECTORY, 'hermesc');
const STAND_IN_DIRECTORIES = ['dev/', 'app/__tests__/'];

function findStandInSources(sourceMapPath: string): string[] {
  const { sources } = JSON.parse(readFileSync(sourceMapPath, 'utf8')) as { sources: string[] };
  return sources
    .map((source) => path.relative(ROOT_DIRECTORY, source))
    .filter((source) => STAND_IN_DIRECTORIES.some((directory) => source.startsWith(directory)));
}

function buildBundle(platform: string): void {
  const outputDirectory = path.join(ROOT_DIRECTORY, 'build/native', platform);
  const bundlePath = path.join(outputDirectory, 'index.bundle');
  mkdirSync(outputDirectory, { recursive: true });

  const inputOptions = ['--platform', platform, '--entry-file', 'index.js', '--dev', 'false', '--minify', 'false'];
  const outputOptions = ['--bundle-output', bundlePath, '--sourcemap-output', `${bundlePath}.map`];
  execFileSync('react-native', ['bundle', ...inputOptions, ...outputOptions, '--assets-dest', outputDirectory], {
    stdio: 'inherit',
  });

  const standInSources = findStandInSources(`${bundlePath}.map`);
  if (standInSources.length > 0) {
    throw new Error(`The ${platform} release bundle includes stand-ins: ${standInSources.join(', ')}`);
  }

  execFileSync(HERMES_COMPILER, ['-O', '-w', '-emit-binary', '-out', `${bundlePath}.hbc`, bundlePath], {
    stdio: 'inherit',
  });
  console.log(`${platform}: ${Math.round(statSync(`${bundlePath}.hbc`).size / 1000)} kB of Hermes bytecode`);
}

loadEnvironmentFile();
// These bundles only verify the build. Gradle and Xcode make their own and require a real API_URL.
process.env.API_URL ??= 'https://floorturn.invalid';
buildBundle('ios');
buildBundle('android');
