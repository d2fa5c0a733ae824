import {
  getButton,
  getCard,
  getCards,
  getVisibleText,
  goOffline,
  submitSignIn,
  waitUntilCached,
} from './support/actions';
import { expect, test } from './support/fixtures';

const BIKE_URL = '/listing/mountainBike250';

const getHeading = (page, name) => page.getByRole('heading', { name });

test('a card opens its listing without the network', async ({
  page,
  backend,
}) => {
  const seller = await backend.createMember();
  const listing = await backend.createListing(seller);
  await page.goto(`/seller/${seller.userId}`);
  await expect(getCards(page)).toHaveCount(1);
  await goOffline(page);

  await getCard(page, listing.title).click();

  await expect(getHeading(page, listing.title)).toBeVisible();
  for (const text of [
    /250\s€/,
    'Použité',
    'Nábytok',
    'práve teraz',
    listing.description,
    'Stretnite sa na verejnom mieste.',
  ]) {
    await expect(getVisibleText(page, text)).toBeVisible();
  }
});

test('a cold start offline shows an opened listing and its seller', async ({
  page,
}) => {
  await page.goto(BIKE_URL);
  await waitUntilCached(page, 'Jana Kováčová');
  await goOffline(page);

  await page.reload();

  await expect(getVisibleText(page, 'Ste offline')).toBeVisible();
  await expect(getHeading(page, 'Kellys Spider')).toBeVisible();
  await expect(getButton(page, /Jana Kováčová Členom od/)).toBeVisible();
});

test('the viewer opens at the pressed photo', async ({ page }) => {
  await page.goto(BIKE_URL);

  await getButton(page, 'Fotka 3 z 4').click();

  await expect(page.getByRole('img', { name: 'Fotka 3 z 4' })).toBeInViewport();
  await expect(getVisibleText(page, '3 / 4')).toBeVisible();
});

test('a double tap zooms a photo in the viewer', async ({ page }) => {
  await page.goto('/photos/jana_mountainBike250Photo0/0');
  const photo = page.getByRole('img', { name: 'Fotka 1 z 1' });

  await photo.dblclick();

  await expect
    .poll(async () => (await photo.boundingBox()).width)
    .toBeGreaterThan(2 * page.viewportSize().width);
});

test("the seller's page lists their other listings", async ({
  page,
  backend,
}) => {
  const seller = await backend.createMember();
  const listing = await backend.createListing(seller);
  const otherListing = await backend.createListing(seller);
  await page.goto(`/listing/${listing.id}`);

  await page.getByRole('button', { name: seller.displayName }).click();

  await expect(getHeading(page, 'Inzeráty predajcu')).toBeVisible();
  await expect(getCard(page, otherListing.title)).toBeVisible();
});

test('Back from a similar listing returns to the first one', async ({
  page,
}) => {
  await page.goto(BIKE_URL);
  await getCard(page, 'CTM Rambler').click();
  await expect(getHeading(page, 'CTM Rambler')).toBeVisible();

  await getButton(page, 'Späť').click();

  await expect(getHeading(page, 'Kellys Spider')).toBeVisible();
});

test('Share sends the title, the price and a link', async ({ openDevice }) => {
  const page = await openDevice({
    permissions: ['clipboard-read', 'clipboard-write'],
  });
  await page.goto(BIKE_URL);

  await getButton(page, 'Zdieľať').click();

  await expect
    .poll(() => page.evaluate(() => navigator.clipboard.readText()))
    .toMatch(/Kellys.*250\s€.*\ntumas:\/\/listing\/mountainBike250$/);
});

test('a link to a sold listing says so and offers no message', async ({
  page,
  backend,
}) => {
  const listing = await backend.createListing(await backend.createMember(), {
    status: 'sold',
  });

  await page.goto(`/listing/${listing.id}`);

  await expect(page.getByText('Predané. Táto ponuka už nie je')).toBeVisible();
  await expect(getButton(page, 'Napísať predajcovi')).toBeHidden();
});

test('a link to a hidden listing says that it is unavailable', async ({
  page,
  backend,
}) => {
  const listing = await backend.createListing(await backend.createMember(), {
    status: 'hidden',
  });

  await page.goto(`/listing/${listing.id}`);

  await expect(getHeading(page, 'Inzerát už nie je dostupný')).toBeVisible();
});

test('a double tap on Message seller signs a guest in and opens one conversation', async ({
  page,
  backend,
}) => {
  const buyer = await backend.createMember();
  await page.goto(BIKE_URL);

  await getButton(page, 'Napísať predajcovi').evaluate(button => {
    button.click();
    button.click();
  });
  await submitSignIn(page, buyer);

  await expect(page).toHaveURL(`/messages/mountainBike250_${buyer.userId}`);
  await expect(page.getByPlaceholder('Napíšte správu')).toHaveCount(1);
});

test('Ask assistant returns to the tabs with the listing', async ({ page }) => {
  await page.goto(BIKE_URL);

  await getButton(page, 'Opýtať sa poradcu na túto vec').click();

  await expect(
    page.getByRole('tab', { name: 'Poradca', includeHidden: true }),
  ).toHaveAttribute('aria-selected', 'true');
  await expect(page).toHaveURL('/assistant?listingId=mountainBike250');
});
