import { useEffect } from 'react';
import { create } from 'zustand';

import { applyFavoriteOperation } from '../../../../domain/favorites/favoriteChanges';
import type { OutboxEntry } from '../../../../domain/outbox/Outbox';
import { useServices } from '../../../context/ServicesContext';
import { mergeGuestFavorites } from '../../../store/favoriteActions';
import {
  removeGuestFavorites,
  selectAccountFavorites,
  setAccountFavorites,
  useAccountFavoritesStore,
} from '../../../store/favoritesStore';
import { useUserId } from '../../../store/sessionStore';
import { showErrorToast } from '../../../store/toastStore';

export const useFavoritesListenerStore = create<{
  error: unknown;
  attemptCount: number;
}>(() => ({ error: null, attemptCount: 0 }));

export const restartFavoritesListener = (): void =>
  useFavoritesListenerStore.setState(({ attemptCount }) => ({
    attemptCount: attemptCount + 1,
  }));

/** The acknowledgement can precede the snapshot, and a heart must not revert in between. */
const storeDeliveredChange = ({
  userId,
  operation,
  failure,
}: OutboxEntry): void => {
  if (operation.kind === 'changeFavorites' && !failure) {
    const favorites = selectAccountFavorites(
      useAccountFavoritesStore.getState(),
      userId,
    );
    setAccountFavorites(userId, applyFavoriteOperation(favorites, operation));
    removeGuestFavorites(Object.keys(operation.added));
  }
};

/** Keeps the device's copy of a member's favorites current, and merges the guest's into them. */
export const useFavoritesSync = (): void => {
  const { outbox, repositories } = useServices();
  const userId = useUserId();
  const attemptCount = useFavoritesListenerStore(state => state.attemptCount);

  useEffect(() => outbox.onSettled(storeDeliveredChange), [outbox]);

  useEffect(() => {
    useFavoritesListenerStore.setState({ error: null });
    if (userId === null) {
      return;
    }
    // A refused write causes another snapshot, so merging on each one would loop.
    let isFirstSnapshot = true;
    return repositories.favorites.watchFavorites(userId, {
      next: favorites => {
        setAccountFavorites(userId, favorites);
        if (isFirstSnapshot) {
          isFirstSnapshot = false;
          mergeGuestFavorites(outbox, userId).catch(showErrorToast);
        }
      },
      error: error => useFavoritesListenerStore.setState({ error }),
    });
  }, [outbox, repositories, userId, attemptCount]);
};
