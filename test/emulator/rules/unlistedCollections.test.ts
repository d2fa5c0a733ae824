import { deleteDoc, doc, getDoc, setDoc } from 'firebase/firestore';

import { setUpRulesEnvironment } from './support/rulesEnvironment';
import { describeAccess } from './support/ruleTables';

const COLLECTION_IDS = ['accountDeletions', 'rateLimits', 'promotions'];

setUpRulesEnvironment(
  Object.fromEntries(
    COLLECTION_IDS.map(collectionId => [`${collectionId}/owner`, { count: 1 }]),
  ),
);

describe.each(COLLECTION_IDS)('%s', collectionId => {
  describeAccess('getting a document', [], db =>
    getDoc(doc(db, collectionId, 'owner')),
  );
  describeAccess('writing a document', [], db =>
    setDoc(doc(db, collectionId, 'owner'), { count: 0 }),
  );
  describeAccess('deleting a document', [], db =>
    deleteDoc(doc(db, collectionId, 'owner')),
  );
});
