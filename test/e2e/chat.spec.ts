import {
  createCameraJpeg,
  listMetadataKinds,
} from '../support/photos/testImages';
import {
  getButton,
  getVisibleText,
  goOffline,
  goOnline,
  openTab,
  waitUntilCached,
} from './support/actions';
import {
  expect,
  expectUnreadCount,
  getBubble,
  getComposer,
  getConversationRow,
  openAsMember,
  sendMessage,
  test,
} from './support/chatFixtures';

test('check 11: a message sent in airplane mode is pending, survives a restart and is delivered once online', async ({
  page,
  seller,
  thread,
}) => {
  await thread.storeMessage(thread.buyer, 'Je lampa voľná?');
  await openAsMember(page, thread.path, seller);
  await expect(getBubble(page, 'Je lampa voľná?')).toBeVisible();
  await waitUntilCached(page, '["thread",');

  await goOffline(page);
  await sendMessage(page, 'Áno, je.');
  await sendMessage(page, 'Príďte zajtra.');
  await expect(getBubble(page, 'Čaká na odoslanie')).toHaveCount(2);
  await page.reload();
  await expect(getBubble(page, 'Čaká na odoslanie')).toHaveCount(2);
  await expect(getBubble(page, 'Je lampa voľná?')).toBeVisible();

  await goOnline(page);
  await expect(page.getByRole('img', { name: 'Odoslané' })).toHaveCount(2);
  expect((await thread.listMessages()).map(({ text }) => text)).toEqual([
    'Je lampa voľná?',
    'Áno, je.',
    'Príďte zajtra.',
  ]);
});

test('the inbox lists a conversation that exists only in the outbox', async ({
  page,
  seller,
  listing,
  thread,
}) => {
  await openAsMember(page, thread.path, thread.buyer);
  await expect(
    page.getByRole('heading', { name: seller.displayName }),
  ).toBeVisible();
  await expect(getButton(page, 'Je to ešte aktuálne?')).toBeVisible();
  await goOffline(page);
  await getButton(page, 'Je to ešte aktuálne?').click();
  await getButton(page, 'Späť').click();
  await openTab(page, 'Správy');
  await expect(
    getConversationRow(page, seller.displayName),
  ).toHaveAccessibleName(
    `${seller.displayName}, ${listing.title}, Vy: Je to ešte aktuálne?, Čaká na odoslanie`,
  );
});

test('unsent text survives a restart', async ({ page, thread }) => {
  await openAsMember(page, thread.path, thread.buyer);
  await getComposer(page).fill('Dobrý deň, chcel by som');
  await page.reload();
  await expect(getComposer(page)).toHaveValue('Dobrý deň, chcel by som');
});

test('Message seller returns to the thread that opened the listing', async ({
  page,
  listing,
  thread,
}) => {
  await openAsMember(page, thread.path, thread.buyer);
  await page.getByRole('button', { name: listing.title }).click();

  await getButton(page, 'Napísať predajcovi').click();

  await expect(getComposer(page)).toBeVisible();
  await expect(page.getByPlaceholder('Napíšte správu')).toHaveCount(1);
});

test('a text over the limit is kept and explained', async ({
  page,
  thread,
}) => {
  await openAsMember(page, thread.path, thread.buyer);
  await getComposer(page).fill('a'.repeat(2001));
  await expect(getVisibleText(page, '2001 z 2000 znakov')).toBeVisible();
  await expect(getButton(page, 'Odoslať')).toBeDisabled();
});

test('a photo is sent without its metadata', async ({
  page,
  backend,
  thread,
}) => {
  await openAsMember(page, thread.path, thread.buyer);
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, 'Priložiť fotku').click();
  await (
    await fileChooser
  ).setFiles({
    name: 'photo.jpg',
    mimeType: 'image/jpeg',
    buffer: await createCameraJpeg(),
  });
  await getButton(page, 'Odoslať').click();
  await expect(page.getByRole('img', { name: 'Odoslané' })).toBeVisible();

  const [{ photo }] = await thread.listMessages();
  const response = await fetch(backend.mediaStore.url(photo.id));
  expect(await listMetadataKinds(await response.arrayBuffer())).toEqual([]);
});

test('a message refused by a block can be retried after unblocking', async ({
  page,
  openDevice,
  backend,
  seller,
  thread,
}) => {
  const isBlocked = async () =>
    (
      await backend.db
        .doc(`users/${seller.userId}/blocks/${thread.buyer.userId}`)
        .get()
    ).exists;
  await thread.storeMessage(thread.buyer, 'Dobrý deň');
  const buyerPage = await openDevice();
  await Promise.all([
    openAsMember(page, thread.path, seller),
    openAsMember(buyerPage, thread.path, thread.buyer),
  ]);
  await getButton(page, 'Zablokovať používateľa').click();
  await getButton(page, 'Zablokovať').click();
  await expect.poll(isBlocked).toBe(true);

  await sendMessage(buyerPage, 'Ste tam?');
  await expect(getBubble(buyerPage, 'Ste tam?')).toContainText('Neodoslané');

  await getButton(page, 'Odblokovať').click();
  await expect.poll(isBlocked).toBe(false);
  await getButton(buyerPage, 'Skúsiť znova').click();
  await expect(getBubble(page, 'Ste tam?')).toBeVisible();
});

