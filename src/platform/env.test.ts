import { readFileSync } from 'node:fs';
import { parseEnv } from 'node:util';

import Config from 'react-native-config';

import { readEnv } from './env';

jest.mock('react-native-config', () => ({}));

const EXAMPLE_VALUES = parseEnv(readFileSync('.env.example', 'utf8'));
const REQUIRED_VALUES = {
  FIREBASE_API_KEY: 'api-key',
  FIREBASE_AUTH_DOMAIN: 'auth.example.com',
  FIREBASE_PROJECT_ID: 'project-id',
  FIREBASE_APP_ID: '1:1:web:1',
  TERMS_URL: 'https://example.com/terms',
  PRIVACY_URL: 'https://example.com/privacy',
  CONTACT_URL: 'mailto:help@example.com',
};

const readEnvWith = overrides => {
  Object.assign(Config, EXAMPLE_VALUES, REQUIRED_VALUES, overrides);
  return readEnv();
};

it('accepts the required values with the optional ones blank', () => {
  expect(readEnvWith({}).env).toEqual(REQUIRED_VALUES);
});

it('names every required key for an unedited copy of .env.example', () => {
  expect(readEnvWith(EXAMPLE_VALUES).invalidKeys).toEqual(
    Object.keys(REQUIRED_VALUES),
  );
});

it.each([
  ['FIREBASE_APP_ID', undefined],
  ['FIREBASE_API_KEY', '  '],
  ['TERMS_URL', 'example.com/terms'],
  ['PRIVACY_URL', 'http://example.com/privacy'],
  ['SENTRY_DSN', 'not a URL'],
])('names %s when its value is %p', (key, value) => {
  expect(readEnvWith({ [key]: value }).invalidKeys).toEqual([key]);
});

it('trims white space around a value', () => {
  const { env } = readEnvWith({ FIREBASE_API_KEY: ' api-key\r' });
  expect(env.FIREBASE_API_KEY).toBe('api-key');
});
