import { DomainError } from '../../../src/domain/models/errors';
import { createIsolatedServer } from '../support/isolatedServer';

export const buildCaller = (overrides = {}) => ({
  userId: null,
  isModerator: false,
  authenticatedAt: null,
  ipAddress: '192.0.2.1',
  ...overrides,
});

export const GUEST = buildCaller();
export const MEMBER = buildCaller({ userId: 'member' });

export const MODEL_FAILURE = new DomainError(
  'unavailable',
  'The model request failed',
);

/** Returns an isolated server whose model answers with `answer`, and that model's mock. */
export const createServerWithModel = (
  answer,
  { supportsImages = true } = {},
) => {
  const generateText = jest.fn().mockResolvedValue(answer);
  const server = createIsolatedServer({
    model: { supportsImages, generateText },
  });
  return { server, generateText };
};

export const getLastModelRequest = generateText =>
  generateText.mock.lastCall[0];

/** Makes `callCount` parallel calls and counts their outcomes: `ok`, or the error code. */
export const countParallelOutcomes = async (callCount, makeCall) => {
  const results = await Promise.allSettled(
    Array.from({ length: callCount }, (_, index) => makeCall(index)),
  );
  const counts = {};
  for (const result of results) {
    const outcome = result.status === 'fulfilled' ? 'ok' : result.reason.code;
    counts[outcome] = (counts[outcome] ?? 0) + 1;
  }
  return counts;
};
