import { captureException, init } from '@sentry/react-native';

import type { CrashReporter } from '../domain/ports/devicePorts';

export const createCrashReporter = (dsn: string | undefined): CrashReporter => {
  if (!dsn) {
    return { reportError: error => console.error(error) };
  }
  // Breadcrumbs record console output and request URLs, which can hold users' text.
  init({ dsn, sendDefaultPii: false, maxBreadcrumbs: 0 });
  return { reportError: error => captureException(error) };
};
