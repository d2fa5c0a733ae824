import { buildFavorites, buildListingIds } from '../support/favoriteBuilders';
import {
  getButton,
  getCard,
  getVisibleText,
  goOffline,
  goOnline,
  openTab,
  signIn,
  submitSignIn,
  waitUntilCached,
} from './support/actions';
import { expect, test } from './support/fixtures';
import { createUniqueWord } from './support/testBackend';

const ADD_LABEL = 'Pridať do obľúbených';
const REMOVE_LABEL = 'Odobrať z obľúbených';

const getFavoriteCards = page => page.getByTestId('favorite-card');

/** The first heart is the listing's own; the others belong to similar listings. */
const pressHeart = page => getButton(page, ADD_LABEL).first().click();

const saveListing = async (page, listingId) => {
  await page.goto(`/listing/${listingId}`);
  await pressHeart(page);
  await expect(getButton(page, REMOVE_LABEL)).toBeVisible();
};

/** Stores the document even when it is empty: in the emulator, a listener can miss its creation. */
const createMemberWithFavorites = async (backend, listingIds) => {
  const member = await backend.createMember();
  await backend.db
    .doc(`favorites/${member.userId}`)
    .set({ items: buildFavorites(listingIds) });
  return member;
};

const readFavoriteIds = async (backend, member) => {
  const document = await backend.db.doc(`favorites/${member.userId}`).get();
  return Object.keys(document.get('items'));
};

test("check 1: a guest's favorite survives a restart", async ({ page }) => {
  await saveListing(page, 'sofa');

  await page.goto('/');
  await openTab(page, 'Obľúbené');

  await expect(getFavoriteCards(page)).toContainText('Trojmiestna sedačka');
});

test("check 2: 3 guest favorites merge with the account's 1", async ({
  page,
  backend,
}) => {
  const member = await createMemberWithFavorites(backend, ['sofa']);
  const seller = await backend.createMember();
  const listings = await Promise.all(
    [1, 2, 3].map(() => backend.createListing(seller)),
  );
  await page.goto(`/seller/${seller.userId}`);
  for (const { title } of listings) {
    await getButton(getCard(page, title), ADD_LABEL).click();
  }
  await getButton(page, 'Späť').click();
  await openTab(page, 'Obľúbené');

  await getButton(page, 'Prihlásiť sa').click();
  await submitSignIn(page, member);

  await expect(getFavoriteCards(page)).toHaveCount(4);
  await expect.poll(() => readFavoriteIds(backend, member)).toHaveLength(4);
});

test("check 7: a sold listing leaves search and is greyed out in others' Favorites", async ({
  page,
  openDevice,
  backend,
}) => {
  const seller = await backend.createMember();
  const word = createUniqueWord();
  const listing = await backend.createListing(seller, {
    title: `Lampa ${word}`,
  });
  await page.goto(`/search?q=${word}`);
  await getButton(getCard(page, word), ADD_LABEL).click();
  // The emulator can lose a write for a listener that is still attaching. Only an attached one shows this town.
  await backend.db.doc(`listings/${listing.id}`).update({ town: 'Martin' });
  await page.goto('/favorites');
  await expect(getFavoriteCards(page)).toContainText('Martin');
  const sellerPage = await openDevice();
  await signIn(sellerPage, seller);
  await sellerPage.goto(`/listing/${listing.id}`);

  await getButton(sellerPage, 'Označiť ako predané').click();
  await getButton(sellerPage, 'Áno, predané').click();

  await expect(getFavoriteCards(page)).toContainText('Predané');
  await expect(getButton(page, 'Odstrániť')).toBeVisible();
  await page.goto(`/search?q=${word}`);
  await expect(getVisibleText(page, 'Nič sme nenašli')).toBeVisible();
});

test('a deleted favorite is marked unavailable and can be removed', async ({
  page,
  backend,
}) => {
  const listing = await backend.createListing(await backend.createMember());
  await saveListing(page, listing.id);
  await getButton(page, 'Späť').click();

  await backend.db.doc(`listings/${listing.id}`).update({ status: 'deleted' });
  await openTab(page, 'Obľúbené');
  await expect(getFavoriteCards(page)).toContainText('Nedostupné');
  await getButton(page, 'Odstrániť').click();

  await expect(page.getByText('Zatiaľ žiadne obľúbené')).toBeVisible();
});

test('a favorite shows how far its price has dropped', async ({
  page,
  backend,
}) => {
  const listing = await backend.createListing(await backend.createMember(), {
    priceCents: 25000,
  });
  await saveListing(page, listing.id);

  await backend.db.doc(`listings/${listing.id}`).update({ priceCents: 20000 });
  await page.goto('/favorites');

  await expect(getFavoriteCards(page)).toContainText(/Zľava 50\s€/);
});

test('a cold start offline shows the favorites and greys none', async ({
  page,
}) => {
  await saveListing(page, 'sofa');
  await waitUntilCached(page, 'lastKnownListing');
  await goOffline(page);

  await page.goto('/favorites');

  await expect(getVisibleText(page, 'Ste offline')).toBeVisible();
  await expect(getFavoriteCards(page)).toContainText('Trojmiestna sedačka');
  await expect(getButton(page, 'Odstrániť')).toBeHidden();
});

test("a member's offline heart is delivered after a restart", async ({
  page,
  backend,
}) => {
  const member = await createMemberWithFavorites(backend, []);
  await signIn(page, member);
  await page.goto('/listing/sofa');
  await expect(getButton(page, 'Zdieľať')).toBeVisible();
  await goOffline(page);
  await pressHeart(page);
  await page.goto('/favorites');
  await expect(page.getByText('1 inzerát')).toBeVisible();

  await goOnline(page);

  await expect.poll(() => readFavoriteIds(backend, member)).toEqual(['sofa']);
});

test('500 favorites open by reading about one screenful', async ({
  page,
  backend,
}) => {
  const requestedIds = new Set();
  page.on('request', request =>
    request
      .postData()
      ?.match(/savedListing\d+/g)
      ?.forEach(listingId => requestedIds.add(listingId)),
  );
  await signIn(
    page,
    await createMemberWithFavorites(backend, buildListingIds(500)),
  );

  await openTab(page, 'Obľúbené');

  await expect(page.getByText('Máte uložených 500 inzerátov')).toBeVisible();
  await expect(getButton(page, 'Odstrániť').nth(5)).toBeVisible();
  expect(requestedIds.size).toBeGreaterThanOrEqual(6);
  expect(requestedIds.size).toBeLessThanOrEqual(16);
});
