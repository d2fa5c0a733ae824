import {
  getButton,
  getField,
  getVisibleText,
  goOffline,
} from './support/actions';
import { expect, test } from './support/fixtures';
import { createUniqueWord } from './support/testBackend';

const ASSISTANT_URL = '**/askAssistant';

const getBubbles = page => page.getByTestId('message-bubble');

const askQuestion = async (page, question) => {
  await getField(page, 'Opýtajte sa poradcu').fill(question);
  await getButton(page, 'Odoslať').click();
};

test('a question about payment gets the safety advice', async ({ page }) => {
  await page.goto('/assistant');

  await askQuestion(page, 'mozem zaplatit vopred na ucet?');

  await expect(getVisibleText(page, 'Plaťte až pri prevzatí.')).toBeVisible();
});

test('the history survives a restart', async ({ page }) => {
  await page.goto('/assistant');
  await getButton(page, 'Ako vybrať kočík?').click();
  await expect(getBubbles(page)).toHaveCount(2);

  await page.reload();

  await expect(getBubbles(page)).toHaveCount(2);
});

test('the price advice for a pinned listing rests on similar listings', async ({
  page,
  backend,
}) => {
  const seller = await backend.createMember();
  const title = `Lampa ${createUniqueWord()}`;
  const [listing] = await Promise.all(
    [9000, 1000, 2000, 4000].map(priceCents =>
      backend.createListing(seller, { title, priceCents }),
    ),
  );
  await page.goto(`/listing/${listing.id}`);
  await page.getByRole('button', { name: /poradcu/ }).click();

  await getButton(page, 'Je cena primeraná?').click();

  await expect(
    getBubbles(page).filter({ hasText: /od 10\s€ do 40\s€/ }),
  ).toBeVisible();
});

test('an outage keeps the question for a retry', async ({ page }) => {
  await page.route(ASSISTANT_URL, route => route.abort());
  await page.goto('/assistant');
  await askQuestion(page, 'Aký kočík do mesta?');
  await expect(page.getByRole('alert')).toContainText(
    'Poradca je nedostupný, skúste to neskôr',
  );
  await page.unroute(ASSISTANT_URL);

  await getButton(page, 'Skúsiť znova').click();

  await expect(getBubbles(page)).toHaveCount(2);
});

test("a guest's eleventh question is told when to retry", async ({ page }) => {
  await page.goto('/assistant');

  for (let number = 1; number <= 11; number++) {
    await askQuestion(page, `Otázka ${number}`);
  }

  await expect(page.getByRole('alert')).toContainText(
    /Dosiahli ste limit.* o \d+:\d\d/,
  );
});

test('offline, the assistant shows a notice and keeps the typed text', async ({
  page,
}) => {
  await page.goto('/assistant');
  await getField(page, 'Opýtajte sa poradcu').fill('Aký kočík?');
  await goOffline(page);

  await page.reload();

  await expect(page.getByText('Poradca potrebuje pripojenie')).toBeVisible();
  await expect(getField(page, 'Opýtajte sa poradcu')).toHaveValue('Aký kočík?');
});
