import { DEFAULT_CRITERIA } from '../../models/search';
import type { ListingIndex } from '../../repository/ListingIndex';
import { parseQuery } from '../parseQuery';
import { suggestCorrection } from '../suggestions/suggestCorrection';
import { hasMatches } from './sampleMatches';

/**
 * Returns the correction of `raw` when some listing has its words, else null.
 * Filters are ignored: the corrected search offers to relax them.
 */
export const findEffectiveCorrection = async (
  index: ListingIndex,
  raw: string,
): Promise<string | null> => {
  const correction = suggestCorrection(raw);
  if (correction === null) {
    return null;
  }
  const { text } = parseQuery(correction);
  const criteria = { ...DEFAULT_CRITERIA, text, includeFree: true };
  return (await hasMatches(index, criteria)) ? correction : null;
};
