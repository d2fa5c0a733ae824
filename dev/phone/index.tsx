import 'expo';

import type { ReactElement } from 'react';
import { AppRegistry } from 'react-native';

import { name as appName } from '../../app.json';
import { App } from '../../src/App';
import { createServices } from '../../src/createServices';
import { initializeFirebase } from '../../src/data/firebase/initializeFirebase';
import { authPersistence } from '../../src/platform/authPersistence';
import { createPhoneDevice } from '../../src/platform/createPhoneDevice';
import {
  connectEmulators,
  DEV_FIREBASE_OPTIONS,
  DEV_LINKS,
} from '../devBackend';
import { getStandInUrl, STACK_PORTS } from '../stack/stackConfig';
import { createLocalMediaStore } from '../standIns/media/localMediaStore';
import { createLocalPushChannel } from '../standIns/push/localPushChannel';

const ports = STACK_PORTS.dev;
const firebase = initializeFirebase(DEV_FIREBASE_OPTIONS, authPersistence);
connectEmulators(firebase, ports);

const services = createServices({
  firebase,
  device: createPhoneDevice({}),
  links: DEV_LINKS,
  mediaStore: createLocalMediaStore(getStandInUrl(ports)),
  pushChannel: createLocalPushChannel(getStandInUrl(ports)),
});

const Root = (): ReactElement => <App services={services} />;

AppRegistry.registerComponent(appName, () => Root);
