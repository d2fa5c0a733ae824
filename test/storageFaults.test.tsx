import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { App } from '../src/App';
import { errors } from '../src/presentation/i18n/messages/errors';
import { addDraft } from '../src/presentation/screens/posting/store/draftStore';
import { clearPrivateData } from '../src/presentation/store/clearPrivateData';
import { resetPrivateStores } from '../src/presentation/store/persistedStore';
import {
  DEVICE_FIXTURES,
  STORAGE_CORRUPTIONS,
} from './fixtures/deviceFixtures';
import savedCache from './fixtures/deviceStorage/tumas.queryCache.v1.json';
import { buildDraft } from './support/draftBuilders';
import { buildListing } from './support/listingBuilders';
import { renderApp, settleApp } from './support/renderApp';

// App is imported before renderApp registers the same mock.
jest.mock('expo-image', () => ({ Image: 'Image' }));

const listing = buildListing();

beforeEach(resetPrivateStores);

// At a later time, the saved cache would expire before it is validated.
beforeEach(() => jest.setSystemTime(savedCache.timestamp));

it.each(Object.entries(STORAGE_CORRUPTIONS))(
  "shows the feed when every key of a guest's device holds %s",
  async (_, corruptText) => {
    const guestSession = JSON.stringify({
      version: 1,
      state: { session: null, dataOwnerId: null },
    });
    await AsyncStorage.multiSet(
      DEVICE_FIXTURES.map(({ key, text }) => [
        key,
        corruptText(key === 'tumas.session' ? guestSession : text),
      ]),
    );
    const { crashReporter } = await renderApp([listing]);
    expect(screen.getByText(listing.title)).toBeOnTheScreen();
    expect(crashReporter.reportError).not.toHaveBeenCalled();
  },
);

describe.each([
  ['getItem', errors.sk.storageReadFailed],
  ['setItem', errors.sk.storageWriteFailed],
])('when every %s call fails', (method, expectedMessage) => {
  const workingImplementation = AsyncStorage[method].getMockImplementation();
  beforeEach(async () => {
    AsyncStorage[method].mockRejectedValue(new Error('SQLite error'));
    // The query persister logs a read error in a development build.
    console.error.mockImplementation(() => {});
    console.warn.mockImplementation(() => {});
    await renderApp([listing]);
    console.error.mockClear();
    console.warn.mockClear();
  });
  afterEach(() => {
    AsyncStorage[method].mockImplementation(workingImplementation);
  });

  it('shows the feed', async () => {
    expect(screen.getByText(listing.title)).toBeOnTheScreen();
  });

  it('keeps typed text on screen and says why it is not saved', async () => {
    fireEvent.press(screen.getByRole('tab', { name: 'Predať' }));
    await settleApp();
    fireEvent.changeText(screen.getByLabelText('Napíšte pár viet'), 'Lyže');
    await settleApp();
    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(screen.getByDisplayValue('Lyže')).toBeOnTheScreen();
  });
});

describe('drafts of a newer version', () => {
  const newerRecord = JSON.stringify({ version: 99, state: {} });
  beforeEach(() => AsyncStorage.setItem('tumas.drafts', newerRecord));

  it('are reported to the user', async () => {
    await renderApp();
    expect(screen.getByText(errors.sk.storageReadFailed)).toBeOnTheScreen();
  });

  it('are not overwritten by a new draft', async () => {
    await renderApp();
    act(() => addDraft(buildDraft()));
    await settleApp();
    expect(await AsyncStorage.getItem('tumas.drafts')).toBe(newerRecord);
  });

  it('keep their photo files after a restart', async () => {
    const services = await renderApp();
    await services.photoFiles.write('draftPhoto', Uint8Array.of(7));
    screen.unmount();
    render(<App services={services} />);
    await settleApp();
    expect(await services.photoFiles.listIds()).toEqual(['draftPhoto']);
  });

  it('are removed at sign-out', async () => {
    const services = await renderApp();
    await act(() => clearPrivateData(services));
    await settleApp();
    expect(await AsyncStorage.getItem('tumas.drafts')).toBeNull();
  });
});
