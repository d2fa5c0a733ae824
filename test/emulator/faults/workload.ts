import fc from 'fast-check';

import { buildPhotoId } from '../../../src/domain/models/ids';
import { listLocalPhotoIds } from '../../../src/domain/outbox/pendingPhotos';
import { buildNewPhoto } from '../../support/draftBuilders';
import { buildListingContent } from '../../support/listingBuilders';

const SEED = 20270108;
const MESSAGE_COUNT = 200;
const LISTING_COUNT = 20;
const CONVERSATION_COUNT = 8;
const PHOTO_MESSAGE_INTERVAL = 7;
const OCCURRENCES_PER_FAULT = 3;

export const MEMBER_ID = 'member';

export const FAULTS = [
  'droppedConnection',
  'lostAcknowledgement',
  'uploadFailure',
  'uploadOutage',
  'restartDuringSend',
  'restartBeforeAcknowledgement',
  'restartAfterPhotoCleanup',
];

const buildArray = (length, buildItem) =>
  Array.from({ length }, (_, index) => buildItem(index));

const shuffleItems = items =>
  fc.sample(fc.shuffledSubarray(items, { minLength: items.length }), {
    seed: SEED,
    numRuns: 1,
    unbiased: true,
  })[0];

export const CONVERSATION_IDS = buildArray(
  CONVERSATION_COUNT,
  index => `offer${index}_${MEMBER_ID}`,
);

const buildMessageOperation = index => ({
  kind: 'sendMessage',
  conversationId: CONVERSATION_IDS[index % CONVERSATION_COUNT],
  messageId: `message${index}`,
  text: `Správa ${index}`,
  photo:
    index % PHOTO_MESSAGE_INTERVAL === 0
      ? { localId: `attachment${index}`, width: 800, height: 600 }
      : null,
});

const buildPublishOperation = index => {
  const localIds = [`front${index}`, `back${index}`];
  return {
    kind: 'publishListing',
    listingId: `listing${index}`,
    content: buildListingContent(MEMBER_ID, {
      title: `Inzerát ${index}`,
      photoIds: localIds.map(localId => buildPhotoId(MEMBER_ID, localId)),
    }),
    newPhotos: localIds.map(localId => buildNewPhoto(localId)),
  };
};

export const REDUCED_PRICE_CENTS = 19900;

/** The rules refuse both operations in any other order. */
const buildEditAndSale = ({ listingId, content }) => [
  {
    kind: 'editListing',
    listingId,
    content: { ...content, priceCents: REDUCED_PRICE_CENTS },
    newPhotos: [],
  },
  { kind: 'changeListingStatus', listingId, status: 'sold' },
];

const messageOperations = buildArray(MESSAGE_COUNT, buildMessageOperation);
export const PUBLISH_OPERATIONS = buildArray(
  LISTING_COUNT,
  buildPublishOperation,
);

/** In the order in which the member submits them. */
export const OPERATIONS = shuffleItems([
  ...messageOperations.map(operation => [operation]),
  ...PUBLISH_OPERATIONS.map(operation => [
    operation,
    ...buildEditAndSale(operation),
  ]),
]).flat();

export const getOperationKey = ({ kind, messageId, listingId }) =>
  `${kind}/${messageId ?? listingId}`;

const assignFaults = (operations, faults) => {
  const targets = shuffleItems(operations);
  return faults.map((fault, index) => [getOperationKey(targets[index]), fault]);
};

const hasPhoto = operation => listLocalPhotoIds(operation).length > 0;
const textFaults = FAULTS.filter(fault => !/upload|Photo/.test(fault));

/** The fault to inject, by operation key. */
export const FAULT_PLAN = new Map([
  ...assignFaults(PUBLISH_OPERATIONS, FAULTS),
  ...assignFaults(PUBLISH_OPERATIONS.flatMap(buildEditAndSale), textFaults),
  ...assignFaults(messageOperations.filter(hasPhoto), FAULTS),
  ...assignFaults(
    messageOperations.filter(operation => !hasPhoto(operation)),
    buildArray(OCCURRENCES_PER_FAULT, () => textFaults).flat(),
  ),
]);
