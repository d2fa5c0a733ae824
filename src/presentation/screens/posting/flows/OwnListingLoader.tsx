import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ID_PATTERN } from '../../../../domain/models/ids';
import type { Listing, ListingStatus } from '../../../../domain/models/listing';
import { EmptyState } from '../../../components/common/EmptyState';
import { LoadingState } from '../../../components/common/LoadingState';
import { Screen } from '../../../components/common/Screen';
import { ScreenHeader } from '../../../components/common/ScreenHeader';
import { RowsSkeleton } from '../../../components/skeletons/RowsSkeleton';
import { useListing } from '../../../hooks/useListing';
import { useUserId } from '../../../store/sessionStore';

interface Props {
  listingId: string;
  allowedStatuses: readonly ListingStatus[];
  children(listing: Listing): ReactNode;
}

/** Renders `children` once the listing has loaded and proved to be the member's own. */
export const OwnListingLoader = ({
  listingId,
  allowedStatuses,
  children,
}: Props): ReactNode => {
  const { t } = useTranslation(['posting', 'common']);
  const navigation = useNavigation();
  const userId = useUserId();
  const canLoad = userId !== null && ID_PATTERN.test(listingId);
  const { listing, isUnavailable, error, retry } = useListing(
    canLoad ? listingId : null,
  );
  if (
    listing?.sellerId === userId &&
    allowedStatuses.includes(listing.status)
  ) {
    return children(listing);
  }

  const signInAction = {
    label: t('common:actions.signIn'),
    onPress: () => navigation.navigate('SignIn'),
  };
  const backAction = {
    label: t('common:actions.back'),
    onPress: navigation.goBack,
  };
  return (
    <Screen header={<ScreenHeader title={t('titles.edit')} leading="close" />}>
      {canLoad && !listing && !isUnavailable ? (
        <LoadingState
          error={error}
          onRetry={retry}
          skeleton={<RowsSkeleton />}
        />
      ) : (
        <EmptyState
          icon="pencil-off-outline"
          title={t('unavailable.title')}
          body={t('unavailable.body')}
          action={userId === null ? signInAction : backAction}
        />
      )}
    </Screen>
  );
};
