import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { EXPO_ENVIRONMENT } from './expoEnvironment';
import { getCachePath, PROJECT_ROOT } from './projectPaths';
import {
  assertBytecodeSize,
  assertReleaseSources,
} from './releaseBundleChecks';

const OUTPUT_DIRECTORY = getCachePath('bundles');

/** The hermes-compiler package has no executable for Linux on Arm. */
const HERMES_EXECUTABLES: Record<string, string> = {
  'darwin-arm64': 'osx-bin/hermesc',
  'darwin-x64': 'osx-bin/hermesc',
  'linux-x64': 'linux64-bin/hermesc',
};

const runCommand = (executable: string, args: string[]): void => {
  execFileSync(executable, args, {
    cwd: PROJECT_ROOT,
    env: { ...process.env, ...EXPO_ENVIRONMENT },
    stdio: 'inherit',
  });
};

const formatFileSize = (file: string): string =>
  `${(statSync(file).size / 1_000_000).toFixed(2)} MB`;

/** Passes the options that Gradle and Xcode pass for a release. */
const bundleJavaScript = (platform: string, bundleFile: string): void => {
  const sourceMapFile = `${bundleFile}.map`;
  runCommand('expo', [
    'export:embed',
    `--platform=${platform}`,
    `--entry-file=${path.join(PROJECT_ROOT, 'index.js')}`,
    '--dev=false',
    '--minify=false',
    `--bundle-output=${bundleFile}`,
    `--sourcemap-output=${sourceMapFile}`,
  ]);
  const { sources } = JSON.parse(readFileSync(sourceMapFile, 'utf8'));
  console.log(
    `${platform}: ${sources.length} modules, ${formatFileSize(bundleFile)} of JavaScript`,
  );
  assertReleaseSources(sources);
};

const compileBytecode = (platform: string, bundleFile: string): void => {
  const host = `${process.platform}-${process.arch}`;
  const executable = HERMES_EXECUTABLES[host];
  if (!executable) {
    console.warn(`${platform}: bytecode not checked, no hermesc for ${host}`);
    return;
  }
  const bytecodeFile = `${bundleFile}.hbc`;
  runCommand(
    path.join(PROJECT_ROOT, 'node_modules/hermes-compiler/hermesc', executable),
    [
      '-O',
      '-w',
      '-emit-binary',
      '-output-source-map',
      `-out=${bytecodeFile}`,
      bundleFile,
    ],
  );
  console.log(
    `${platform}: ${formatFileSize(bytecodeFile)} of Hermes bytecode`,
  );
  assertBytecodeSize(statSync(bytecodeFile).size);
};

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
for (const platform of ['android', 'ios']) {
  const bundleFile = path.join(OUTPUT_DIRECTORY, `${platform}.bundle`);
  bundleJavaScript(platform, bundleFile);
  compileBytecode(platform, bundleFile);
}
