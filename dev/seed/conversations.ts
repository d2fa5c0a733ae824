import { subMinutes } from 'date-fns';

import { buildConversationId } from '../../src/domain/models/ids';
import type { Listing } from '../../src/domain/models/listing';
import { SEED_ACCOUNTS, type SeedAccount } from './accounts';
import type { SeedDocument } from './seedDocument';

interface Thread {
  listingId: string;
  buyer: SeedAccount;
  seller: SeedAccount;
  lastMessageAgeMinutes: number;
  /** How many of the last messages their recipient has not read. */
  unreadCount: number;
  messages: [sender: SeedAccount, text: string][];
}

const MESSAGE_INTERVAL_MINUTES = 3;

const { jana, peter, lucia, martin, tomas, roman } = SEED_ACCOUNTS;

const THREADS: Thread[] = [
  {
    listingId: 'mountainBike250',
    buyer: peter,
    seller: jana,
    lastMessageAgeMinutes: 4,
    unreadCount: 2,
    messages: [
      [peter, 'Dobrý deň, je bicykel ešte voľný?'],
      [jana, 'Dobrý deň, áno, je.'],
      [peter, 'Meriam 176 cm, bude mi rám sedieť?'],
      [peter, 'V sobotu budem v Žiline, mohol by som si ho vyskúšať?'],
    ],
  },
  {
    listingId: 'sofa',
    buyer: jana,
    seller: lucia,
    lastMessageAgeMinutes: 15,
    unreadCount: 0,
    messages: [
      [jana, 'Dobrý deň, dá sa sedačka na prevoz rozobrať?'],
      [lucia, 'Áno, nohy aj opierky sa dajú odskrutkovať.'],
      [jana, 'Ďakujem, premeriam si obývačku a večer sa ozvem.'],
    ],
  },
  {
    listingId: 'electricGuitar',
    buyer: martin,
    seller: jana,
    lastMessageAgeMinutes: 150,
    unreadCount: 1,
    messages: [
      [martin, 'Zdravím, dali by ste ju aj s kombom za 170 €?'],
      [jana, 'Za 175 € je vaša.'],
      [martin, 'Platí. Môžem prísť v piatok o piatej?'],
      [jana, 'Rezervujem vám ju. Stretneme sa pred divadlom.'],
    ],
  },
  {
    listingId: 'electricGuitar',
    buyer: roman,
    seller: jana,
    lastMessageAgeMinutes: 240,
    unreadCount: 0,
    messages: [
      [roman, 'Dobrý deň, kupujem.'],
      [
        roman,
        'Pošlem kuriéra, už som zaplatil. Pre prijatie peňazí zadajte údaje z karty na https://kurier-platba.example/prevzatie',
      ],
    ],
  },
  {
    listingId: 'soldTelevision',
    buyer: tomas,
    seller: jana,
    lastMessageAgeMinutes: 1500,
    unreadCount: 0,
    messages: [
      [tomas, 'Dobrý deň, môžem si po televízor prísť ešte dnes?'],
      [jana, 'Môžete, od šiestej som doma. Zaplatíte pri prevzatí.'],
      [tomas, 'Výborne, ďakujem!'],
    ],
  },
];

const buildThreadDocuments = (
  thread: Thread,
  listings: Listing[],
  now: number,
): SeedDocument[] => {
  const { listingId, buyer, seller, unreadCount } = thread;
  const messages = thread.messages.map(([sender, text], index) => ({
    id: `message${index + 1}`,
    senderId: sender.userId,
    text,
    sentAt: subMinutes(
      now,
      thread.lastMessageAgeMinutes +
        (thread.messages.length - 1 - index) * MESSAGE_INTERVAL_MINUTES,
    ),
  }));
  const listing = listings.find(({ id }) => id === listingId);
  const firstMessage = messages.at(0);
  const lastMessage = messages.at(-1);
  if (listing?.sellerId !== seller.userId || !firstMessage || !lastMessage) {
    throw new Error(
      `thread "${listingId}" needs messages and a listing of "${seller.userId}"`,
    );
  }

  const path = `conversations/${buildConversationId(listingId, buyer.userId)}`;
  const participantIds = [buyer.userId, seller.userId];
  const { sentAt: lastMessageAt, ...preview } = lastMessage;
  const getUnreadCount = (userId: string): number =>
    userId === lastMessage.senderId ? 0 : unreadCount;

  const conversation = {
    listingId,
    buyerId: buyer.userId,
    sellerId: seller.userId,
    participantIds,
    buyerName: buyer.displayName,
    sellerName: seller.displayName,
    listingTitle: listing.title,
    coverPhotoId: listing.photoIds[0],
    lastMessage: { ...preview, hasPhoto: false },
    lastMessageAt,
    unreadBuyer: getUnreadCount(buyer.userId),
    unreadSeller: getUnreadCount(seller.userId),
    unreadUserIds: participantIds.filter(userId => getUnreadCount(userId) > 0),
    createdAt: firstMessage.sentAt,
    closedAt: listing.status === 'sold' ? lastMessageAt : null,
  };
  const messageDocuments = messages.map(({ id, ...message }) => ({
    path: `${path}/messages/${id}`,
    fields: { ...message, photo: null },
  }));
  const readMarkers = participantIds.flatMap(userId => {
    const readAt = messages.at(-1 - getUnreadCount(userId))?.sentAt;
    return readAt
      ? [{ path: `${path}/reads/${userId}`, fields: { readAt } }]
      : [];
  });
  return [{ path, fields: conversation }, ...messageDocuments, ...readMarkers];
};

export const buildConversationDocuments = (
  listings: Listing[],
  now: number,
): SeedDocument[] =>
  THREADS.flatMap(thread => buildThreadDocuments(thread, listings, now));
