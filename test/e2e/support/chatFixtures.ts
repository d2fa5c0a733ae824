import { FieldValue } from 'firebase-admin/firestore';

import { getButton, getField, submitSignIn } from './actions';
import { expect, test as baseTest } from './fixtures';

const EMPTY_STATE_TITLE =
  /Zatiaľ žiadne správy|Napíšte prvú správu|Konverzácia nie je dostupná/;

export const getComposer = page => getField(page, 'Napíšte správu');

export const getBubble = (page, text) =>
  page.getByTestId('message-bubble').filter({ hasText: text });

export const getConversationRow = (page, text) =>
  page.getByTestId('conversation-row').filter({ hasText: text });

export const expectUnreadCount = (page, count) =>
  expect(page.getByRole('tab', { name: 'Správy' })).toHaveAccessibleName(
    count === 0 ? 'Správy' : `Správy, neprečítané: ${count}`,
  );

export const getNotifications = page => page.getByTestId('tray-notification');

export const expectDevices = (backend, member, expectedDevices) =>
  expect
    .poll(async () => {
      const { docs } = await backend.db
        .collection(`users/${member.userId}/devices`)
        .get();
      return docs.map(device => device.data());
    })
    .toMatchObject(expectedDevices);

export const sendMessage = async (page, text) => {
  await getComposer(page).fill(text);
  await getButton(page, 'Odoslať').click();
  await expect(getComposer(page)).toHaveValue('');
};

/**
 * Opens the inbox or a thread as a guest, signs in from its prompt and waits for
 * the data: the emulator can lose a write for a listener that is still attaching.
 */
export const openAsMember = async (page, path, member) => {
  await page.goto(path);
  await getButton(page, 'Prihlásiť sa').click();
  await submitSignIn(page, member);
  const content = page
    .getByTestId(/^(message-bubble|conversation-row)$/)
    .or(page.getByRole('heading', { name: EMPTY_STATE_TITLE }));
  await expect(content.first()).toBeVisible();
};

const buildThread = (db, listing, buyer) => {
  const id = `${listing.id}_${buyer.userId}`;
  const messagesRef = db.collection(`conversations/${id}/messages`);
  return {
    id,
    path: `/messages/${id}`,
    buyer,
    /** Stores a message and waits until its trigger has updated the conversation. */
    storeMessage: async (sender, text) => {
      const message = await messagesRef.add({
        senderId: sender.userId,
        text,
        photo: null,
        sentAt: FieldValue.serverTimestamp(),
      });
      await expect
        .poll(
          async () => (await messagesRef.parent.get()).get('lastMessage.id'),
          { timeout: 60_000 },
        )
        .toBe(message.id);
    },
    readConversation: async () => (await messagesRef.parent.get()).data(),
    listMessages: async () =>
      (await messagesRef.orderBy('sentAt').get()).docs.map(message =>
        message.data(),
      ),
  };
};

export const test = baseTest.extend({
  seller: ({ backend }, provide) =>
    backend.createMember({ displayName: 'Jana Predajná' }).then(provide),
  listing: ({ backend, seller }, provide) =>
    backend.createListing(seller).then(provide),
  /** Creates another buyer of `listing`. The thread has no message yet. */
  createThread: ({ backend, listing }, provide) =>
    provide(async displayName =>
      buildThread(
        backend.db,
        listing,
        await backend.createMember({ displayName }),
      ),
    ),
  thread: ({ createThread }, provide) =>
    createThread('Peter Kupec').then(provide),
});

export { expect };
