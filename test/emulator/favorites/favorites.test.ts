import { createFavoriteSender } from '../../../src/data/outbox/favoriteSender';
import { createFavoriteRepository } from '../../../src/data/repository/favoriteRepository';
import {
  buildFavorites,
  buildListingIds,
} from '../../support/favoriteBuilders';
import { readFirstValue } from '../../support/readFirstValue';
import {
  getClient,
  setUpRulesEnvironment,
  storeDocuments,
} from '../rules/support/rulesEnvironment';

setUpRulesEnvironment();

const sendChange = ({ added = {}, removedIds = [] }) =>
  createFavoriteSender({ db: getClient('owner') }).changeFavorites('owner', {
    added,
    removedIds,
  });

const storeFavorites = items =>
  storeDocuments({ 'favorites/owner': { items } });

const readFavoriteIds = async () => {
  const repository = createFavoriteRepository(getClient('owner'));
  const favorites = await readFirstValue(observer =>
    repository.watchFavorites('owner', observer),
  );
  return Object.keys(favorites).sort();
};

test('a member without a document has no favorites', async () => {
  expect(await readFavoriteIds()).toEqual([]);
});

test('a change keeps the entries that it does not name', async () => {
  await storeFavorites(buildFavorites(['kept', 'removed']));

  await sendChange({
    added: buildFavorites(['added']),
    removedIds: ['removed'],
  });

  expect(await readFavoriteIds()).toEqual(['added', 'kept']);
});

test('an empty change removes nothing', async () => {
  await storeFavorites(buildFavorites(['kept']));

  await sendChange({});

  expect(await readFavoriteIds()).toEqual(['kept']);
});

test('a replayed change has the same result', async () => {
  const change = { added: buildFavorites(['added']), removedIds: ['absent'] };

  await sendChange(change);
  await sendChange(change);

  expect(await readFavoriteIds()).toEqual(['added']);
});

test('a removal as the first change leaves no favorites', async () => {
  await sendChange({ removedIds: ['absent'] });

  expect(await readFavoriteIds()).toEqual([]);
});

test('the 501st favorite fails as permissionDenied', async () => {
  await storeFavorites(buildFavorites(buildListingIds(500)));

  await expect(
    sendChange({ added: buildFavorites(['extra']) }),
  ).rejects.toMatchObject({ code: 'permissionDenied' });
});

test('a malformed entry hides no favorite', async () => {
  await storeFavorites({ ...buildFavorites(['valid']), malformed: 7 });

  expect(await readFavoriteIds()).toEqual(['malformed', 'valid']);
});

test('an entry with a malformed id can be removed', async () => {
  await storeFavorites(buildFavorites(['valid', 'a.b/c']));

  await sendChange({ removedIds: ['a.b/c'] });

  expect(await readFavoriteIds()).toEqual(['valid']);
});
