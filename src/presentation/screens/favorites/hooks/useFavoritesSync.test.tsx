import { act, renderHook } from '@testing-library/react-native';

import {
  buildFavorites,
  buildListingIds,
} from '../../../../../test/support/favoriteBuilders';
import { buildListing } from '../../../../../test/support/listingBuilders';
import { createMemoryStorage } from '../../../../../test/support/memoryStorage';
import { createOutbox } from '../../../../data/outbox/createOutbox';
import { DomainError } from '../../../../domain/models/errors';
import { ServicesContext } from '../../../context/ServicesContext';
import { useIsFavorite } from '../../../hooks/useIsFavorite';
import { addFavorite, removeFavorite } from '../../../store/favoriteActions';
import {
  useAccountFavoritesStore,
  useGuestFavoritesStore,
} from '../../../store/favoritesStore';
import { resetPrivateStores } from '../../../store/persistedStore';
import { queryClient } from '../../../store/queryCache';
import { useSessionStore } from '../../../store/sessionStore';
import { useToastStore } from '../../../store/toastStore';
import { restartFavoritesListener, useFavoritesSync } from './useFavoritesSync';

const BIKE = buildListing({ id: 'bike' });

let services;
let snapshotObserver;
/** The writes that the outbox has started, each with its `resolve` and `reject`. */
let writes;

const renderWithServices = useHook =>
  renderHook(useHook, {
    wrapper: ({ children }) => (
      <ServicesContext value={services}>{children}</ServicesContext>
    ),
  });

/** Returns an array that receives the heart's value at each render. */
const recordHeartRenders = listingId => {
  const renders = [];
  renderWithServices(() => renders.push(useIsFavorite(listingId)));
  return renders;
};

const signIn = () =>
  act(async () =>
    useSessionStore.setState({ session: { userId: 'jana', email: '' } }),
  );
const emitSnapshot = listingIds =>
  act(async () => snapshotObserver.next(buildFavorites(listingIds)));
const addBike = () => act(() => addFavorite(services, BIKE));
const removeBike = () => act(() => removeFavorite(services, BIKE.id));
const refuseWrite = () =>
  act(async () =>
    writes[0].reject(new DomainError('permissionDenied', 'refused')),
  );
const restartListener = () => act(async () => restartFavoritesListener());
const listGuestIds = () =>
  Object.keys(useGuestFavoritesStore.getState().favorites);
const setGuestFavorites = listingIds =>
  useGuestFavoritesStore.setState({ favorites: buildFavorites(listingIds) });

beforeEach(() => {
  resetPrivateStores();
  setGuestFavorites([]);
  writes = [];
  const changeFavorites = (_userId, operation) =>
    new Promise((resolve, reject) =>
      writes.push({ operation, resolve, reject }),
    );
  const watchFavorites = (_userId, observer) => {
    snapshotObserver = observer;
    return () => {};
  };
  services = {
    deviceInfo: { getDeviceId: async () => 'device' },
    repositories: { favorites: { watchFavorites } },
    outbox: createOutbox({
      storage: createMemoryStorage(),
      senders: { changeFavorites },
      crashReporter: { reportError: jest.fn() },
    }),
  };
  services.outbox.setConnection({ userId: 'jana', isOnline: true });
  renderWithServices(useFavoritesSync);
});

afterEach(() => queryClient.clear());

describe("a member's heart", () => {
  beforeEach(async () => {
    await signIn();
    await emitSnapshot(['sofa']);
  });

  test('stays filled when the acknowledgement precedes the snapshot', async () => {
    await addBike();
    const renders = recordHeartRenders('bike');

    await act(async () => writes[0].resolve());

    expect(services.outbox.getEntries()).toEqual([]);
    expect(renders).not.toContain(false);
  });

  test('stays empty while an earlier addition is delivered', async () => {
    await addBike();
    await removeBike();
    const renders = recordHeartRenders('bike');

    await emitSnapshot(['sofa', 'bike']);
    await act(async () => writes[0].resolve());
    await act(async () => writes[1].resolve());

    expect(renders).not.toContain(true);
  });

  test('reverts when the server refuses the change', async () => {
    await addBike();
    const renders = recordHeartRenders('bike');

    await refuseWrite();

    expect(renders).toEqual([true, false]);
  });

  test('does not render when another listing is saved', async () => {
    const renders = recordHeartRenders('sofa');

    await addBike();
    await act(async () => writes[0].resolve());
    await emitSnapshot(['sofa', 'bike']);

    expect(renders).toEqual([true]);
  });

  test('is empty after the session is revoked', async () => {
    await act(async () => useSessionStore.setState({ session: null }));

    expect(recordHeartRenders('sofa')).toEqual([false]);
  });

  test('is not saved again by a snapshot that follows the sign-out', async () => {
    await act(async () => resetPrivateStores());

    await emitSnapshot(['sofa']);

    expect(useAccountFavoritesStore.getState().favorites).toEqual({});
  });
});

describe('the merge at sign-in', () => {
  beforeEach(() => setGuestFavorites(['sofa', 'bike']));

  test("keeps a guest's heart filled throughout", async () => {
    const renders = recordHeartRenders('bike');

    await signIn();
    await emitSnapshot([]);
    await act(async () => writes[0].resolve());

    expect(renders).not.toContain(false);
  });

  test('is queued once when two snapshots arrive together', async () => {
    await signIn();

    await act(async () => {
      snapshotObserver.next({});
      snapshotObserver.next({});
    });

    expect(services.outbox.getEntries()).toHaveLength(1);
  });

  test('skips a favorite that was removed before the first snapshot', async () => {
    await signIn();
    await removeBike();

    await emitSnapshot([]);

    expect(recordHeartRenders('bike')).toEqual([false]);
  });

  test('empties the guest store once it is delivered', async () => {
    await signIn();
    await emitSnapshot(['sofa']);

    await act(async () => writes[0].resolve());

    expect(listGuestIds()).toEqual([]);
  });

  test('keeps the favorites on the device when it is refused', async () => {
    await signIn();
    await emitSnapshot([]);

    await refuseWrite();

    expect(listGuestIds()).toEqual(['sofa', 'bike']);
  });

  test('keeps the favorites when a first snapshot shows a write that is then refused', async () => {
    await signIn();
    await emitSnapshot([]);
    await restartListener();
    await emitSnapshot(['sofa', 'bike']);

    await refuseWrite();

    expect(listGuestIds()).toEqual(['sofa', 'bike']);
  });

  test('is not repeated by the snapshot that follows a refusal', async () => {
    await signIn();
    await emitSnapshot([]);
    await refuseWrite();

    await emitSnapshot([]);

    expect(writes).toHaveLength(1);
  });

  test('is repeated after a refusal when the listener starts again', async () => {
    await signIn();
    await emitSnapshot([]);
    await refuseWrite();

    await restartListener();
    await emitSnapshot([]);

    expect(writes[1].operation).toEqual(writes[0].operation);
  });

  test('says how many favorites did not fit', async () => {
    await signIn();

    await emitSnapshot(buildListingIds(500));

    expect(useToastStore.getState().toast.message).toContain('2 najstaršie');
  });
});

test.each([
  [499, true],
  [500, false],
])(
  'with %i guest favorites, saving another gives %s',
  async (count, expected) => {
    setGuestFavorites(buildListingIds(count));

    await addBike();

    expect(recordHeartRenders('bike')).toEqual([expected]);
  },
);
