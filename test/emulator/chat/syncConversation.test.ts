import { Timestamp } from 'firebase-admin/firestore';

import {
  syncConversation,
  syncListingConversations,
  syncUserConversations,
} from '../../../functions/src/chat/syncConversation';
import { CONVERSATION_ID, createChatServer, NOW } from './chatServer';

let server;

beforeEach(async () => {
  server = await createChatServer();
});

const updateListing = async fields => {
  await server.db.doc('listings/lamp').update(fields);
  await syncListingConversations(server, 'lamp');
};

describe('messages', () => {
  it('creates the conversation from its first message', async () => {
    const { sentAt } = await server.sendMessage();
    expect(await server.getConversation()).toEqual({
      listingId: 'lamp',
      buyerId: 'buyer',
      sellerId: 'seller',
      participantIds: ['buyer', 'seller'],
      buyerName: 'Peter',
      sellerName: 'Jana',
      listingTitle: 'Stolná lampa',
      coverPhotoId: 'seller_cover',
      lastMessage: {
        id: 'message1',
        senderId: 'buyer',
        text: 'Dobrý deň',
        hasPhoto: false,
      },
      lastMessageAt: Timestamp.fromMillis(sentAt),
      unreadBuyer: 0,
      unreadSeller: 1,
      unreadUserIds: ['seller'],
      createdAt: Timestamp.fromMillis(sentAt),
      closedAt: null,
    });
  });

  it('gives the same result for repeated and reordered events', async () => {
    const first = await server.storeMessage();
    const second = await server.storeMessage({ senderId: 'seller' });
    const third = await server.storeMessage();
    for (const message of [third, second, third, first, first]) {
      await server.runMessageTrigger(message);
    }
    expect(await server.getConversation()).toMatchObject({
      lastMessage: { id: third.id },
      createdAt: Timestamp.fromMillis(first.sentAt),
      unreadBuyer: 1,
      unreadSeller: 2,
    });
  });

  it('counts only the messages after the read marker', async () => {
    const first = await server.sendMessage();
    await server.sendMessage();
    await server.storeReadMarker('seller', first.sentAt);
    await syncConversation(server, CONVERSATION_ID);
    expect((await server.getConversation()).unreadSeller).toBe(1);
  });
});

describe('listing changes', () => {
  const closedAt = Timestamp.fromMillis(NOW + 5000);

  it.each(['sold', 'deleted'])(
    'closes the conversation when the listing is %s',
    async status => {
      await server.sendMessage();
      await updateListing({ status, updatedAt: closedAt });
      expect((await server.getConversation()).closedAt).toEqual(closedAt);
    },
  );

  it.each(['reserved', 'hidden'])(
    'leaves it open when the listing is %s',
    async status => {
      await server.sendMessage();
      await updateListing({ status });
      expect((await server.getConversation()).closedAt).toBeNull();
    },
  );

  it("closes a conversation that is created after the sale's event", async () => {
    const message = await server.storeMessage();
    await updateListing({ status: 'sold', updatedAt: closedAt });
    await server.runMessageTrigger(message);
    expect((await server.getConversation()).closedAt).toEqual(closedAt);
  });

  it('keeps the time of the sale when the listing is deleted later', async () => {
    await server.sendMessage();
    await updateListing({ status: 'sold', updatedAt: closedAt });
    await updateListing({ status: 'deleted', updatedAt: new Date(NOW + 9000) });
    expect((await server.getConversation()).closedAt).toEqual(closedAt);
  });

  it('copies an edited title and cover', async () => {
    await server.sendMessage();
    await updateListing({ title: 'Mosadzná lampa', photoIds: ['seller_new'] });
    expect(await server.getConversation()).toMatchObject({
      listingTitle: 'Mosadzná lampa',
      coverPhotoId: 'seller_new',
    });
  });

  it('keeps the title of an erased listing, without its cover', async () => {
    await server.sendMessage();
    await updateListing({ status: 'deleted', title: '', photoIds: [] });
    expect(await server.getConversation()).toMatchObject({
      listingTitle: 'Stolná lampa',
      coverPhotoId: null,
    });
  });
});

describe('user changes', () => {
  it('copies a new display name', async () => {
    await server.sendMessage();
    await server.db.doc('users/seller').update({ displayName: 'Janka' });
    await syncUserConversations(server, 'seller');
    expect((await server.getConversation()).sellerName).toBe('Janka');
  });

  it("does not restore a deleted member's name on a late event", async () => {
    const message = await server.sendMessage();
    await server.db.doc('users/buyer').set({ deleted: true });
    await server.runMessageTrigger(message);
    expect((await server.getConversation()).buyerName).toBeNull();
  });

  it("closes a deleted buyer's conversation about an active listing", async () => {
    await server.sendMessage();
    await server.db.doc('users/buyer').set({ deleted: true });
    await syncUserConversations(server, 'buyer');
    expect((await server.getConversation()).closedAt.toMillis()).toBe(NOW);
  });
});
