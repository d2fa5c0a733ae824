import type { CallableFunction } from 'firebase-functions/https';

import type { CallableContract } from '../../../src/domain/models/callables/contract';
import { requireModeratorId } from '../callables/caller';
import { defineCallable } from '../callables/defineCallable';

/** A callable without a result that refuses everyone but a moderator. */
export const defineModeratorCallable = <Request>(
  contract: CallableContract<Request, null>,
  handleRequest: (request: Request, moderatorId: string) => Promise<void>,
): CallableFunction<unknown, Promise<null>> =>
  defineCallable(contract, async (request, caller) => {
    await handleRequest(request, requireModeratorId(caller));
    return null;
  });
