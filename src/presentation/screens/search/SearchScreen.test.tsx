import { act, fireEvent, screen } from '@testing-library/react-native';

import { buildListing } from '../../../../test/support/listingBuilders';
import { renderApp, settleApp } from '../../../../test/support/renderApp';
import { navigationRef } from '../../navigation/routes';

const NOTHING_FOUND = 'Nič sme nenašli';
const bicycle = buildListing();
const bed = buildListing({ title: 'Drevená posteľ', description: '' });
const BED_INTERPRETATION = {
  text: 'posteľ',
  category: null,
  condition: null,
  minPriceCents: null,
  maxPriceCents: null,
  town: null,
};

const buildListings = (count, overrides) =>
  Array.from({ length: count }, () => buildListing(overrides));

const renderSearch = async listings => {
  const { repositories } = await renderApp(listings);
  const interpretQuery = jest.fn(async () => BED_INTERPRETATION);
  repositories.callables = { call: interpretQuery };
  act(() => navigationRef.navigate('Search'));
  await settleApp();
  return { interpretQuery, listingIndex: repositories.listingIndex };
};

const getSearchBox = () => screen.getByLabelText('Čo hľadáte?');

/** A search chains more requests than one `settleApp` flushes. */
const settleSearch = async () => {
  await settleApp();
  await settleApp();
};

const typeText = async text => {
  fireEvent.changeText(getSearchBox(), text);
  await settleSearch();
};

const submitText = async text => {
  fireEvent(getSearchBox(), 'submitEditing', { nativeEvent: { text } });
  await settleSearch();
};

const pressButton = async name => {
  fireEvent.press(screen.getByRole('button', { name }));
  await settleApp();
};

describe('typing', () => {
  it('shows the chips before the throttle interval ends', async () => {
    await renderSearch([bicycle]);

    fireEvent.changeText(getSearchBox(), 'bicykel do 300e');

    expect(screen.getByText('do 300 €')).toBeOnTheScreen();
  });

  it('withdraws the results of the previous query at once', async () => {
    await renderSearch([bicycle]);
    await typeText('bicykel');
    expect(screen.getByText(bicycle.title)).toBeOnTheScreen();

    fireEvent.changeText(getSearchBox(), 'bicykel do 100');

    expect(screen.queryByText(bicycle.title)).toBeNull();
  });

  it('does not report nothing found for a half-typed word', async () => {
    await renderSearch([bed]);

    await typeText('bicy');

    expect(screen.getByText('Zatiaľ bez presnej zhody')).toBeOnTheScreen();
    expect(screen.queryByText(NOTHING_FOUND)).toBeNull();
  });
});

describe('the cost of typing', () => {
  /** Longer than the throttle interval and shorter than the typing timeout. */
  const KEYSTROKE_INTERVAL_MS = 450;

  const typeWithoutStopping = async texts => {
    const { listingIndex } = await renderSearch([bicycle]);
    listingIndex.records.length = 0;
    for (const text of texts) {
      fireEvent.changeText(getSearchBox(), text);
      await act(() => jest.advanceTimersByTimeAsync(KEYSTROKE_INTERVAL_MS));
    }
    await act(() => jest.advanceTimersByTimeAsync(1));
    return listingIndex.records;
  };

  it('is no query for incomplete words and numbers', async () => {
    expect(await typeWithoutStopping(['bic', 'bicykel do 3'])).toEqual([]);
  });

  it('is one query for a complete word with title matches', async () => {
    expect(await typeWithoutStopping(['bicykel', 'bicykel '])).toHaveLength(1);
    expect(screen.getByText(bicycle.title)).toBeOnTheScreen();
  });
});

describe('paging', () => {
  it('shows the count as a lower bound while more pages remain', async () => {
    await renderSearch(buildListings(100, {}));

    await submitText('bicykel');

    expect(screen.getByText(/^\d+\+ inzerátov$/)).toBeOnTheScreen();
  });

  it('loads description matches after a short page of title matches', async () => {
    await renderSearch([
      bed,
      buildListing({ description: 'Vymením za posteľ.' }),
    ]);

    await submitText('posteľ');

    expect(screen.getByText('Spomína sa aj v popise')).toBeOnTheScreen();
  });

  it('offers to search further when the read budget runs out', async () => {
    await renderSearch([
      ...buildListings(160, { description: 'nosič' }),
      ...buildListings(160, { description: 'blatník' }),
      buildListing({ description: 'nosič a blatník', createdAt: 0 }),
    ]);
    await submitText('nosič blatník');
    expect(screen.queryByText(NOTHING_FOUND)).toBeNull();

    await pressButton('Hľadať ďalej');

    expect(screen.getByText('1 inzerát')).toBeOnTheScreen();
  });

  it('retries a failed search on request', async () => {
    const { listingIndex } = await renderSearch([bicycle]);
    const readEntries = jest
      .spyOn(listingIndex, 'readEntries')
      .mockRejectedValue(new Error('readEntries failed'));
    await submitText('bicykel');
    readEntries.mockRestore();

    await pressButton('Skúsiť znova');

    expect(screen.getByText(bicycle.title)).toBeOnTheScreen();
  });
});

describe('the AI fallback', () => {
  it('is not called without a submit', async () => {
    const { interpretQuery } = await renderSearch([bed]);

    await typeText('niečo na spanie ');

    expect(screen.getByText(NOTHING_FOUND)).toBeOnTheScreen();
    expect(interpretQuery).not.toHaveBeenCalled();
  });

  it('is not called for a search with results', async () => {
    const { interpretQuery } = await renderSearch([bicycle]);

    await submitText('bicykel');

    expect(interpretQuery).not.toHaveBeenCalled();
  });

  it('keeps the parsed query when the call fails', async () => {
    const { interpretQuery } = await renderSearch([bed]);
    interpretQuery.mockRejectedValue(new Error('interpretQuery timed out'));

    await submitText('niečo na spanie do 300');

    expect(screen.getByText(NOTHING_FOUND)).toBeOnTheScreen();
    expect(screen.getByText('do 300 €')).toBeOnTheScreen();
  });

  it('is not applied when its answer has no results', async () => {
    await renderSearch([bicycle]);

    await submitText('niečo na spanie');

    expect(screen.getByText('na spanie')).toBeOnTheScreen();
  });

  it('can be undone', async () => {
    await renderSearch([bed]);
    await submitText('niečo na spanie');

    await pressButton('Vrátiť moje hľadanie');

    expect(screen.getByText(NOTHING_FOUND)).toBeOnTheScreen();
  });
});
