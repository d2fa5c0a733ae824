import { findCachedDataSchema } from '../../src/presentation/store/cachedDataSchemas';
import {
  DEVICE_FIXTURES,
  STORAGE_CORRUPTIONS,
} from '../fixtures/deviceFixtures';
import { buildConversation } from '../support/chatBuilders';
import {
  getButton,
  getCards,
  getVisibleText,
  openTab,
  signIn,
  waitUntilCached,
} from './support/actions';
import {
  test as chatTest,
  expect,
  getBubble,
  getComposer,
  openAsMember,
  sendMessage,
} from './support/chatFixtures';
import { createSearchableListings, openSearch } from './support/searchActions';

const OUT_OF_RANGE_TIME = 1e20;

const test = chatTest.extend({
  /** Stores a document for the duration of one test. */
  storeDocument: async ({ backend }, provide) => {
    const paths = [];
    await provide((path, fields) => {
      paths.push(path);
      return backend.db.doc(path).set(fields, { merge: true });
    });
    await Promise.all(paths.map(path => backend.db.doc(path).delete()));
  },
});

test('a member with damaged storage can browse and send', async ({
  page,
  thread,
}) => {
  await signIn(page, thread.buyer);
  const corruptions = Object.values(STORAGE_CORRUPTIONS);
  const damagedItems = DEVICE_FIXTURES.filter(
    ({ key }) => key !== 'tumas.session',
  ).map(({ key, text }, index) => [
    key,
    corruptions[index % corruptions.length](text),
  ]);
  await page.addInitScript(
    items => items.forEach(([key, text]) => localStorage.setItem(key, text)),
    damagedItems,
  );
  await page.reload();
  await expect(getCards(page).first()).toBeVisible();

  await page.goto(thread.path);
  await sendMessage(page, 'Dobrý deň');
  await expect.poll(thread.listMessages).toMatchObject([{ text: 'Dobrý deň' }]);
});

test('a full storage keeps the message in the composer and names the cause', async ({
  page,
  thread,
}) => {
  await openAsMember(page, thread.path, thread.buyer);
  await page.evaluate(() => {
    Storage.prototype.setItem = () => {
      throw new DOMException('Storage is full', 'QuotaExceededError');
    };
  });
  await getComposer(page).fill('Dobrý deň');
  await getButton(page, 'Odoslať').click();
  await expect(getVisibleText(page, /Uvoľnite v ňom miesto/)).toBeVisible();
  await expect(getBubble(page, 'Dobrý deň')).toBeHidden();
  await expect(getComposer(page)).toHaveValue('Dobrý deň');
});

test('each list skips a malformed document', async ({
  page,
  backend,
  thread,
  storeDocument,
}) => {
  const { userId } = thread.buyer;
  const word = await createSearchableListings(backend, [
    {},
    { updatedAt: OUT_OF_RANGE_TIME },
  ]);
  await thread.storeMessage(thread.buyer, 'Dobrý deň');
  await storeDocument(`conversations/${thread.id}/messages/malformed`, {
    senderId: userId,
    text: { nested: true },
    sentAt: new Date(0),
  });
  await storeDocument(
    `conversations/malformed_${userId}`,
    buildConversation({
      participantIds: [userId],
      lastMessageAt: OUT_OF_RANGE_TIME,
    }),
  );
  await storeDocument('charityRounds/1999-01', {
    month: '1999-13',
    causes: null,
    state: 'closed',
  });

  await signIn(page, thread.buyer);
  await openTab(page, 'Správy');
  await expect(page.getByTestId('conversation-row')).toHaveCount(1);
  await page.getByTestId('conversation-row').click();
  await expect(page.getByTestId('message-bubble')).toHaveCount(1);
  await openSearch(page, word);
  await expect(getCards(page).filter({ hasText: word })).toHaveCount(1);
  await page.goto('/charity');
  await expect(page.getByRole('radio').first()).toBeVisible();
});

test('a listing opens despite absurd values and a malformed seller', async ({
  page,
  backend,
  storeDocument,
}) => {
  const seller = await backend.createMember({ createdAt: OUT_OF_RANGE_TIME });
  const { id, title } = await backend.createListing(seller, {
    status: 'sold',
    photoIds: [],
    priceCents: -1e300,
    lat: 999,
    createdAt: new Date('9999-12-31'),
  });
  const heading = page.getByRole('heading', { name: title });
  await page.goto(`/listing/${id}`);
  await waitUntilCached(page, `["user","${seller.userId}"]`);
  await expect(heading).toBeVisible();

  await storeDocument(`listings/${id}`, { sellerId: 'invalid/path' });
  await page.reload();
  await waitUntilCached(page, 'invalid/path');
  await expect(heading).toBeVisible();
});

test('every query that the app saves matches its restore schema', async ({
  page,
  thread,
  seller,
}) => {
  await thread.storeMessage(thread.buyer, 'Dobrý deň');
  await signIn(page, seller);
  for (const [path, queryName] of [
    ['/', 'search'],
    ['/messages', 'inbox'],
    [thread.path, 'thread'],
    ['/profile/listings', 'ownListings'],
    [`/seller/${seller.userId}`, 'seller'],
    ['/charity', 'vote'],
  ]) {
    await page.goto(path);
    await waitUntilCached(page, `"${queryName}",`);
  }
  const { clientState } = await page.evaluate(() =>
    JSON.parse(localStorage.getItem('tumas.queryCache')),
  );
  for (const { queryKey, queryHash, state } of clientState.queries) {
    const restoredData = findCachedDataSchema(queryKey)?.parse(state.data);
    expect(restoredData, queryHash).toEqual(state.data);
  }
});

test('the 30th new conversation of an hour pauses the next one', async ({
  page,
  backend,
  seller,
  thread,
  storeDocument,
}) => {
  const buyerId = thread.buyer.userId;
  const nextListing = await backend.createListing(seller);
  await Promise.all(
    Array.from({ length: 29 }, (_, index) =>
      storeDocument(`conversations/earlier${index}_${buyerId}`, {
        buyerId,
        createdAt: new Date(),
      }),
    ),
  );
  await openAsMember(page, thread.path, thread.buyer);
  await sendMessage(page, 'Tridsiata');
  await expect
    .poll(async () => (await backend.db.doc(`users/${buyerId}`).get()).data(), {
      timeout: 60_000,
    })
    .toHaveProperty('conversationsPausedUntil');

  await page.goto(`/messages/${nextListing.id}_${buyerId}`);
  await expect(
    getVisibleText(page, /Ďalšiu môžete začať .* o \d+:\d\d/),
  ).toBeVisible();
});
