import sharp from 'sharp';

import { STROLLER_TEXT } from '../support/draftBuilders';
import { listMetadataKinds } from '../support/photos/testImages';
import { getButton, signIn } from './support/actions';
import { expect, test } from './support/fixtures';
import {
  createPhotoFile,
  createPhotoFiles,
  expectPhotoWidths,
  fetchPhoto,
  fillFirstStep,
  getPhotoTiles,
  openPreview,
  pickFiles,
  publishDraft,
  waitForListing,
} from './support/postingActions';

test('a rotated 12-megapixel photo is published upright, resized and without metadata', async ({
  page,
  backend,
}) => {
  const seller = await backend.createMember();
  const file = await createPhotoFile({
    width: 4000,
    height: 3000,
    orientation: 6,
  });
  await signIn(page, seller);
  await page.goto('/sell');
  await fillFirstStep(page, STROLLER_TEXT, file);
  await publishDraft(page);

  const { photoIds } = await waitForListing(backend, seller);
  const response = await fetchPhoto(backend, photoIds[0]);
  const bytes = Buffer.from(await response.arrayBuffer());
  expect(await sharp(bytes).metadata()).toMatchObject({
    width: 1200,
    height: 1600,
  });
  expect(await listMetadataKinds(bytes)).toEqual([]);
});

test('a file that is not a picture is reported and the others are kept', async ({
  page,
}) => {
  const [first, second] = await createPhotoFiles([81, 82]);
  await page.goto('/sell');
  await pickFiles(page, [
    first,
    { ...first, buffer: Buffer.from('text') },
    second,
  ]);
  await expect(page.getByRole('alert')).toContainText('nie sú fotky');
  await expectPhotoWidths(page, [81, 82]);
});

test('buttons reorder the photos', async ({ page }) => {
  await page.goto('/sell');
  await pickFiles(page, await createPhotoFiles([81, 82, 83]));
  await getButton(page, 'Fotka 3').click();
  await getButton(page, 'Posunúť dopredu').click();
  await expectPhotoWidths(page, [81, 83, 82]);
});

test('dragging a photo onto the cover makes it the cover', async ({ page }) => {
  await page.goto('/sell');
  await pickFiles(page, await createPhotoFiles([81, 82, 83]));
  await expectPhotoWidths(page, [81, 82, 83]);
  const tile = getButton(page, 'Fotka 3');
  const { width } = await tile.boundingBox();
  const cover = await getButton(page, 'Fotka 1, titulná').boundingBox();

  await tile.hover();
  await page.mouse.down();
  // The tile grows once the hold has started the drag.
  await expect
    .poll(async () => (await tile.boundingBox()).width)
    .toBeGreaterThan(width);
  await page.mouse.move(cover.x + 50, cover.y + 50, { steps: 5 });
  await page.mouse.up();

  await expectPhotoWidths(page, [83, 81, 82]);
  await expect(page.getByRole('dialog')).toHaveCount(0);
});

test('the camera takes several shots in a row', async ({ page, context }) => {
  await context.grantPermissions(['camera']);
  await page.goto('/sell');
  await getButton(page, 'Odfotiť').click();
  const camera = page.getByRole('dialog', { name: 'Fotoaparát' });
  for (const expectedCount of ['1 z 10', '2 z 10']) {
    await getButton(camera, 'Spúšť').click();
    await expect(camera).toContainText(expectedCount);
  }
  await getButton(camera, 'Hotovo').click();
  await expect(getPhotoTiles(page)).toHaveCount(2);
});

test('a refused camera permission is explained, with a way to Settings', async ({
  page,
  context,
}) => {
  await context.grantPermissions([]);
  await page.goto('/sell');
  await getButton(page, 'Odfotiť').click();
  await expect(page.getByText('K fotoaparátu nemáme prístup')).toBeVisible();
  await expect(getButton(page, 'Otvoriť nastavenia')).toBeVisible();
});

test('after three retries of an upload, the seller removes the photo and publishes', async ({
  page,
  backend,
}) => {
  const seller = await backend.createMember();
  await signIn(page, seller);
  await page.goto('/sell');
  const firstUpload = page.waitForResponse(
    response => response.request().method() === 'PUT',
  );
  await fillFirstStep(page);
  await firstUpload;

  let attemptCount = 0;
  await page.route(`**/media/${seller.userId}_*`, route => {
    attemptCount++;
    return route.abort();
  });
  await pickFiles(page, await createPhotoFile());
  await openPreview(page);
  await expect(page.getByText('Fotku sa nepodarilo nahrať.')).toBeVisible();
  await expect(getButton(page, 'Zverejniť')).toBeDisabled();
  expect(attemptCount).toBe(4);

  await getButton(page, 'Odstrániť').click();
  await getButton(page, 'Zverejniť').click();
  expect((await waitForListing(backend, seller)).photoIds).toHaveLength(1);
});
