import { STROLLER_TEXT } from '../support/draftBuilders';
import {
  getButton,
  getField,
  getVisibleText,
  goOffline,
  goOnline,
  signIn,
  submitSignIn,
} from './support/actions';
import { expect, test } from './support/fixtures';
import {
  createPhotoFiles,
  expectPhotoStatus,
  expectPhotoWidths,
  fillFirstStep,
  getSentencesField,
  openPreview,
  pickFiles,
  publishDraft,
  waitForListing,
} from './support/postingActions';

const startMemberDraft = async (page, backend) => {
  const seller = await backend.createMember();
  await signIn(page, seller);
  await page.goto('/sell');
  await fillFirstStep(page);
  return seller;
};

test('a draft keeps its three photos and its text across a restart', async ({
  page,
}) => {
  await page.goto('/sell');
  await fillFirstStep(
    page,
    STROLLER_TEXT,
    await createPhotoFiles([81, 82, 83]),
  );
  await expectPhotoWidths(page, [81, 82, 83]);
  await page.reload();
  await expectPhotoWidths(page, [81, 82, 83]);
  await expect(getSentencesField(page)).toHaveValue(STROLLER_TEXT);
});

test("a guest's draft is published after signing in at Publish", async ({
  page,
  backend,
}) => {
  const seller = await backend.createMember();
  await page.goto('/sell');
  await fillFirstStep(page);
  await openPreview(page);
  await getButton(page, 'Zverejniť').click();
  await submitSignIn(page, seller);

  const { id, photoIds } = await waitForListing(backend, seller);
  await expect(page).toHaveURL(`/listing/${id}`);
  await expectPhotoStatus(backend, photoIds[0], 200);
});

test('Publish tapped three times offline gives one listing after a restart', async ({
  page,
  backend,
}) => {
  const seller = await backend.createMember();
  await signIn(page, seller);
  await goOffline(page);
  await page.goto('/sell');
  await fillFirstStep(page);
  await openPreview(page);
  await getButton(page, 'Zverejniť').evaluate(button => {
    button.click();
    button.click();
    button.click();
  });
  await expect(page).toHaveURL(/\/listing\//);
  await page.reload();
  await expect(getVisibleText(page, 'Čaká na odoslanie')).toBeVisible();

  await goOnline(page);
  await expect(getVisibleText(page, 'Čaká na odoslanie')).toBeHidden();
  const { photoIds } = await waitForListing(backend, seller);
  await expectPhotoStatus(backend, photoIds[0], 200);
});

test('a publish that the pause refuses keeps its input until the pause ends', async ({
  page,
  backend,
}) => {
  const seller = await startMemberDraft(page, backend);
  const setPauseEnd = time =>
    backend.db
      .doc(`users/${seller.userId}`)
      .update({ listingsPausedUntil: new Date(time) });
  await goOffline(page);
  await publishDraft(page);
  await setPauseEnd(Date.now() + 3_600_000);
  await goOnline(page);
  await expect(page.getByRole('alert')).toContainText(
    /najviac 50 inzerátov.* o \d+:\d\d/,
  );

  await setPauseEnd(0);
  await getButton(page.getByRole('alert'), 'Upraviť').click();
  await expectPhotoWidths(page, [80]);
  await openPreview(page);
  await getButton(page, 'Uložiť zmeny').click();
  expect(await waitForListing(backend, seller)).toMatchObject({
    description: STROLLER_TEXT,
  });
});

test('a replaced photo keeps its file until the edit is stored', async ({
  page,
  backend,
}) => {
  const seller = await backend.createMember();
  const { id, photoIds } = await backend.createListing(seller);
  await signIn(page, seller);
  await page.goto(`/listing/${id}`);
  await getButton(page, 'Upraviť').click();
  await pickFiles(page, await createPhotoFiles([81]));
  await getButton(page, 'Odstrániť fotku 1').click();
  await openPreview(page);
  await expectPhotoStatus(backend, photoIds[0], 200);

  await getButton(page, 'Uložiť zmeny').click();
  await expect(page).toHaveURL(`/listing/${id}`);
  await expectPhotoStatus(backend, photoIds[0], 404);
});

test('an edit sends its published photo to the AI', async ({
  page,
  backend,
}) => {
  const seller = await backend.createMember();
  const { id } = await backend.createListing(seller);
  await signIn(page, seller);
  await page.goto(`/sell?editId=${id}`);
  await getButton(page, 'Ďalej').click();
  const request = page.waitForRequest(/describeListing$/);
  await getButton(page, 'Napísať popis za mňa').click();
  expect((await request).postDataJSON().data.photos).toHaveLength(1);
});

test('editing another listing keeps the draft', async ({ page, backend }) => {
  const seller = await startMemberDraft(page, backend);
  const { id } = await backend.createListing(seller);
  await page.goto(`/sell?editId=${id}`);
  await getButton(page, 'Ďalej').click();
  await getField(page, 'Cena (€)').fill('25,25');
  await getButton(page, 'Náhľad').click();
  await getButton(page, 'Uložiť zmeny').click();
  await expect
    .poll(() => waitForListing(backend, seller))
    .toMatchObject({ priceCents: 2525 });

  await page.goto('/sell');
  await expect(getSentencesField(page)).toHaveValue(STROLLER_TEXT);
  await expectPhotoWidths(page, [80]);
});

test('listing again asks before it replaces a draft', async ({
  page,
  backend,
}) => {
  const seller = await startMemberDraft(page, backend);
  const { id } = await backend.createListing(seller, { status: 'sold' });
  await page.goto(`/sell?relistId=${id}`);
  await getButton(page.getByRole('dialog'), 'Zrušiť').click();
  await expect(page).toHaveURL('/');
  await page.goto('/sell');
  await expect(getSentencesField(page)).toHaveValue(STROLLER_TEXT);
});

test('listing again copies the photos', async ({ page, backend }) => {
  const seller = await backend.createMember();
  const soldListing = await backend.createListing(seller, { status: 'sold' });
  await signIn(page, seller);
  await page.goto(`/listing/${soldListing.id}`);
  await getButton(page, 'Ponúknuť znova').click();
  await publishDraft(page);
  const { title, photoIds } = await waitForListing(backend, seller);
  expect(title).toBe(soldListing.title);

  await backend.db
    .doc(`listings/${soldListing.id}`)
    .update({ status: 'deleted' });
  await expectPhotoStatus(backend, soldListing.photoIds[0], 404);
  await expectPhotoStatus(backend, photoIds[0], 200);
});

test("a link to edit another member's listing is explained", async ({
  page,
  backend,
}) => {
  const { id } = await backend.createListing(await backend.createMember());
  await signIn(page, await backend.createMember());
  await page.goto(`/sell?editId=${id}`);
  await expect(page.getByText('Tento inzerát nemôžete upraviť')).toBeVisible();
});
