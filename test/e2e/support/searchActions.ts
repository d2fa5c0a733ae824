import { getButton, getField } from './actions';
import { createUniqueWord } from './testBackend';

export const getSearchBox = page => getField(page, 'Čo hľadáte?');

export const getQueryChip = (page, label) =>
  getButton(page, `Odstrániť z hľadania: ${label}`);

export const getRadio = (scope, name) =>
  scope.getByRole('radio', { name, exact: true });

export const submitSearch = async (page, raw) => {
  await getSearchBox(page).fill(raw);
  await getSearchBox(page).press('Enter');
};

export const openSearch = async (page, raw) => {
  await page.goto('/search');
  await submitSearch(page, raw);
};

export const openFilterSheet = page =>
  page.getByRole('button', { name: /^Filtre/ }).click();

export const openSortSheet = page =>
  page.getByRole('button', { name: /^Zoradiť/ }).click();

/** Creates one listing for each item, and returns the unique word in their titles. */
export const createSearchableListings = async (backend, overridesList) => {
  const word = createUniqueWord();
  const seller = await backend.createMember();
  await Promise.all(
    overridesList.map(({ title = 'Lampa', ...overrides }) =>
      backend.createListing(seller, {
        title: `${title} ${word}`,
        // Older than the seed, so that they stay off the first page of Home.
        createdAt: new Date('2020-01-01'),
        ...overrides,
      }),
    ),
  );
  return word;
};
