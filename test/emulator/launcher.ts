import {
  copyFileSync,
  mkdirSync,
  mkdtempSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { context as createBuildContext } from 'esbuild';

import {
  getStandInUrl,
  LOOPBACK_HOST,
  PROJECT_ID,
  STACK_PORTS,
  type StackName,
} from '../../dev/stack/stackConfig';
import type { Supervisor } from '../../dev/stack/supervisor';
import firebaseConfig from '../../firebase.json';
import { getFunctionsBuildOptions } from '../../scripts/functionsBuildOptions';
import { getCachePath, PROJECT_ROOT } from '../../scripts/projectPaths';

/** Bundles the dev entry into `outputDirectory`, and again on every change. */
const buildDevFunctions = async (
  supervisor: Supervisor,
  stackName: StackName,
  outputDirectory: string,
): Promise<void> => {
  mkdirSync(outputDirectory, { recursive: true });
  copyFileSync(
    path.join(PROJECT_ROOT, 'functions/package.json'),
    path.join(outputDirectory, 'package.json'),
  );
  writeFileSync(
    path.join(outputDirectory, '.env'),
    `STAND_IN_URL=${getStandInUrl(STACK_PORTS[stackName])}\n`,
  );
  const build = await createBuildContext(
    getFunctionsBuildOptions(
      'dev/functions/index.ts',
      path.join(outputDirectory, 'lib/index.js'),
    ),
  );
  supervisor.addCleanup(() => build.dispose());
  await build.rebuild();
  await build.watch();
};

/** The file is in the project root, because the CLI refuses paths outside its directory. */
const writeEmulatorConfig = (
  stackName: StackName,
  functionsDirectory: string,
): string => {
  const ports = STACK_PORTS[stackName];
  const host = LOOPBACK_HOST;
  const config = {
    firestore: firebaseConfig.firestore,
    functions: { source: path.relative(PROJECT_ROOT, functionsDirectory) },
    emulators: {
      auth: { host, port: ports.auth },
      firestore: {
        host,
        port: ports.firestore,
        websocketPort: ports.firestoreWebSocket,
      },
      functions: { host, port: ports.functions },
      hub: { host, port: ports.hub },
      logging: { host, port: ports.logging },
      eventarc: { host, port: ports.eventarc },
      tasks: { host, port: ports.tasks },
      ui: { enabled: false },
      // Test files isolate their data under project ids of their own.
      singleProjectMode: false,
    },
  };
  const configFile = path.join(PROJECT_ROOT, `firebase.${stackName}.json`);
  writeFileSync(configFile, JSON.stringify(config, null, 2));
  return configFile;
};

export const startEmulators = async (
  supervisor: Supervisor,
  stackName: StackName,
): Promise<void> => {
  // Not under .cache: the emulator does not watch paths that start with a dot.
  const functionsDirectory = path.join(
    PROJECT_ROOT,
    'dev/functions/build',
    stackName,
  );
  await buildDevFunctions(supervisor, stackName, functionsDirectory);
  const temporaryDirectory = mkdtempSync(path.join(tmpdir(), 'tumas-'));
  supervisor.addCleanup(() => rmSync(temporaryDirectory, { recursive: true }));
  const persistenceArgs =
    stackName === 'dev'
      ? [
          `--import=${getCachePath(stackName, 'emulator-data')}`,
          '--export-on-exit',
        ]
      : [];
  await supervisor.startService({
    executable: 'firebase',
    args: [
      'emulators:start',
      '--only=auth,firestore,functions',
      `--project=${PROJECT_ID}`,
      '--config',
      writeEmulatorConfig(stackName, functionsDirectory),
      ...persistenceArgs,
    ],
    environment: {
      METADATA_SERVER_DETECTION: 'none',
      FUNCTIONS_DISCOVERY_TIMEOUT: '60',
      // The CLI finds its hub through a temporary file named after the project
      // id. With a shared file, the dev stack would export the test stack's data.
      TMPDIR: temporaryDirectory,
      // Tests always use the scripted model.
      ...(stackName === 'test' && { MODEL_ENDPOINT_URL: '' }),
    },
    readyPattern: /All emulators ready/,
    logFile: getCachePath(stackName, 'emulators.log'),
  });
};
