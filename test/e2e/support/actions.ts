import { expect } from '@playwright/test';

import { WEB_URL } from './browserOptions';

export const getButton = (scope, name) =>
  scope.getByRole('button', { name, exact: true });

export const getField = (scope, name) =>
  scope.getByRole('textbox', { name, exact: true });

/** Screens below the top one stay mounted, so plain text locators match them too. */
export const getVisibleText = (scope, text) =>
  scope.getByText(text).filter({ visible: true });

export const getCards = page =>
  page.getByTestId('listing-card').filter({ has: page.getByRole('button') });

export const getCard = (page, title) =>
  getCards(page).filter({ hasText: title });

export const openTab = (page, name) => page.getByRole('tab', { name }).click();

/** Completes the sign-in form that is already open. */
export const submitSignIn = async (page, member) => {
  await getField(page, 'E-mail').fill(member.email);
  await getField(page, 'Heslo').fill(member.password);
  await getButton(page, 'Prihlásiť sa').click();
  await expect(page.getByRole('heading', { name: 'Prihlásenie' })).toBeHidden();
};

/** Signs in and ends on Home. */
export const signIn = async (page, member) => {
  await page.goto('/sign-in');
  await submitSignIn(page, member);
};

/** Airplane mode. The app's own files still load, as they are installed on a phone. */
export const goOffline = async page => {
  // Chromium treats a page that a route has served as a public site.
  await page.context().grantPermissions(['local-network-access']);
  await page.context().route(`${WEB_URL}/**`, async route => {
    const response = await fetch(route.request().url());
    await route.fulfill({
      contentType: response.headers.get('content-type') ?? undefined,
      body: Buffer.from(await response.arrayBuffer()),
    });
  });
  await page.context().setOffline(true);
};

export const goOnline = page => page.context().setOffline(false);

/** Waits until the query cache that is saved on the device contains `text`. */
export const waitUntilCached = (page, text) =>
  expect
    .poll(() =>
      page.evaluate(() => localStorage.getItem('tumas.queryCache') ?? ''),
    )
    .toContain(text);
