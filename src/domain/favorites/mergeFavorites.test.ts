import {
  buildFavorites,
  buildListingIds,
} from '../../../test/support/favoriteBuilders';
import { mergeFavorites } from './mergeFavorites';

test('adds the guest favorites unchanged', () => {
  const guestFavorites = buildFavorites(['a', 'b', 'c']);

  expect(mergeFavorites(buildFavorites(['d']), guestFavorites)).toEqual({
    added: guestFavorites,
    omittedCount: 0,
  });
});

test('skips a listing that the account already has', () => {
  const { added } = mergeFavorites(
    buildFavorites(['a']),
    buildFavorites(['a', 'b']),
  );

  expect(Object.keys(added)).toEqual(['b']);
});

test('past the limit, adds the newest and counts the others', () => {
  const { added, omittedCount } = mergeFavorites(
    buildFavorites(buildListingIds(498)),
    buildFavorites(['a', 'b', 'c', 'd', 'e']),
  );

  expect(Object.keys(added)).toEqual(['e', 'd']);
  expect(omittedCount).toBe(3);
});

test('a duplicate of a full account does not count as omitted', () => {
  const merge = mergeFavorites(
    buildFavorites(buildListingIds(500)),
    buildFavorites(buildListingIds(2)),
  );

  expect(merge).toEqual({ added: {}, omittedCount: 0 });
});

test('adds nothing when pending changes put the account above the limit', () => {
  const merge = mergeFavorites(
    buildFavorites(buildListingIds(501)),
    buildFavorites(['a', 'b']),
  );

  expect(merge).toEqual({ added: {}, omittedCount: 2 });
});
