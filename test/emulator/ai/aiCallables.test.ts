import { askAssistantContract } from '../../../src/domain/models/callables/askAssistant';
import { describeListingContract } from '../../../src/domain/models/callables/describeListing';
import { interpretQueryContract } from '../../../src/domain/models/callables/interpretQuery';
import { createId } from '../../../src/domain/models/ids';
import { createNoiseImage } from '../../support/photos/testImages';
import {
  createDeletedMember,
  createDemotedModerator,
  createGuest,
  createMember,
  createModerator,
  stackDb,
} from '../support/callables';
import { buildListingDocument } from '../../support/listingBuilders';
import { ASSISTANT_TEXTS } from '../../../dev/standIns/model/assistantTexts';

const ASSISTANT_REQUEST = {
  question: 'Ako mám zaplatiť?',
  history: [],
  language: 'sk',
};
const DESCRIPTION_REQUEST = {
  title: 'Kočík Cybex',
  category: 'kids',
  condition: 'likeNew',
  sellerText: '',
  photos: [],
  language: 'sk',
};

const CALLABLES = [
  {
    contract: askAssistantContract,
    request: ASSISTANT_REQUEST,
    expectedResponse: {
      answer: ASSISTANT_TEXTS.sk.payment,
      includesSafetyAdvice: true,
    },
    invalidFields: {
      'an oversized question': { question: 'x'.repeat(1001) },
      'a blank question': { question: ' ' },
      'an oversized turn': {
        history: [{ role: 'user', text: 'x'.repeat(2001) }],
      },
      'too many turns': {
        history: Array(11).fill({ role: 'user', text: 'x' }),
      },
      'a system turn': { history: [{ role: 'system', text: 'x' }] },
      'a path as listingId': { listingId: 'a/b/c' },
    },
  },
  {
    contract: describeListingContract,
    request: DESCRIPTION_REQUEST,
    expectedResponse: { description: expect.stringContaining('Kočík Cybex') },
    invalidFields: {
      'an oversized sellerText': { sellerText: 'x'.repeat(4001) },
      'an oversized photo': { photos: ['/9j/'.padEnd(200_000, 'A')] },
      'too many photos': { photos: Array(4).fill('/9j/AAAA') },
      'a photo that is not a JPEG': { photos: ['iVBORw0K'] },
    },
  },
  {
    contract: interpretQueryContract,
    request: { query: 'niečo na spanie do 100 eur' },
    expectedResponse: { text: 'posteľ', maxPriceCents: 10000 },
    invalidFields: {
      'an oversized query': { query: 'x'.repeat(201) },
      'an oversized deviceId': { deviceId: 'x'.repeat(65) },
    },
  },
];

const callAsNewUser = async (createUser, contract, request) => {
  const user = await createUser();
  return user.call(contract, { deviceId: createId(), ...request });
};

describe.each(CALLABLES)(
  '$contract.name',
  ({ contract, request, expectedResponse, invalidFields }) => {
    it.each([
      ['guest', createGuest],
      ['member', createMember],
    ])('answers a %s', async (_role, createUser) => {
      expect(await callAsNewUser(createUser, contract, request)).toMatchObject({
        response: expectedResponse,
      });
    });

    it('refuses a deleted member', async () => {
      expect(
        await callAsNewUser(createDeletedMember, contract, request),
      ).toEqual({ failureCode: 'permissionDenied' });
    });

    it.each(Object.entries(invalidFields))(
      'refuses %s',
      async (_name, fields) => {
        expect(
          await callAsNewUser(createGuest, contract, { ...request, ...fields }),
        ).toEqual({ failureCode: 'invalidInput' });
      },
    );
  },
);

it('describes a listing with a labelled photo', async () => {
  const jpeg = await createNoiseImage(60, 80).jpeg().toBuffer();
  const { response } = await callAsNewUser(
    createGuest,
    describeListingContract,
    { ...DESCRIPTION_REQUEST, photos: [jpeg.toString('base64')] },
  );
  expect(response.description).toContain('Viac uvidíte na fotke.');
});

it.each([
  ['moderator', createModerator, ASSISTANT_TEXTS.sk.checklists.sport],
  [
    'demoted moderator',
    createDemotedModerator,
    ASSISTANT_TEXTS.sk.unavailableListing,
  ],
])(
  'applies the access of a %s to a hidden pinned listing',
  async (_role, createUser, expectedAnswer) => {
    const listing = await stackDb
      .collection('listings')
      .add(buildListingDocument({ sellerId: createId(), status: 'hidden' }));
    const { response } = await callAsNewUser(createUser, askAssistantContract, {
      ...ASSISTANT_REQUEST,
      question: 'Čo mám skontrolovať?',
      listingId: listing.id,
    });
    expect(response.answer).toBe(expectedAnswer);
  },
);

it('refuses the eleventh question of a guest with retryAt', async () => {
  const guest = await createGuest();
  const request = { ...ASSISTANT_REQUEST, deviceId: createId() };
  for (let callCount = 0; callCount < 10; callCount += 1) {
    expect(await guest.call(askAssistantContract, request)).toHaveProperty(
      'response',
    );
  }
  expect(await guest.call(askAssistantContract, request)).toEqual({
    failureCode: 'rateLimited',
    retryAt: expect.any(Number),
  });
});
