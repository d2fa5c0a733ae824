import { once } from 'node:events';

import type { Express } from 'express';

import { LOOPBACK_HOST } from './stackConfig';
import type { Supervisor } from './supervisor';

export const startHttpServer = async (
  supervisor: Supervisor,
  app: Express,
  port: number,
): Promise<void> => {
  const server = app.listen(port, LOOPBACK_HOST);
  supervisor.addCleanup(() => {
    server.close();
    server.closeAllConnections();
  });
  await once(server, 'listening');
};
