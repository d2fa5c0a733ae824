import type { Firestore } from 'firebase-admin/firestore';

import { createId } from '../../../../src/domain/models/ids';
import type { ServerContext } from '../../serverContext';
import { listCounters, type RateLimitedCall } from './rateLimitPolicy';
import {
  type CallRecord,
  type Counter,
  recordCall,
  removeCalls,
} from './slidingWindowCounter';

const refundCall = async (
  db: Firestore,
  counters: Counter[],
  call: CallRecord,
): Promise<void> => {
  await Promise.all(counters.map(counter => removeCalls(db, counter, [call])));
};

/** Records `call` in all of `counters` or in none. */
const reserveCall = async (
  db: Firestore,
  counters: Counter[],
  call: CallRecord,
): Promise<void> => {
  for (const [index, counter] of counters.entries()) {
    try {
      await recordCall(db, counter, call);
    } catch (error) {
      await refundCall(db, counters.slice(0, index), call);
      throw error;
    }
  }
};

/** Runs `operation`, or rejects with `rateLimited`. A failed `operation` is refunded. */
export const runRateLimited = async <Result>(
  { db, getNow }: ServerContext,
  rateLimitedCall: RateLimitedCall,
  operation: () => Promise<Result>,
): Promise<Result> => {
  const counters = listCounters(rateLimitedCall);
  const call: CallRecord = { id: createId(), calledAt: getNow() };
  await reserveCall(db, counters, call);
  try {
    return await operation();
  } catch (error) {
    await refundCall(
      db,
      counters.filter(counter => !counter.countsFailures),
      call,
    );
    throw error;
  }
};
