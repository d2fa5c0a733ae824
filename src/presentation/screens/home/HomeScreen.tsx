import { useMutation } from '@tanstack/react-query';
import {
  type ReactElement,
  type ReactNode,
  useEffect,
  useMemo,
  useRef,
} from 'react';
import { useTranslation } from 'react-i18next';

import type { Listing } from '../../../domain/models/listing';
import { DEFAULT_CRITERIA } from '../../../domain/models/search';
import { EmptyState } from '../../components/common/EmptyState';
import { LoadingState } from '../../components/common/LoadingState';
import { Screen } from '../../components/common/Screen';
import { CardGrid, type CardGridRef } from '../../components/listings/CardGrid';
import { ListingCard } from '../../components/listings/ListingCard';
import {
  loadNextPage,
  NextPageFooter,
} from '../../components/listings/NextPageFooter';
import { GridSkeleton } from '../../components/skeletons/GridSkeleton';
import { refreshSearchPages, useSearchPages } from '../../hooks/useSearchPages';
import type { TabScreenProps } from '../../navigation/routes';
import { showErrorToast } from '../../store/toastStore';
import { FeedHeader } from './components/FeedHeader';
import { HomeHeader } from './components/HomeHeader';

const renderCard = (listing: Listing): ReactElement => (
  <ListingCard listing={listing} />
);

export const HomeScreen = ({
  navigation,
}: TabScreenProps<'Home'>): ReactNode => {
  const { t } = useTranslation('home');
  const gridRef = useRef<CardGridRef<Listing>>(null);
  const feed = useSearchPages(DEFAULT_CRITERIA, { isPersisted: true });
  const sections = useMemo(
    () => [
      { items: feed.data?.pages.flatMap(page => page.titleMatches) ?? [] },
    ],
    [feed.data],
  );
  const { mutate: refreshFeed, isPending: isRefreshing } = useMutation({
    mutationFn: () => refreshSearchPages(DEFAULT_CRITERIA),
    onError: showErrorToast,
  });

  useEffect(
    () =>
      navigation.addListener('tabPress', () => {
        if (navigation.isFocused()) {
          gridRef.current?.scrollToOffset({ offset: 0, animated: false });
          refreshFeed();
        }
      }),
    [navigation, refreshFeed],
  );

  const placeholder = feed.data ? (
    <EmptyState
      icon="tag-outline"
      title={t('empty.title')}
      body={t('empty.body')}
      action={{
        label: t('empty.action'),
        onPress: () => navigation.navigate('Posting'),
      }}
    />
  ) : (
    <LoadingState
      error={feed.error}
      onRetry={feed.refetch}
      skeleton={<GridSkeleton />}
    />
  );

  return (
    <Screen isTab header={<HomeHeader />}>
      <CardGrid
        ref={gridRef}
        sections={sections}
        renderCard={renderCard}
        refreshing={isRefreshing}
        onRefresh={refreshFeed}
        onEndReached={() => loadNextPage(feed)}
        ListHeaderComponent={FeedHeader}
        ListEmptyComponent={placeholder}
        ListFooterComponent={<NextPageFooter query={feed} />}
      />
    </Screen>
  );
};
