import { buildFavorites } from '../support/favoriteBuilders';
import {
  getButton,
  getCard,
  getVisibleText,
  goOffline,
  goOnline,
  openTab,
  submitSignIn,
  waitUntilCached,
} from './support/actions';
import {
  expect,
  expectDevices,
  expectUnreadCount,
  getComposer,
  getConversationRow,
  getNotifications,
  openAsMember,
  sendMessage,
  test,
} from './support/chatFixtures';

const PRIVATE_TEXT = /Súkromn/;

const openProfile = async page => {
  await openTab(page, 'Domov');
  await getButton(page, 'Profil').click();
};

const signOutAndDiscardUnsent = async page => {
  await getButton(page, 'Odhlásiť sa').click();
  await getButton(page, 'Vymazať a odhlásiť sa').click();
  await expect(getButton(page, 'Prihlásiť sa')).toBeVisible();
};

const signInFromProfile = async (page, member) => {
  await getButton(page, 'Prihlásiť sa').click();
  await submitSignIn(page, member);
  await getButton(page, 'Späť').click();
};

/** Returns the saved data and the markup of every mounted screen, hidden ones included. */
const readDeviceContent = page =>
  page.evaluate(() => JSON.stringify(localStorage) + document.body.innerHTML);

test('after a sign-out, the next user sees nothing of the last', async ({
  page,
  backend,
  seller,
  thread,
}) => {
  const { title } = await backend.createListing(seller, {
    title: 'Súkromný inzerát',
    status: 'hidden',
  });
  await backend.db
    .doc(`favorites/${seller.userId}`)
    .set({ items: buildFavorites(['sofa']) });
  await thread.storeMessage(thread.buyer, 'Súkromná správa');
  await openAsMember(page, '/messages', seller);
  await waitUntilCached(page, 'Súkromná správa');
  // After a restart, the cache holds restored queries as well as fetched ones.
  await page.reload();
  await getConversationRow(page, 'Súkromná správa').click();
  await expectDevices(backend, seller, [{ activeConversationId: thread.id }]);
  await getComposer(page).fill('Súkromný koncept');
  await getButton(page, 'Späť').click();
  await expectDevices(backend, seller, [{ activeConversationId: null }]);
  await thread.storeMessage(thread.buyer, 'Súkromné upozornenie');
  await expect(getNotifications(page)).toHaveText([/Súkromné upozornenie/]);
  await openTab(page, 'Obľúbené');
  await expect(page.getByTestId('favorite-card')).toHaveCount(1);
  await openProfile(page);
  await getButton(page, 'Moje inzeráty').click();
  await expect(getCard(page, title)).toBeVisible();
  await getButton(page, 'Späť').click();

  await signOutAndDiscardUnsent(page);

  await expectDevices(backend, seller, []);
  await expect.poll(() => readDeviceContent(page)).not.toMatch(PRIVATE_TEXT);
  await expect.poll(() => readDeviceContent(page)).not.toContain(seller.email);
  await expect.poll(() => readDeviceContent(page)).not.toContain(thread.id);
  await expect(page.getByTestId('favorite-card')).toHaveCount(0);

  await signInFromProfile(page, await backend.createMember());
  await openTab(page, 'Obľúbené');
  await expect(getVisibleText(page, 'Zatiaľ žiadne obľúbené')).toBeVisible();
  await openTab(page, 'Správy');
  await expect(getVisibleText(page, 'Zatiaľ žiadne správy')).toBeVisible();
  await expectUnreadCount(page, 0);
});

test('after an offline sign-out, the next user receives and sends nothing of the last', async ({
  page,
  backend,
  seller,
  thread,
  createThread,
}) => {
  const nextThread = await createThread('Eva Druhá');
  await nextThread.storeMessage(nextThread.buyer, 'Mám záujem.');
  await thread.storeMessage(thread.buyer, 'Dobrý deň');
  await openAsMember(page, thread.path, thread.buyer);
  await expectDevices(backend, thread.buyer, [
    { activeConversationId: thread.id },
  ]);
  await getButton(page, 'Späť').click();
  await openTab(page, 'Správy');
  await expect(getConversationRow(page, 'Dobrý deň')).toBeVisible();
  await expectDevices(backend, thread.buyer, [{ activeConversationId: null }]);
  await goOffline(page);
  await getConversationRow(page, 'Dobrý deň').click();
  await sendMessage(page, 'Súkromná otázka');
  await getButton(page, 'Späť').click();
  await openProfile(page);
  await signOutAndDiscardUnsent(page);
  await goOnline(page);
  await signInFromProfile(page, nextThread.buyer);
  await expectDevices(backend, nextThread.buyer, [
    { notificationsEnabled: true },
  ]);

  // The last user's device document remains, so both pushes reach this device.
  await thread.storeMessage(seller, 'Súkromná odpoveď');
  await nextThread.storeMessage(seller, 'Lampa je voľná.');

  await expect(getNotifications(page)).toHaveText([/Lampa je voľná/]);
  expect(await thread.listMessages()).toMatchObject([
    { text: 'Dobrý deň' },
    { text: 'Súkromná odpoveď' },
  ]);
});
