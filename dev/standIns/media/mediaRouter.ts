import { mkdirSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import express, { type Router } from 'express';

import { LIMITS } from '../../../src/domain/models/limits';

const FILE_NAME_PATTERN = /^\w+\.jpg$/;

/** The HTTP side of the local MediaStore. It keeps the files in `directory`. */
export const createMediaRouter = (directory: string): Router => {
  mkdirSync(directory, { recursive: true });
  const router = express.Router();
  router.use(express.static(directory, { maxAge: '1y', immutable: true }));
  router.param('fileName', (_request, response, next, fileName: string) =>
    FILE_NAME_PATTERN.test(fileName) ? next() : response.sendStatus(400),
  );
  router.put(
    '/:fileName',
    express.raw({ type: 'image/jpeg', limit: LIMITS.photoMaxBytes }),
    (request, response) => {
      writeFileSync(
        path.join(directory, request.params.fileName),
        request.body,
      );
      response.sendStatus(204);
    },
  );
  router.delete('/:fileName', (request, response) => {
    rmSync(path.join(directory, request.params.fileName), { force: true });
    response.sendStatus(204);
  });
  router.delete('/owners/:ownerId', (request, response) => {
    readdirSync(directory)
      .filter(fileName => fileName.startsWith(`${request.params.ownerId}_`))
      .forEach(fileName => rmSync(path.join(directory, fileName)));
    response.sendStatus(204);
  });
  return router;
};
