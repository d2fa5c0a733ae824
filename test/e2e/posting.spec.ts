import { STROLLER_TEXT } from '../support/draftBuilders';
import { listMetadataKinds } from '../support/photos/testImages';
import { waitUntil } from '../support/waitUntil';
import {
  getButton,
  getCard,
  getField,
  getVisibleText,
  signIn,
} from './support/actions';
import { expect, test } from './support/fixtures';
import {
  fillFirstStep,
  getSentencesField,
  publishDraft,
  waitForListing,
} from './support/postingActions';
import { createUniqueWord } from './support/testBackend';

const waitForSearchKeys = (backend, seller) =>
  waitUntil(async () =>
    expect(await waitForListing(backend, seller)).toHaveProperty('search'),
  );

const openDetailsStep = async (page, text) => {
  await page.goto('/sell');
  await fillFirstStep(page, text);
  await getButton(page, 'Ďalej').click();
};

test('a member publishes from Home in five taps', async ({ page, backend }) => {
  const seller = await backend.createMember();
  await signIn(page, seller);
  await page.evaluate(() => {
    window.tapCount = 0;
    window.addEventListener('pointerdown', () => window.tapCount++, true);
  });

  await getVisibleText(page, /^Predať$/).click();
  await fillFirstStep(page);
  await publishDraft(page);

  expect(await page.evaluate(() => window.tapCount)).toBe(5);
  expect(await waitForListing(backend, seller)).toMatchObject({
    title: 'Kočík Cybex Balios',
    description: STROLLER_TEXT,
    category: 'kids',
    condition: 'likeNew',
    priceCents: 18000,
    town: 'Trnava',
  });
});

test('a guest in another browser finds a posted listing under a price ceiling', async ({
  page,
  backend,
  openDevice,
}) => {
  const word = createUniqueWord();
  const seller = await backend.createMember();
  await backend.createListing(await backend.createMember(), {
    title: `Kočík ${word}`,
    priceCents: 25000,
  });
  await signIn(page, seller);
  await page.goto('/sell');
  await fillFirstStep(page, `Predám kočík ${word}, ako nový, 180 €, Trnava`);
  await publishDraft(page);
  await waitForSearchKeys(backend, seller);

  const guestPage = await openDevice();
  await guestPage.goto(`/search?q=${word} do 200 eur`);
  await expect(getCard(guestPage, word)).toHaveText([/180\s€/]);
  await expect(getCard(guestPage, word).locator('img')).toHaveJSProperty(
    'naturalWidth',
    80,
  );
});

test('check 5: Publish is disabled until the AI description is ticked or edited', async ({
  page,
}) => {
  const description = getField(page, 'Popis');
  const checkbox = page.getByRole('checkbox', {
    name: /Text je skontrolovaný/,
  });
  const publishButton = getButton(page, 'Zverejniť');
  await openDetailsStep(page);
  await getButton(page, 'Napísať popis za mňa').click();
  await expect(description).toHaveValue(/^Kočík Cybex Balios v zánovnom stave/);
  await getButton(page, 'Náhľad').click();
  await expect(publishButton).toBeDisabled();
  await page.reload();
  await expect(publishButton).toBeDisabled();

  await getButton(page, 'Zobraziť popis').click();
  await expect(checkbox).toBeInViewport();
  await checkbox.click();
  await expect(publishButton).toBeEnabled();
  await checkbox.click();
  await expect(publishButton).toBeDisabled();

  await getButton(page, 'Upraviť popis').click();
  await description.pressSequentially('Aj s fusakom.');
  await getButton(page, 'Náhľad').click();
  await expect(publishButton).toBeEnabled();
});

