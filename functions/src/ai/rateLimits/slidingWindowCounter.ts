import { createHash } from 'node:crypto';

import {
  type DocumentReference,
  FieldValue,
  type Firestore,
} from 'firebase-admin/firestore';

import { DomainError } from '../../../../src/domain/models/errors';

export interface Counter {
  name: string;
  /** A user id, device id or network address. Only its hash is stored. */
  subject: string;
  limit: number;
  windowMs: number;
}

export interface CallRecord {
  id: string;
  calledAt: number;
}

const getCounterRef = (
  db: Firestore,
  { name, subject }: Counter,
): DocumentReference => {
  const hash = createHash('sha256').update(`${name}:${subject}`).digest('hex');
  return db.doc(`rateLimits/${name}_${hash}`);
};

export const removeCalls = async (
  db: Firestore,
  counter: Counter,
  calls: CallRecord[],
): Promise<void> => {
  await getCounterRef(db, counter).update({
    calls: FieldValue.arrayRemove(...calls),
  });
};

/**
 * Appends `call` to `counter`, or rejects with `rateLimited` and leaves it unchanged.
 *
 * `arrayUnion` appends atomically, so parallel calls get distinct indexes and
 * only the first `limit` pass. Transactions on one document would contend and abort.
 */
export const recordCall = async (
  db: Firestore,
  counter: Counter,
  call: CallRecord,
): Promise<void> => {
  const { name, limit, windowMs } = counter;
  const counterRef = getCounterRef(db, counter);
  await counterRef.set(
    {
      calls: FieldValue.arrayUnion(call),
      expiresAt: new Date(call.calledAt + windowMs),
    },
    { merge: true },
  );
  const calls: CallRecord[] = (await counterRef.get()).get('calls');

  const windowStart = call.calledAt - windowMs;
  const activeCalls = calls.filter(({ calledAt }) => calledAt > windowStart);
  if (activeCalls.findIndex(({ id }) => id === call.id) >= limit) {
    await removeCalls(db, counter, [call]);
    throw new DomainError(
      'rateLimited',
      `${name}: limit of ${limit} calls per ${windowMs} ms reached`,
      Math.min(...activeCalls.map(({ calledAt }) => calledAt)) + windowMs,
    );
  }

  const expiredCalls = calls.filter(({ calledAt }) => calledAt <= windowStart);
  if (expiredCalls.length > 0) {
    await removeCalls(db, counter, expiredCalls);
  }
};
