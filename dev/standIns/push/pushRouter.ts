import { EventEmitter } from 'node:events';

import express, { type Router } from 'express';

import type { PushMessage } from '../../../src/domain/ports/PushChannel';

const LONG_POLL_TIMEOUT_MS = 20_000;

/** Queues pushes by token and hands them to the local PushChannel by long polling. */
export const createPushRouter = (): Router => {
  const queuesByToken = new Map<string, PushMessage[]>();
  const arrivals = new EventEmitter();
  const router = express.Router();

  router.post('/:token', express.json(), (request, response) => {
    const { token } = request.params;
    queuesByToken.set(token, [
      ...(queuesByToken.get(token) ?? []),
      request.body,
    ]);
    arrivals.emit(`push:${token}`);
    response.sendStatus(204);
  });

  router.get('/:token', (request, response) => {
    const { token } = request.params;
    const stopWaiting = (): void => {
      clearTimeout(timer);
      arrivals.off(`push:${token}`, sendQueue);
    };
    const sendQueue = (): void => {
      stopWaiting();
      response
        .set('Cache-Control', 'no-store')
        .json(queuesByToken.get(token) ?? []);
      queuesByToken.delete(token);
    };
    const timer = setTimeout(
      sendQueue,
      queuesByToken.has(token) ? 0 : LONG_POLL_TIMEOUT_MS,
    );
    arrivals.on(`push:${token}`, sendQueue);
    response.on('close', stopWaiting);
  });

  return router;
};
