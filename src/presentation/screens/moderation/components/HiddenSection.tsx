import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../../components/common/EmptyState';
import { LoadingState } from '../../../components/common/LoadingState';
import { SectionCard } from '../../../components/common/SectionCard';
import { Typography } from '../../../components/common/Typography';
import { RowsSkeleton } from '../../../components/skeletons/RowsSkeleton';
import { useHiddenListings } from '../hooks/useModerationQueues';
import { CardList } from './CardList';
import { ListingSummary } from './ListingSummary';
import { ModerationActions } from './ModerationActions';

export const HiddenSection = (): ReactNode => {
  const { t } = useTranslation('moderation');
  const { data: listings, error, retry } = useHiddenListings();
  if (!listings || error) {
    return (
      <LoadingState error={error} onRetry={retry} skeleton={<RowsSkeleton />} />
    );
  }
  if (listings.length === 0) {
    return (
      <EmptyState
        icon="eye-off-outline"
        title={t('queue.noHiddenTitle')}
        body={t('queue.noHiddenBody')}
      />
    );
  }
  return (
    <CardList
      items={listings}
      renderCard={listing => (
        <SectionCard>
          <ListingSummary listing={listing} />
          <Typography variant="note" color="textSecondary">
            {t('queue.hiddenReason', {
              reason: t(`reasons.${listing.hiddenReason ?? 'other'}`),
            })}
          </Typography>
          <ModerationActions
            listingId={listing.id}
            status={listing.status}
            canDismiss={false}
          />
        </SectionCard>
      )}
    />
  );
};
