import { useScrollToTop } from '@react-navigation/native';
import { type ReactElement, type ReactNode, useMemo, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { Deferred } from '../../components/common/Deferred';
import { EmptyState } from '../../components/common/EmptyState';
import { LoadingState } from '../../components/common/LoadingState';
import { Screen } from '../../components/common/Screen';
import { TabHeader } from '../../components/common/ScreenHeader';
import { UpdateOnFocus } from '../../components/common/UpdateOnFocus';
import { Typography } from '../../components/common/Typography';
import { CardGrid, type CardGridRef } from '../../components/listings/CardGrid';
import { GridSkeleton } from '../../components/skeletons/GridSkeleton';
import type { TabScreenProps } from '../../navigation/routes';
import { useUserId } from '../../store/sessionStore';
import { FavoriteCard } from './components/FavoriteCard';
import { FavoritesNotices } from './components/FavoritesNotices';
import { type FavoriteItem, useFavoriteItems } from './hooks/useFavoriteItems';
import {
  restartFavoritesListener,
  useFavoritesListenerStore,
} from './hooks/useFavoritesSync';

const renderCard = ({ id, savedPriceCents }: FavoriteItem): ReactElement => (
  <FavoriteCard listingId={id} savedPriceCents={savedPriceCents} />
);

const FavoritesOfUser = ({
  navigation,
}: TabScreenProps<'Favorites'>): ReactNode => {
  const { t } = useTranslation('favorites');
  const gridRef = useRef<CardGridRef<FavoriteItem>>(null);
  const { items, isLoaded } = useFavoriteItems();
  const syncError = useFavoritesListenerStore(state => state.error);
  const sections = useMemo(() => [{ items }], [items]);
  useScrollToTop(gridRef);

  const countLabel = items.length > 0 && (
    <Typography variant="note" color="textSecondary">
      {t('count', { count: items.length })}
    </Typography>
  );
  const placeholder = isLoaded ? (
    <EmptyState
      icon="heart-outline"
      title={t('empty.title')}
      body={t('empty.body')}
      action={{
        label: t('empty.action'),
        onPress: () => navigation.navigate('Home'),
      }}
    />
  ) : (
    <LoadingState
      error={syncError}
      onRetry={restartFavoritesListener}
      skeleton={<GridSkeleton />}
    />
  );

  return (
    <Screen
      isTab
      header={<TabHeader title={t('title')} trailing={countLabel} />}
    >
      {/* A heart pressed on another screen must not shift these cards and restart their listeners. */}
      <UpdateOnFocus>
        <Deferred fallback={items.length > 0 && <GridSkeleton />}>
          <CardGrid
            ref={gridRef}
            sections={sections}
            renderCard={renderCard}
            ListHeaderComponent={
              <FavoritesNotices
                favoriteCount={items.length}
                syncError={syncError}
              />
            }
            ListEmptyComponent={placeholder}
          />
        </Deferred>
      </UpdateOnFocus>
    </Screen>
  );
};

/** The key discards the cards that an unfocused tab would keep after a sign-out. */
export const FavoritesScreen = (
  props: TabScreenProps<'Favorites'>,
): ReactNode => {
  const userId = useUserId();
  return <FavoritesOfUser key={userId} {...props} />;
};
