import { test as baseTest, expect } from '@playwright/test';

import { createTestBackend } from './testBackend';

const EXTERNAL_URL = /^https?:\/\/(?!(localhost|127\.0\.0\.1):)/;
const METRO_SOCKET_URL = /\/(hot|message)$/;
/** Chromium and the Firestore SDK log these for an offline or refused request. */
const NETWORK_LOG =
  /Failed to load resource|Could not reach Cloud Firestore backend/;

const guardContext = async (context, pageErrors) => {
  context.on('weberror', webError =>
    pageErrors.push(String(webError.error().stack)),
  );
  context.on('console', message => {
    if (message.type() === 'error' && !NETWORK_LOG.test(message.text())) {
      pageErrors.push(message.text());
    }
  });
  await context.route(EXTERNAL_URL, route => route.abort());
  // Under `npm run test:stack`, an edit must not reload a running test.
  await context.routeWebSocket(METRO_SOCKET_URL, () => {});
};

export const test = baseTest.extend({
  pageErrors: async ({}, provide) => {
    const pageErrors = [];
    await provide(pageErrors);
    expect(pageErrors).toEqual([]);
  },

  context: async ({ context, pageErrors }, provide) => {
    await guardContext(context, pageErrors);
    await provide(context);
  },

  /** Opens a page with its own storage: another person's phone. */
  openDevice: async ({ browser, pageErrors }, provide) => {
    const contexts = [];
    await provide(async contextOptions => {
      const context = await browser.newContext(contextOptions);
      contexts.push(context);
      await guardContext(context, pageErrors);
      return context.newPage();
    });
    await Promise.all(contexts.map(context => context.close()));
  },

  backend: async ({}, provide) => {
    const backend = createTestBackend();
    await provide(backend);
    await backend.dispose();
  },
});

export { expect };
