// Checks the native projects as far as that is possible without Xcode or the Android SDK.
import { execFileSync } from 'node:child_process';
import { existsSync, mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const PLATFORMS = ['android', 'ios'] as const;
type Platform = (typeof PLATFORMS)[number];

interface PackageManifest {
  dependencies: Record<string, string>;
  codegenConfig?: { name: string };
}

interface AutolinkingConfig {
  project: Record<Platform, object | null>;
  dependencies: Record<string, { platforms: Record<Platform, object | null> }>;
}

function readManifest(directory: string): PackageManifest {
  return JSON.parse(readFileSync(path.join(directory, 'package.json'), 'utf8'));
}

function runReactNativeScript(scriptPath: string, scriptArguments: string[]): string {
  return execFileSync(process.execPath, [path.join('node_modules/react-native', scriptPath), ...scriptArguments], {
    encoding: 'utf8',
  });
}

function hasNativeCode(packageName: string, platform: Platform): boolean {
  const directory = path.join('node_modules', packageName);
  return platform === 'ios'
    ? readdirSync(directory).some((fileName) => fileName.endsWith('.podspec'))
    : ['build.gradle', 'build.gradle.kts'].some((fileName) => existsSync(path.join(directory, 'android', fileName)));
}

function findAutolinkingErrors(config: AutolinkingConfig, packageNames: string[], platform: Platform): string[] {
  if (!config.project[platform]) {
    return [`react-native config found no ${platform} project`];
  }
  return packageNames
    .filter((packageName) => !config.dependencies[packageName]?.platforms[platform])
    .map((packageName) => `${packageName} is not autolinked on ${platform}`);
}

function findCodegenErrors(packageNames: string[], platform: Platform): string[] {
  const outputDirectory = mkdtempSync(path.join(tmpdir(), 'floorturn-codegen-'));
  try {
    // forceOutputPath keeps React Native's own artifacts out of node_modules.
    runReactNativeScript('scripts/generate-codegen-artifacts.js', [
      `--path=${process.cwd()}`,
      `--targetPlatform=${platform}`,
      `--outputPath=${outputDirectory}`,
      '--forceOutputPath',
    ]);
    const outputPaths = readdirSync(outputDirectory, { recursive: true, encoding: 'utf8' });
    return packageNames
      .flatMap((packageName) => readManifest(path.join('node_modules', packageName)).codegenConfig?.name ?? [])
      .filter((libraryName) => !outputPaths.some((outputPath) => outputPath.includes(libraryName)))
      .map((libraryName) => `codegen produced no ${platform} output for ${libraryName}`);
  } finally {
    rmSync(outputDirectory, { recursive: true });
  }
}

function findFontErrors(): string[] {
  const infoPlist = readFileSync('ios/Floorturn/Info.plist', 'utf8');
  return readdirSync('app/assets/fonts')
    .filter((fileName) => fileName.endsWith('.ttf') && !infoPlist.includes(`<string>fonts/${fileName}</string>`))
    .map((fileName) => `UIAppFonts in ios/Floorturn/Info.plist lacks fonts/${fileName}`);
}

const config: AutolinkingConfig = JSON.parse(runReactNativeScript('cli.js', ['config']));
const libraryNames = Object.keys(readManifest('.').dependencies).filter((name) => name !== 'react-native');
const errors = findFontErrors();

for (const platform of PLATFORMS) {
  const packageNames = libraryNames.filter((packageName) => hasNativeCode(packageName, platform));
  console.log(`${platform}: checking ${packageNames.length} native dependencies`);
  errors.push(...findAutolinkingErrors(config, packageNames, platform), ...findCodegenErrors(packageNames, platform));
}

if (errors.length > 0) {
  console.error(errors.join('\n'));
  process.exitCode = 1;
}
