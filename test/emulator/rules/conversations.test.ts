import {
  collection,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  orderBy,
  query,
  setDoc,
  updateDoc,
  where,
} from 'firebase/firestore';

import {
  CONVERSATION_DOCUMENTS,
  CONVERSATION_PATH,
  NEW_CONVERSATION_PATH,
  PARTIES,
} from './support/conversationFixtures';
import { setUpRulesEnvironment } from './support/rulesEnvironment';
import { describeAccess } from './support/ruleTables';

setUpRulesEnvironment(CONVERSATION_DOCUMENTS);

const queryConversations = (db, ...constraints) =>
  getDocs(query(collection(db, 'conversations'), ...constraints));

describeAccess('getting a conversation', PARTIES, db =>
  getDoc(doc(db, CONVERSATION_PATH)),
);
describeAccess('getting a conversation before it exists', PARTIES, db =>
  getDoc(doc(db, NEW_CONVERSATION_PATH)),
);
describeAccess("querying the owner's conversations", ['owner'], db =>
  queryConversations(
    db,
    where('participantIds', 'array-contains', 'owner'),
    orderBy('lastMessageAt', 'desc'),
  ),
);
describeAccess("querying the owner's unread conversations", ['owner'], db =>
  queryConversations(db, where('unreadUserIds', 'array-contains', 'owner')),
);
describeAccess("querying two members' conversations at once", [], db =>
  queryConversations(
    db,
    where('participantIds', 'array-contains-any', ['owner', 'stranger']),
  ),
);
describeAccess('querying all conversations', [], db => queryConversations(db));
describeAccess('creating a conversation', [], db =>
  setDoc(
    doc(db, NEW_CONVERSATION_PATH),
    CONVERSATION_DOCUMENTS[CONVERSATION_PATH],
  ),
);
describeAccess('resetting an unread count', [], db =>
  updateDoc(doc(db, CONVERSATION_PATH), { unreadSeller: 0 }),
);
describeAccess('deleting a conversation', [], db =>
  deleteDoc(doc(db, CONVERSATION_PATH)),
);
