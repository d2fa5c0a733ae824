import { collection, getDocsFromServer } from 'firebase/firestore';

import { createChatSenders } from '../../../src/data/outbox/chatSenders';
import { buildListingDocument } from '../../support/listingBuilders';
import {
  createFakeMediaStore,
  createFakePhotoFiles,
} from '../../support/photos/photoFakes';
import {
  buildUserDocument,
  getClient,
  setUpRulesEnvironment,
  storeDocuments,
} from '../rules/support/rulesEnvironment';

const BUYER_ID = 'otherParty';
const conversationId = `lamp_${BUYER_ID}`;
const MESSAGE = {
  conversationId,
  messageId: 'first',
  text: 'Dobrý deň',
  photo: null,
};
const PHOTO = { localId: 'photo', width: 80, height: 60 };

setUpRulesEnvironment({
  'listings/lamp': buildListingDocument({ sellerId: 'owner' }),
});

const createSenders = (overrides = {}) =>
  createChatSenders({
    db: getClient(BUYER_ID),
    mediaStore: createFakeMediaStore(),
    photoFiles: createFakePhotoFiles(),
    ...overrides,
  });

const listStored = async collectionName => {
  const { docs } = await getDocsFromServer(
    collection(
      getClient('owner'),
      'conversations',
      conversationId,
      collectionName,
    ),
  );
  return docs.map(snapshot => snapshot.data());
};

describe('sendMessage', () => {
  it('stores a message once when its acknowledgement is lost', async () => {
    await createSenders().sendMessage(BUYER_ID, MESSAGE);
    const [storedMessage] = await listStored('messages');
    await createSenders().sendMessage(BUYER_ID, MESSAGE);
    expect(await listStored('messages')).toEqual([storedMessage]);
  });

  it('uploads the photo under the id that the message stores', async () => {
    const mediaStore = createFakeMediaStore();
    const photoFiles = createFakePhotoFiles();
    await photoFiles.write(PHOTO.localId, Uint8Array.of(7));
    await createSenders({ mediaStore, photoFiles }).sendMessage(BUYER_ID, {
      ...MESSAGE,
      photo: PHOTO,
    });
    const [{ photo }] = await listStored('messages');
    expect(mediaStore.files.get(photo.id)).toEqual(Uint8Array.of(7));
  });

  it('stores no message when its photo cannot be uploaded', async () => {
    await expect(
      createSenders().sendMessage(BUYER_ID, { ...MESSAGE, photo: PHOTO }),
    ).rejects.toMatchObject({ code: 'uploadFailed' });
    expect(await listStored('messages')).toEqual([]);
  });

  it('reports a refusal by a recipient who blocked the sender', async () => {
    await storeDocuments({
      [`users/owner/blocks/${BUYER_ID}`]: { createdAt: new Date() },
    });
    await expect(
      createSenders().sendMessage(BUYER_ID, MESSAGE),
    ).rejects.toMatchObject({ code: 'permissionDenied' });
  });

  it('reports when a paused member may start a conversation again', async () => {
    const retryAt = Date.now() + 600_000;
    await storeDocuments({
      [`users/${BUYER_ID}`]: buildUserDocument({
        conversationsPausedUntil: new Date(retryAt),
      }),
    });
    await expect(
      createSenders().sendMessage(BUYER_ID, MESSAGE),
    ).rejects.toMatchObject({ code: 'rateLimited', retryAt });
  });
});

describe('markConversationRead', () => {
  it('accepts that another device has stored a later marker', async () => {
    await createSenders().markConversationRead(BUYER_ID, {
      conversationId,
      readAt: 2000,
    });
    await createSenders().markConversationRead(BUYER_ID, {
      conversationId,
      readAt: 1000,
    });
    const [{ readAt }] = await listStored('reads');
    expect(readAt.toMillis()).toBe(2000);
  });
});
