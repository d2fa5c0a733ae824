import { buildConversation } from '../support/chatBuilders';
import {
  expect,
  getBubble,
  getConversationRow,
  openAsMember,
  test,
} from './support/chatFixtures';

const scrollUntilVisible = (page, locator, deltaY) =>
  expect(async () => {
    await page.mouse.move(195, 420);
    await page.mouse.wheel(0, deltaY);
    await expect(locator).toBeInViewport({ timeout: 300 });
  }).toPass({ intervals: [0], timeout: 30_000 });

test('older messages load on scroll', async ({ page, backend, thread }) => {
  const batch = backend.db.batch();
  for (let index = 1; index <= 27; index += 1) {
    batch.set(
      backend.db.doc(`conversations/${thread.id}/messages/message${index}`),
      {
        senderId: thread.buyer.userId,
        text: `Správa ${index}.`,
        photo: null,
        sentAt: new Date(Date.now() - 60_000 + index * 1000),
      },
    );
  }
  await batch.commit();
  await openAsMember(page, thread.path, thread.buyer);
  await expect(getBubble(page, 'Správa 27.')).toBeInViewport();
  await expect(getBubble(page, 'Správa 1.')).toHaveCount(0);
  await scrollUntilVisible(page, getBubble(page, 'Správa 1.'), -600);
});

test('older conversations load on scroll', async ({
  page,
  backend,
  seller,
}) => {
  const batch = backend.db.batch();
  for (let index = 1; index <= 40; index += 1) {
    const { id, ...fields } = buildConversation({
      id: `${seller.userId}_buyer${index}`,
      buyerId: `buyer${index}`,
      buyerName: `Záujemca ${index}.`,
      sellerId: seller.userId,
      participantIds: [`buyer${index}`, seller.userId],
      lastMessageAt: new Date(Date.now() - 60_000 + index * 1000),
    });
    batch.set(backend.db.doc(`conversations/${id}`), fields);
  }
  await batch.commit();
  await openAsMember(page, '/messages', seller);
  await expect(getConversationRow(page, 'Záujemca 40.')).toBeInViewport();
  await scrollUntilVisible(page, getConversationRow(page, 'Záujemca 1.'), 600);
});
