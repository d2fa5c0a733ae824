import { rmSync } from 'node:fs';

import cors from 'cors';
import express from 'express';

import { getCachePath } from '../../scripts/projectPaths';
import { startEmulators } from '../../test/emulator/launcher';
import { seedEmulators } from '../seed/seedEmulators';
import { createMediaRouter } from '../standIns/media/mediaRouter';
import { createPushRouter } from '../standIns/push/pushRouter';
import { startHttpServer } from './httpServer';
import { checkPrerequisites } from './prerequisites';
import { STACK_PORTS, type StackName } from './stackConfig';
import type { Supervisor } from './supervisor';

const LOOPBACK_ORIGIN = /^http:\/\/(localhost|127\.0\.0\.1):\d+$/;

/** Starts the stand-in server and the seeded emulators. Only the dev stack keeps its data. */
export const startBackend = async (
  supervisor: Supervisor,
  stackName: StackName,
): Promise<void> => {
  const ports = STACK_PORTS[stackName];
  await checkPrerequisites(ports);

  const mediaDirectory = getCachePath(stackName, 'media');
  if (stackName === 'test') {
    rmSync(mediaDirectory, { recursive: true, force: true });
  }
  const standInApp = express()
    .use(cors({ origin: LOOPBACK_ORIGIN }))
    .use('/media', createMediaRouter(mediaDirectory))
    .use('/push', createPushRouter());
  await startHttpServer(supervisor, standInApp, ports.standIns);

  console.log('Starting the Firebase emulators…');
  await startEmulators(supervisor, stackName);
  await seedEmulators(ports);
};
