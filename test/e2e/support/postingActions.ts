import { expect } from '@playwright/test';

import { STROLLER_TEXT } from '../../support/draftBuilders';
import { createCameraJpeg } from '../../support/photos/testImages';
import { waitUntil } from '../../support/waitUntil';
import { getButton, getField } from './actions';

export const createPhotoFile = async options => ({
  name: 'photo.jpg',
  mimeType: 'image/jpeg',
  buffer: await createCameraJpeg(options),
});

/** The widths tell the photos apart. */
export const createPhotoFiles = widths =>
  Promise.all(widths.map(width => createPhotoFile({ width })));

export const pickFiles = async (page, files) => {
  const chooser = page.waitForEvent('filechooser');
  await getButton(page, 'Z galérie').click();
  await (await chooser).setFiles(files);
};

export const getPhotoTiles = page =>
  page.getByRole('button', { name: /^Fotka \d+(, titulná)?$/ });

/** Waits until the tiles show decoded images of these widths, in this order. */
export const expectPhotoWidths = (page, expectedWidths) =>
  expect
    .poll(() =>
      getPhotoTiles(page)
        .locator('img')
        .evaluateAll(images => images.map(image => image.naturalWidth)),
    )
    .toEqual(expectedWidths);

export const getSentencesField = page => getField(page, 'Napíšte pár viet');

export const fillFirstStep = async (page, text = STROLLER_TEXT, files) => {
  await pickFiles(page, files ?? (await createPhotoFile()));
  await getSentencesField(page).fill(text);
  await expect(getPhotoTiles(page).first()).toBeVisible();
};

export const openPreview = async page => {
  await getButton(page, 'Ďalej').click();
  await getButton(page, 'Náhľad').click();
};

export const publishDraft = async page => {
  await openPreview(page);
  await getButton(page, 'Zverejniť').click();
  await expect(page).toHaveURL(/\/listing\//);
};

/** Waits until the seller has exactly one active listing, and returns it. */
export const waitForListing = (backend, seller) =>
  waitUntil(async () => {
    const { docs } = await backend.db
      .collection('listings')
      .where('sellerId', '==', seller.userId)
      .where('status', '==', 'active')
      .get();
    expect(docs).toHaveLength(1);
    return { id: docs[0].id, ...docs[0].data() };
  });

export const fetchPhoto = (backend, photoId) =>
  fetch(backend.mediaStore.url(photoId));

export const expectPhotoStatus = (backend, photoId, expectedStatus) =>
  expect
    .poll(async () => (await fetchPhoto(backend, photoId)).status)
    .toBe(expectedStatus);
