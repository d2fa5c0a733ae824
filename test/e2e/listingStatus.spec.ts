import {
  getButton,
  getCard,
  goOffline,
  goOnline,
  signIn,
  waitUntilCached,
} from './support/actions';
import { expect, test } from './support/fixtures';

const getHeading = (page, name) => page.getByRole('heading', { name });

const signInWithListing = async (page, backend, overrides) => {
  const seller = await backend.createMember();
  const listing = await backend.createListing(seller, overrides);
  await signIn(page, seller);
  return listing;
};

const expectStoredStatus = (backend, listing, expected) =>
  expect
    .poll(async () =>
      (await backend.db.doc(`listings/${listing.id}`).get()).get('status'),
    )
    .toBe(expected);

test('the owner reserves a listing and cancels the reservation', async ({
  page,
  backend,
}) => {
  const listing = await signInWithListing(page, backend);
  await page.goto(`/listing/${listing.id}`);

  await getButton(page, 'Rezervovať').click();
  await expectStoredStatus(backend, listing, 'reserved');
  await getButton(page, 'Zrušiť rezerváciu').click();

  await expectStoredStatus(backend, listing, 'active');
});

test('a cancelled confirmation leaves the listing unsold', async ({
  page,
  backend,
}) => {
  const listing = await signInWithListing(page, backend);
  await page.goto(`/listing/${listing.id}`);

  await getButton(page, 'Označiť ako predané').click();
  await getButton(page, 'Zrušiť').click();

  // A sold listing could not be reserved.
  await getButton(page, 'Rezervovať').click();
  await expectStoredStatus(backend, listing, 'reserved');
});

test('the owner of a hidden listing sees why and can only delete it', async ({
  page,
  backend,
}) => {
  const listing = await signInWithListing(page, backend, {
    status: 'hidden',
    hiddenReason: 'prohibited',
  });
  await page.goto(`/listing/${listing.id}`);
  await expect(page.getByText('Dôvod: zakázaný tovar.')).toBeVisible();
  await expect(getButton(page, /Upraviť|Rezerv|Označiť/)).toHaveCount(0);

  await getButton(page, 'Vymazať').click();
  await getButton(page, 'Áno, vymazať').click();

  await expect(getHeading(page, 'Inzerát je vymazaný')).toBeVisible();
  await expectStoredStatus(backend, listing, 'deleted');
});

test('a giveaway closed from My listings ends as given away', async ({
  page,
  backend,
}) => {
  const listing = await signInWithListing(page, backend, {
    isGiveaway: true,
    priceCents: null,
  });
  await page.goto('/profile/listings');

  await getButton(page, `Spravovať: ${listing.title}`).click();
  await getButton(page, 'Označiť ako darované').click();
  await getButton(page, 'Áno, darované').click();

  await expect(getCard(page, listing.title)).toContainText('Darované');
  await expectStoredStatus(backend, listing, 'sold');
});

test('My listings loads the older listings of a status on request', async ({
  page,
  backend,
}) => {
  const seller = await backend.createMember();
  await Promise.all(
    Array.from({ length: 11 }, () =>
      backend.createListing(seller, { status: 'sold' }),
    ),
  );
  await page.setViewportSize({ width: 390, height: 1300 });
  await signIn(page, seller);
  await page.goto('/profile/listings');
  await expect(getHeading(page, 'Predané · 10+')).toBeVisible();

  await getButton(page, 'Zobraziť staršie').click();

  await expect(getHeading(page, 'Predané · 11')).toBeVisible();
  await expect(getButton(page, 'Zobraziť staršie')).toBeHidden();
});

test('an offline status change is pending across a restart and then delivered', async ({
  page,
  backend,
}) => {
  const listing = await signInWithListing(page, backend);
  await page.goto('/profile/listings');
  await waitUntilCached(
    page,
    JSON.stringify(['ownListings', listing.sellerId, 'active']),
  );
  await goOffline(page);
  await getButton(page, `Spravovať: ${listing.title}`).click();
  await getButton(page, 'Rezervovať').click();

  await page.reload();
  await expect(getHeading(page, 'Rezervované · 1')).toBeVisible();
  await expect(getCard(page, listing.title)).toContainText('Čaká na odoslanie');
  await goOnline(page);

  await expect(getCard(page, listing.title)).toContainText('Rezervované');
  await expectStoredStatus(backend, listing, 'reserved');
});
