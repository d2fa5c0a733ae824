import {
  collection,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  setDoc,
  updateDoc,
} from 'firebase/firestore';

import { ALL_ACTORS, setUpRulesEnvironment } from './support/rulesEnvironment';
import { describeAccess } from './support/ruleTables';

const ROUND_PATH = 'charityRounds/2027-01';
const ROUND = { state: 'voting', amountCents: null, totals: { trees: 1 } };

setUpRulesEnvironment({ [ROUND_PATH]: ROUND });

describeAccess('getting a round', ALL_ACTORS, db =>
  getDoc(doc(db, ROUND_PATH)),
);
describeAccess('listing rounds', ALL_ACTORS, db =>
  getDocs(collection(db, 'charityRounds')),
);
describeAccess('creating a round', [], db =>
  setDoc(doc(db, 'charityRounds/2027-02'), ROUND),
);
describeAccess('changing the totals', [], db =>
  updateDoc(doc(db, ROUND_PATH), { 'totals.trees': 2 }),
);
describeAccess('setting the amount', [], db =>
  updateDoc(doc(db, ROUND_PATH), { amountCents: 100 }),
);
describeAccess('deleting a round', [], db => deleteDoc(doc(db, ROUND_PATH)));