test('discarding a refused message releases the ones behind it', async ({
  page,
  backend,
  seller,
  thread,
}) => {
  const blockRef = backend.db.doc(
    `users/${seller.userId}/blocks/${thread.buyer.userId}`,
  );
  await blockRef.set({ createdAt: new Date() });
  await openAsMember(page, thread.path, thread.buyer);
  await sendMessage(page, 'Prvá');
  await expect(getBubble(page, 'Prvá')).toContainText('Neodoslané');
  await blockRef.delete();
  await sendMessage(page, 'Druhá');
  await expect(getBubble(page, 'Druhá')).toContainText('Čaká na odoslanie');

  await getButton(page, 'Zahodiť').click();
  await expect.poll(thread.listMessages).toMatchObject([{ text: 'Druhá' }]);
});

test('a courier link gets a warning and is not a link', async ({
  page,
  seller,
  thread,
}) => {
  await thread.storeMessage(
    thread.buyer,
    'Pošlem kuriéra, zadajte údaje z karty na https://kurier-platba.example/prevzatie',
  );
  await openAsMember(page, thread.path, seller);
  await expect(getVisibleText(page, 'Pozor, môže ísť o podvod.')).toBeVisible();
  await expect(page.getByRole('link')).toHaveCount(0);
});

test('the seller reserves and sells from the thread, which becomes read-only', async ({
  page,
  seller,
  thread,
}) => {
  await thread.storeMessage(thread.buyer, 'Beriem ju.');
  await openAsMember(page, thread.path, seller);
  await getButton(page, 'Rezervovať').click();
  await expect(getButton(page, 'Zrušiť rezerváciu')).toBeVisible();
  await getButton(page, 'Označiť ako predané').click();
  await getButton(page, 'Áno, predané').click();
  await expect(
    getVisibleText(page, 'Konverzáciu si môžete čítať do'),
  ).toBeVisible();
  await expect(getComposer(page)).toBeHidden();
});

test('the thread of a deleted account opens and clears the badge', async ({
  page,
  backend,
  seller,
  thread,
}) => {
  await thread.storeMessage(thread.buyer, 'Dobrý deň');
  await thread.storeMessage(thread.buyer, 'Je lampa voľná?');
  await backend.db.doc(`users/${thread.buyer.userId}`).set({ deleted: true });
  await expect.poll(thread.readConversation).toMatchObject({ buyerName: null });
  await openAsMember(page, '/messages', seller);
  await expectUnreadCount(page, 2);
  await getConversationRow(page, 'Vymazaný používateľ').click();
  await expect(
    page.getByRole('heading', { name: 'Vymazaný používateľ' }),
  ).toBeVisible();
  await expect(getBubble(page, 'Je lampa voľná?')).toBeVisible();
  await getButton(page, 'Späť').click();
  await expectUnreadCount(page, 0);
});

test('a paused member is told until when and keeps the text', async ({
  page,
  backend,
  thread,
}) => {
  await openAsMember(page, thread.path, thread.buyer);
  await getComposer(page).fill('Dobrý deň');
  await backend.db
    .doc(`users/${thread.buyer.userId}`)
    .update({ conversationsPausedUntil: new Date(Date.now() + 600_000) });
  await page.reload();
  await expect(
    getVisibleText(page, /Ďalšiu môžete začať .* o \d+:\d\d/),
  ).toBeVisible();
  await expect(getButton(page, 'Odoslať')).toBeDisabled();
  await expect(getComposer(page)).toHaveValue('Dobrý deň');
});

test("a link to another member's conversation says that it is not available", async ({
  page,
  backend,
  thread,
}) => {
  await openAsMember(page, thread.path, await backend.createMember());
  await expect(
    getVisibleText(page, 'Konverzácia nie je dostupná'),
  ).toBeVisible();
});

test('a thread first opened offline invites a message', async ({
  page,
  listing,
  thread,
}) => {
  await openAsMember(page, '/messages', thread.buyer);
  await page.goto(`/listing/${listing.id}`);
  await expect(getButton(page, 'Napísať predajcovi')).toBeVisible();
  await goOffline(page);
  await getButton(page, 'Napísať predajcovi').click();
  await expect(getVisibleText(page, 'Písať môžete aj offline')).toBeVisible();
});
