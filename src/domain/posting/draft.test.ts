import { buildListing } from '../../../test/support/listingBuilders';
import {
  createEditDraft,
  createRelistDraft,
  draftSchema,
  hasUnsavedChanges,
  movePhoto,
} from './draft';

const listing = buildListing({ photoIds: ['a', 'b', 'c'] });

it.each([
  ['c', 0, 'cab'],
  ['a', 1, 'bac'],
  ['a', 2, 'bca'],
  ['b', 1, 'abc'],
])('moves photo %s to index %i', (photoKey, targetIndex, expectedOrder) => {
  const photos = movePhoto(
    createEditDraft(listing).photos,
    photoKey,
    targetIndex,
  );
  expect(photos.map(photo => photo.photoId).join('')).toBe(expectedOrder);
});

it('lists again under a new id', () => {
  expect(createRelistDraft(listing).listingId).not.toBe(listing.id);
});

it('finds no change in an untouched edit after a restart', () => {
  const savedDraft = JSON.stringify({
    ...createEditDraft(listing),
    step: 'preview',
  });
  const draft = draftSchema.parse(JSON.parse(savedDraft));
  expect(hasUnsavedChanges(draft, listing)).toBe(false);
});

it('counts reordered photos as a change', () => {
  const draft = createEditDraft(listing);
  const photos = movePhoto(draft.photos, 'c', 0);
  expect(hasUnsavedChanges({ ...draft, photos }, listing)).toBe(true);
});

it('counts an edited field as a change', () => {
  const draft = createEditDraft({ ...listing, priceCents: 100 });
  expect(hasUnsavedChanges(draft, listing)).toBe(true);
});
