import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../../components/common/EmptyState';
import { LoadingState } from '../../../components/common/LoadingState';
import { RowsSkeleton } from '../../../components/skeletons/RowsSkeleton';
import { useOpenReports } from '../hooks/useModerationQueues';
import { CardList } from './CardList';
import { ReportedListingCard } from './ReportedListingCard';

export const ReportsSection = (): ReactNode => {
  const { t } = useTranslation('moderation');
  const { data: reports, error, retry } = useOpenReports();
  if (!reports || error) {
    return (
      <LoadingState error={error} onRetry={retry} skeleton={<RowsSkeleton />} />
    );
  }
  if (reports.length === 0) {
    return (
      <EmptyState
        icon="shield-check-outline"
        title={t('queue.emptyTitle')}
        body={t('queue.emptyBody')}
      />
    );
  }
  const listingIds = [...new Set(reports.map(({ listingId }) => listingId))];
  return (
    <CardList
      items={listingIds.map(id => ({ id }))}
      renderCard={({ id }) => (
        <ReportedListingCard
          listingId={id}
          reports={reports.filter(({ listingId }) => listingId === id)}
        />
      )}
    />
  );
};
