import { captureException, init } from '@sentry/react-native';

import { createCrashReporter } from './crashReporter';

jest.mock('@sentry/react-native', () => ({
  init: jest.fn(),
  captureException: jest.fn(),
}));

const DSN = 'https://key@sentry.example.com/1';

beforeEach(() => jest.clearAllMocks());

it('does not start Sentry without a DSN', () => {
  createCrashReporter(undefined);
  expect(init).not.toHaveBeenCalled();
});

it('starts Sentry without breadcrumbs or personal data', () => {
  createCrashReporter(DSN);
  expect(init).toHaveBeenCalledWith({
    dsn: DSN,
    sendDefaultPii: false,
    maxBreadcrumbs: 0,
  });
});

it('sends a reported error to Sentry', () => {
  const error = new Error('Render failed');
  createCrashReporter(DSN).reportError(error);
  expect(captureException).toHaveBeenCalledWith(error);
});
