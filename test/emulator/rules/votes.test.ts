import { addHours } from 'date-fns';
import {
  collection,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  serverTimestamp,
  setDoc,
} from 'firebase/firestore';

import {
  getClient,
  setUpRulesEnvironment,
  storeDocuments,
} from './support/rulesEnvironment';
import { describeAccess, describeVerdicts } from './support/ruleTables';

const ROUND_PATH = 'charityRounds/2027-01';
const VOTE_PATH = 'votes/2027-01_owner';
const ROUND = {
  state: 'voting',
  closesAt: addHours(Date.now(), 1),
  totals: { trees: 0, shelters: 0 },
};
const VOTE = { roundId: '2027-01', userId: 'owner', causeId: 'trees' };

setUpRulesEnvironment({ [ROUND_PATH]: ROUND });

const castVote = (db, overrides = {}, path = VOTE_PATH) =>
  setDoc(doc(db, path), {
    ...VOTE,
    updatedAt: serverTimestamp(),
    ...overrides,
  });

const castVoteInRound = async roundOverrides => {
  await storeDocuments({ [ROUND_PATH]: { ...ROUND, ...roundOverrides } });
  await castVote(getClient('owner'), { causeId: 'shelters' });
};

const ROUND_ROWS = [
  ['allows', 'an open round', {}],
  ['denies', 'an upcoming round', { state: 'upcoming' }],
  ['denies', 'a closed round', { state: 'closed' }],
  [
    'denies',
    'a round past closesAt that is not closed yet',
    { closesAt: addHours(Date.now(), -1) },
  ],
];

describe('before the owner has voted', () => {
  describeAccess('getting the missing vote', ['owner'], db =>
    getDoc(doc(db, VOTE_PATH)),
  );
  describeAccess('voting', ['owner'], db => castVote(db));
  describeVerdicts('voting, by round', castVoteInRound, ROUND_ROWS);

  describeVerdicts(
    'vote fields',
    (overrides, path) => castVote(getClient('owner'), overrides, path),
    [
      ['denies', 'an unknown cause', { causeId: 'unknown' }],
      ['denies', 'another userId', { userId: 'stranger' }],
      ['denies', "another member's id", {}, 'votes/2027-01_stranger'],
      ['denies', 'a second id in the same round', {}, `${VOTE_PATH}_2`],
      [
        'denies',
        'a missing round',
        { roundId: '2030-01' },
        'votes/2030-01_owner',
      ],
      ['denies', 'a chosen updatedAt', { updatedAt: new Date(0) }],
      ['denies', 'an unknown field', { weight: 10 }],
    ],
  );
});

describe('after the owner has voted', () => {
  beforeEach(() =>
    storeDocuments({ [VOTE_PATH]: { ...VOTE, updatedAt: new Date() } }),
  );

  describeAccess('getting the vote', ['owner'], db =>
    getDoc(doc(db, VOTE_PATH)),
  );
  describeAccess('listing votes', [], db => getDocs(collection(db, 'votes')));
  describeAccess('changing the vote', ['owner'], db =>
    castVote(db, { causeId: 'shelters' }),
  );
  describeAccess('deleting the vote', [], db => deleteDoc(doc(db, VOTE_PATH)));
  describeVerdicts('changing the vote, by round', castVoteInRound, ROUND_ROWS);
});
