jest.mock('expo', () => ({}));
jest.mock('react-native-config', () => ({}));
jest.mock('../src/App', () => ({ App: 'App' }));
jest.mock('../src/createServices', () => ({
  createServices: options => options,
}));
jest.mock('../src/data/firebase/initializeFirebase', () => ({
  initializeFirebase: options => ({ options }),
}));
jest.mock('../src/platform/authPersistence', () => ({}));
jest.mock('../src/platform/createPhoneDevice', () => ({
  createPhoneDevice: jest.fn(),
}));
jest.mock('../src/presentation/screens/startup/ConfigErrorScreen', () => ({
  ConfigErrorScreen: 'ConfigErrorScreen',
}));

const VALID_ENV = {
  FIREBASE_API_KEY: 'api-key',
  FIREBASE_AUTH_DOMAIN: 'auth.example.com',
  FIREBASE_PROJECT_ID: 'project-id',
  FIREBASE_APP_ID: 'app-id',
  TERMS_URL: 'https://example.com/terms',
  PRIVACY_URL: 'https://example.com/privacy',
  CONTACT_URL: 'https://example.com/contact',
};

const loadEntry = env => {
  jest.resetModules();
  Object.assign(require('react-native-config'), env);
  const registerComponent = jest.spyOn(
    require('react-native').AppRegistry,
    'registerComponent',
  );
  require('../index');
  const [componentName, getComponent] = registerComponent.mock.lastCall;
  return { componentName, rootElement: getComponent()() };
};

it('registers the component that the native projects start', () => {
  expect(loadEntry(VALID_ENV).componentName).toBe('Tumas');
});

it('starts the app with the configured Firebase project', () => {
  const { rootElement } = loadEntry(VALID_ENV);
  expect(rootElement.props.services.firebase.options).toEqual({
    apiKey: 'api-key',
    authDomain: 'auth.example.com',
    projectId: 'project-id',
    appId: 'app-id',
  });
});

it('shows the screen that names a missing value', () => {
  const { rootElement } = loadEntry({ ...VALID_ENV, FIREBASE_API_KEY: '' });
  expect(rootElement).toMatchObject({
    type: 'ConfigErrorScreen',
    props: { invalidKeys: ['FIREBASE_API_KEY'] },
  });
});
