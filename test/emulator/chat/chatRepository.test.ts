import { createChatRepository } from '../../../src/data/repository/chatRepository';
import { buildConversation } from '../../support/chatBuilders';
import {
  getClient,
  setUpRulesEnvironment,
  storeDocuments,
} from '../rules/support/rulesEnvironment';

const USER_ID = 'otherParty';
const CONVERSATION_ID = `lamp_${USER_ID}`;
const START_TIME = Date.UTC(2027, 0, 1);

setUpRulesEnvironment();

const createRepository = () => createChatRepository(getClient(USER_ID));

const storeMany = (count, buildEntry) =>
  storeDocuments(
    Object.fromEntries(
      Array.from({ length: count }, (_, index) => buildEntry(index)),
    ),
  );

const storeMessages = (count, getOverrides = () => ({})) =>
  storeMany(count, index => [
    `conversations/${CONVERSATION_ID}/messages/message${index}`,
    {
      senderId: USER_ID,
      text: 'Ahoj',
      photo: null,
      sentAt: new Date(START_TIME + index),
      ...getOverrides(index),
    },
  ]);

const storeConversations = (count, unreadCount) =>
  storeMany(count, index => {
    const { id, ...fields } = buildConversation({
      id: `listing${index}_${USER_ID}`,
      participantIds: [USER_ID, 'owner'],
      unreadUserIds: index < unreadCount ? [USER_ID] : [],
      lastMessageAt: new Date(START_TIME + index),
    });
    return [`conversations/${id}`, fields];
  });

const readFirstSnapshot = subscribe =>
  new Promise((resolve, reject) => {
    const unsubscribe = subscribe({
      next: value => {
        unsubscribe();
        resolve(value);
      },
      error: reject,
    });
  });

const readAllIds = async source => {
  const pages = [await readFirstSnapshot(source.watchLatestPage)];
  while (pages.at(-1).olderCursor) {
    pages.push(await source.getOlderPage(pages.at(-1).olderCursor));
  }
  return pages.flatMap(page => page.items.map(item => item.id));
};

it('opens a thread of 2,000 messages with its newest 25', async () => {
  await storeMessages(2000);
  const { items } = await readFirstSnapshot(
    createRepository().getThreadSource(CONVERSATION_ID).watchLatestPage,
  );
  expect(items.map(item => item.id)).toEqual(
    Array.from({ length: 25 }, (_, index) => `message${1999 - index}`),
  );
});

it('opens an inbox of 200 conversations with its newest 15', async () => {
  await storeConversations(200, 0);
  const { items } = await readFirstSnapshot(
    createRepository().getInboxSource(USER_ID).watchLatestPage,
  );
  expect(items.map(item => item.id)).toEqual(
    Array.from(
      { length: 15 },
      (_, index) => `listing${199 - index}_${USER_ID}`,
    ),
  );
});

it('reads only the unread conversations for the badge, however old', async () => {
  await storeConversations(40, 2);
  const conversations = await readFirstSnapshot(observer =>
    createRepository().watchUnreadConversations(USER_ID, observer),
  );
  expect(conversations.map(({ id }) => id)).toEqual([
    `listing0_${USER_ID}`,
    `listing1_${USER_ID}`,
  ]);
});

it('returns each message once when pages split equal timestamps', async () => {
  await storeMessages(60, () => ({ sentAt: new Date(START_TIME) }));
  const ids = await readAllIds(
    createRepository().getThreadSource(CONVERSATION_ID),
  );
  expect(ids.sort()).toEqual(
    Array.from({ length: 60 }, (_, index) => `message${index}`).sort(),
  );
});

it('pages past a malformed message', async () => {
  await storeMessages(60, index => (index === 50 ? { text: 7 } : {}));
  expect(
    await readAllIds(createRepository().getThreadSource(CONVERSATION_ID)),
  ).toHaveLength(59);
});
