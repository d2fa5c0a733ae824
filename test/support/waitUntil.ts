import { setTimeout as sleep } from 'node:timers/promises';

const POLL_INTERVAL_MS = 100;

/** Repeats `assertion` until it passes, and rethrows its error after `timeoutMs`. */
export const waitUntil = async (assertion, timeoutMs = 25_000) => {
  const deadline = Date.now() + timeoutMs;
  for (;;) {
    try {
      return await assertion();
    } catch (error) {
      if (Date.now() > deadline) {
        throw error;
      }
      await sleep(POLL_INTERVAL_MS);
    }
  }
};
