import { ALL_ACTORS, getClient, markUserDeleted } from './rulesEnvironment';

/** Resolves to 'allows' or 'denies'. Rethrows any error but `permission-denied`. */
const getVerdict = async request => {
  try {
    await request;
    return 'allows';
  } catch (error) {
    if (error.code === 'permission-denied') {
      return 'denies';
    }
    throw error;
  }
};

/**
 * Tests `sendRequest(db, actor)` as every actor. Unless a guest is allowed, it
 * also tests that each of `allowedActors` is denied once their account is deleted.
 */
export const describeAccess = (title, allowedActors, sendRequest) =>
  describe(title, () => {
    test.each(
      ALL_ACTORS.map(actor => [
        allowedActors.includes(actor) ? 'allows' : 'denies',
        actor,
      ]),
    )('%s the %s', async (expected, actor) => {
      expect(await getVerdict(sendRequest(getClient(actor), actor))).toBe(
        expected,
      );
    });

    for (const actor of allowedActors.includes('guest') ? [] : allowedActors) {
      test(`denies the ${actor} after account deletion`, async () => {
        await markUserDeleted(actor);
        expect(await getVerdict(sendRequest(getClient(actor), actor))).toBe(
          'denies',
        );
      });
    }
  });

/** Tests `sendRequest(...args)` for each row of `[verdict, description, ...args]`. */
export const describeVerdicts = (title, sendRequest, rows) =>
  describe(title, () => {
    for (const [expected, description, ...args] of rows) {
      test(`${expected} ${description}`, async () => {
        expect(await getVerdict(sendRequest(...args))).toBe(expected);
      });
    }
  });

export const buildMaximumRows = (name, maximum, buildInput) => [
  ['allows', `${name} of ${maximum}`, buildInput(maximum)],
  ['denies', `${name} of ${maximum + 1}`, buildInput(maximum + 1)],
];

export const buildMinimumRows = (name, minimum, buildInput) => [
  ['allows', `${name} of ${minimum}`, buildInput(minimum)],
  ['denies', `${name} of ${minimum - 1}`, buildInput(minimum - 1)],
];

/** A two-byte letter shows that lengths count characters, not bytes. */
export const buildText = length => 'ž'.repeat(length);
