import {
  getButton,
  getCard,
  getCards,
  getField,
  goOffline,
  goOnline,
  openTab,
} from './support/actions';
import { expect, test } from './support/fixtures';

test('Home loads older listings while it scrolls', async ({ page }) => {
  await page.goto('/');
  await getCards(page).first().hover();
  const seenCards = new Set();

  await expect
    .poll(
      async () => {
        await page.mouse.wheel(0, 700);
        (await getCards(page).allInnerTexts()).forEach(text =>
          seenCards.add(text),
        );
        return seenCards.size;
      },
      { intervals: [100] },
    )
    .toBeGreaterThan(45);
});

test('a press on the active Home tab loads new listings', async ({
  page,
  backend,
}) => {
  await page.goto('/');
  await expect(getCards(page).first()).toBeVisible();
  const listing = await backend.createListing(await backend.createMember(), {
    createdAt: new Date(Date.now() + 60_000),
  });

  await openTab(page, 'Domov');

  await expect(getCard(page, listing.title)).toBeVisible();
});

test('a cold start offline shows the saved feed and the banner', async ({
  page,
}) => {
  await page.goto('/');
  await page.waitForFunction(() =>
    localStorage.getItem('tumas.queryCache')?.includes('titleMatches'),
  );
  await goOffline(page);

  await page.reload();

  await expect(page.getByText('Ste offline')).toBeVisible();
  await expect(getCards(page).first()).toBeVisible();
});

test('a first start offline loads the feed when the connection returns', async ({
  page,
}) => {
  await goOffline(page);
  await page.goto('/');
  await expect(page.getByText('Skontrolujte pripojenie')).toBeVisible();

  await goOnline(page);

  await expect(getCards(page).first()).toBeVisible();
});

test('the dismissed welcome card stays away after a restart', async ({
  page,
}) => {
  await page.goto('/');
  await getButton(page, 'Skryť privítanie').click();

  await page.reload();

  await expect(getCards(page).first()).toBeVisible();
  await expect(page.getByText('Vitajte!')).toBeHidden();
});

test('a town typed without accents gives the cards a distance', async ({
  page,
}) => {
  await page.goto('/');
  await getButton(page, 'Zvoliť obec').click();
  await getField(page, 'Názov obce').fill('ZILINA');

  await getButton(page, 'Žilina okres Žilina').click();

  await expect(getCards(page).first()).toContainText(/· \d+\skm/);
});

test('an unlisted village leads to the device position', async ({
  openDevice,
}) => {
  const page = await openDevice({
    permissions: ['geolocation'],
    geolocation: { latitude: 49.06, longitude: 18.92 },
  });
  await page.goto('/');
  await getButton(page, 'Martin').click();

  await getField(page, 'Názov obce').fill('Xyzová Lehôtka');

  await expect(getButton(page, 'Použiť moju polohu')).toBeVisible();
  await expect(getButton(page, 'Zvoliť obec Martin')).toBeVisible();
});
