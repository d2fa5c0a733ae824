import { runRateLimited } from '../../../functions/src/ai/rateLimits/runRateLimited';
import { createIsolatedServer } from '../support/isolatedServer';
import {
  buildCaller,
  countParallelOutcomes,
  GUEST,
  MEMBER,
  MODEL_FAILURE,
} from './aiTestSupport';

const MINUTE_MS = 60_000;
const HOUR_MS = 60 * MINUTE_MS;
const START_TIME = Date.UTC(2027, 0, 8, 10, 50);
const POLICY = {
  name: 'test',
  memberCallsPerHour: 2,
  guestCallsPerHour: 1,
  attemptsPerHour: 4,
  guestCallsPerDay: 6,
};
const RATE_LIMITED = { code: 'rateLimited' };

let now;
let server;

beforeEach(() => {
  now = START_TIME;
  server = createIsolatedServer({ getNow: () => now });
});

const makeCall = (caller, deviceId = 'phone', operation = async () => 'done') =>
  runRateLimited(server, { policy: POLICY, caller, deviceId }, operation);

const makeFailingCall = caller =>
  makeCall(caller, 'phone', () => Promise.reject(MODEL_FAILURE));

const makeDistinctGuestCall = index =>
  makeCall(
    buildCaller({ ipAddress: `192.0.2.${100 + index}` }),
    `phone${index}`,
  );

const listCounterDocuments = async () =>
  (await server.db.collection('rateLimits').get()).docs;

it('limits a member across devices under parallel calls', async () => {
  expect(
    await countParallelOutcomes(10, index => makeCall(MEMBER, `phone${index}`)),
  ).toEqual({ ok: 2, rateLimited: 8 });
});

it('counts members on one address separately', async () => {
  expect(
    await countParallelOutcomes(8, index =>
      makeCall(buildCaller({ userId: `member${index}` })),
    ),
  ).toEqual({ ok: 8 });
});

it('limits a guest device across addresses', async () => {
  expect(
    await countParallelOutcomes(5, index =>
      makeCall(buildCaller({ ipAddress: `192.0.2.${index}` })),
    ),
  ).toEqual({ ok: 1, rateLimited: 4 });
});

it('limits an address that rotates device ids', async () => {
  expect(
    await countParallelOutcomes(10, index => makeCall(GUEST, `phone${index}`)),
  ).toEqual({ ok: 4, rateLimited: 6 });
});

it('limits all guests together', async () => {
  expect(await countParallelOutcomes(10, makeDistinctGuestCall)).toEqual({
    ok: 6,
    rateLimited: 4,
  });
});

it('serves members after the daily guest limit is reached', async () => {
  await countParallelOutcomes(6, makeDistinctGuestCall);
  expect(await makeCall(MEMBER)).toBe('done');
});

it('does not charge a device for a call that the daily limit refused', async () => {
  await countParallelOutcomes(6, makeDistinctGuestCall);
  const retryAt = START_TIME + 24 * HOUR_MS;
  now = retryAt - MINUTE_MS;
  await expect(makeCall(GUEST)).rejects.toMatchObject({
    ...RATE_LIMITED,
    retryAt,
  });
  now = retryAt;
  expect(await makeCall(GUEST)).toBe('done');
});

it('sets retryAt to when the oldest call leaves the window', async () => {
  await makeCall(MEMBER);
  now += 20 * MINUTE_MS;
  await makeCall(MEMBER);
  await expect(makeCall(MEMBER)).rejects.toMatchObject({
    ...RATE_LIMITED,
    retryAt: START_TIME + HOUR_MS,
  });
});

it('frees only the calls that left the window', async () => {
  await makeCall(MEMBER);
  now += 20 * MINUTE_MS;
  await makeCall(MEMBER);
  now = START_TIME + HOUR_MS;
  expect(await countParallelOutcomes(3, () => makeCall(MEMBER))).toEqual({
    ok: 1,
    rateLimited: 2,
  });
});

it('refunds a failed call', async () => {
  await expect(makeFailingCall(GUEST)).rejects.toBe(MODEL_FAILURE);
  expect(await makeCall(GUEST)).toBe('done');
});

it.each([
  ['member', MEMBER],
  ['guest', GUEST],
])(
  'limits the failed calls of a %s to attemptsPerHour',
  async (_name, caller) => {
    for (let attempt = 0; attempt < POLICY.attemptsPerHour; attempt += 1) {
      await expect(makeFailingCall(caller)).rejects.toBe(MODEL_FAILURE);
    }
    await expect(makeFailingCall(caller)).rejects.toMatchObject(RATE_LIMITED);
  },
);

it('prunes expired calls from a counter', async () => {
  await makeCall(MEMBER);
  now += HOUR_MS;
  await makeCall(MEMBER);
  const counters = await listCounterDocuments();
  expect(counters.map(counter => counter.get('calls').length)).toEqual([1, 1]);
});

it('sets expiresAt to the end of each window', async () => {
  await makeCall(GUEST);
  const counters = await listCounterDocuments();
  expect(
    counters.map(counter => counter.get('expiresAt').toMillis() - START_TIME),
  ).toEqual([HOUR_MS, HOUR_MS, 24 * HOUR_MS]);
});

it('stores no raw address or device id', async () => {
  await makeCall(GUEST, 'rawDeviceId');
  const counters = await listCounterDocuments();
  expect(counters).toHaveLength(3);
  expect(
    JSON.stringify(counters.map(counter => [counter.id, counter.data()])),
  ).not.toMatch(/rawDeviceId|192\.0\.2\.1/);
});
