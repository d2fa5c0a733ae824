import type { Firestore } from 'firebase-admin/firestore';

import type { ServerPorts } from './serverPorts';

export interface ServerContext extends ServerPorts {
  db: Firestore;
  /** Returns the current time in epoch ms. */
  getNow(): number;
}

/** Deployable functions by name. */
export type CloudFunctions = Record<string, unknown>;
