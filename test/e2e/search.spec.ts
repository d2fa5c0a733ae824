import {
  getButton,
  getCard,
  getCards,
  getVisibleText,
  goOffline,
  goOnline,
} from './support/actions';
import { expect, test } from './support/fixtures';
import {
  createSearchableListings,
  getQueryChip,
  getSearchBox,
  openSearch,
  submitSearch,
} from './support/searchActions';
import { createUniqueWord } from './support/testBackend';

const NOTHING_FOUND = 'Nič sme nenašli';

test('check 3: a typed price ceiling becomes a chip and filters the results', async ({
  page,
}) => {
  await page.goto('/');
  await getButton(page, 'Hľadať').click();

  await submitSearch(page, 'horský bicykel do 300 eur');

  await expect(getQueryChip(page, 'do 300 €')).toBeVisible();
  await expect(page.getByText('1 inzerát', { exact: true })).toBeVisible();
  await expect(getCards(page)).toHaveText([/250\s€/]);
});

test('removing a chip edits the text and the results', async ({ page }) => {
  await openSearch(page, 'horský bicykel do 300 eur');

  await getQueryChip(page, 'do 300 €').click();

  await expect(getSearchBox(page)).toHaveValue('horský bicykel');
  await expect(getCards(page)).toHaveText([/250\s€/, /400\s€/]);
});

test('a half-typed word previews its completion under the price ceiling', async ({
  page,
}) => {
  await page.goto('/search');

  await getSearchBox(page).pressSequentially('do 300 eur horsky bic');

  await expect(page.getByText('Výsledky pre „horský bicykel“')).toBeVisible();
  await expect(getCards(page)).toHaveText([/250\s€/]);
  await expect(page.getByText(NOTHING_FOUND)).toBeHidden();
});

test('the price ceiling is raised only by a tap', async ({ page }) => {
  await openSearch(page, 'horský bicykel do 100 eur');
  await expect(page.getByText(NOTHING_FOUND)).toBeVisible();
  await expect(getCards(page)).toHaveCount(0);

  await getButton(page, 'Zvýšiť limit na 250 €').click();

  await expect(getCards(page)).toHaveText([/250\s€/]);
});

test('a mistyped word gets partial matches and a correction', async ({
  page,
}) => {
  await openSearch(page, 'horský bicykel kelys');
  await expect(
    page.getByText('Čiastočná zhoda: „horský bicykel“'),
  ).toBeVisible();

  await getButton(page, 'Mysleli ste „Kellys“?').click();

  await expect(getCards(page)).toHaveText([/Kellys/]);
});

test('the AI rewords a submitted search without results', async ({
  page,
  backend,
}) => {
  const word = await createSearchableListings(backend, [
    { priceCents: 15000 },
    { priceCents: 50000 },
  ]);
  // The callable's 4 s timeout must not depend on the load of the emulator.
  await page.route('**/interpretQuery', route =>
    route.fulfill({
      json: {
        result: {
          text: word,
          category: null,
          condition: null,
          minPriceCents: null,
          maxPriceCents: 90000,
          town: null,
        },
      },
    }),
  );

  await openSearch(page, `niečo na ${createUniqueWord()} do 200`);

  await expect(
    page.getByText(`AI hľadanie upravila na „${word}“`),
  ).toBeVisible();
  await expect(getQueryChip(page, 'do 200 €')).toBeVisible();
  await expect(getCards(page)).toHaveText([/150\s€/]);
});

test('a saved search counts the listings added since it was last viewed', async ({
  page,
  backend,
}) => {
  const word = await createSearchableListings(backend, [{}]);
  await openSearch(page, word);
  await expect(page.getByText('1 inzerát', { exact: true })).toBeVisible();
  await getButton(page, 'Uložiť hľadanie').click();
  await backend.createListing(await backend.createMember(), {
    title: `Luster ${word}`,
  });

  await page.reload();
  await getButton(page, `${word} 1 nový`).click();

  await expect(getCard(page, 'Pribudlo')).toHaveText([/Luster/]);
  await getButton(page, 'Vymazať text').click();
  await expect(getButton(page, `${word} Nič nové`)).toBeVisible();
});

test('a recent search runs again after a restart', async ({ page }) => {
  await openSearch(page, 'horský bicykel do 300 eur');
  await page.reload();

  await getButton(page, 'horský bicykel do 300 eur').click();

  await expect(getCards(page)).toHaveText([/250\s€/]);
});

test('returning from a listing keeps the scroll position', async ({
  page,
  backend,
}) => {
  const word = await createSearchableListings(backend, [
    ...Array.from({ length: 9 }, () => ({})),
    { title: 'Luster', createdAt: new Date('2019-01-01') },
  ]);
  const lastCard = getCard(page, 'Luster');
  await openSearch(page, word);
  await expect(page.getByText('10 inzerátov')).toBeVisible();
  await getCards(page).first().hover();
  await page.mouse.wheel(0, 2000);
  await lastCard.click();
  await expect(page).toHaveURL(/listing/);

  await getButton(page, 'Späť').click();

  await expect(lastCard).toBeInViewport();
});

test('an offline search shows the notice and runs when the connection returns', async ({
  page,
}) => {
  await openSearch(page, 'horský bicykel');
  await expect(getCards(page)).toHaveCount(2);
  await goOffline(page);

  await submitSearch(page, 'horský bicykel do 300');

  await expect(page.getByText('Hľadanie potrebuje internet')).toBeVisible();
  await expect(getCards(page)).toHaveCount(0);
  await goOnline(page);
  await expect(getCards(page)).toHaveText([/250\s€/]);
});

test('input that cannot be searched gets an explanation', async ({ page }) => {
  await page.goto('/search');

  for (const [raw, expected] of [
    ['🚲🚲', 'Napíšte slovami'],
    ['bicykel '.repeat(26), 'najviac 200 znakov'],
  ]) {
    await submitSearch(page, raw);
    await expect(getVisibleText(page, expected)).toBeVisible();
  }
});

test('a link runs its query and ignores an unknown section', async ({
  page,
}) => {
  await page.goto('/search?q=mountain%20bike%20under%20300&section=unknown');

  await expect(getCards(page)).toHaveText([/250\s€/]);
});
