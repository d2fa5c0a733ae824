import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/common/EmptyState';
import { LoadingState } from '../../components/common/LoadingState';
import { Screen } from '../../components/common/Screen';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useListing } from '../../hooks/useListing';
import type { ScreenProps } from '../../navigation/routes';
import { DetailSkeleton } from './components/DetailSkeleton';
import { ListingDetail } from './components/ListingDetail';

export const ListingDetailScreen = ({
  navigation,
  route,
}: ScreenProps<'ListingDetail'>): ReactNode => {
  const { t } = useTranslation('listing');
  const isOnline = useIsOnline();
  const { listing, isUnavailable, outboxEntries, error, retry } = useListing(
    route.params.listingId,
  );
  const isGone = isUnavailable || listing?.status === 'deleted';
  if (listing && !isGone) {
    return (
      <ListingDetail
        key={listing.id}
        listing={listing}
        outboxEntries={outboxEntries}
      />
    );
  }

  const messageKey = isUnavailable ? 'unavailable' : 'deleted';
  const isDeletionQueued = !isOnline && outboxEntries.length > 0;
  return (
    <Screen header={<ScreenHeader title={t('title')} />}>
      {isGone ? (
        <EmptyState
          icon="tag-off-outline"
          title={t(`${messageKey}.title`)}
          body={t(isDeletionQueued ? 'status.pending' : `${messageKey}.body`)}
          action={{
            label: t('unavailable.action'),
            onPress: () => navigation.popTo('Tabs', { screen: 'Home' }),
          }}
        />
      ) : (
        <LoadingState
          error={error}
          onRetry={retry}
          skeleton={<DetailSkeleton />}
        />
      )}
    </Screen>
  );
};
