import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import express from 'express';

import { describeMediaStoreContract } from '../../../test/support/photos/mediaStoreContract';
import { LOOPBACK_HOST } from '../../stack/stackConfig';
import { createLocalMediaStore } from './localMediaStore';
import { createMediaRouter } from './mediaRouter';

const mediaDirectory = mkdtempSync(path.join(tmpdir(), 'tumas-media-'));
let server;

beforeAll(async () => {
  server = express()
    .use('/media', createMediaRouter(mediaDirectory))
    .listen(0, LOOPBACK_HOST);
  await once(server, 'listening');
});

afterAll(() => {
  server.close();
  server.closeAllConnections();
  rmSync(mediaDirectory, { recursive: true });
});

describeMediaStoreContract(
  () =>
    createLocalMediaStore(`http://${LOOPBACK_HOST}:${server.address().port}`),
  'seller',
);