test('check 6: a giveaway shows "Free" and is in the giveaway section', async ({
  page,
  backend,
}) => {
  const word = createUniqueWord();
  const seller = await backend.createMember();
  await signIn(page, seller);
  await openDetailsStep(page, `Kreslo ${word}, používané, 20 €, Nitra`);
  await page.getByRole('switch', { name: 'Darujem zadarmo' }).click();
  await getButton(page, 'Náhľad').click();
  await getButton(page, 'Zverejniť').click();
  await expect(page).toHaveURL(/\/listing\//);
  await expect(getVisibleText(page, /^Zadarmo$/)).toBeVisible();
  await waitForSearchKeys(backend, seller);

  await page.goto('/search?section=giveaway');
  await expect(getCard(page, word)).toContainText('Zadarmo');
});

test('the seller gets their own text back after an AI description', async ({
  page,
}) => {
  await openDetailsStep(page);
  await getButton(page, 'Napísať popis za mňa').click();
  await getButton(page, 'Vrátiť môj text').click();
  await expect(getField(page, 'Popis')).toHaveValue(STROLLER_TEXT);
});

test('the checkbox of a new AI description scrolls into view on a small screen', async ({
  page,
}) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await openDetailsStep(page);
  await getButton(page, 'Napísať popis za mňa').click();
  await expect(page.getByRole('checkbox')).toBeInViewport({ ratio: 1 });
});

test('a photo in an AI request has no metadata', async ({ page }) => {
  await openDetailsStep(page);
  const request = page.waitForRequest(/describeListing$/);
  await getButton(page, 'Napísať popis za mňa').click();
  const [photo] = (await request).postDataJSON().data.photos;
  expect(await listMetadataKinds(Buffer.from(photo, 'base64'))).toEqual([]);
});

test('a failed AI request leaves the description untouched', async ({
  page,
}) => {
  await page.route(/describeListing$/, route => route.abort());
  await openDetailsStep(page);
  await getButton(page, 'Napísať popis za mňa').click();
  await expect(page.getByText('AI je teraz nedostupná')).toBeVisible();
  await expect(getField(page, 'Popis')).toHaveValue(STROLLER_TEXT);
});

test('each empty field shows its error until the seller fills it', async ({
  page,
}) => {
  await openDetailsStep(page, '');
  await getButton(page, 'Náhľad').click();
  await expect(page.getByRole('alert')).toHaveText([
    'Názov musí mať aspoň 5 znakov.',
    'Zadajte cenu.',
    'Vyberte obec.',
    'Vyberte kategóriu.',
    'Vyberte stav.',
  ]);

  await getField(page, 'Názov').fill('Šteniatko bígla');
  await getField(page, 'Cena (€)').fill('1 200,-');
  await getButton(page, 'Obec: Vyberte').click();
  await getField(page, 'Názov obce').fill('zilina');
  await page.getByRole('button', { name: /^Žilina/ }).click();
  await getButton(page, 'Kategória: Vyberte').click();
  await page.getByRole('radio', { name: 'Zvieratá' }).click();
  await expect(page.getByRole('alert')).toHaveCount(0);
  await getButton(page, 'Náhľad').click();
  await expect(getButton(page, 'Zverejniť')).toBeEnabled();
});

test('changed sentences do not overwrite a field that the seller set', async ({
  page,
}) => {
  await openDetailsStep(page);
  await getField(page, 'Názov').click();
  await getField(page, 'Cena (€)').fill('150');
  await getButton(page, 'Späť').click();
  await getSentencesField(page).fill('Predám kočík Joie, 200 €, Nitra');
  await expect(
    page.getByRole('group', { name: 'Údaje z vášho textu' }),
  ).toContainText(/200\s€.*Pre deti.*Nitra/);
  await getButton(page, 'Ďalej').click();
  await expect(getField(page, 'Názov')).toHaveValue('Kočík Joie');
  await expect(getField(page, 'Cena (€)')).toHaveValue('150');
});

test('three similar listings give a price range', async ({ page, backend }) => {
  const title = `Kočík ${createUniqueWord()}`;
  const seller = await backend.createMember();
  for (const priceCents of [9000, 12000, 21000]) {
    await backend.createListing(seller, {
      title,
      category: 'kids',
      priceCents,
    });
  }
  await openDetailsStep(page, title);
  await expect(
    page.getByText('3 podobné inzeráty: 90 € – 210 €'),
  ).toBeVisible();
});
