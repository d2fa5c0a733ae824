import { getButton, openTab } from './support/actions';
import {
  expect,
  expectDevices,
  expectUnreadCount,
  getBubble,
  getComposer,
  getConversationRow,
  getNotifications,
  openAsMember,
  sendMessage,
  test,
} from './support/chatFixtures';

const openInbox = async (page, backend, member) => {
  await openAsMember(page, '/messages', member);
  await expectDevices(backend, member, [{ notificationsEnabled: true }]);
};

const setVisibility = (page, visibilityState) =>
  page.evaluate(value => {
    Object.defineProperty(document, 'visibilityState', {
      value,
      configurable: true,
    });
    document.dispatchEvent(new Event('visibilitychange'));
  }, visibilityState);

test('check 8: a message to an open conversation shows in the thread without a notification', async ({
  page,
  openDevice,
  backend,
  seller,
  thread,
  createThread,
}) => {
  await thread.storeMessage(thread.buyer, 'Dobrý deň');
  const buyerPage = await openDevice();
  await Promise.all([
    openAsMember(page, thread.path, seller),
    openAsMember(buyerPage, thread.path, thread.buyer),
  ]);
  await expectDevices(backend, seller, [{ activeConversationId: thread.id }]);

  await sendMessage(buyerPage, 'Je lampa voľná?');
  await expect(getBubble(page, 'Je lampa voľná?')).toBeVisible();
  await expect(
    getBubble(buyerPage, 'Je lampa voľná?').getByRole('img', {
      name: 'Prečítané',
    }),
  ).toBeVisible();

  // A later push from another conversation proves that pushes reach this device.
  const otherThread = await createThread('Eva Druhá');
  await otherThread.storeMessage(otherThread.buyer, 'Mám záujem.');
  await expect(getNotifications(page)).toHaveText([/Mám záujem/]);
});

test('check 9: opening a conversation clears its notifications alone and drops the badge by 3', async ({
  page,
  backend,
  seller,
  thread,
  createThread,
}) => {
  const otherThread = await createThread('Eva Druhá');
  await openInbox(page, backend, seller);
  await otherThread.storeMessage(otherThread.buyer, 'Mám záujem.');
  for (const text of ['Prvá', 'Ďalšia', 'Posledná']) {
    await thread.storeMessage(thread.buyer, text);
  }
  await expect(getNotifications(page)).toHaveText([/Posledná/, /Mám záujem/]);
  await expectUnreadCount(page, 4);

  await getConversationRow(page, thread.buyer.displayName).click();
  await expect(getBubble(page, 'Posledná')).toBeVisible();
  await expect(getNotifications(page)).toHaveText([/Mám záujem/]);
  await getButton(page, 'Späť').click();
  await expectUnreadCount(page, 1);
  await expect.poll(thread.readConversation).toMatchObject({ unreadSeller: 0 });
});

test('an open thread notifies only while the app is in the background', async ({
  page,
  backend,
  seller,
  thread,
}) => {
  await thread.storeMessage(thread.buyer, 'Dobrý deň');
  await openAsMember(page, thread.path, seller);
  await expectDevices(backend, seller, [{ activeConversationId: thread.id }]);
  await setVisibility(page, 'hidden');
  await expectDevices(backend, seller, [{ activeConversationId: null }]);

  await thread.storeMessage(thread.buyer, 'Ste tam?');
  await expect(getNotifications(page)).toHaveText([/Ste tam/]);
  await setVisibility(page, 'visible');
  await expect(getNotifications(page)).toHaveCount(0);
});

test('a notification pressed before the app has started opens its thread', async ({
  page,
  backend,
  seller,
  thread,
}) => {
  await openInbox(page, backend, seller);
  await thread.storeMessage(thread.buyer, 'Je lampa voľná?');
  await expect(getNotifications(page)).toHaveCount(1);

  // The tray renders before the app has loaded its saved data.
  await page.addInitScript(() => {
    const observer = new MutationObserver(() => {
      const notification = document.querySelector(
        '[data-testid="tray-notification"]',
      );
      if (notification) {
        observer.disconnect();
        notification.click();
      }
    });
    observer.observe(document, { childList: true, subtree: true });
  });
  await page.goto('/');
  await expect(getBubble(page, 'Je lampa voľná?')).toBeVisible();
  await expect(getComposer(page)).toBeVisible();
});

test('the Profile toggle turns notifications off', async ({
  page,
  backend,
  seller,
  thread,
}) => {
  await openInbox(page, backend, seller);
  await openTab(page, 'Domov');
  await getButton(page, 'Profil').click();
  await page
    .getByRole('switch', { name: 'Upozornenia na správy', checked: true })
    .click();
  await expectDevices(backend, seller, [{ notificationsEnabled: false }]);
  await getButton(page, 'Späť').click();

  await thread.storeMessage(thread.buyer, 'Je lampa voľná?');
  await expectUnreadCount(page, 1);
  await expect(getNotifications(page)).toHaveCount(0);
});
