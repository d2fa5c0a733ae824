import path from 'node:path';

import express from 'express';

import { EXPO_ENVIRONMENT } from '../../scripts/expoEnvironment';
import { getCachePath, PROJECT_ROOT } from '../../scripts/projectPaths';
import { sendRequest } from '../standIns/sendRequest';
import { startHttpServer } from './httpServer';
import { getWebUrl, STACK_PORTS, type StackName } from './stackConfig';
import type { Supervisor } from './supervisor';

const WEB_ROOT = path.join(PROJECT_ROOT, 'dev/web');
const BUILD_DIRECTORY = path.join(WEB_ROOT, 'dist');

/** Metro compiles on the first request, so request the bundle before announcing the address. */
const compileBundle = async (webUrl: string): Promise<void> => {
  const html = await (await sendRequest(webUrl)).text();
  const bundlePath = /<script src="([^"]+)"/.exec(html)?.[1];
  await (await fetch(`${webUrl}${bundlePath}`)).arrayBuffer();
};

/** Serves the app through Metro, with hot reloading. */
export const startWebDevServer = async (
  supervisor: Supervisor,
  stackName: StackName,
): Promise<void> => {
  const ports = STACK_PORTS[stackName];
  console.log('Bundling the app…');
  await supervisor.startService({
    executable: 'expo',
    args: ['start', WEB_ROOT, '--web', '--localhost', `--port=${ports.web}`],
    environment: { ...EXPO_ENVIRONMENT, BROWSER: 'none' },
    readyPattern: /Waiting on/,
    logFile: getCachePath(stackName, 'metro.log'),
  });
  await compileBundle(getWebUrl(ports));
};

export const buildWebRelease = (supervisor: Supervisor): Promise<void> =>
  supervisor.runCommand({
    executable: 'expo',
    args: ['export', '--platform=web', `--output-dir=${BUILD_DIRECTORY}`],
    environment: EXPO_ENVIRONMENT,
    workingDirectory: WEB_ROOT,
  });

/** Serves the output of `buildWebRelease` on the test stack's port. */
export const serveWebRelease = (supervisor: Supervisor): Promise<void> => {
  const app = express()
    .use(express.static(BUILD_DIRECTORY, { maxAge: '1h' }))
    .use((_request, response) =>
      response.sendFile('index.html', { root: BUILD_DIRECTORY }),
    );
  return startHttpServer(supervisor, app, STACK_PORTS.test.web);
};
