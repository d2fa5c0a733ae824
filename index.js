// Installs the URL, TextDecoder and fetch implementations before other modules load.
import 'expo';

import { AppRegistry } from 'react-native';

import { name as appName } from './app.json';
import { App } from './src/App';
import { createServices } from './src/createServices';
import { initializeFirebase } from './src/data/firebase/initializeFirebase';
import { authPersistence } from './src/platform/authPersistence';
import { createPhoneDevice } from './src/platform/createPhoneDevice';
import { readEnv } from './src/platform/env';
import { ConfigErrorScreen } from './src/presentation/screens/startup/ConfigErrorScreen';

const createReleaseServices = env => {
  const device = createPhoneDevice(env);
  const firebase = initializeFirebase(
    {
      apiKey: env.FIREBASE_API_KEY,
      authDomain: env.FIREBASE_AUTH_DOMAIN,
      projectId: env.FIREBASE_PROJECT_ID,
      appId: env.FIREBASE_APP_ID,
    },
    authPersistence,
  );
  return createServices({
    firebase,
    device,
    links: {
      termsUrl: env.TERMS_URL,
      privacyUrl: env.PRIVACY_URL,
      contactUrl: env.CONTACT_URL,
    },

    // The operator passes a MediaStore and a PushChannel here. See docs/release.md.
    mediaStore: null,
    pushChannel: null,
  });
};

const config = readEnv();
const services = config.env && createReleaseServices(config.env);

const Root = () =>
  services ? (
    <App services={services} />
  ) : (
    <ConfigErrorScreen invalidKeys={config.invalidKeys} />
  );

AppRegistry.registerComponent(appName, () => Root);
