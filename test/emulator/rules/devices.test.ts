import {
  collection,
  collectionGroup,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  serverTimestamp,
  setDoc,
} from 'firebase/firestore';

import { getClient, setUpRulesEnvironment } from './support/rulesEnvironment';
import {
  buildMaximumRows,
  buildText,
  describeAccess,
  describeVerdicts,
} from './support/ruleTables';

const DEVICE_PATH = 'users/owner/devices/phone';
const DEVICE = {
  pushToken: 'token',
  notificationsEnabled: true,
  activeConversationId: null,
};

setUpRulesEnvironment({ [DEVICE_PATH]: { ...DEVICE, updatedAt: new Date() } });

const saveDevice = (db, path, overrides = {}) =>
  setDoc(doc(db, path), {
    ...DEVICE,
    updatedAt: serverTimestamp(),
    ...overrides,
  });

describeAccess('getting a device', ['owner'], db =>
  getDoc(doc(db, DEVICE_PATH)),
);
describeAccess('listing devices', ['owner'], db =>
  getDocs(collection(db, 'users/owner/devices')),
);
describeAccess('listing the devices of all members', [], db =>
  getDocs(collectionGroup(db, 'devices')),
);
describeAccess('creating a device', ['owner'], db =>
  saveDevice(db, 'users/owner/devices/tablet'),
);
describeAccess('updating a device', ['owner'], db =>
  saveDevice(db, DEVICE_PATH),
);
describeAccess('deleting a device', ['owner'], db =>
  deleteDoc(doc(db, DEVICE_PATH)),
);

describeVerdicts(
  'device fields',
  overrides => saveDevice(getClient('owner'), DEVICE_PATH, overrides),
  [
    ['allows', 'a null push token', { pushToken: null }],
    [
      'allows',
      'an active conversation',
      { activeConversationId: 'bike_owner' },
    ],
    ...buildMaximumRows('a push token length', 4096, length => ({
      pushToken: buildText(length),
    })),
    ['denies', 'a malformed conversation id', { activeConversationId: 'bike' }],
    [
      'denies',
      'a toggle that is not a boolean',
      { notificationsEnabled: 'yes' },
    ],
    ['denies', 'a chosen updatedAt', { updatedAt: new Date(0) }],
    ['denies', 'an unknown field', { model: 'Pixel' }],
  ],
);
