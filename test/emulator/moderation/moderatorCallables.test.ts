import { moderateListingContract } from '../../../src/domain/models/callables/moderateListing';
import { saveCharityCausesContract } from '../../../src/domain/models/callables/saveCharityCauses';
import { setCharityAmountContract } from '../../../src/domain/models/callables/setCharityAmount';
import { setModeratorRoleContract } from '../../../src/domain/models/callables/setModeratorRole';
import { buildCauses } from '../charity/charityFixtures';
import {
  createDeletedMember,
  createDemotedModerator,
  createGuest,
  createMember,
  createModerator,
} from '../support/callables';

const [TREES, MEALS] = buildCauses('trees', 'meals');

// Each request is valid, but its handler refuses it, so the shared database stays unchanged.
const CALLABLES = [
  {
    contract: moderateListingContract,
    request: { action: 'hide', listingId: 'missing', reason: 'scam' },
    handlerFailureCode: 'notFound',
    invalidFields: {
      'an oversized listingId': { listingId: 'x'.repeat(129) },
      'a path as listingId': { listingId: 'a/b/c' },
      'an unknown action': { action: 'delete' },
      'an unknown reason': { reason: 'ugly' },
    },
  },
  {
    contract: setModeratorRoleContract,
    request: { email: 'missing@example.test', isModerator: true },
    handlerFailureCode: 'notFound',
    invalidFields: {
      'an oversized email': { email: `${'x'.repeat(250)}@example.test` },
      'a malformed email': { email: 'jana' },
    },
  },
  {
    contract: saveCharityCausesContract,
    request: { month: '2001-01', causes: [TREES, MEALS] },
    handlerFailureCode: 'conflict',
    invalidFields: {
      'a thirteenth month': { month: '2001-13' },
      'a single cause': { causes: [TREES] },
      'too many causes': { causes: buildCauses(...'abcdefghi') },
      'a repeated cause id': { causes: [TREES, TREES] },
      'a blank name': { causes: [TREES, { ...MEALS, name: ' ' }] },
      'an oversized name': {
        causes: [TREES, { ...MEALS, name: 'x'.repeat(61) }],
      },
      'an oversized description': {
        causes: [TREES, { ...MEALS, description: 'x'.repeat(301) }],
      },
    },
  },
  {
    contract: setCharityAmountContract,
    request: { month: '2001-01', amountCents: 100 },
    handlerFailureCode: 'notFound',
    invalidFields: {
      'an oversized amount': { amountCents: 999_999_901 },
      'a negative amount': { amountCents: -1 },
      'a fraction of a cent': { amountCents: 0.5 },
    },
  },
];

const callers = {};

beforeAll(async () => {
  callers.guest = await createGuest();
  callers.member = await createMember();
  callers.deletedMember = await createDeletedMember();
  callers.demotedModerator = await createDemotedModerator();
  callers.moderator = await createModerator();
});

describe.each(CALLABLES)(
  '$contract.name',
  ({ contract, request, handlerFailureCode, invalidFields }) => {
    it.each([
      ['guest', 'unauthenticated'],
      ['member', 'permissionDenied'],
      ['deletedMember', 'permissionDenied'],
      ['demotedModerator', 'permissionDenied'],
    ])('refuses a %s with %s', async (role, failureCode) => {
      expect(await callers[role].call(contract, request)).toEqual({
        failureCode,
      });
    });

    it("passes a moderator's request to the handler", async () => {
      expect(await callers.moderator.call(contract, request)).toEqual({
        failureCode: handlerFailureCode,
      });
    });

    it.each(Object.entries(invalidFields))(
      'refuses %s',
      async (_name, fields) => {
        expect(
          await callers.moderator.call(contract, { ...request, ...fields }),
        ).toEqual({ failureCode: 'invalidInput' });
      },
    );
  },
);
