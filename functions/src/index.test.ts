import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { buildSync } from 'esbuild';

import { getFunctionsBuildOptions } from '../../scripts/functionsBuildOptions';
import { PROJECT_ROOT } from '../../scripts/projectPaths';

const PRINT_SECRET_BINDINGS = `
  const bindings = Object.entries(require('./index.js')).flatMap(([name, { __endpoint }]) => {
    const manifest = JSON.parse(JSON.stringify(__endpoint));
    return (manifest.secretEnvironmentVariables ?? []).map(({ key }) => name + ':' + key);
  });
  console.log(JSON.stringify(bindings.sort()));
`;

let outputDirectory;

beforeEach(() => {
  outputDirectory = mkdtempSync(path.join(tmpdir(), 'tumas-functions-'));
  buildSync(
    getFunctionsBuildOptions(
      'functions/src/index.ts',
      path.join(outputDirectory, 'index.js'),
    ),
  );
});

afterEach(() => rmSync(outputDirectory, { recursive: true }));

/** Loads the bundle as a deployment does: in its directory, without the variables of .env. */
const discoverSecretBindings = () =>
  JSON.parse(
    execFileSync(process.execPath, ['-e', PRINT_SECRET_BINDINGS], {
      cwd: outputDirectory,
      encoding: 'utf8',
      env: {
        NODE_PATH: path.join(PROJECT_ROOT, 'node_modules'),
        GCLOUD_PROJECT: 'demo-release',
        METADATA_SERVER_DETECTION: 'none',
      },
    }),
  );

it('declares no secret without a model', () => {
  expect(discoverSecretBindings()).toEqual([]);
});

it('binds the key to the AI callables alone when .env configures a model', () => {
  writeFileSync(
    path.join(outputDirectory, '.env'),
    'MODEL_ENDPOINT_URL=https://model.example/v1/chat/completions\nMODEL_NAME=small\n',
  );
  expect(discoverSecretBindings()).toEqual([
    'askAssistant:MODEL_API_KEY',
    'describeListing:MODEL_API_KEY',
    'interpretQuery:MODEL_API_KEY',
  ]);
});
