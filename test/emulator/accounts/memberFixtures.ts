import { getStandInUrl, STACK_PORTS } from '../../../dev/stack/stackConfig';
import { createLocalMediaRemover } from '../../../dev/standIns/media/localMediaRemover';
import { createLocalMediaStore } from '../../../dev/standIns/media/localMediaStore';
import { createId } from '../../../src/domain/models/ids';
import { buildSearchFields } from '../../../src/domain/search/plan/searchFields';
import { buildListingDocument } from '../../support/listingBuilders';

const mediaStore = createLocalMediaStore(getStandInUrl(STACK_PORTS.test));
export const mediaRemover = createLocalMediaRemover(
  getStandInUrl(STACK_PORTS.test),
);

const storeDocuments = (db, fieldsByPath) => {
  const batch = db.batch();
  Object.entries(fieldsByPath).forEach(([path, fields]) =>
    batch.set(db.doc(path), fields),
  );
  return batch.commit();
};

/** Creates a member who has written their name and e-mail wherever they could. */
export const storeMember = async ({ auth, db }, displayName) => {
  const userId = createId();
  const listingId = createId();
  const email = `${createId().toLowerCase()}@example.test`;
  const photoIds = {
    listing: `${userId}_listing`,
    chat: `${userId}_chat`,
    draft: `${userId}_draft`,
  };
  const listing = buildListingDocument({
    sellerId: userId,
    title: 'Stolná lampa',
    description: `${displayName}, ${email}`,
    photoIds: [photoIds.listing],
  });
  await auth.createUser({ uid: userId, email });
  await Promise.all(
    Object.values(photoIds).map(photoId =>
      mediaStore.put(listingId, { photoId, bytes: Buffer.from('jpeg') }),
    ),
  );
  await storeDocuments(db, {
    [`users/${userId}`]: {
      displayName,
      createdAt: new Date(),
      role: 'moderator',
    },
    [`users/${userId}/devices/phone`]: { pushToken: createId() },
    [`users/${userId}/blocks/stranger`]: { createdAt: new Date() },
    [`favorites/${userId}`]: { items: {} },
    [`listings/${listingId}`]: {
      ...listing,
      search: buildSearchFields(listing),
    },
    [`photos/${photoIds.listing}`]: { listingId },
    [`reports/sofa_${userId}`]: {
      reporterId: userId,
      note: `${displayName}, ${email}`,
    },
    [`votes/2027-01_${userId}`]: { roundId: '2027-01', userId },
    [`votes/2026-12_${userId}`]: { roundId: '2026-12', userId },
  });
  return { userId, displayName, email, listingId, photoIds };
};

/** Stores a thread with one photo message from each party, and returns its path. */
export const storeConversation = async (db, buyer, seller) => {
  const path = `conversations/${seller.listingId}_${buyer.userId}`;
  const buildMessage = sender => ({
    senderId: sender.userId,
    text: 'Dobrý deň',
    photo: { id: sender.photoIds.chat, width: 40, height: 30 },
    sentAt: new Date(1000),
  });
  await storeDocuments(db, {
    [path]: {
      listingId: seller.listingId,
      buyerId: buyer.userId,
      sellerId: seller.userId,
      participantIds: [buyer.userId, seller.userId],
      buyerName: buyer.displayName,
      sellerName: seller.displayName,
      coverPhotoId: seller.photoIds.listing,
      lastMessage: {
        id: 'fromSeller',
        senderId: seller.userId,
        hasPhoto: true,
      },
      closedAt: null,
    },
    [`${path}/messages/fromBuyer`]: buildMessage(buyer),
    [`${path}/messages/fromSeller`]: buildMessage(seller),
    [`${path}/reads/${buyer.userId}`]: { readAt: new Date(0) },
    [`${path}/reads/${seller.userId}`]: { readAt: new Date(0) },
  });
  return path;
};

/** Returns the fields of every document below `parent`, by path. */
export const readAllDocuments = async parent => {
  const collections = await parent.listCollections();
  const references = await Promise.all(
    collections.map(collection => collection.listDocuments()),
  );
  const subtrees = await Promise.all(
    references.flat().map(async reference => ({
      [reference.path]: (await reference.get()).data(),
      ...(await readAllDocuments(reference)),
    })),
  );
  return Object.assign({}, ...subtrees);
};

export const countStoredFiles = async ({ photoIds }) => {
  const responses = await Promise.all(
    Object.values(photoIds).map(photoId =>
      fetch(mediaStore.url(photoId), { method: 'HEAD' }),
    ),
  );
  return responses.filter(response => response.ok).length;
};
