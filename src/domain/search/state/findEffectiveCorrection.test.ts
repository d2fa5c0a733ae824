import { buildListing } from '../../../../test/support/listingBuilders';
import { createMemoryIndex } from '../../../../test/support/search/memoryIndex';
import { findEffectiveCorrection } from './findEffectiveCorrection';

/** Searches one bicycle at 250 €. */
const findBicycleCorrection = raw =>
  findEffectiveCorrection(createMemoryIndex([buildListing()]), raw);

test('returns a correction that has results', async () => {
  expect(await findBicycleCorrection('horsky bicikel')).toBe('horsky bicykel');
});

test('returns null when no listing has the corrected words', async () => {
  expect(await findBicycleCorrection('chladnika')).toBeNull();
});

test('returns a correction whose results only a filter excludes', async () => {
  expect(await findBicycleCorrection('bicikel do 100')).toBe('bicykel do 100');
});
