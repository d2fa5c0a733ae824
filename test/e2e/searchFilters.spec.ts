import { getButton, getCards, getField } from './support/actions';
import { expect, test } from './support/fixtures';
import {
  createSearchableListings,
  getQueryChip,
  getRadio,
  getSearchBox,
  openFilterSheet,
  openSearch,
  openSortSheet,
  submitSearch,
} from './support/searchActions';

const DEVICE_IN_ZILINA = {
  permissions: ['geolocation'],
  geolocation: { latitude: 49.22, longitude: 18.74 },
};
const POSITION_8_KM_AWAY = { lat: 49.29, lng: 18.74 };
const POSITION_40_KM_AWAY = { lat: 48.86, lng: 18.74 };
const GIVEAWAY = { isGiveaway: true, priceCents: null };

test('check 4: a radius of 10 km keeps only the listing 8 km away', async ({
  openDevice,
  backend,
}) => {
  const word = await createSearchableListings(backend, [
    POSITION_8_KM_AWAY,
    POSITION_40_KM_AWAY,
  ]);
  const page = await openDevice(DEVICE_IN_ZILINA);
  await openSearch(page, word);
  await expect(getCards(page)).toHaveCount(2);

  await openFilterSheet(page);
  await getRadio(page, '10 km').click();
  await getButton(page, 'Použiť').click();

  await expect(getCards(page)).toHaveText([/· 8\skm/]);
});

test('check 12: without location or a town the distance sort is disabled and explained', async ({
  page,
  context,
}) => {
  // Chromium denies every permission that is not in the list.
  await context.grantPermissions([]);
  await openSearch(page, 'horský bicykel');

  await openSortSheet(page);

  await expect(getRadio(page, 'Najbližšie')).toBeDisabled();
  await expect(
    page.getByText('K polohe nemáme prístup a nemáte zvolenú obec'),
  ).toBeVisible();
});

test('choosing a town enables the distance sort', async ({ page, context }) => {
  await context.grantPermissions([]);
  await openSearch(page, 'horský bicykel');
  await openSortSheet(page);

  await getButton(page, 'Zvoliť obec').click();
  await getField(page, 'Názov obce').fill('poprad');
  await getButton(page, 'Poprad okres Poprad').click();
  await getRadio(page, 'Najbližšie Meriame od: Poprad').click();

  await expect(getCards(page)).toHaveText([/Spišská Nová Ves/, /Žilina/]);
});

test('an empty result widens the radius to the first one with a match', async ({
  page,
  backend,
}) => {
  const word = await createSearchableListings(backend, [POSITION_40_KM_AWAY]);
  await openSearch(page, `${word} pri ziline do 5 km`);

  await getButton(page, 'Rozšíriť okruh na 50 km').click();

  await expect(getQueryChip(page, 'Žilina + 50 km')).toBeVisible();
  await expect(getCards(page)).toHaveText([/· 40\skm/]);
});

test('a price from the filter sheet replaces the typed one', async ({
  page,
}) => {
  await openSearch(page, 'horský bicykel do 300 eur');
  await openFilterSheet(page);
  await expect(getField(page, 'Cena do (€)')).toHaveValue('300');

  await getField(page, 'Cena do (€)').fill('1 500');
  await getButton(page, 'Použiť').click();

  await expect(getQueryChip(page, 'do 1 500 €')).toBeVisible();
  await expect(getSearchBox(page)).toHaveValue('horský bicykel');
});

test('the filter sheet reports an inverted price range until it is corrected', async ({
  page,
}) => {
  const error = page.getByText('Najnižšia cena je vyššia ako najvyššia.');
  await openSearch(page, 'horský bicykel do 300 eur');
  await openFilterSheet(page);

  await getField(page, 'Cena od (€)').fill('350');
  await getButton(page, 'Použiť').click();

  await expect(error).toBeVisible();
  await getField(page, 'Cena do (€)').fill('500');
  await expect(error).toBeHidden();
});

test('clearing the filter sheet keeps the search text and later selections', async ({
  page,
}) => {
  await openSearch(page, 'nový horský bicykel do 300 eur pri ziline');
  await openFilterSheet(page);

  await getButton(page, 'Vymazať').click();
  await getRadio(page, 'Šport').click();
  await getButton(page, 'Použiť').click();

  await expect(
    page.getByRole('button', { name: /^Odstrániť z hľadania/ }),
  ).toHaveText([/horský bicykel/, /Šport/]);
});

test('a row reports excluded giveaways and includes them', async ({
  page,
  backend,
}) => {
  const word = await createSearchableListings(backend, [
    { ...GIVEAWAY, createdAt: new Date('2021-01-01') },
    { priceCents: 4000 },
    { priceCents: 9000 },
  ]);
  await openSearch(page, `${word} do 50`);
  await expect(getCards(page)).toHaveText([/40\s€/]);

  await getButton(page, 'Ďalší 1 je zadarmo Zobraziť').click();

  await expect(getCards(page)).toHaveText([/Zadarmo/, /40\s€/]);
});

test('the giveaway section is titled and searches only giveaways', async ({
  page,
  backend,
}) => {
  const word = await createSearchableListings(backend, [GIVEAWAY, {}]);
  await page.goto('/search?section=giveaway');

  await submitSearch(page, word);

  await expect(page.getByRole('heading', { name: 'Darujem' })).toBeVisible();
  await expect(getCards(page)).toHaveText([/Zadarmo/]);
});
