import { registerRootComponent } from 'expo';
import { loadAsync as loadFonts } from 'expo-font';
import { browserLocalPersistence } from 'firebase/auth';
import { StyleSheet, View } from 'react-native';

import { App } from '../../src/App';
import { createServices } from '../../src/createServices';
import { initializeFirebase } from '../../src/data/firebase/initializeFirebase';
import { FONTS } from '../../src/presentation/theme/typography';
import {
  connectEmulators,
  DEV_FIREBASE_OPTIONS,
  DEV_LINKS,
} from '../devBackend';
import { getStandInUrl, PROJECT_ID, STACK_PORTS } from '../stack/stackConfig';
import { createLocalMediaStore } from '../standIns/media/localMediaStore';
import { createLocalPushChannel } from '../standIns/push/localPushChannel';
import { browserDevice } from './browserDevice';
import { TrayPanel } from './standIns/tray/TrayPanel';

const ports =
  Number(window.location.port) === STACK_PORTS.dev.web
    ? STACK_PORTS.dev
    : STACK_PORTS.test;

// The app benchmark keeps its data in projects of its own.
const projectId = localStorage.getItem('dev.projectId') ?? PROJECT_ID;

const firebase = initializeFirebase(
  { ...DEV_FIREBASE_OPTIONS, projectId },
  browserLocalPersistence,
);
connectEmulators(firebase, ports);

const services = createServices({
  firebase,
  device: browserDevice,
  links: DEV_LINKS,
  mediaStore: createLocalMediaStore(getStandInUrl(ports)),
  pushChannel: createLocalPushChannel(getStandInUrl(ports)),
});

loadFonts({
  [FONTS.regular]: require('../../assets/fonts/NotoSans-Regular.ttf'),
  [FONTS.semiBold]: require('../../assets/fonts/NotoSans-SemiBold.ttf'),
  [FONTS.bold]: require('../../assets/fonts/NotoSans-Bold.ttf'),
  MaterialDesignIcons: require('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf'),
});

// On a phone, a multiline input grows with its text.
const INPUT_CSS = 'textarea { field-sizing: content }';

// On a phone, a covered screen keeps its layout. With `display: none`, FlashList
// would measure its rows as empty and lose the scroll position.
const COVERED_SCREEN_CSS =
  '[aria-hidden="true"][style*="display: none"] { display: flex !important; visibility: hidden }';

registerRootComponent(() => (
  <View style={StyleSheet.absoluteFill}>
    <style>{INPUT_CSS}</style>
    <style>{COVERED_SCREEN_CSS}</style>
    <TrayPanel />
    <App services={services} />
  </View>
));
